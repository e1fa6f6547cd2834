import {
  compareNames,
  conflict,
  JOIN_CODE,
  mergeSettings,
  type Actor,
  type League,
  type LeagueSettings,
  type LeagueSummary,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { anyOf, type Db } from "../../platform/database/tables";
import { idTaken, mayReadSeason } from "../../platform/http/access";
import { newCode, newId } from "../../platform/ids";
import { leagueChanged, teamChanged } from "../../platform/live/publish";
import { largestRosterIn, teamsBoundBy } from "../roster/roster-limit";
import { pointsColumnsOf } from "../season/points-rules";
import { addSeason, followLeague } from "../season/season-changes";
import { seasonsOf } from "../season/seasons";
import { appointAdmin } from "./admins";
import { leagueRow } from "./league-row";
import { adminsOf } from "./members";

export async function leagueFor(db: Db, actor: Actor, id: string): Promise<League> {
  const { joinCode, ...league } = await leagueRow(db, id);
  const admins = await adminsOf(db, id);
  // Not from the token, which does not yet know of a league that was just made.
  const isAdmin = admins.some(({ userId }) => userId === actor.userId);
  const seasons = (await seasonsOf(db, id)).filter((season) => isAdmin || mayReadSeason(actor, season));
  return { ...league, ...(isAdmin && { joinCode }), admins, seasons };
}

/** The user's leagues, each with the latest season that they may read. */
export async function leaguesOf(db: Db, actor: Actor): Promise<LeagueSummary[]> {
  const rows = await db
    .selectFrom("leagues")
    .innerJoin("seasons", "seasons.leagueId", "leagues.id")
    .select(["leagueId", "leagues.name", "category", "status"])
    .select(["seasons.id as seasonId", "seasons.name as seasonName", "seasons.number as seasonNumber"])
    .where("leagues.id", "in", anyOf(actor.roles.member))
    .orderBy("seasons.number")
    .execute();
  const latest = new Map(rows.filter((row) => mayReadSeason(actor, row)).map((row) => [row.leagueId, row]));
  return [...latest.values()]
    .map(({ leagueId, name, category, seasonId, seasonName, status }) => ({
      id: leagueId,
      name,
      category,
      season: { id: seasonId, name: seasonName, status },
    }))
    .sort((a, b) => compareNames(a.name, b.name));
}

async function unusedJoinCode(db: Db): Promise<string> {
  const joinCode = newCode(JOIN_CODE);
  const holder = await db
    .selectFrom("leagues")
    .select("id")
    .where("joinCode", "=", joinCode)
    .executeTakeFirst();
  return holder ? unusedJoinCode(db) : joinCode;
}

export async function renewJoinCode(tx: Tx, id: string): Promise<string> {
  await tx.lock("league", id);
  const joinCode = await unusedJoinCode(tx.db);
  await tx.db.updateTable("leagues").set({ joinCode }).where("id", "=", id).execute();
  leagueChanged(tx, id, "league");
  return joinCode;
}

const columnsOf = ({ name, category, rosterMax, minPlayers, gameMinutes, pointsRules }: LeagueSettings) => ({
  name,
  category,
  rosterMax,
  minPlayers,
  gameMinutes,
  ...pointsColumnsOf(pointsRules),
});

/** Returns the league's id. */
export async function startLeague(
  tx: Tx,
  actor: Actor,
  { id = newId(), ...settings }: LeagueSettings & { id?: string },
): Promise<string> {
  const { db, now } = tx;
  await tx.lock("league", id);
  const admins = await adminsOf(db, id);
  // Sent again, perhaps corrected. Once there is another admin, saving it could undo their changes.
  if (admins.length === 1 && admins[0]?.userId === actor.userId) {
    await saveLeague(tx, id, settings);
    return id;
  }
  if (await db.selectFrom("leagues").select("id").where("id", "=", id).executeTakeFirst()) throw idTaken();

  const joinCode = await unusedJoinCode(db);
  await db
    .insertInto("leagues")
    .values({ id, joinCode, createdAt: now, ...columnsOf(settings) })
    .execute();
  await appointAdmin(tx, id, actor.userId);
  await addSeason(tx, { ...settings, id }, {});
  return id;
}

export async function saveLeague(
  tx: Tx,
  id: string,
  { seen, ...wanted }: LeagueSettings & { seen?: Partial<LeagueSettings> },
): Promise<void> {
  const { db } = tx;
  await tx.lock("league", id);
  const settings = mergeSettings(await leagueRow(db, id), wanted, seen);
  const teamIds = await teamsBoundBy(db, id);
  await tx.lock("team", teamIds);
  const largest = await largestRosterIn(db, id);
  if (largest && largest.players > settings.rosterMax) {
    const message = `${largest.name} already has ${largest.players} players, so the limit cannot be lower.`;
    throw conflict("roster_too_large", message, { field: "rosterMax" });
  }
  await db.updateTable("leagues").set(columnsOf(settings)).where("id", "=", id).execute();
  await followLeague(db, id, settings);
  leagueChanged(tx, id, "league");
  // A team's page shows its leagues' names and roster limit.
  for (const teamId of teamIds) teamChanged(tx, teamId, "registrations");
}
