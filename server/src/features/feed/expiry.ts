import { LIMITS } from "@flag-league/domain";
import type { Store } from "../../platform/database/store";
import { DAY_MS, shifted } from "../../platform/time";

/** Few enough that a play which arrives meanwhile does not notice. */
const ROWS_PER_WRITE = 500;

export async function expireNotifications(store: Store): Promise<void> {
  const expired = store.db
    .selectFrom("notifications")
    .select("id")
    .where("createdAt", "<", shifted(store.now(), -LIMITS.notificationDays * DAY_MS))
    .limit(ROWS_PER_WRITE);
  while (await expired.executeTakeFirst())
    await store.writeEach([expired], ({ db }, ids) =>
      db.deleteFrom("notifications").where("id", "in", ids).execute(),
    );
}
