import { jerseyFor, jerseysOf } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { entryOf, freeJersey, putEntry, type Member, type Place } from "../roster/entries";
import { playerRow, rosterOf } from "../roster/teams";

export type Pair = { teamId: string; firstId: string; secondId: string };

export type PlacesBefore = { first: Place; second?: Place };

export const isActive = (place: Place | undefined): boolean => place?.status === "active";

export const membersOf = ({ teamId, firstId, secondId }: Pair): [Member, Member] => [
  { teamId, userId: firstId },
  { teamId, userId: secondId },
];

/** An account takes the number that its coach listed. Of two listed players, the one who stays keeps their own. */
function sharedPlace({ first, second }: PlacesBefore, secondIsListed: boolean): Place {
  if (!second || !isActive(first)) return second ?? first;
  if (!isActive(second)) return first;
  const joinedAt = first.joinedAt < second.joinedAt ? first.joinedAt : second.joinedAt;
  return { ...(secondIsListed ? second : first), joinedAt };
}

/** Gives the second the first's place on the roster, and their past spells. Returns both entries as they were. */
export async function handOverPlace(db: Db, pair: Pair): Promise<PlacesBefore> {
  const [first, second] = membersOf(pair);
  const before = { first: found(await entryOf(db, first), "player"), second: await entryOf(db, second) };
  const secondIsListed = Boolean((await playerRow(db, second.userId))?.listedTeamId);
  await putEntry(db, first, { ...before.first, status: "removed" });
  await putEntry(db, second, sharedPlace(before, secondIsListed));

  const spells = await db
    .selectFrom("pastSpells")
    .selectAll()
    .where((eb) => eb.and(first))
    .execute();
  for (const spell of spells) {
    await db
      .insertInto("pastSpells")
      .values({ ...spell, ...second, copiedFrom: first.userId })
      .execute();
  }
  return before;
}

/** The two were taken off the roster as one. Each who was on it gets that spell from their own joining date. */
async function splitEndedSpell(db: Db, pair: Pair, before: PlacesBefore, joinedAt: string): Promise<void> {
  const [first, second] = membersOf(pair);
  const ended = await db
    .deleteFrom("pastSpells")
    .where((eb) => eb.and({ ...second, copiedFrom: null }))
    .where("joinedAt", "<=", joinedAt)
    .where("leftAt", ">", joinedAt)
    .returning("leftAt")
    .executeTakeFirst();
  for (const [member, place] of [[first, before.first] as const, [second, before.second] as const]) {
    if (!ended || place?.status !== "active") continue;
    await db
      .insertInto("pastSpells")
      .values({ ...member, joinedAt: place.joinedAt, leftAt: ended.leftAt })
      .execute();
  }
}

/** The reverse of `handOverPlace`, allowing for numbers changed and players removed since. */
export async function handBackPlace(
  db: Db,
  pair: Pair,
  before: PlacesBefore,
  joinedAt: string,
): Promise<void> {
  const [first, second] = membersOf(pair);
  await db
    .deleteFrom("pastSpells")
    .where((eb) => eb.and({ ...second, copiedFrom: first.userId }))
    .execute();
  const shared = found(await entryOf(db, second), "player");
  if (!isActive(shared) || shared.joinedAt > joinedAt) return splitEndedSpell(db, pair, before, joinedAt);

  if (before.second?.status === "active") {
    const tookJersey = isActive(before.first) && shared.jersey === before.first.jersey;
    const taken = jerseysOf(await rosterOf(db, pair.teamId));
    const jersey = tookJersey ? jerseyFor(before.second.jersey, taken) : shared.jersey;
    await putEntry(db, second, { ...before.second, jersey });
  } else {
    // They stay in the team's records, since an offline phone may still name them.
    await putEntry(db, second, before.second ?? { ...shared, status: "removed", joinedAt });
  }
  if (isActive(before.first))
    await putEntry(db, first, { ...before.first, jersey: await freeJersey(db, first, before.first.jersey) });
}
