import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { createTurns } from "./turns";

const many = (count, job) => Array.from({ length: count }, (_, index) => job(index));

test("only so many jobs run at once, in the order they came, and one that fails frees its turn", async () => {
  const turns = createTurns(3);
  const started = [];
  let [running, most] = [0, 0];
  const job = async (index) => {
    started.push(index);
    most = Math.max(most, (running += 1));
    await setImmediate();
    running -= 1;
    if (index % 2) throw new Error("odd");
  };
  await Promise.allSettled(many(50, (index) => turns.take("line", () => job(index))));
  expect([most, started]).toEqual([3, many(50, (index) => index)]);
});

test("a job does not wait behind another kind's burst", async () => {
  const turns = createTurns(1);
  const started = [];
  const take = (line) => turns.take(line, async () => started.push(line));
  await Promise.all([...many(100, () => take("sign-in")), take("standings")]);
  expect(started.indexOf("standings")).toBe(1);
});

test("jobs that never wait for anything still let the event loop turn", async () => {
  const turns = createTurns(2);
  let done = 0;
  const burst = many(100, () => turns.take("line", async () => (done += 1)));
  await burst[0];
  await setImmediate();
  expect(done).toBeLessThanOrEqual(4);
  await Promise.all(burst);
});

test("a job that stands aside lends its turn, and takes it back", async () => {
  const turns = createTurns(1);
  const steps = [];
  let wake;
  const first = turns.take("line", async () => {
    await turns.standAside(() => new Promise((resolve) => (wake = resolve)));
    for (const _ of [1, 2, 3]) await setImmediate();
    steps.push("first");
  });
  const second = turns.take("line", async () => steps.push("second") && wake());
  await Promise.all([first, second, turns.take("line", async () => steps.push("third"))]);
  expect(steps).toEqual(["second", "first", "third"]);
});
