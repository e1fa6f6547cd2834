import { hash } from "node:crypto";
import type { Fixture, GameSummary, MatchDayPlan } from "@flag-league/domain";
import { FIXTURE_COLUMNS } from "./fixtures";

type Day = Pick<MatchDayPlan, "number" | "date">;

/** A fingerprint of what a match day's editor sets. A game's version would also change with every play. */
export function revisionOf({ number, date }: Day, fixtures: readonly Fixture[]): string {
  const placements = fixtures.map((fixture) =>
    JSON.stringify([fixture.id, ...FIXTURE_COLUMNS.map((column) => fixture[column])]),
  );
  return hash("sha256", [number, date, ...placements.sort()].join(), "base64url");
}

export const storedRevisionOf = (day: Day, games: readonly GameSummary[]): string =>
  revisionOf(
    day,
    games.filter(({ state }) => state !== "cancelled"),
  );
