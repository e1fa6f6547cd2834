import type { Action } from "./actions";
import { withPlayerNamed } from "./check-in";
import { creditsFor, playersOf, recordedPlayersOf } from "./joined-players";
import { PLAY_RULES } from "./play-types";
import type { Play, Sheet } from "./sheet";

export const playIdOf = (gameId: string, clientId: string): string => `${gameId}.${clientId}`;

export const playIn = (sheet: Pick<Sheet, "plays">, clientId: string | undefined): Play | undefined =>
  clientId === undefined ? undefined : sheet.plays.find((play) => play.clientId === clientId);

/** Game order is by tap time, then by arrival. A play put in before another goes just ahead of it. */
function insertInOrder(plays: Play[], play: Play): Play[] {
  let place = play.before ? plays.findIndex(({ clientId }) => clientId === play.before) : plays.length;
  while ((plays[place - 1]?.createdAt ?? "") > play.createdAt) place -= 1;
  plays.splice(place, 0, play);
  return plays;
}

export const inGameOrder = (asArrived: readonly Play[]): Play[] => asArrived.reduce(insertInOrder, []);

const withPlayersNamed = (sheet: Sheet, play: Play): Sheet =>
  recordedPlayersOf(play).reduce(
    (next, userId) => (userId ? withPlayerNamed(next, userId, play.teamId) : next),
    sheet,
  );

export function withPlayAdded(sheet: Sheet, action: Action<"play">, userId: string): Sheet {
  const { clientId, type, teamId } = action;
  if (playIn(sheet, clientId)) return sheet;
  const next = playIn(sheet, action.before);
  const { playerIds, secondPlayerId, recordedAs } = creditsFor(sheet.aliases, playersOf(action));
  const play: Play = {
    id: playIdOf(sheet.id, clientId),
    clientId,
    seq: sheet.plays.length + 1,
    type,
    teamId,
    playerIds,
    secondPlayerId,
    recordedAs,
    before: next?.clientId,
    points: PLAY_RULES[type].points,
    undone: false,
    createdBy: userId,
    createdAt: next?.createdAt ?? action.at,
  };
  return withPlayersNamed({ ...sheet, plays: insertInOrder([...sheet.plays], play) }, play);
}

/** An undone play stays as it is. */
export function withPlayChanged(sheet: Sheet, action: Action<"credit" | "undo">): Sheet {
  const play = playIn(sheet, action.playClientId);
  if (!play || play.undone) return sheet;
  const replacedBy = (changed: Play) => ({
    ...sheet,
    plays: sheet.plays.map((each) => (each === play ? changed : each)),
  });
  if (action.kind === "undo") return replacedBy({ ...play, undone: true });

  const { type = play.type, teamId = play.teamId } = action;
  const credits = creditsFor(sheet.aliases, playersOf(action));
  // Naming the same person again keeps the id that they were recorded under, so undoing a join takes the play along.
  const [first, second] = playersOf(action).map(
    (userId) => userId && (recordedPlayersOf(play)[playersOf(play).indexOf(userId)] ?? userId),
  );
  const { recordedAs } = first === second ? credits : creditsFor(sheet.aliases, [first, second]);
  const changed = { ...play, ...credits, recordedAs, type, teamId, points: PLAY_RULES[type].points };
  return withPlayersNamed(replacedBy(changed), changed);
}
