import type { GameSummary, Person } from "@flag-league/domain";
import type { Option } from "@/components/ui";

/** No id looks like this. */
export const NO_REFEREE = "(nobody)";

export const refereeIdOf = (value: string): string | null => (value === NO_REFEREE ? null : value);

/** The season's referees and admins, and the game's own referee even if they have since been removed. */
export function refereeOptions(officials: readonly Person[], game?: GameSummary): Option[] {
  const names = new Map(officials.map(({ userId, displayName }) => [userId, displayName]));
  if (game?.refereeId) names.set(game.refereeId, game.refereeName ?? "");
  return [
    { value: NO_REFEREE, label: "No referee yet" },
    ...[...names].map(([value, label]) => ({ value, label })),
  ];
}
