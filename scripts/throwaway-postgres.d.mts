export function startThrowawayPostgres(programs: string, moreOptions?: string): string;
