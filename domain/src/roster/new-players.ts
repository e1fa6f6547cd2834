import { groupBy } from "../collections";
import { conflict, type Refusal } from "../refusal";
import { countOf } from "../words";
import { jerseyFor, jerseysOf } from "./jerseys";

/** `row` is what a message calls them by: a line of the pasted text, or a place in the request. */
export type NewPlayer = { row: number; displayName: string; jersey?: number | null };

type Places = { roster: readonly { displayName: string; jersey: number }[]; rosterMax: number };

const nameRow = ({ row, displayName }: NewPlayer): string => `row ${row} (${displayName})`;

function refuseSurplus(players: readonly NewPlayer[], { roster, rosterMax }: Places): Refusal[] {
  const free = Math.max(0, rosterMax - roster.length);
  const [first, ...more] = players.slice(free).map(nameRow);
  if (!first) return [];
  const rows = more.length > 0 ? `${first} to ${more.at(-1)}` : first;
  const room = free > 0 ? `has ${countOf(free, "free place")} of ${rosterMax}` : `is full at ${rosterMax}`;
  return [conflict("roster_full", `The roster ${room}, so there is no place for ${rows}.`)];
}

function refuseJerseys(players: readonly NewPlayer[], { roster }: Places): Refusal[] {
  return [...groupBy(players, ({ jersey }) => jersey ?? null)].flatMap(([jersey, wearers]) => {
    const owner = roster.find((player) => player.jersey === jersey);
    if (jersey === null || (!owner && wearers.length === 1)) return [];
    const rows = wearers.map(nameRow).join(" and ");
    const message = owner
      ? `#${jersey} is taken by ${owner.displayName}, so ${rows} cannot have it.`
      : `#${jersey} is repeated, in ${rows}.`;
    return conflict("jersey_taken", message);
  });
}

/** Every reason that these players do not fit on the roster. */
export const refuseNewPlayers = (players: readonly NewPlayer[], places: Places): Refusal[] => [
  ...refuseSurplus(players, places),
  ...refuseJerseys(players, places),
];

/** Gives each player who has no jersey the lowest that neither the roster nor another row has. */
export function withJerseys<Player extends NewPlayer>(
  players: readonly Player[],
  roster: Places["roster"],
): (Player & { jersey: number })[] {
  const taken = jerseysOf([...roster, ...players]);
  return players.map((player) => {
    const jersey = player.jersey ?? jerseyFor(null, taken);
    taken.push(jersey);
    return { ...player, jersey };
  });
}
