import { conflict, jerseyFor, Refusal } from "@flag-league/domain";
import { profileOf } from "../account/profile";
import { rolesChanged } from "../account/roles";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { seasonChanged, teamChanged } from "../../platform/live/publish";
import { rosterLimitOf } from "./roster-limit";
import { rosterOf, teamRow } from "./teams";

const notOnRoster = () => new Refusal(404, "not_on_roster", "That player is not on this team's roster.");

/** Tells the team, and its leagues, whose referees hold its roster for use offline. */
export async function rosterChanged(tx: Tx, teamId: string): Promise<void> {
  const seasons = await tx.db
    .selectFrom("registrations")
    .innerJoin("seasons", "seasons.id", "registrations.seasonId")
    .select(["leagueId", "seasonId", "seasons.number as seasonNumber"])
    .where("teamId", "=", teamId)
    .where("registrations.status", "=", "approved")
    .where("seasons.status", "<>", "closed")
    .execute();
  for (const season of seasons) seasonChanged(tx, season, "roster", { teamId });
  teamChanged(tx, teamId, "roster");
}

export async function requireRoom(db: Db, teamId: string): Promise<void> {
  const limit = await rosterLimitOf(db, teamId);
  if ((await rosterOf(db, teamId)).length < limit) return;
  throw conflict(
    "roster_full",
    `The roster of ${(await teamRow(db, teamId)).name} is full: it holds ${limit} players.`,
  );
}

export async function addToRoster(tx: Tx, teamId: string, userId: string): Promise<void> {
  const { db, now } = tx;
  const roster = await rosterOf(db, teamId);
  if (roster.some((player) => player.userId === userId)) return;
  await requireRoom(db, teamId);

  const { defaultJersey } = await profileOf(db, userId);
  const jersey = jerseyFor(
    defaultJersey,
    roster.map((player) => player.jersey),
  );
  const entry = { jersey, status: "active" as const, joinedAt: now };
  await db
    .insertInto("rosterEntries")
    .values({ teamId, userId, ...entry })
    .onConflict((clash) => clash.columns(["teamId", "userId"]).doUpdateSet(entry))
    .execute();
  await rolesChanged(tx, [userId]);
  await rosterChanged(tx, teamId);
}

export async function setJersey(tx: Tx, teamId: string, userId: string, jersey: number): Promise<void> {
  const roster = await rosterOf(tx.db, teamId);
  if (!roster.some((player) => player.userId === userId)) throw notOnRoster();
  const wearer = roster.find((player) => player.jersey === jersey && player.userId !== userId);
  if (wearer)
    throw conflict("jersey_taken", `#${jersey} is taken by ${wearer.displayName}.`, { field: "jersey" });
  await tx.db
    .updateTable("rosterEntries")
    .set({ jersey })
    .where("teamId", "=", teamId)
    .where("userId", "=", userId)
    .execute();
  await rosterChanged(tx, teamId);
}

export async function dropPlayer(tx: Tx, teamId: string, userId: string): Promise<void> {
  const dropped = await tx.db
    .updateTable("rosterEntries")
    .set({ status: "removed" })
    .where("teamId", "=", teamId)
    .where("userId", "=", userId)
    .returning("userId")
    .executeTakeFirst();
  if (!dropped) throw notOnRoster();
  await rolesChanged(tx, [userId]);
  await rosterChanged(tx, teamId);
}

export async function addCoach(tx: Tx, teamId: string, userId: string): Promise<void> {
  if (!(await rosterOf(tx.db, teamId)).some((player) => player.userId === userId)) throw notOnRoster();
  await tx.db
    .insertInto("teamCoaches")
    .values({ teamId, userId })
    .onConflict((clash) => clash.doNothing())
    .execute();
  await rolesChanged(tx, [userId]);
}

export async function renameTeam(tx: Tx, teamId: string, name: string): Promise<void> {
  await tx.db.updateTable("teams").set({ name }).where("id", "=", teamId).execute();
  await rosterChanged(tx, teamId);
}
