import { badInput, endpoints, leagueTable, projectedTable, type ComparedTeam } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { selectGames } from "../game/summaries";
import { leagueFor } from "../league/leagues";
import { requireMember } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { teamsOfSeason } from "../season/season-teams";
import { seasonForAdmin, seasonForMember, type SeasonRow } from "../season/seasons";
import { playersOfTeam, teamTotals } from "../stats/team-totals";
import { attendanceOfSeason } from "./attendance";

async function tableInputs(db: Db, season: Pick<SeasonRow, "id" | "pointsRules">) {
  const games = await db
    .selectFrom("games")
    .select(["state", "homeTeamId", "awayTeamId", "homeScore", "awayScore"])
    .where("seasonId", "=", season.id)
    .execute();
  return [await teamsOfSeason(db, season.id), games, season.pointsRules] as const;
}

async function compareTeams(db: Db, season: SeasonRow, teamIds: [string, string]) {
  const [teams, ...results] = await tableInputs(db, season);
  const table = leagueTable(teams, ...results);
  const attendance = await attendanceOfSeason(
    db,
    season,
    teams.filter(({ id }) => teamIds.includes(id)),
  );

  async function describe(teamId: string): Promise<ComparedTeam> {
    const row = table.find((candidate) => candidate.teamId === teamId);
    if (!row) throw badInput("team_not_approved", "That team is not in this season.");
    return {
      ...row,
      position: table.indexOf(row) + 1,
      attendanceRate: attendance.teams.find((team) => team.teamId === teamId)?.rate ?? null,
      stats: await teamTotals(db, season.id, teamId),
    };
  }

  return {
    first: await describe(teamIds[0]),
    second: await describe(teamIds[1]),
    meetings: await selectGames(db)
      .where("games.seasonId", "=", season.id)
      .where("homeTeamId", "in", teamIds)
      .where("awayTeamId", "in", teamIds)
      .execute(),
  };
}

export function standingsRoutes({ route, store: { db } }: Router): void {
  route(endpoints.standings, async ({ actor, params }) => ({
    rows: leagueTable(...(await tableInputs(db, await seasonForMember(db, actor, params.id)))),
  }));

  route(endpoints.leaguePage, async ({ actor, params, query: { seasonId, limit } }) => {
    requireMember(actor, params.id);
    const { name, seasons, joinCode } = await leagueFor(db, actor, params.id);
    const shown = seasons.find(({ id }) => id === seasonId) ?? seasons[0];
    const rows = shown ? leagueTable(...(await tableInputs(db, shown))) : [];
    const table = shown && { ...shown, seasonId: shown.id, rows: rows.slice(0, limit), total: rows.length };
    return { name, isAdmin: joinCode !== undefined, seasons, table: table ?? null };
  });

  route(endpoints.teamStats, async ({ actor, params: { id }, query: { seasonId } }) => {
    const rows = leagueTable(...(await tableInputs(db, await seasonForMember(db, actor, seasonId))));
    return {
      record: rows.find(({ teamId }) => teamId === id) ?? null,
      totals: await teamTotals(db, seasonId, id),
      players: await playersOfTeam(db, seasonId, id),
    };
  });

  route(endpoints.projections, async ({ actor, query }) => ({
    rows: projectedTable(...(await tableInputs(db, await seasonForAdmin(db, actor, query.seasonId)))),
  }));

  route(endpoints.attendanceReport, async ({ actor, query: { seasonId, playersOf } }) => {
    const season = await seasonForAdmin(db, actor, seasonId);
    return attendanceOfSeason(db, season, await teamsOfSeason(db, seasonId), playersOf);
  });

  route(endpoints.comparison, async ({ actor, query }) =>
    compareTeams(db, await seasonForAdmin(db, actor, query.seasonId), [
      query.firstTeamId,
      query.secondTeamId,
    ]),
  );
}
