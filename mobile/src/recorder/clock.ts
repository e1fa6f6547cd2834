import { checkInListOf, type CheckInRow, type Sheet } from "@flag-league/domain";
import { serverNow } from "@/api";

/** By the server's clock, since a phone's may be hours out. */
export const timeNow = (): string => new Date(serverNow()).toISOString();

export const checkInListNow = (sheet: Sheet, teamId: string): CheckInRow[] =>
  checkInListOf(sheet, teamId, timeNow());
