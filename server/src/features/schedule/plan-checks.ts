import {
  badInput,
  conflict,
  fixtureTitle,
  SCHEDULE_LIMITS,
  type Fixture,
  type GameSummary,
  type MatchDayPlan,
} from "@flag-league/domain";
import type { Db, Tables } from "../../platform/database/tables";
import { matchDayRows } from "../season/match-days";
import { approvedTeamsOf, type SeasonRow } from "../season/seasons";
import { refereeCheckFor } from "./fixtures";
import { countGames } from "./reading";
import { gameRevisionOf, revisionOf, storedRevisionOf } from "./revision";

export type IdentifiedPlan = Omit<MatchDayPlan, "fixtures"> & {
  id: string;
  fixtures: (Fixture & { id: string })[];
};

/** The plan's day, unless it is new, and by id the games that are on it or that the plan names. */
export type Stored = { day?: Tables["matchDays"]; games: Map<string, GameSummary> };

function checkNothingIsUndone(plan: IdentifiedPlan, { day, games }: Stored): void {
  if (day && plan.revision) {
    const stored = storedRevisionOf(
      day,
      [...games.values()].filter((game) => game.matchDayId === day.id),
    );
    // A retry whose first reply was lost finds the day as it would leave it.
    if (stored !== plan.revision && stored !== revisionOf(plan, plan.fixtures))
      throw conflict("match_day_changed", "Not saved: this match day was changed while you had it open.");
  }
  const changed = plan.fixtures.flatMap(({ id, revision }) => {
    const game = games.get(id);
    return game && revision && game.matchDayId !== plan.id && revision !== gameRevisionOf(game) ? game : [];
  });
  if (changed[0]) {
    const message = `Not saved: ${fixtureTitle(changed[0])} was changed after you chose to move it.`;
    throw conflict("game_changed", message, { games: changed.map(({ id }) => ({ id })) });
  }
}

async function checkRoom(db: Db, plan: IdentifiedPlan, stored: Stored): Promise<void> {
  const { id, seasonId, number, fixtures } = plan;
  const { matchDaysPerSeason, gamesPerSeason } = SCHEDULE_LIMITS;
  const days = await matchDayRows(db, seasonId);
  if (days.some((day) => day.number === number && day.id !== id))
    throw conflict("number_taken", `This season already has a match day ${number}.`, { field: "number" });
  if (!stored.day && days.length >= matchDaysPerSeason)
    throw conflict("too_many_match_days", `A season holds at most ${matchDaysPerSeason} match days.`);
  const added = fixtures.filter((fixture) => !stored.games.has(fixture.id)).length;
  if (added > 0 && added + (await countGames(db, { seasonId })) > gamesPerSeason)
    throw conflict(
      "too_many_games",
      `A season holds at most ${gamesPerSeason} games, cancelled ones included.`,
    );
}

/** A team that has withdrawn stays in the games that it had. */
async function checkPeople(db: Db, season: SeasonRow, plan: IdentifiedPlan, stored: Stored): Promise<void> {
  const teamIds = new Set((await approvedTeamsOf(db, season.id)).map(({ id }) => id));
  const checkReferee = await refereeCheckFor(db, season);
  for (const [index, fixture] of plan.fixtures.entries()) {
    const before = stored.games.get(fixture.id);
    for (const side of ["homeTeamId", "awayTeamId"] as const) {
      if (teamIds.has(fixture[side]) || fixture[side] === before?.[side]) continue;
      const field = `fixtures.${index}.${side}`;
      throw badInput("team_not_approved", "That team is not approved for this season.", field);
    }
    checkReferee(fixture.refereeId, before, `fixtures.${index}.refereeId`);
  }
}

export async function checkPlan(
  db: Db,
  season: SeasonRow,
  plan: IdentifiedPlan,
  stored: Stored,
): Promise<void> {
  checkNothingIsUndone(plan, stored);
  await checkRoom(db, plan, stored);
  await checkPeople(db, season, plan, stored);
}
