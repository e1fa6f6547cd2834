import {
  badInput,
  conflict,
  findDoubleBookings,
  fixtureTitle,
  sidesOf,
  type BookingWarning,
  type Fixture,
  type GameSummary,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { announce, newsOfGame } from "../game/game-news";
import { gameSummaryOf, publishGame } from "../game/summaries";
import { adminsOf } from "../league/members";
import { refereesOf } from "../referee/referees";
import type { SeasonRow } from "../season/seasons";

type Placement = Omit<Fixture, "id"> & { matchDayId: string };

export const FIXTURE_COLUMNS = ["homeTeamId", "awayTeamId", "startsAt", "field", "refereeId"] as const;
const PLACEMENT_COLUMNS = ["matchDayId", ...FIXTURE_COLUMNS] as const;

/** Returns a check that a fixture's referee, if it has a new one, is one of the season's or an admin. */
export async function refereeCheckFor(db: Db, season: SeasonRow) {
  const allowed = [...(await refereesOf(db, season.id)), ...(await adminsOf(db, season.leagueId))];
  return (refereeId: string | null, before: GameSummary | undefined, field: string): void => {
    if (
      refereeId === null ||
      refereeId === before?.refereeId ||
      allowed.some(({ userId }) => userId === refereeId)
    )
      return;
    throw badInput("not_a_referee", "That person is not one of this season's referees or admins.", field);
  };
}

function describeChange(before: GameSummary, after: GameSummary, teamsChanged: boolean): string {
  if (teamsChanged) return `${fixtureTitle(before)} is now ${fixtureTitle(after)}.`;
  const changes = [
    before.startsAt !== after.startsAt && "has a new kickoff time",
    before.field !== after.field && `is now on ${after.field}`,
    before.matchDayId !== after.matchDayId && `moved to match day ${after.matchDayNumber}`,
    before.refereeId !== after.refereeId && (after.refereeId ? "has a new referee" : "has no referee yet"),
  ];
  return `${fixtureTitle(after)} ${changes.filter(Boolean).join(" and ")}.`;
}

/** Changes a locked game's fixture, if the placement differs. That raises its version, as an action does. */
export async function moveFixture(
  tx: Tx,
  before: GameSummary,
  placement: Placement,
  field = "fixtures",
): Promise<void> {
  const { db } = tx;
  if (PLACEMENT_COLUMNS.every((column) => before[column] === placement[column])) return;
  const { matchDayId, homeTeamId, awayTeamId, startsAt, refereeId } = placement;
  const teamsChanged = homeTeamId !== before.homeTeamId || awayTeamId !== before.awayTeamId;
  if (teamsChanged && (before.startedAt !== null || before.state === "forfeit")) {
    const message = `${fixtureTitle(before)} has ${before.startedAt ? "started" : "a result"}, so its teams cannot change.`;
    throw conflict("teams_fixed", message, { field });
  }

  await db
    .updateTable("games")
    .set({
      matchDayId,
      homeTeamId,
      awayTeamId,
      startsAt,
      field: placement.field,
      refereeId,
      version: before.version + 1,
    })
    .$if(startsAt !== before.startsAt || teamsChanged, (update) => update.set({ reminded: 0 }))
    .where("id", "=", before.id)
    .execute();
  if (teamsChanged) {
    await db
      .deleteFrom("gamePlayers")
      .where("gameId", "=", before.id)
      .where("teamId", "not in", [homeTeamId, awayTeamId])
      .execute();
  }
  const after = await gameSummaryOf(db, before.id);
  publishGame(tx, after);
  const news = newsOfGame(after, "scheduleChange", describeChange(before, after, teamsChanged));
  await announce(tx, { ...news, kickoff: startsAt }, [before, after]);
}

/** Double bookings that involve the chosen games, against all of the season's games that are still on. */
export function warningsFor(
  season: SeasonRow,
  games: GameSummary[],
  isChosen: (game: GameSummary) => boolean,
): BookingWarning[] {
  const booked = games.filter(({ state }) => state !== "cancelled" && state !== "forfeit");
  const names = new Map(
    booked.flatMap((game) => [
      ...sidesOf(game).map(({ teamId, name }) => [teamId, name] as const),
      [game.refereeId, game.refereeName] as const,
    ]),
  );
  const others = booked.filter((game) => !isChosen(game));
  return findDoubleBookings(booked.filter(isChosen), others, season.gameMinutes, (id) => names.get(id) ?? "");
}
