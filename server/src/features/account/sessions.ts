import type { Session } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Services } from "../../platform/http/router";
import { hashOfSecret, newId, newSecret } from "../../platform/ids";
import { DAY_MS, shifted } from "../../platform/time";
import { signedOut } from "../../platform/http/access-tokens";
import { rolesOf } from "./roles";

/** A sign-in ends after this long unused. It outlasts a break between seasons. */
const IDLE_LIMIT_MS = 365 * DAY_MS;

/** Past this many, a new sign-in ends the one that has gone unused the longest. */
export const MOST_SESSIONS = 1000;

/** Returns the refresh token. It never rotates, so a refresh whose reply is lost can be sent again. */
export async function beginSession({ db, now }: Tx, userId: string): Promise<string> {
  const refreshToken = newSecret();
  const surplus = db
    .selectFrom("sessions")
    .select("id")
    .where("userId", "=", userId)
    .orderBy("expiresAt", "desc")
    .limit(MOST_SESSIONS)
    .offset(MOST_SESSIONS - 1);
  await db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where((eb) => eb("expiresAt", "<=", now).or("id", "in", surplus))
    .execute();
  await db
    .insertInto("sessions")
    .values({
      id: newId(),
      userId,
      tokenHash: hashOfSecret(refreshToken),
      expiresAt: shifted(now, IDLE_LIMIT_MS),
    })
    .execute();
  return refreshToken;
}

export async function renewSession({ store, tokens }: Services, refreshToken: string): Promise<Session> {
  const now = store.now();
  const { hasProfile, expiresAt, ...caller } = await store.snapshot(async (db) => {
    const session = await db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .select(["sessions.id as sessionId", "userId", "expiresAt", "rolesVersion", "hasProfile"])
      .where("tokenHash", "=", hashOfSecret(refreshToken))
      .where("expiresAt", ">", now)
      .executeTakeFirst();
    if (!session) throw signedOut();
    return { ...session, roles: await rolesOf(db, session.userId) };
  });

  // Extended once a week at most, so that a refresh is nearly always a read.
  if (expiresAt < shifted(now, IDLE_LIMIT_MS - 7 * DAY_MS)) {
    const extended = { expiresAt: shifted(now, IDLE_LIMIT_MS) };
    await store.write(({ db }) =>
      db.updateTable("sessions").set(extended).where("id", "=", caller.sessionId).execute(),
    );
  }
  const accessToken = await tokens.issue(caller);
  return {
    userId: caller.userId,
    accessToken,
    refreshToken,
    roles: caller.roles,
    hasProfile: hasProfile === 1,
  };
}

export async function endSession(tx: Tx, refreshToken: string): Promise<void> {
  const ended = await tx.db
    .deleteFrom("sessions")
    .where("tokenHash", "=", hashOfSecret(refreshToken))
    .returning("userId")
    .executeTakeFirst();
  if (ended) tx.publish({ kind: "access", userId: ended.userId });
}

export async function endSessionsOf(tx: Tx, userId: string, exceptSessionId = ""): Promise<void> {
  await tx.db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "<>", exceptSessionId)
    .execute();
  tx.publish({ kind: "access", userId });
}
