import { badInput, HOUR_MS, notFound } from "@flag-league/domain";
import { hash, verify } from "../../platform/hashing";
import type { Store, Tx } from "../../platform/database/store";
import type { Services } from "../../platform/http/router";
import { WrongGuess } from "../../platform/http/throttles";
import { hashOfSecret, newSecret } from "../../platform/ids";
import { shifted } from "../../platform/time";
import { beginSession, endSessionsOf } from "./sessions";

export const RESET_LINK_HOURS = 24;

/** How long a retry key can repeat or correct its call. */
export const RETRY_MS = HOUR_MS;

type Credentials = { email: string; password: string };

/** Returns the refresh token. */
export function signIn(
  { store, throttles }: Services,
  { email, password }: Credentials,
  address: string,
): Promise<string> {
  const wrong = () =>
    new WrongGuess(401, "wrong_credentials", "That email and password do not match.", { field: "password" });
  return throttles.guess(email, address, async () => {
    const account = (db: Tx["db"]) =>
      db.selectFrom("users").select(["id", "passwordHash"]).where("email", "=", email);
    const user = await account(store.db).executeTakeFirst();
    // An unknown address takes as long as a wrong password.
    const matches = user?.passwordHash ? await verify(user.passwordHash, password) : !(await hash(password));
    if (!user || !matches) throw wrong();
    return store.write(async (tx) => {
      await tx.lock("user", user.id);
      const unchanged = (await account(tx.db).executeTakeFirst())?.passwordHash === user.passwordHash;
      if (!unchanged) throw wrong();
      return beginSession(tx, user.id);
    });
  });
}

/** For a signed-in user about to do something lasting. A wrong password is no 401, which would sign them out. */
export function confirmPassword(
  { store, throttles }: Services,
  attempt: { userId: string; passwords: string[]; address: string; field: string },
): Promise<void> {
  return throttles.guess(attempt.userId, attempt.address, async () => {
    const user = await store.db
      .selectFrom("users")
      .select("passwordHash")
      .where("id", "=", attempt.userId)
      .executeTakeFirst();
    for (const password of attempt.passwords)
      if (user?.passwordHash && (await verify(user.passwordHash, password))) return;
    throw new WrongGuess(400, "wrong_password", "That is not your password.", { field: attempt.field });
  });
}

async function storePassword(
  tx: Tx,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await tx.lock("user", userId);
  await tx.db.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
  await tx.db.deleteFrom("passwordResets").where("userId", "=", userId).execute();
  await endSessionsOf(tx, userId, keptSessionId);
}

export async function changePassword(
  store: Store,
  userId: string,
  password: string,
  keptSessionId: string,
): Promise<void> {
  const passwordHash = await hash(password);
  await store.write((tx) => storePassword(tx, userId, passwordHash, keptSessionId));
}

export async function issueResetToken({ db, now }: Tx, email: string): Promise<string> {
  const user = await db.selectFrom("users").select("id").where("email", "=", email).executeTakeFirst();
  if (!user) throw notFound("account");
  const token = newSecret();
  const reset = { tokenHash: hashOfSecret(token), expiresAt: shifted(now, RESET_LINK_HOURS * HOUR_MS) };
  await db
    .insertInto("passwordResets")
    .values({ userId: user.id, ...reset })
    .onConflict((clash) => clash.column("userId").doUpdateSet(reset))
    .execute();
  return token;
}

/** Returns the refresh token. Once the link is used, only the holder of that call's retry key can use it again. */
export async function resetPassword(
  store: Store,
  { token, password, retryKey }: { token: string; password: string; retryKey?: string },
): Promise<string> {
  const retryHash = hashOfSecret(`${token} ${retryKey ?? newSecret()}`);
  async function findReset(db: Tx["db"]) {
    const reset = await db
      .selectFrom("passwordResets")
      .selectAll()
      .where("tokenHash", "in", [hashOfSecret(token), retryHash])
      .where("expiresAt", ">", store.now())
      .executeTakeFirst();
    if (!reset)
      throw badInput("reset_link_used", "This link has been used or has expired. Ask for a new one.");
    return reset;
  }

  // Asked twice, so that a made-up token costs no hashing.
  const { userId } = await findReset(store.db);
  const passwordHash = await hash(password);
  return store.write(async (tx) => {
    await tx.lock("user", userId);
    const reset = await findReset(tx.db);
    await storePassword(tx, userId, passwordHash);
    const expiresAt = reset.tokenHash === retryHash ? reset.expiresAt : shifted(tx.now, RETRY_MS);
    await tx.db.insertInto("passwordResets").values({ userId, tokenHash: retryHash, expiresAt }).execute();
    return beginSession(tx, userId);
  });
}
