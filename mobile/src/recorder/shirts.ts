import {
  attendeeIn,
  marksFor,
  type Attendee,
  type CheckInRow,
  type Mark,
  type Sheet,
} from "@flag-league/domain";

type Lineup = Pick<Sheet, "attendance">;

export const presentFor = ({ attendance }: Lineup, teamId: string): Attendee[] =>
  attendance.filter((player) => player.present && player.teamId === teamId);

/** Who is on the field in this number, apart from the player with `exceptId`. */
export const wearerOf = (
  sheet: Lineup,
  teamId: string,
  jersey: number,
  exceptId?: string,
): Attendee | undefined =>
  presentFor(sheet, teamId).find((player) => player.jersey === jersey && player.userId !== exceptId);

/**
 * Checks a player in with this number. Whoever wears it takes the player's old one. Gives nothing where that
 * would leave one number on two of the side's players.
 */
export function marksToWear(sheet: Lineup, player: Attendee, jersey: number): Mark[] | undefined {
  const { teamId, userId } = player;
  const own = marksFor(player, { present: true, jersey });
  const wearer = wearerOf(sheet, teamId, jersey, userId);
  if (!wearer) return own;
  if (wearerOf(sheet, teamId, player.jersey, userId)) return undefined;
  return [...own, ...marksFor(wearer, { present: true, jersey: player.jersey })];
}

/** Passes over newcomers since the game, anyone playing for the other side, and anyone whose number is being worn. */
export function marksForAllPresent(sheet: Lineup, list: readonly CheckInRow[]): Mark[] {
  const worn = new Set(list.filter(({ present }) => present).map(({ jersey }) => jersey));
  return list.flatMap((player) => {
    if (player.joinedSince || player.walkOn || worn.has(player.jersey)) return [];
    if (attendeeIn(sheet, player.userId)?.present) return [];
    worn.add(player.jersey);
    return marksFor(player, { present: true });
  });
}
