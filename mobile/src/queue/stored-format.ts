// A released format, described in docs/sync-design.md. Each part of a game has a key of its own, so that the
// 300th tap writes as little as the first.
import type { QueuedAction, StoredGame } from "./stored-game";

const PARTS = ["sheet", "sent", "latest", "hold", "choices"] as const;
const REVISION = "revision";
const PENDING = "pending/";

export function keysFor(userId: string) {
  const user = `recorder.2/${userId}/`;
  return {
    user,
    game: (gameId: string): string => `${user}${gameId}/`,
    revision: (gameId: string): string => `${user}${gameId}/${REVISION}`,
    gameIdIn: (key: string): string => key.slice(user.length, key.indexOf("/", user.length)),
  };
}

export function gameOfEntries(
  prefix: string,
  entries: Iterable<[string, string]>,
): { revision?: string; game?: StoredGame } {
  const parts: Record<string, unknown> = {};
  const pending: QueuedAction[] = [];
  let revision: string | undefined;
  for (const [key, text] of entries) {
    const name = key.slice(prefix.length);
    if (name === REVISION) revision = text;
    else if (name.startsWith(PENDING)) pending[Number(name.slice(PENDING.length))] = JSON.parse(text);
    else parts[name] = JSON.parse(text);
  }
  return revision ? { revision, game: { ...(parts as Omit<StoredGame, "pending">), pending } } : {};
}

/** Steps never change a part in place, so one that is the same object needs no writing. */
export function changesBetween(
  prefix: string,
  before: StoredGame | undefined,
  after: StoredGame | undefined,
): Map<string, string | undefined> {
  const changes = new Map<string, string | undefined>();
  const compare = (name: string, old: unknown, next: unknown) =>
    old !== next && changes.set(prefix + name, JSON.stringify(next));
  for (const part of PARTS) compare(part, before?.[part], after?.[part]);
  const places = Math.max(before?.pending.length ?? 0, after?.pending.length ?? 0);
  for (let place = 0; place < places; place += 1)
    compare(PENDING + place, before?.pending[place], after?.pending[place]);
  return changes;
}
