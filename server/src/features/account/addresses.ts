import { conflict } from "@flag-league/domain";
import type { Store, Tx } from "../../platform/database/store";
import { hash } from "../../platform/hashing";
import { hashOfSecret, newId } from "../../platform/ids";
import { userChanged } from "../../platform/live/publish";
import { shifted } from "../../platform/time";
import { RETRY_MS } from "./passwords";
import { changeProfile } from "./profile";
import { beginSession } from "./sessions";

async function claimAddress({ db, lock }: Tx, userId: string, email: string, advice: string): Promise<void> {
  await lock("user", [userId, email]);
  const holder = await db.selectFrom("users").select("id").where("email", "=", email).executeTakeFirst();
  if (holder && holder.id !== userId)
    throw conflict("email_taken", `That address already has an account. ${advice}`, { field: "email" });
}

/** A retry key stands for its account until that has a profile, and for an hour at most. */
async function accountIdFor({ db, now, lock }: Tx, retryKey?: string): Promise<string> {
  if (!retryKey) return newId();
  const id = hashOfSecret(retryKey).slice(0, 16);
  await lock("user", id);
  const made = await db
    .selectFrom("users")
    .select(["hasProfile", "createdAt", "deletedAt"])
    .where("id", "=", id)
    .executeTakeFirst();
  const isInUse = made && (made.hasProfile || made.deletedAt || shifted(made.createdAt, RETRY_MS) < now);
  return isInUse ? newId() : id;
}

/** Returns the refresh token. */
export async function signUp(
  store: Store,
  { email, password, retryKey }: { email: string; password: string; retryKey?: string },
): Promise<string> {
  const passwordHash = await hash(password);
  return store.write(async (tx) => {
    const id = await accountIdFor(tx, retryKey);
    await claimAddress(tx, id, email, "Sign in instead.");
    await tx.db
      .insertInto("users")
      .values({ id, email, passwordHash, displayName: "New member", gender: "other", createdAt: tx.now })
      .onConflict((clash) => clash.column("id").doUpdateSet({ email, passwordHash }))
      .execute();
    return beginSession(tx, id);
  });
}

export async function changeEmail(tx: Tx, userId: string, email: string): Promise<void> {
  await claimAddress(tx, userId, email, "Use another.");
  await changeProfile(tx.db, userId, { email });
  // A reset link was made for whoever had the old address.
  await tx.db.deleteFrom("passwordResets").where("userId", "=", userId).execute();
  userChanged(tx, userId, "profile");
  userChanged(tx, userId, "invites");
}
