import { lightFormat } from "date-fns/lightFormat";

const DAY_MS = 86_400_000;

/** A kickoff as the editor shows it, in the device's zone: YYYY-MM-DD and HH:mm. */
export type WallTime = { date: string; startsAt: string };

export const wallTimeOf = (instant: string | Date): WallTime => ({
  date: lightFormat(instant, "yyyy-MM-dd"),
  startsAt: lightFormat(instant, "HH:mm"),
});

export const momentOf = ({ date, startsAt }: WallTime): Date => new Date(`${date}T${startsAt}`);

export const today = (): string => wallTimeOf(new Date()).date;

/** A date field passes through empty and overlong values while it is typed in. */
export const isWholeDate = (date: string): boolean => /^\d{4}-\d\d-\d\d$/.test(date);

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const daysAfter = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
