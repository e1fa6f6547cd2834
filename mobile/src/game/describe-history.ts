import { groupBy, playersOf, type HistoryEntry, type Sheet } from "@flag-league/domain";
import { describeNoShow, describePlay, playerOn, teamNameOf, type PlayContent } from "./describe-play";

export type HistoryLine = {
  entry: HistoryEntry;
  title: string;
  details: string[];
  /** Recording as it always goes, as against a correction or a change of the game's state. */
  isRoutine: boolean;
};

const TITLES: Record<HistoryEntry["kind"], string> = {
  attendance: "Check-in",
  "no-show": "Reported a no-show",
  start: "Started the game",
  play: "Recorded a play",
  credit: "Changed a play",
  undo: "Undid a play",
  submit: "Submitted the sheet",
  recall: "Recalled the sheet",
  confirm: "Confirmed the result",
  forfeit: "Gave the game by forfeit",
  cancel: "Cancelled the game",
  reopen: "Reopened the game",
  reset: "Reset the game",
  unknown: "A change from before the history was kept",
};

function playText(sheet: Sheet, play: PlayContent): string {
  const { label, team, players } = describePlay(sheet, play);
  return `${label} · ${team} · ${players}`;
}

function marksText(sheet: Sheet, marks: NonNullable<HistoryEntry["marks"]>): string[] {
  const groups = groupBy(
    marks,
    (mark) => `${teamNameOf(sheet, mark.teamId)} ${mark.present ? "present" : "absent"}`,
  );
  return [...groups].map(([heading, group]) => {
    const shirts = group.map(({ userId, walkOn, jersey }) => {
      const player = playerOn(sheet, userId);
      const name = walkOn ? "(walk-on)" : group.length <= 2 && player?.displayName;
      return [`#${jersey ?? player?.jersey ?? "?"}`, name].filter(Boolean).join(" ");
    });
    return `${heading}: ${shirts.join(", ")}`;
  });
}

/** Naming the rest of a play's players, or carrying a catch into the end zone, corrects nothing. */
function onlyAddsTo(before: PlayContent, after: PlayContent): boolean {
  const isCaughtTouchdown = before.type === "completion" && after.type === "td";
  const now = isCaughtTouchdown ? playersOf(after).reverse() : playersOf(after);
  return (
    (isCaughtTouchdown || before.type === after.type) &&
    before.teamId === after.teamId &&
    playersOf(before).every((userId, position) => !userId || userId === now[position])
  );
}

/** A game's history in words, oldest first. A correction says what the play was and what it became. */
export function describeHistory(sheet: Sheet, entries: readonly HistoryEntry[]): HistoryLine[] {
  const plays = new Map<string, PlayContent>();
  let latestPlayId: string | undefined;

  return entries.map((entry) => {
    const { kind, playClientId = entry.clientId, playerIds = [], secondPlayerId } = entry;
    const line = (isRoutine: boolean, ...details: (string | undefined)[]): HistoryLine => ({
      entry,
      title: entry.before ? "Put in a missed play" : TITLES[kind],
      details: details.filter((detail): detail is string => Boolean(detail)),
      isRoutine,
    });
    const before = plays.get(playClientId);
    const { type = before?.type, teamId = before?.teamId } = entry;
    if (entry.marks) return line(true, ...marksText(sheet, entry.marks));
    if (kind === "undo") return line(false, before && playText(sheet, before));
    if (type && teamId) {
      const after = { type, teamId, playerIds, secondPlayerId };
      plays.set(playClientId, after);
      if (!before) latestPlayId = playClientId;
      if (!before) return line(!entry.before, playText(sheet, after));
      if (playClientId === latestPlayId && onlyAddsTo(before, after))
        return { ...line(true, playText(sheet, after)), title: "Added to the play" };
      return line(false, `Was: ${playText(sheet, before)}`, `Now: ${playText(sheet, after)}`);
    }
    latestPlayId = undefined;
    return line(
      kind === "unknown",
      entry.teamIds && describeNoShow(sheet, entry.teamIds),
      entry.winnerTeamId && `${teamNameOf(sheet, entry.winnerTeamId)} wins.`,
      entry.note && `Note: ${entry.note}`,
      entry.reason && `Reason: ${entry.reason}`,
    );
  });
}
