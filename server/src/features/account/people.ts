import { API_BASE_PATH, compareNames, forbidden, type Actor, type Person } from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { isOnTeam } from "../../platform/http/access";
import { rolesOf } from "./roles";

export const PERSON_COLUMNS = ["users.id as userId", "users.displayName", "users.photoId"] as const;

export const photoUrlOf = (photoId: string | null): string | null =>
  photoId && `${API_BASE_PATH}/photos/${photoId}`;

export const asPerson = <Row extends { userId: string; displayName: string; photoId: string | null }>(
  row: Row,
): Row & Person => ({ ...row, photoUrl: photoUrlOf(row.photoId) });

/** Whether the player is a former one of a team that the actor coaches, or has in a league of theirs. */
async function isInCareOf(db: Db, { roles }: Actor, userId: string): Promise<boolean> {
  const teamsOfLeagues = db
    .selectFrom("registrations")
    .innerJoin("seasons", "seasons.id", "registrations.seasonId")
    .select("teamId")
    .where("leagueId", "in", anyOf(roles.admin))
    .where("registrations.status", "=", "approved");
  const entry = await db
    .selectFrom("rosterEntries")
    .select("teamId")
    .where("userId", "=", userId)
    .where((eb) => eb.or([eb("teamId", "in", anyOf(roles.coach)), eb("teamId", "in", teamsOfLeagues)]))
    .executeTakeFirst();
  return entry !== undefined;
}

/** A name and photo are for their owner's teams, and for the leagues that they are in or have played in. */
export async function requireAcquaintance(db: Db, actor: Actor, recordId: string): Promise<void> {
  const record = await db.selectFrom("users").select("sameAs").where("id", "=", recordId).executeTakeFirst();
  const userId = record?.sameAs ?? recordId;
  if (actor.userId === userId) return;
  const theirs = await rolesOf(db, userId);
  if (theirs.member.some((leagueId) => actor.roles.member.includes(leagueId))) return;
  if ([...theirs.coach, ...theirs.player].some((teamId) => isOnTeam(actor, teamId))) return;
  if (await isInCareOf(db, actor, userId)) return;
  const appearance = await db
    .selectFrom("gamePlayers")
    .innerJoin("games", "games.id", "gamePlayers.gameId")
    .innerJoin("seasons", "seasons.id", "games.seasonId")
    .select("gameId")
    .where("userId", "=", userId)
    .where("leagueId", "in", anyOf(actor.roles.member))
    .limit(1)
    .executeTakeFirst();
  if (!appearance) throw forbidden("You do not share a league or a team with this person.");
}

export const byDisplayName = (a: Pick<Person, "displayName">, b: Pick<Person, "displayName">): number =>
  compareNames(a.displayName, b.displayName);
