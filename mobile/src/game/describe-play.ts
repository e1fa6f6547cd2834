import {
  attendeeIn,
  personOf,
  PLAY_RULES,
  playersOf,
  shirtAndName,
  sidesOf,
  type GameState,
  type GameSummary,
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

export const UNSENT_TEXT = "Saved on this phone, not sent yet.";

const SECOND_PLAYER_JOINS: Partial<Record<PlayType, string>> = { td: " from ", completion: " to " };

export const teamNameOf = (game: GameSummary, teamId: string | undefined): string =>
  sidesOf(game).find((side) => side.teamId === teamId)?.name ?? "Another team";

/** The history may name someone who has since been joined to another player, or reset off the sheet. */
export function playerOn(sheet: Sheet, recordedId: string) {
  const userId = personOf(sheet.aliases, recordedId);
  return attendeeIn(sheet, userId) ?? sheet.squads.find((member) => member.userId === userId);
}

export type PlayContent = Pick<Play, "type" | "teamId" | "playerIds"> & { secondPlayerId?: string | null };

export function describePlay(sheet: Sheet, play: PlayContent) {
  const [firstId, secondId] = playersOf(play);
  const nameOf = (userId?: string) => {
    const player = userId && playerOn(sheet, userId);
    return player ? shirtAndName(player) : userId ? "Unknown player" : "No player";
  };
  const first = firstId && playerOn(sheet, firstId);
  const { label } = PLAY_RULES[play.type];
  return {
    label,
    team: teamNameOf(sheet, play.teamId),
    players: (secondId ? [firstId, secondId] : [firstId]).map(nameOf).join(SECOND_PLAYER_JOINS[play.type]),
    short: first ? `${label} #${first.jersey}` : label,
  };
}

export function describeNoShow(game: GameSummary, teamIds: readonly string[]): string | undefined {
  if (teamIds.length === 0) return undefined;
  return teamIds.length === 1 ? `${teamNameOf(game, teamIds[0])} did not come.` : "Neither team came.";
}
