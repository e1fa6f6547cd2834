import {
  compareNames,
  conflict,
  JOIN_CODE,
  LIMITS,
  type Actor,
  type League,
  type LeagueSettings,
  type LeagueSummary,
} from "@flag-league/domain";
import { rolesChanged } from "../account/roles";
import type { Tx } from "../../platform/database/store";
import { anyOf, type Db } from "../../platform/database/tables";
import { found, idTaken } from "../../platform/http/access";
import { newCode, newId } from "../../platform/ids";
import { leagueChanged } from "../../platform/live/publish";
import { largestRosterIn, teamsBoundBy } from "../roster/roster-limit";
import { addSeason, followLeague, seasonsOf } from "../season/seasons";
import { adminsOf } from "./members";
import { pointsColumnsOf, withPointsRules } from "../season/points-rules";

export async function leagueRow(db: Db, id: string) {
  return withPointsRules(
    found(await db.selectFrom("leagues").selectAll().where("id", "=", id).executeTakeFirst(), "league"),
  );
}

export async function leagueFor(db: Db, userId: string, id: string): Promise<League> {
  const { joinCode, ...league } = await leagueRow(db, id);
  const admins = await adminsOf(db, id);
  const isAdmin = admins.some((admin) => admin.userId === userId);
  return { ...league, ...(isAdmin && { joinCode }), admins, seasons: await seasonsOf(db, id) };
}

export async function leagueSummaries(db: Db, ids: readonly string[]): Promise<LeagueSummary[]> {
  const rows = await db
    .selectFrom("leagues")
    .innerJoin("seasons", "seasons.leagueId", "leagues.id")
    .select([
      "leagues.id",
      "leagues.name",
      "category",
      "seasons.id as seasonId",
      "seasons.name as seasonName",
      "status",
    ])
    .where("leagues.id", "in", anyOf(ids))
    .orderBy("seasons.number")
    .execute();
  const latest = new Map(rows.map((row) => [row.id, row]));
  return [...latest.values()]
    .map(({ seasonId, seasonName, status, ...league }) => ({
      ...league,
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

export async function renewJoinCode({ db, lock }: Tx, id: string): Promise<string> {
  await lock("league", id);
  const joinCode = await unusedJoinCode(db);
  await db.updateTable("leagues").set({ joinCode }).where("id", "=", id).execute();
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
export async function createLeague(tx: Tx, actor: Actor, settings: LeagueSettings): Promise<string> {
  const { db, now } = tx;
  const id = settings.id ?? newId();
  await tx.lock("league", id);
  const admins = await adminsOf(db, id);
  if (admins.some(({ userId }) => userId === actor.userId)) return id;
  if (await db.selectFrom("leagues").select("id").where("id", "=", id).executeTakeFirst()) throw idTaken();
  if (actor.roles.admin.length >= LIMITS.leaguesPerAdmin) {
    throw conflict("too_many_leagues", `One account can run at most ${LIMITS.leaguesPerAdmin} leagues.`);
  }

  const joinCode = await unusedJoinCode(db);
  await db
    .insertInto("leagues")
    .values({ id, joinCode, createdAt: now, ...columnsOf(settings) })
    .execute();
  await db.insertInto("leagueAdmins").values({ leagueId: id, userId: actor.userId }).execute();
  await addSeason(tx, { ...settings, id }, {});
  await rolesChanged(tx, [actor.userId]);
  return id;
}

export async function saveLeague(tx: Tx, id: string, settings: LeagueSettings): Promise<void> {
  const { db } = tx;
  await tx.lock("league", id);
  await tx.lock("team", await teamsBoundBy(db, id));
  const largest = await largestRosterIn(db, id);
  if (largest && largest.players > settings.rosterMax) {
    const message = `${largest.name} already has ${largest.players} players, so the limit cannot be lower.`;
    throw conflict("roster_too_large", message, { field: "rosterMax" });
  }
  await db.updateTable("leagues").set(columnsOf(settings)).where("id", "=", id).execute();
  await followLeague(db, id, settings);
  leagueChanged(tx, id, "league");
}
