import { conflict, INVITE_DAYS, INVITE_LIMITS } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { shifted } from "../../platform/time";
import { INVITE_LIFE_MS } from "./invite-rows";

type Wanted = { invitedBy: string; targetEmail: string; scopeId: string };

/** Withdrawn invites count, or withdrawing and sending again would have no end. */
async function recentlyUnaccepted(
  { db, now }: Tx,
  match: Partial<Wanted & { outcome: null }>,
): Promise<number> {
  const { count } = await db
    .selectFrom("invites")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where((eb) => eb.and({ ...match, acceptedBy: null }))
    .where("expiresAt", ">", now)
    .executeTakeFirstOrThrow();
  return count;
}

/** The scope must be locked. */
export async function requireAllowance(tx: Tx, { invitedBy, targetEmail, scopeId }: Wanted): Promise<void> {
  const { perInviterAndAddress, perInviter, openPerScope } = INVITE_LIMITS;
  const tooMany = (message: string) => conflict("too_many_invites", message, { field: "targetEmail" });
  await tx.lock("user", invitedBy);
  if ((await recentlyUnaccepted(tx, { invitedBy, targetEmail })) >= perInviterAndAddress)
    throw tooMany(`You can invite one address at most ${perInviterAndAddress} times in ${INVITE_DAYS} days.`);
  if ((await recentlyUnaccepted(tx, { invitedBy })) >= perInviter)
    throw tooMany(`You can make at most ${perInviter} invites in ${INVITE_DAYS} days that nobody accepts.`);
  if ((await recentlyUnaccepted(tx, { scopeId, outcome: null })) >= openPerScope)
    throw tooMany(`At most ${openPerScope} invites can be open here. Withdraw some first.`);
}

export const isFlooded = async (tx: Tx, targetEmail: string): Promise<boolean> =>
  (await recentlyUnaccepted(tx, { targetEmail })) > INVITE_LIMITS.noticesPerAddress;

/** Keeps one account's rows bounded. A team invite that is waiting for registration to open stays. */
export async function forgetOldInvites({ db, now }: Tx, invitedBy: string): Promise<void> {
  await db
    .deleteFrom("invites")
    .where("invitedBy", "=", invitedBy)
    .where("expiresAt", "<", shifted(now, -INVITE_LIFE_MS))
    .where((eb) => eb.or([eb("acceptedBy", "is", null), eb("outcome", "is not", null)]))
    .execute();
}
