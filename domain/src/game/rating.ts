import * as z from "zod";
import { sumOf } from "../collections";
import { countOf } from "../words";

export const STAT_NAMES = [
  "td",
  "xp",
  "int",
  "flagPulls",
  "sacks",
  "completions",
  "catches",
  "tdPasses",
] as const;
export type StatName = (typeof STAT_NAMES)[number];
export type StatCounts = Record<StatName, number>;

export const STAT_RULES: Record<
  StatName,
  { weight: number; short: string; one: string; many: string; title: string }
> = {
  td: { weight: 6, short: "TD", one: "TD", many: "TD", title: "Touchdowns" },
  xp: { weight: 2, short: "XP", one: "extra point", many: "extra points", title: "Extra points" },
  int: { weight: 4, short: "INT", one: "interception", many: "interceptions", title: "Interceptions" },
  flagPulls: { weight: 1, short: "FP", one: "flag pull", many: "flag pulls", title: "Flag pulls" },
  sacks: { weight: 3, short: "SK", one: "sack", many: "sacks", title: "Sacks" },
  completions: { weight: 0.5, short: "CMP", one: "completion", many: "completions", title: "Completions" },
  catches: { weight: 0, short: "REC", one: "catch", many: "catches", title: "Catches" },
  tdPasses: {
    weight: 0,
    short: "TDP",
    one: "touchdown pass",
    many: "touchdown passes",
    title: "Touchdown passes",
  },
};

export const ratedStats = z.object({
  td: z.number(),
  xp: z.number(),
  int: z.number(),
  flagPulls: z.number(),
  sacks: z.number(),
  completions: z.number(),
  catches: z.number(),
  tdPasses: z.number(),
  rating: z.number(),
});
export type RatedStats = z.output<typeof ratedStats>;

export const NO_STATS: RatedStats = {
  td: 0,
  xp: 0,
  int: 0,
  flagPulls: 0,
  sacks: 0,
  completions: 0,
  catches: 0,
  tdPasses: 0,
  rating: 0,
};

export const ratingOf = (counts: StatCounts): number =>
  sumOf(STAT_NAMES, (name) => counts[name] * STAT_RULES[name].weight);

export function addUpStats(lines: readonly StatCounts[]): RatedStats {
  const total = { ...NO_STATS };
  for (const name of STAT_NAMES) total[name] = sumOf(lines, (line) => line[name]);
  return { ...total, rating: ratingOf(total) };
}

/** The rating's arithmetic, such as "2 TD × 6 + 1 interception × 4 = 16". */
export function explainRating(counts: StatCounts): string {
  const terms = STAT_NAMES.filter((name) => counts[name] * STAT_RULES[name].weight > 0).map((name) => {
    const { one, many, weight } = STAT_RULES[name];
    return `${countOf(counts[name], one, many)} × ${weight}`;
  });
  return `${terms.join(" + ") || "No rated plays"} = ${ratingOf(counts)}`;
}
