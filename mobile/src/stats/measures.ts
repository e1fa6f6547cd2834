import { MEASURES, STAT_NAMES, STAT_RULES, type Measure, type StatCounts } from "@flag-league/domain";

export const MEASURE_NAMES: Record<Measure, { short: string; title: string }> = {
  ...STAT_RULES,
  rating: { short: "RTG", title: "Rating" },
};

export const MEASURE_OPTIONS = MEASURES.map((value) => ({ value, label: MEASURE_NAMES[value].title }));

export const tilesOf = (counts: StatCounts) =>
  STAT_NAMES.map((name) => ({ label: STAT_RULES[name].title, value: counts[name] }));
