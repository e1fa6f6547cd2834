/** A year of games on four days a week, and a hundred teams that all meet. */
export const SCHEDULE_LIMITS = { matchDaysPerSeason: 200, gamesPerSeason: 5000 } as const;
