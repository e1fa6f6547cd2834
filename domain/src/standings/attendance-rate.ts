/** No games is no rate, which is not the same as 0%. */
export const attendanceRate = (present: number, games: number): number | null =>
  games === 0 ? null : present / games;

export const formatRate = (rate: number | null): string =>
  rate === null ? "–" : `${Math.round(rate * 100)}%`;
