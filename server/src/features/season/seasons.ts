import {
  conflict,
  refuseStageChange,
  seasonClosed,
  UNSETTLED_STATES,
  type Actor,
  type LeagueSettings,
  type NamedTeam,
  type Season,
  type SeasonStage,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found, idTaken, requireAdmin, requireSeasonReader } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import { rolesChanged } from "../account/roles";
import { pointsColumnsOf, withPointsRules } from "./points-rules";
import { teamsOfSeason } from "./season-teams";
import { dateOf } from "../../platform/time";
import { leagueChanged, seasonChanged } from "../../platform/live/publish";

const selectSeasons = (db: Db) =>
  db
    .selectFrom("seasons")
    .innerJoin("leagues", "leagues.id", "seasons.leagueId")
    .selectAll("seasons")
    .select(["seasons.id as seasonId", "seasons.number as seasonNumber"])
    .select(["gameMinutes", "rosterMax"]);

export async function seasonRow(db: Db, id: string) {
  return withPointsRules(
    found(await selectSeasons(db).where("seasons.id", "=", id).executeTakeFirst(), "season"),
  );
}

export type SeasonRow = Awaited<ReturnType<typeof seasonRow>>;

export async function seasonsOf(db: Db, leagueId: string): Promise<SeasonRow[]> {
  const rows = await selectSeasons(db).where("leagueId", "=", leagueId).orderBy("number", "desc").execute();
  return rows.map(withPointsRules);
}

export async function seasonForMember(db: Db, actor: Actor, id: string): Promise<SeasonRow> {
  const season = await seasonRow(db, id);
  requireSeasonReader(actor, season);
  return season;
}

export async function seasonForAdmin(db: Db, actor: Actor, id: string): Promise<SeasonRow> {
  const season = await seasonRow(db, id);
  requireAdmin(actor, season.leagueId);
  return season;
}

export function requireUnclosed({ status }: Pick<Season, "status">): void {
  if (status === "closed") throw seasonClosed();
}

/** The season as it stands once its league is locked. */
export async function lockSeason(
  tx: Tx,
  { id, leagueId }: Pick<Season, "id" | "leagueId">,
): Promise<SeasonRow> {
  await tx.lock("league", leagueId);
  return seasonRow(tx.db, id);
}

export async function seasonToChange(tx: Tx, actor: Actor, id: string): Promise<SeasonRow> {
  const season = await lockSeason(tx, await seasonForAdmin(tx.db, actor, id));
  requireUnclosed(season);
  return season;
}

export const approvedTeamsOf = async (db: Db, seasonId: string): Promise<NamedTeam[]> =>
  (await teamsOfSeason(db, seasonId)).filter(({ withdrawn }) => !withdrawn);

const fixedAtStart = ({ category, pointsRules }: LeagueSettings) => ({
  leagueCategory: category,
  ...pointsColumnsOf(pointsRules),
});

const fixedAtClose = ({ name, minPlayers }: LeagueSettings) => ({
  leagueName: name,
  leagueMinPlayers: minPlayers,
});

/** Passes a league's new settings on to its unclosed season, but for those that the season has fixed. */
export async function followLeague(db: Db, leagueId: string, settings: LeagueSettings): Promise<void> {
  const unclosed = db.updateTable("seasons").where("leagueId", "=", leagueId).where("status", "<>", "closed");
  await unclosed.set(fixedAtClose(settings)).execute();
  await unclosed.set(fixedAtStart(settings)).where("status", "<>", "active").execute();
}

export async function addSeason(
  tx: Tx,
  league: LeagueSettings & { id: string },
  { id = newId(), name }: { id?: string; name?: string },
): Promise<Season> {
  const { db, now } = tx;
  const earlier = await seasonsOf(db, league.id);
  const repeat = earlier.find((season) => season.id === id);
  if (repeat) return repeat;
  if (await db.selectFrom("seasons").select("id").where("id", "=", id).executeTakeFirst()) throw idTaken();
  const [last] = earlier;
  if (last && last.status !== "closed")
    throw conflict("season_open", `Close ${last.name} before adding the next season.`);

  const number = earlier.length + 1;
  await db
    .insertInto("seasons")
    .values({
      id,
      leagueId: league.id,
      number,
      name: name ?? `Season ${number}`,
      status: "draft",
      startDate: dateOf(now),
      ...fixedAtStart(league),
      ...fixedAtClose(league),
    })
    .execute();
  const referees = await db
    .selectFrom("referees")
    .selectAll()
    .where("seasonId", "=", last?.id ?? "")
    .where("active", "=", 1)
    .execute();
  for (const referee of referees)
    await db
      .insertInto("referees")
      .values({ ...referee, seasonId: id })
      .execute();
  await rolesChanged(
    tx,
    referees.map(({ userId }) => userId),
  );
  leagueChanged(tx, league.id, "league");
  return seasonRow(db, id);
}

const keepRosterSizes = (db: Db, seasonId: string) =>
  db
    .updateTable("registrations")
    .set((eb) => ({
      playersAtClose: eb
        .selectFrom("rosterEntries")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("rosterEntries.teamId", "=", "registrations.teamId")
        .where("rosterEntries.status", "=", "active"),
    }))
    .where("seasonId", "=", seasonId)
    .execute();

export async function moveSeason(tx: Tx, season: SeasonRow, status: SeasonStage): Promise<Season> {
  const { db, now } = tx;
  if (season.status === status) return season;
  const approvedTeams = (await approvedTeamsOf(db, season.id)).length;
  const unsettledGames = await db
    .selectFrom("games")
    .select("id")
    .where("state", "in", UNSETTLED_STATES)
    .where("seasonId", "=", season.id)
    .orderBy("startsAt")
    .execute();
  const refusal = refuseStageChange({ status: season.status, approvedTeams, unsettledGames }, status);
  if (refusal) throw refusal;

  await db
    .updateTable("seasons")
    .set({
      status,
      ...(status === "active" && { startDate: dateOf(now) }),
      ...(status === "closed" && { endDate: dateOf(now), closedAt: now }),
    })
    .where("id", "=", season.id)
    .execute();
  if (status === "closed") await keepRosterSizes(db, season.id);
  seasonChanged(tx, season, "season");
  return seasonRow(db, season.id);
}
