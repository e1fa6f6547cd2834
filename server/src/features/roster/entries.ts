import { jerseyFor, jerseysOf, Refusal } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { flag, type Db, type Flag } from "../../platform/database/tables";
import { rosterOf } from "./teams";

export type Member = { teamId: string; userId: string };

export type Place = { jersey: number; status: "active" | "removed"; joinedAt: string; leftByChoice?: Flag };

export const notOnRoster = (): Refusal =>
  new Refusal(404, "not_on_roster", "That player is not on this team's roster.");

export const entryOf = (db: Db, { teamId, userId }: Member) =>
  db
    .selectFrom("rosterEntries")
    .select(["jersey", "status", "joinedAt", "leftByChoice"])
    .where((eb) => eb.and({ teamId, userId }))
    .executeTakeFirst();

export async function putEntry(db: Db, { teamId, userId }: Member, place: Place): Promise<void> {
  const entry = { leftByChoice: flag(false), ...place };
  await db
    .insertInto("rosterEntries")
    .values({ teamId, userId, ...entry })
    .onConflict((clash) => clash.columns(["teamId", "userId"]).doUpdateSet(entry))
    .execute();
}

/** The wanted number if no team-mate wears it, else the lowest that none does. */
export async function freeJersey(db: Db, { teamId, userId }: Member, wanted: number | null): Promise<number> {
  const others = (await rosterOf(db, teamId)).filter((player) => player.userId !== userId);
  return jerseyFor(wanted, jerseysOf(others));
}

/** Takes a player off the roster, and keeps when they were on it. Returns false if they were off it already. */
export async function endSpell(
  { db, now }: Tx,
  { teamId, userId }: Member,
  { byChoice = false } = {},
): Promise<boolean> {
  const ended = await db
    .updateTable("rosterEntries")
    .set({ status: "removed", leftByChoice: flag(byChoice) })
    .where((eb) => eb.and({ teamId, userId, status: "active" }))
    .returning("joinedAt")
    .executeTakeFirst();
  if (!ended) return false;
  await db
    .insertInto("pastSpells")
    .values({ teamId, userId, joinedAt: ended.joinedAt, leftAt: now })
    .execute();
  return true;
}
