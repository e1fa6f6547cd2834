import { openDatabaseSync } from "expo-sqlite";
import { durableStore } from "./durable-store";

const write = (changes, head) =>
  durableStore.write(new Map(Object.entries(changes)), { key: "head", value: head });
const read = async (prefix = "") => Object.fromEntries(await durableStore.read(prefix));

beforeEach(() => durableStore.removeAll(""));

test("one write adds, replaces and removes", async () => {
  expect(await write({ head: "1", old: "gone soon" }, undefined)).toBe(true);
  expect(await write({ head: "2", old: undefined, note: "O'Neil 🏈" }, "1")).toBe(true);
  expect(await read()).toEqual({ head: "2", note: "O'Neil 🏈" });
});

test.each([
  ["has moved on", "2", "1"],
  ["has appeared", "1", undefined],
  ["has gone", undefined, "1"],
])("nothing is written when the guard %s", async (_, stored, expected) => {
  await write({ head: stored }, undefined);
  expect(await write({ head: "3", play: "td" }, expected)).toBe(false);
  expect(await read()).toEqual({ head: stored });
});

test("a prefix reads and removes its own keys alone, and is not a pattern", async () => {
  const own = { "a_b/": "0", "a_b/1": "1", "a_b/~é": "2" };
  const others = { a_b: "3", a_b0: "4", "axb/1": "5", "A_B/1": "6" };
  await write({ ...own, ...others }, undefined);
  expect(await read("a_b/")).toEqual(own);
  await durableStore.removeAll("a_b/");
  expect(await read()).toEqual(others);
});

test("a write that fills the disk rejects, changes nothing, and works once there is room", async () => {
  await write({ head: "1", play: "td" }, undefined);
  const changes = { head: "2", play: undefined, sheet: "x".repeat(100_000) };
  const db = openDatabaseSync("recorder.db");
  db.execSync("pragma max_page_count = 1");
  await expect(write(changes, "1")).rejects.toBeDefined();
  expect(await read()).toEqual({ head: "1", play: "td" });
  db.execSync("pragma max_page_count = 100000");
  expect(await write(changes, "1")).toBe(true);
  expect(await read()).toEqual({ head: "2", sheet: changes.sheet });
});

test("a write that is refused half way changes nothing", async () => {
  await write({ head: "1" }, undefined);
  await expect(write({ head: "2", play: null }, "1")).rejects.toMatchObject({
    code: "SQLITE_CONSTRAINT_NOTNULL",
  });
  expect(await read()).toEqual({ head: "1" });
});
