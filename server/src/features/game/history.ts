import type { BatchStep, HistoryEntry, StoredAction } from "@flag-league/domain";
import { sql } from "kysely";
import { runFixed } from "../../platform/database/fixed-sql";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { putRows } from "./put-rows";

export async function storedActions(
  db: Db,
  gameId: string,
  clientIds: string[],
): Promise<Map<string, StoredAction>> {
  const select = () => sql`
    select "clientId", "userId", version, "changeId" from "gameActions"
    where "gameId" = ${gameId} and "clientId" in (${sql.join(clientIds)})`;
  const rows = await runFixed<StoredAction & { clientId: string }>(
    db,
    `stored actions ${clientIds.length}`,
    select,
    [gameId, ...clientIds],
  );
  return new Map(rows.map((row) => [row.clientId, row]));
}

/** A walk-on's name is kept only with the player, so that erasing it there leaves none here. */
const blankNames = (key: string, value: unknown): unknown => (key === "displayName" && value ? "" : value);

export const addToHistory = ({ db, now }: Tx, userId: string, steps: readonly BatchStep[]): Promise<void> =>
  putRows(
    db,
    "gameActions",
    steps.map(({ action: { kind, clientId, at, ...fields }, after }) => ({
      gameId: after.id,
      clientId,
      userId,
      version: after.version,
      changeId: after.lastChangeId,
      kind,
      fields: JSON.stringify(fields, kind === "attendance" ? blankNames : undefined),
      at,
      receivedAt: now,
    })),
  );

export async function historyOf(db: Db, gameId: string): Promise<HistoryEntry[]> {
  const rows = await db
    .selectFrom("gameActions")
    .leftJoin("users", "users.id", "gameActions.userId")
    .select([
      "kind",
      "clientId",
      "userId",
      "displayName as userName",
      "version",
      "at",
      "receivedAt",
      "fields",
    ])
    .where("gameId", "=", gameId)
    .orderBy("version")
    .execute();
  const walkOns = await db
    .selectFrom("users")
    .select(["id", "displayName"])
    .where("walkOnGameId", "=", gameId)
    .execute();
  return rows.map(({ fields, ...stamps }) => {
    const entry: HistoryEntry = { ...(JSON.parse(fields) as object), ...stamps };
    for (const mark of entry.marks ?? [])
      if (mark.displayName === "")
        mark.displayName = walkOns.find(({ id }) => id === mark.userId)?.displayName;
    return entry;
  });
}

export async function clientIdsSentBy(db: Db, gameId: string, userId: string): Promise<string[]> {
  const own = await db
    .selectFrom("gameActions")
    .select("clientId")
    .where("gameId", "=", gameId)
    .where("userId", "=", userId)
    .execute();
  return own.map(({ clientId }) => clientId);
}
