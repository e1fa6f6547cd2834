import type { Action, RefereeActionKind, Sheet } from "@flag-league/domain";
import type { KeyValueStore } from "@/lib/key-value-store";

export type QueuedAction = Action<RefereeActionKind>;

/** The server refused the action with this id, so the queue waits for the user. */
export type Hold = { clientId: string; reason: string };

export type QueueStorage = ReturnType<typeof createQueueStorage>;

/**
 * One user's sheets and unsent actions. Every read goes to the store, which other tabs share, and each action
 * has a key of its own, so no write can overwrite another's. The keys are a released format:
 *
 *     recorder.1/<user>/<game>/sheet
 *     recorder.1/<user>/<game>/hold
 *     recorder.1/<user>/<game>/action/<place in the queue>/<clientId>
 */
export function createQueueStorage(store: KeyValueStore, userId: string) {
  const root = `recorder.1/${userId}/`;
  const keyOf = (gameId: string, part: string) => `${root}${gameId}/${part}`;
  const actionKeys = (gameId: string) => {
    const prefix = keyOf(gameId, "action/");
    return store
      .keys()
      .filter((key) => key.startsWith(prefix))
      .sort();
  };

  // Parsing is skipped for text that has not changed, which keeps the 300th tap as quick as the first.
  const parsed = new Map<string, { text: string; value: unknown }>();
  function read<Value>(key: string): Value | undefined {
    const text = store.get(key);
    if (text === null) return undefined;
    if (parsed.get(key)?.text !== text) parsed.set(key, { text, value: JSON.parse(text) });
    return parsed.get(key)?.value as Value;
  }
  function write(key: string, value: unknown): void {
    const text = JSON.stringify(value);
    store.set(key, text);
    parsed.set(key, { text, value });
  }
  function remove(key: string): void {
    store.remove(key);
    parsed.delete(key);
  }

  // An action never changes under its key.
  const actionAt = (key: string) =>
    (parsed.get(key)?.value as QueuedAction | undefined) ?? read<QueuedAction>(key);

  return {
    gameIds: (): string[] => [
      ...new Set(
        store
          .keys()
          .flatMap((key) => (key.startsWith(root) ? (key.slice(root.length).split("/")[0] ?? []) : [])),
      ),
    ],

    sheet: (gameId: string) => read<Sheet>(keyOf(gameId, "sheet")),
    putSheet: (sheet: Sheet): void => write(keyOf(sheet.id, "sheet"), sheet),

    hold: (gameId: string) => read<Hold>(keyOf(gameId, "hold")),
    putHold: (gameId: string, hold: Hold): void => write(keyOf(gameId, "hold"), hold),
    removeHold: (gameId: string): void => remove(keyOf(gameId, "hold")),

    /** In tap order. */
    pending: (gameId: string): QueuedAction[] => actionKeys(gameId).flatMap((key) => actionAt(key) ?? []),

    append(gameId: string, action: QueuedAction): void {
      const lastPlace = Number(actionKeys(gameId).at(-1)?.split("/").at(-2) ?? 0);
      write(keyOf(gameId, `action/${String(lastPlace + 1).padStart(8, "0")}/${action.clientId}`), action);
    },

    removeAction(gameId: string, clientId: string): void {
      actionKeys(gameId)
        .filter((key) => key.endsWith(`/${clientId}`))
        .forEach(remove);
    },

    forget: (gameId: string): void => ["hold", "sheet"].forEach((part) => remove(keyOf(gameId, part))),
  };
}
