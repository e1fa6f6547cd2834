import type { Side } from "@flag-league/domain";
import type { Ink } from "@/theme";

/** Home is gold and away is purple, wherever the two stand side by side. */
export const SIDE_COLOURS: Record<Side["side"], { fill: string; onFill: Ink; text: Ink }> = {
  home: { fill: "bg-gold-400 active:bg-gold-200", onFill: "onGold", text: "gold" },
  away: { fill: "bg-purple-400 active:bg-purple-500", onFill: "white", text: "action" },
};
