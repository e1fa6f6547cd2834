import { badInput, endpoints, leagueTable, projectedTable, type ComparedTeam } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { selectGames } from "../game/summaries";
import type { Router } from "../../platform/http/router";
import { teamsOfSeason } from "../season/season-teams";
import { seasonForAdmin, seasonForMember, type SeasonRow } from "../season/seasons";
import { teamTotals } from "../stats/team-totals";
import { attendanceOfSeason } from "./attendance";

async function tableInputs(db: Db, season: SeasonRow) {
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

  route(endpoints.projections, async ({ actor, query }) => ({
    rows: projectedTable(...(await tableInputs(db, await seasonForAdmin(db, actor, query.seasonId)))),
  }));

  route(endpoints.attendanceReport, async ({ actor, query: { seasonId } }) => {
    const season = await seasonForAdmin(db, actor, seasonId);
    return attendanceOfSeason(db, season, await teamsOfSeason(db, seasonId));
  });

  route(endpoints.comparison, async ({ actor, query }) =>
    compareTeams(db, await seasonForAdmin(db, actor, query.seasonId), [
      query.firstTeamId,
      query.secondTeamId,
    ]),
  );
}
