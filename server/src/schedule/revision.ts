import { hash } from "node:crypto";
import type { Fixture, GameSummary, MatchDayPlan } from "@flag-league/domain";

type Day = Pick<MatchDayPlan, "number" | "date">;

/** A fingerprint of what a match day's editor sets. A game's version would also change with every play. */
export function revisionOf({ number, date }: Day, fixtures: readonly Fixture[]): string {
  const placements = fixtures.map(({ id, homeTeamId, awayTeamId, startsAt, field, refereeId }) =>
    JSON.stringify([id, homeTeamId, awayTeamId, startsAt, field, refereeId]),
  );
  return hash("sha256", [number, date, ...placements.sort()].join(), "base64url");
}

export const storedRevisionOf = (day: Day, games: readonly GameSummary[]): string =>
  revisionOf(
    day,
    games.filter(({ state }) => state !== "cancelled"),
  );
