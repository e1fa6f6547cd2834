export function startThrowawayPostgres(programs: string): string;
