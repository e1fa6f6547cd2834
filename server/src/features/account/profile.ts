import type { Actor, Profile } from "@flag-league/domain";
import type { Updateable } from "kysely";
import type { Tx } from "../../platform/database/store";
import type { Db, Tables } from "../../platform/database/tables";
import { leagueChanged, teamChanged, userChanged } from "../../platform/live/publish";
import { photoUrlOf } from "./people";

export const parsePrefs = (stored: string): Profile["notifyPrefs"] =>
  JSON.parse(stored) as Profile["notifyPrefs"];

export async function profileOf(db: Db, userId: string): Promise<Profile> {
  const user = await db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow();
  return {
    id: user.id,
    email: user.email ?? "",
    displayName: user.displayName,
    gender: user.gender,
    birthYear: user.birthYear,
    defaultJersey: user.defaultJersey,
    photoUrl: photoUrlOf(user.photoId),
    pushToken: user.pushToken,
    notifyPrefs: parsePrefs(user.notifyPrefs),
    createdAt: user.createdAt,
  };
}

export async function changeProfile(
  db: Db,
  userId: string,
  change: Updateable<Tables["users"]>,
): Promise<Profile> {
  await db.updateTable("users").set(change).where("id", "=", userId).where("deletedAt", "is", null).execute();
  return profileOf(db, userId);
}

/** Tells every list that shows this person's name or photo. */
export function profileChanged(tx: Tx, { userId, roles }: Actor): void {
  userChanged(tx, userId, "profile");
  for (const leagueId of roles.admin) leagueChanged(tx, leagueId, "league");
  for (const leagueId of roles.referee) leagueChanged(tx, leagueId, "referees");
  for (const leagueId of roles.member) leagueChanged(tx, leagueId, "roster");
  for (const teamId of new Set([...roles.coach, ...roles.player])) teamChanged(tx, teamId, "roster");
}
