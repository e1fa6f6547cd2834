import { hash } from "node:crypto";
import type { Fixture, GameSummary, MatchDayPlan } from "@flag-league/domain";

type Day = Pick<MatchDayPlan, "number" | "date">;

export const FIXTURE_COLUMNS = ["homeTeamId", "awayTeamId", "startsAt", "field", "refereeId"] as const;

const placementOf = (fixture: Fixture): string =>
  JSON.stringify([fixture.id, ...FIXTURE_COLUMNS.map((column) => fixture[column])]);

const fingerprint = (...parts: (string | number)[]): string => hash("sha256", parts.join(), "base64url");

/** A fingerprint of what a match day's editor sets. A game's version would also change with every play. */
export const revisionOf = ({ number, date }: Day, fixtures: readonly Fixture[]): string =>
  fingerprint(number, date, ...fixtures.map(placementOf).sort());

export const storedRevisionOf = (day: Day, games: readonly GameSummary[]): string =>
  revisionOf(
    day,
    games.filter(({ state }) => state !== "cancelled"),
  );

/** What an admin saw of a game when they chose to move it. */
export const gameRevisionOf = (game: GameSummary): string =>
  fingerprint(game.matchDayId, game.state, placementOf(game));
