import { playIn, type Play, type PlayChange, type Sheet } from "@flag-league/domain";
import { pairPlays, type Pair } from "./pair-plays";
import { unseenChangesOf } from "./reconcile";
import { shownSheetOf } from "./recording";
import { playIdIn, type ReviewChoice, type StoredGame } from "./stored-game";

const SAME_PLAY_WITHIN_MS = 2 * 60_000;

/** One line of a review: this phone's play, the server's, or both side by side. */
export type ReviewItem = {
  id: string;
  at: string;
  /** As corrected on this phone. */
  mine?: Play;
  theirs?: Play;
  /** What became of `theirs` on the server. */
  change?: PlayChange["change"];
  /** The server has the play, and this phone has only corrected or undone it. */
  isCorrection?: boolean;
  /** None for a line that only informs. */
  options: readonly ReviewChoice[];
  /** The user's, or else the default, if there is one. */
  choice?: ReviewChoice;
};

export type Review = {
  /** What the review was drawn from. It settles nothing once that has changed. */
  game: StoredGame;
  latest: Sheet;
  /** An admin reset the game that these actions were recorded in. */
  wasReset: boolean;
  /** In game order. */
  items: ReviewItem[];
};

type Line = Omit<ReviewItem, "id" | "at">;

export const isUndecided = ({ options, choice }: ReviewItem): boolean => options.length > 0 && !choice;

/** Further apart there is no default: the other device may have the same half typed in later, or the other half. */
const lineOfPair = ({ mine, theirs, gapMs }: Pair): Line =>
  gapMs <= SAME_PLAY_WITHIN_MS
    ? { mine, theirs, change: "added", options: ["one", "both", "mine", "theirs"], choice: "one" }
    : { mine, theirs, change: "added", options: ["both", "mine", "theirs"] };

function lineOfCorrection(mine: Play, rival: PlayChange | undefined): Line {
  if (!rival) return { mine, isCorrection: true, options: ["keep", "discard"], choice: "keep" };
  const options: ReviewChoice[] = rival.play.undone ? [] : ["mine", "theirs"];
  return { mine, isCorrection: true, theirs: rival.play, change: rival.change, options };
}

export function reviewOf(game: StoredGame, userId: string): Review | undefined {
  const { sheet, pending, latest, hold, choices = {} } = game;
  if (!latest || hold) return undefined;
  const hasReset = latest.resets > sheet.resets;
  // A Start that never left this phone is not the one that was reset, so nothing says that its plays are wrong.
  const wasReset = hasReset && sheet.startedAt !== null;
  const usualChoice = wasReset ? "discard" : hasReset ? undefined : "keep";

  const unsentIds = new Set(pending.map(({ clientId }) => clientId));
  const touchedIds = new Set(pending.map(playIdIn));
  const touched = shownSheetOf(game, userId).plays.filter(({ clientId }) => touchedIds.has(clientId));
  const unsent = touched.filter(({ clientId, undone }) => unsentIds.has(clientId) && !undone);
  const corrected = touched.filter(({ clientId }) => !unsentIds.has(clientId) && playIn(latest, clientId));

  const changes = unseenChangesOf(game, latest, userId);
  const added = changes.filter(({ change, play }) => change === "added" && !touchedIds.has(play.clientId));
  const pairs = wasReset
    ? []
    : pairPlays(
        unsent,
        added.map(({ play }) => play),
      );

  const asked: Line[] = [
    ...pairs.map(lineOfPair),
    ...unsent
      .filter((play) => !pairs.some(({ mine }) => mine === play))
      .map((mine): Line => ({ mine, options: ["keep", "discard"], choice: usualChoice })),
    ...corrected.map((mine) =>
      lineOfCorrection(
        mine,
        changes.find(({ play }) => play.clientId === mine.clientId),
      ),
    ),
  ];
  const told = changes
    .filter(({ play }) => !asked.some(({ theirs }) => theirs === play))
    .map(({ play, change }): Line => ({ theirs: play, change, options: [] }));

  const items = [...asked, ...told].map((line): ReviewItem => {
    const id = [latest.resets, line.mine?.clientId, line.theirs?.clientId].join();
    const choice = line.options.find((option) => option === choices[id]) ?? line.choice;
    return { ...line, id, at: (line.mine ?? line.theirs)?.createdAt ?? "", choice };
  });
  return { game, latest, wasReset, items: items.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)) };
}
