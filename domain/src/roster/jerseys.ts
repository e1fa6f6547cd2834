export const HIGHEST_JERSEY = 99;

/** A joining player's own number if it is free, else the lowest free one. 0 is a real number. */
export function jerseyFor(wanted: number | null, taken: readonly number[]): number {
  if (wanted !== null && !taken.includes(wanted)) return wanted;
  let jersey = 0;
  while (taken.includes(jersey)) jersey += 1;
  return jersey;
}

export const jerseysOf = (players: readonly { jersey?: number | null }[]): number[] =>
  players.flatMap(({ jersey }) => jersey ?? []);
