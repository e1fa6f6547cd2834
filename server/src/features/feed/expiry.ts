import { LIMITS } from "@flag-league/domain";
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from "kysely";
import type { Store } from "../../platform/database/store";
import type { Tables } from "../../platform/database/tables";
import { DAY_MS, shifted } from "../../platform/time";

/** Few enough that a play which arrives meanwhile does not notice. */
const ROWS_PER_WRITE = 500;

type Condition = (eb: ExpressionBuilder<Tables, "notifications">) => Expression<SqlBool>;

async function deleteInSteps(store: Store, condition: Condition): Promise<void> {
  const next = store.db.selectFrom("notifications").select("id").where(condition).limit(ROWS_PER_WRITE);
  while (await next.executeTakeFirst()) {
    await store.writeEach([next], ({ db }, ids) =>
      db.deleteFrom("notifications").where("id", "in", ids).execute(),
    );
  }
}

async function keepNewestOf(store: Store, userId: string): Promise<void> {
  const newestToGo = await store.turns.take("expiry", () =>
    store.db
      .selectFrom("notifications")
      .select("id")
      .where("userId", "=", userId)
      .orderBy("id", "desc")
      .limit(1)
      .offset(LIMITS.notificationsPerUser)
      .executeTakeFirst(),
  );
  if (newestToGo)
    await deleteInSteps(store, (eb) => eb("userId", "=", userId).and("id", "<=", newestToGo.id));
}

/** Drops old notifications, and the oldest of anyone who has had too many since `lastRun`. */
export async function expireNotifications(store: Store, lastRun: string): Promise<void> {
  const oldest = shifted(store.now(), -LIMITS.notificationDays * DAY_MS);
  await deleteInSteps(store, (eb) => eb("createdAt", "<", oldest));

  const recent = await store.db
    .selectFrom("notifications")
    // On the bare column, SQLite would walk every user's notifications to find the distinct ones.
    .select(sql<string>`"userId" || ''`.as("userId"))
    .distinct()
    .where("createdAt", ">=", lastRun)
    .execute();
  for (const { userId } of recent) await keepNewestOf(store, userId);
}
