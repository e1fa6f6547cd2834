import { API_BASE_PATH, compareNames, forbidden, type Actor, type Person } from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { isOnTeam, mayReadSeason } from "../../platform/http/access";
import { rolesOf } from "./roles";

export const PERSON_COLUMNS = ["users.id as userId", "users.displayName", "users.photoId"] as const;

export const photoUrlOf = (photoId: string | null): string | null =>
  photoId && `${API_BASE_PATH}/photos/${photoId}`;

export const asPerson = <Row extends { userId: string; displayName: string; photoId: string | null }>(
  row: Row,
): Row & Person => ({ ...row, photoUrl: photoUrlOf(row.photoId) });

/** The seasons in which someone referees, has a team, or has been on a sheet. */
function seasonsOf(db: Db, userId: string, teamIds: readonly string[]) {
  const seasonIds = db
    .selectFrom("registrations")
    .select("seasonId")
    .where("teamId", "in", anyOf(teamIds))
    .where("status", "=", "approved")
    .union(db.selectFrom("referees").select("seasonId").where("userId", "=", userId).where("active", "=", 1))
    .union(
      db
        .selectFrom("gamePlayers")
        .innerJoin("games", "games.id", "gamePlayers.gameId")
        .select("seasonId")
        .where("userId", "=", userId),
    );
  return db
    .selectFrom("seasons")
    .select(["leagueId", "number as seasonNumber"])
    .where("id", "in", seasonIds)
    .execute();
}

async function isAcquainted(db: Db, actor: Actor, userId: string): Promise<boolean> {
  if (actor.userId === userId) return true;
  const theirs = await rolesOf(db, userId);
  const teamIds = [...theirs.coach, ...theirs.player];
  if (theirs.admin.some((leagueId) => actor.roles.member.includes(leagueId))) return true;
  if (teamIds.some((teamId) => isOnTeam(actor, teamId))) return true;
  if ((await seasonsOf(db, userId, teamIds)).some((season) => mayReadSeason(actor, season))) return true;
  // A coach still has their former players in the team's records.
  const entries = await db
    .selectFrom("rosterEntries")
    .select("teamId")
    .where("userId", "=", userId)
    .execute();
  return entries.some(({ teamId }) => actor.roles.coach.includes(teamId));
}

/** A name and photo are for their owner's teams, and for the readers of the seasons that they take part in. */
export async function requireAcquaintance(db: Db, actor: Actor, userId: string): Promise<void> {
  const record = await db.selectFrom("users").select("sameAs").where("id", "=", userId).executeTakeFirst();
  if (!(await isAcquainted(db, actor, record?.sameAs ?? userId)))
    throw forbidden("You do not share a league or a team with this person.");
}

type Named = Pick<Person, "userId" | "displayName">;

/** Namesakes keep one order too, whichever the database gave. */
export const byDisplayName = (a: Named, b: Named): number =>
  compareNames(a.displayName, b.displayName) || (a.userId < b.userId ? -1 : 1);
