import {
  PLAY_RULES,
  sidesOf,
  type GameState,
  type Play,
  type PlayType,
  type Sheet,
} from "@flag-league/domain";

export const STATE_LABELS: Record<GameState, string> = {
  scheduled: "Scheduled",
  live: "Live",
  submitted: "Submitted",
  final: "Final",
  forfeit: "Forfeit",
  cancelled: "Cancelled",
};

const SECOND_PLAYER_JOINS: Partial<Record<PlayType, string>> = { td: " from ", completion: " to " };

export function describePlay(sheet: Sheet, play: Play) {
  const named = play.playerIds.map((userId) => sheet.attendance.find((entry) => entry.userId === userId));
  const names = named.map((player) =>
    player ? `#${player.jersey} ${player.displayName}` : "Unknown player",
  );
  const { label } = PLAY_RULES[play.type];
  return {
    label,
    team: sidesOf(sheet).find(({ teamId }) => teamId === play.teamId)?.name ?? "Another team",
    players: names.join(SECOND_PLAYER_JOINS[play.type]) || "No player",
    short: named[0] ? `${label} #${named[0].jersey}` : label,
  };
}
