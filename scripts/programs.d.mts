export function findChromium(): string | undefined;
export function findNginx(): string | undefined;
export function findPostgres(): string | undefined;
export function findWebKit(): string | undefined;
