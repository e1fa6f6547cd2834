import {
  naming,
  PLAY_RULES,
  playersOf,
  playIn,
  type Intent,
  type Mark,
  type Play,
  type PlayPlayers,
  type PlayType,
  type Sheet,
} from "@flag-league/domain";

/** What a jersey will fill in: the player of a new play, or the first or second player of a recorded one. */
export type Blank =
  | { kind: "play"; type: PlayType; before?: string }
  | { kind: "credit"; type: PlayType; playClientId: string; teamId: string; position: number };

export const blankIn = (play: Play, position: number, teamId = play.teamId): Blank => ({
  kind: "credit",
  type: play.type,
  playClientId: play.clientId,
  teamId,
  position,
});

/** Who stays on the play. Nobody does when it goes to the other team. */
function playersKept(sheet: Sheet, blank: Blank): PlayPlayers {
  const play = blank.kind === "credit" && playIn(sheet, blank.playClientId);
  return play && play.teamId === blank.teamId ? playersOf(play) : [undefined, undefined];
}

/** The player who cannot fill the blank: a passer does not catch their own pass. */
export function ruledOutOf(sheet: Sheet, blank: Blank): string | undefined {
  if (blank.kind === "play") return undefined;
  const players = playersKept(sheet, blank);
  return players[blank.position] ? undefined : players[1 - blank.position];
}

/** With no `userId`, nobody fills it. The play's other player stays, or changes places if they are the one picked. */
export function filling(
  sheet: Sheet,
  blank: Blank,
  teamId: string,
  userId?: string,
): Intent<"play" | "credit"> {
  if (blank.kind === "play") return { ...blank, teamId, playerIds: userId ? [userId] : [] };
  const { playClientId, position } = blank;
  const players = playersKept(sheet, blank);
  if (userId && players[1 - position] === userId) players[1 - position] = players[position];
  players[position] = userId;
  return { kind: "credit", playClientId, teamId, ...naming(players) };
}

/** A lone player stays first, as after a slip onto the wrong button. Of two, the passer stays the passer. */
export function retyping(play: Play, type: PlayType): Intent<"credit"> {
  const [first, second] = playersOf(play);
  const keepsBoth = first && second && PLAY_RULES[type].roles.length === 2;
  const moved: PlayPlayers = keepsBoth ? [second, first] : [first ?? second, undefined];
  const players = naming(type === play.type ? [first, second] : moved);
  return { kind: "credit", playClientId: play.clientId, type, ...players };
}

/** A check-in, and the play that was waiting for the player whom its first mark names. */
export function checkingIn(
  sheet: Sheet,
  marks: Mark[],
  blank?: Blank,
): Intent<"attendance" | "play" | "credit">[] {
  const [mark] = marks;
  return [
    { kind: "attendance", marks },
    ...(blank && mark ? [filling(sheet, blank, mark.teamId, mark.userId)] : []),
  ];
}
