export const DAY_MS = 86_400_000;

export const shifted = (instant: string, milliseconds: number): string =>
  new Date(Date.parse(instant) + milliseconds).toISOString();

export const dateOf = (instant: string): string => instant.slice(0, 10);
