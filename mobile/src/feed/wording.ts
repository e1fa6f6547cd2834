import type { FeedItem } from "@flag-league/domain";
import { showDayAndTime } from "@/lib/dates";

export const kickoffLine = ({ kickoff, kickoffIsOff }: Partial<FeedItem>): string | undefined =>
  kickoff ? `${kickoffIsOff ? "Was set for" : "Kickoff"} ${showDayAndTime(kickoff)}` : undefined;

export const inOneLine = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");
