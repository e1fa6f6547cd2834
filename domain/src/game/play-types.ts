import * as z from "zod";
import type { StatName } from "./rating";

export const PLAY_TYPES = ["td", "xp1", "xp2", "safety", "int", "flagPull", "sack", "completion"] as const;
export const playType = z.enum(PLAY_TYPES, `Unknown play type. Use one of: ${PLAY_TYPES.join(", ")}.`);
export type PlayType = z.output<typeof playType>;

type PlayRule = {
  label: string;
  points: number;
  /** The players that a play can name, in order. */
  roles: string[];
  /** What each of them earns. */
  earns: StatName[][];
};

export const PLAY_RULES: Record<PlayType, PlayRule> = {
  td: { label: "Touchdown", points: 6, roles: ["scorer", "passer"], earns: [["td"]] },
  xp1: { label: "Extra point 1", points: 1, roles: ["scorer"], earns: [["xp"]] },
  xp2: { label: "Extra point 2", points: 2, roles: ["scorer"], earns: [["xp"]] },
  safety: { label: "Safety", points: 2, roles: ["defender"], earns: [] },
  int: { label: "Interception", points: 0, roles: ["defender"], earns: [["int"]] },
  flagPull: { label: "Flag pull", points: 0, roles: ["defender"], earns: [["flagPulls"]] },
  sack: { label: "Sack", points: 0, roles: ["defender"], earns: [["sacks"]] },
  completion: {
    label: "Completion",
    points: 0,
    roles: ["passer", "receiver"],
    earns: [["completions"], ["catches"]],
  },
};

const THROWN_TOUCHDOWN: StatName[][] = [
  ["td", "catches"],
  ["completions", "tdPasses"],
];

/** What a play earns for its first and second players, and so for its team, named or not. */
export const statsEarnedBy = (type: PlayType, hasSecondPlayer: boolean): readonly StatName[][] =>
  type === "td" && hasSecondPlayer ? THROWN_TOUCHDOWN : PLAY_RULES[type].earns;
