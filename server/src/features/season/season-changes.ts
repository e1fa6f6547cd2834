import {
  conflict,
  refuseStageChange,
  SEASONS_PER_LEAGUE,
  UNSETTLED_STATES,
  type LeagueSettings,
  type SeasonStage,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { idTaken } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import { leagueChanged, seasonChanged } from "../../platform/live/publish";
import { dateOf } from "../../platform/time";
import { rolesChanged } from "../account/roles";
import { pointsColumnsOf } from "./points-rules";
import { approvedTeamsOf, requireUnclosed, seasonRow, seasonsOf, type SeasonRow } from "./seasons";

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

async function carryRefereesOver(tx: Tx, fromId: string, seasonId: string): Promise<void> {
  const referees = await tx.db
    .selectFrom("referees")
    .selectAll()
    .where("seasonId", "=", fromId)
    .where("active", "=", 1)
    .execute();
  for (const referee of referees)
    await tx.db
      .insertInto("referees")
      .values({ ...referee, seasonId })
      .execute();
  await rolesChanged(
    tx,
    referees.map(({ userId }) => userId),
  );
}

async function correctName(tx: Tx, season: SeasonRow, name = season.name): Promise<SeasonRow> {
  if (name === season.name) return season;
  requireUnclosed(season);
  await tx.db.updateTable("seasons").set({ name }).where("id", "=", season.id).execute();
  leagueChanged(tx, season.leagueId, "league");
  return { ...season, name };
}

/** The league must be locked. */
export async function addSeason(
  tx: Tx,
  league: LeagueSettings & { id: string },
  { id = newId(), name }: { id?: string; name?: string },
): Promise<SeasonRow> {
  const { db, now } = tx;
  const earlier = await seasonsOf(db, league.id);
  const repeat = earlier.find((season) => season.id === id);
  if (repeat) return correctName(tx, repeat, name);
  if (await db.selectFrom("seasons").select("id").where("id", "=", id).executeTakeFirst()) throw idTaken();
  const [last] = earlier;
  if (last && last.status !== "closed")
    throw conflict("season_open", `Close ${last.name} before adding the next season.`);
  if (earlier.length >= SEASONS_PER_LEAGUE)
    throw conflict(
      "too_many_seasons",
      `A league has at most ${SEASONS_PER_LEAGUE} seasons. Create a new league.`,
    );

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
  if (last) await carryRefereesOver(tx, last.id, id);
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

export async function moveSeason(tx: Tx, season: SeasonRow, status: SeasonStage): Promise<SeasonRow> {
  const { db, now } = tx;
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
