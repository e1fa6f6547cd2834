import { queryClient } from "./query-cache";
import { restorePages, savePages } from "./saved-pages";

afterEach(() => queryClient.clear());

/** The names of the pages that the next launch has, of these lengths seen in this order. */
async function keptOf(lengths) {
  Object.entries(lengths).forEach(([name, length], place) =>
    queryClient.setQueryData([name], "x".repeat(length), { updatedAt: Date.now() - 100 + place }),
  );
  await savePages();
  queryClient.clear();
  await restorePages();
  return Object.keys(lengths).filter((name) => queryClient.getQueryData([name]));
}

test("a page that is too large to save pushes out no other", async () => {
  expect(await keptOf({ home: 1000, table: 5000, hugeSeason: 2_000_000 })).toEqual(["home", "table"]);
});

test("when the pages do not all fit, the newest stay, and any older one that there is room for", async () => {
  const lengths = { small: 1000, first: 400_000, second: 400_000, third: 400_000 };
  expect(await keptOf(lengths)).toEqual(["small", "second", "third"]);
});
