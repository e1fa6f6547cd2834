import { countOf, type Award, type Candidate, type TieBreak } from "@flag-league/domain";
import { showDayAndTime, showTimeToSecond } from "@/lib/dates";

function firstPlayOf({ firstPlayAt }: Candidate, other: Candidate): string {
  if (!firstPlayAt) return "no play";
  const isSameDay = firstPlayAt.slice(0, 10) === other.firstPlayAt?.slice(0, 10);
  return isSameDay ? showTimeToSecond(firstPlayAt) : showDayAndTime(firstPlayAt);
}

function describeTie(
  rule: TieBreak,
  player: Candidate,
  other: Candidate,
  place: "Ahead of" | "Behind",
): string {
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

export function describeFlag({ rating, ratingNow, leaderChanged }: Award): string {
  const ratings =
    ratingNow === rating
      ? `The rating is still ${rating}.`
      : `The rating was ${rating} then, and is ${ratingNow} now.`;
  return `Its games were corrected. ${ratings}${leaderChanged ? " The top of the list that it was chosen from has changed." : ""}`;
}

export const describeLeftOut = (count: number): string =>
  `${countOf(count, "player is", "players are")} left out for already holding an award.`;
