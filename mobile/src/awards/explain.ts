import {
  countOf,
  type Award,
  type AwardExplanation,
  type Candidate,
  type FlagCause,
  type Merit,
  type TieBreak,
} from "@flag-league/domain";
import { showDayAndTime, showTimeToSecond } from "@/lib/dates";

export const LIST_ORDER =
  "Ordered by rating, then games present, then the earlier first play. Only final games count.";

type Rival = Merit & { displayName: string };

function firstPlayOf({ firstKickoffAt, firstPlayAt }: Merit, other: Merit): string {
  if (!firstPlayAt) return "no play";
  if (firstKickoffAt && firstKickoffAt !== other.firstKickoffAt)
    return `kickoff ${showDayAndTime(firstKickoffAt)}`;
  const isSameDay = firstPlayAt.slice(0, 10) === other.firstPlayAt?.slice(0, 10);
  return isSameDay ? showTimeToSecond(firstPlayAt) : showDayAndTime(firstPlayAt);
}

function describeTie(rule: TieBreak, player: Merit, other: Rival, place: "Ahead of" | "Behind"): string {
  if (rule === "level") return `Level with ${other.displayName} on every tie-break`;
  const reason =
    rule === "gamesPresent"
      ? `games present (${player.gamesPresent} v ${other.gamesPresent})`
      : `the earlier first play (${firstPlayOf(player, other)} v ${firstPlayOf(other, player)})`;
  return `${place} ${other.displayName} on ${reason}`;
}

/** What put a player above or below a neighbour with the same rating. */
export function tieNotesOf(list: readonly Candidate[], index: number): string[] {
  const [above, player, below] = [list[index - 1], list[index], list[index + 1]];
  if (!player) return [];
  const isLevelBothWays = player.tieAbove === "level" && player.tieBelow === "level";
  return [
    ...(above && player.tieAbove ? [describeTie(player.tieAbove, player, above, "Behind")] : []),
    ...(below && player.tieBelow && !isLevelBothWays
      ? [describeTie(player.tieBelow, player, below, "Ahead of")]
      : []),
  ];
}

/** What put an award's winner above or below those with the same rating. */
export function winnerTiesOf(rows: AwardExplanation["rows"]): string[] {
  const winner = rows.find(({ isWinner }) => isWinner);
  return rows.flatMap((row) =>
    winner && row.tie
      ? describeTie(row.tie, winner, row, row.rank < winner.rank ? "Behind" : "Ahead of")
      : [],
  );
}

/** Where an award's winner stood, and whom the admin passed over. */
export function describePlace({ award, listed, passedOver, rows }: AwardExplanation): string {
  const list = `a list of ${countOf(listed, "eligible player")}`;
  if (passedOver.length === 0) {
    const isShared = rows.some(({ tie }) => tie === "level");
    return `${award.displayName} was ${isShared ? "joint " : ""}top of ${list}.`;
  }
  const rank = rows.find(({ isWinner }) => isWinner)?.rank;
  const names = passedOver.map(({ displayName }) => displayName).join(" and ");
  return `${award.displayName} was ${rank ? `number ${rank} ` : ""}on ${list}. ${award.awardedByName} passed over ${names}, who topped it.`;
}

const CAUSES: Record<FlagCause, string> = {
  correction: "Its games were corrected.",
  gamesAdded: "More games have counted since it was given.",
  rescheduled: "A game was moved to another time or match day.",
  category: "A player's category was corrected.",
  joined: "Two players were joined as one person.",
  parted: "A join of two players was undone.",
};

export function describeFlag({ rating, ratingNow, leaderChanged, otherCategory, flagCauses }: Award): string {
  return [
    ...flagCauses.map((cause) => CAUSES[cause]),
    ratingNow === rating
      ? `The rating is still ${rating}.`
      : `The rating was ${rating} then, and is ${ratingNow} now.`,
    ...(otherCategory ? ["The winner now counts in another category."] : []),
    ...(leaderChanged ? ["The top of the list that it was chosen from has changed."] : []),
  ].join(" ");
}
