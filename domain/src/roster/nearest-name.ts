import { nameKey } from "../account/names";

/** Each word's neighbouring letters, its first and last included, so that an initial counts and word order does not. */
function letterPairsOf(name: string): Set<string> {
  const words = name.split(/[\s,.-]+/).map(nameKey);
  return new Set(
    words.filter(Boolean).flatMap((word) => [...` ${word}`].map((letter, at) => letter + (word[at] ?? " "))),
  );
}

/** These players, with the name most like this one first. */
export function byNearestName<Player extends { displayName: string }>(
  name: string,
  players: readonly Player[],
): Player[] {
  const wanted = letterPairsOf(name);
  return players
    .map((player) => {
      const pairs = letterPairsOf(player.displayName);
      const shared = [...pairs].filter((pair) => wanted.has(pair)).length;
      return { player, likeness: shared && shared / (pairs.size + wanted.size) };
    })
    .sort((a, b) => b.likeness - a.likeness)
    .map(({ player }) => player);
}
