import * as z from "zod";
import type { StatName } from "./rating";

export const PLAY_TYPES = ["td", "xp1", "xp2", "safety", "int", "flagPull", "sack", "completion"] as const;
export const playType = z.enum(PLAY_TYPES, `Unknown play type. Use one of: ${PLAY_TYPES.join(", ")}.`);
export type PlayType = z.output<typeof playType>;

type PlayRule = {
  label: string;
  points: number;
  /** The players that a play can name, in order, and the stat that each earns. */
  parts: { role: string; stat?: StatName }[];
};

export const PLAY_RULES: Record<PlayType, PlayRule> = {
  td: {
    label: "Touchdown",
    points: 6,
    parts: [
      { role: "scorer", stat: "td" },
      { role: "passer", stat: "completions" },
    ],
  },
  xp1: { label: "Extra point 1", points: 1, parts: [{ role: "scorer", stat: "xp" }] },
  xp2: { label: "Extra point 2", points: 2, parts: [{ role: "scorer", stat: "xp" }] },
  safety: { label: "Safety", points: 2, parts: [{ role: "defender" }] },
  int: { label: "Interception", points: 0, parts: [{ role: "defender", stat: "int" }] },
  flagPull: { label: "Flag pull", points: 0, parts: [{ role: "defender", stat: "flagPulls" }] },
  sack: { label: "Sack", points: 0, parts: [{ role: "defender", stat: "sacks" }] },
  completion: {
    label: "Completion",
    points: 0,
    parts: [{ role: "passer", stat: "completions" }, { role: "receiver" }],
  },
};
