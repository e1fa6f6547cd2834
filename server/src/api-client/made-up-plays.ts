import { pick, PLAY_RULES, type PlayType, type Random } from "@flag-league/domain";
import type { ScriptedPlay } from "./api-game";

const FREQUENCIES: [PlayType, number][] = [
  ["completion", 8],
  ["flagPull", 8],
  ["td", 5],
  ["int", 1],
  ["sack", 1],
];
const LIKELY_PLAYS = FREQUENCIES.flatMap(([type, times]) => Array<PlayType>(times).fill(type));

export function madeUpPlays(
  random: Random,
  sides: readonly { id: string; playerIds: string[] }[],
  count: number,
): ScriptedPlay[] {
  const plays: ScriptedPlay[] = [];
  while (plays.length < count) {
    const { id, playerIds } = pick(random, sides);
    const type = pick(random, LIKELY_PLAYS);
    const named = new Set(PLAY_RULES[type].roles.map(() => pick(random, playerIds)));
    plays.push([type, id, ...named]);
    if (type === "td" && random() < 0.6)
      plays.push([pick(random, ["xp1", "xp1", "xp2"] as const), id, pick(random, playerIds)]);
  }
  return plays.slice(0, count);
}

/** The pairings of one round of a round robin, by the circle method. */
export function pairingsOfRound<Team>(teams: readonly Team[], round: number): [Team, Team][] {
  const turn = round % (teams.length - 1);
  const circle = [...teams.slice(0, 1), ...teams.slice(1 + turn), ...teams.slice(1, 1 + turn)];
  return circle.slice(0, teams.length / 2).map((team, index) => [team, circle.at(-1 - index) as Team]);
}
