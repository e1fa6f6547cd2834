import { INVITE_DAYS, type InviteStatus } from "@flag-league/domain";
import type { InferResult } from "kysely";
import type { Db } from "../../platform/database/tables";
import { DAY_MS, shifted } from "../../platform/time";

export const INVITE_LIFE_MS = INVITE_DAYS * DAY_MS;

export const selectInvites = (db: Db) =>
  db
    .selectFrom("invites")
    .innerJoin("users as inviter", "inviter.id", "invites.invitedBy")
    .leftJoin("users as addressee", "addressee.email", "invites.targetEmail")
    .leftJoin("users as listed", "listed.id", "invites.sameAs")
    .leftJoin("teams", "teams.id", "invites.scopeId")
    .leftJoin("teams as chosen", "chosen.id", "invites.teamId")
    .leftJoin("seasons", (join) => join.onRef("seasons.id", "=", "scopeId").on("kind", "<>", "player"))
    .leftJoin("leagues", "leagues.id", "seasons.leagueId")
    .leftJoin("rosterEntries as entry", (join) =>
      join.onRef("entry.teamId", "=", "scopeId").onRef("entry.userId", "=", "addressee.id"),
    )
    .leftJoin("teamCoaches as coach", (join) =>
      join.onRef("coach.teamId", "=", "scopeId").onRef("coach.userId", "=", "invitedBy"),
    )
    .leftJoin("leagueAdmins as admin", (join) =>
      join.onRef("admin.leagueId", "=", "leagues.id").onRef("admin.userId", "=", "invitedBy"),
    )
    .selectAll("invites")
    .select([
      "inviter.displayName as inviterName",
      "addressee.id as addresseeId",
      "listed.displayName as playerName",
      "listed.sameAs as playerJoinedTo",
      "listed.deletedAt as playerErasedAt",
      "teams.name as rosterName",
      "chosen.name as teamName",
      "seasons.status as seasonStatus",
      "seasons.leagueId",
      "leagues.name as leagueName",
      "leagues.joinCode",
      "entry.status as entryStatus",
      "entry.joinedAt",
      "coach.userId as invitingCoach",
      "admin.userId as invitingAdmin",
    ])
    .orderBy("invites.expiresAt", "desc");

type InviteQuery = ReturnType<typeof selectInvites>;
type Row = InferResult<InviteQuery>[number];

/** As through the team's link. The invite is spent all the same, or it would undo a later removal. */
const joinedAnotherWay = ({ kind, sameAs, entryStatus, joinedAt, expiresAt }: Row): boolean =>
  kind === "player" &&
  joinedAt !== null &&
  (entryStatus === "active" ? !sameAs : shifted(joinedAt, INVITE_LIFE_MS) > expiresAt);

function statusOf(row: Row, now: string): InviteStatus {
  const { kind, seasonStatus } = row;
  if (row.outcome) return row.outcome;
  if (seasonStatus === "closed" || (kind === "team" && seasonStatus === "active")) return "lapsed";
  if (row.acceptedBy) return "entering";
  // An invite ends with its maker's role, or they could let themselves back in.
  if (!(kind === "player" ? row.invitingCoach : row.invitingAdmin)) return "withdrawn";
  if (row.playerJoinedTo || row.playerErasedAt) return "withdrawn";
  if (joinedAnotherWay(row)) return "accepted";
  return row.expiresAt > now ? "open" : "expired";
}

/** Each with its status, which also depends on what has happened to its maker, team and season since. */
export async function readInvites(query: InviteQuery, now: string) {
  return (await query.execute()).map((row) => {
    const status = statusOf(row, now);
    return {
      ...row,
      status,
      scopeName: row.leagueName ?? row.rosterName ?? "a deleted team",
      joinCode: status === "entering" ? row.joinCode : null,
      beforeRegistration: row.seasonStatus === "draft",
    };
  });
}

export type InviteRow = Awaited<ReturnType<typeof readInvites>>[number];

export const isUnderWay = ({ status }: InviteRow): boolean => status === "open" || status === "entering";

export async function inviteWhere(
  { db, now }: { db: Db; now: string },
  column: "id" | "code",
  value: string,
): Promise<InviteRow | undefined> {
  return (await readInvites(selectInvites(db).where(`invites.${column}`, "=", value), now))[0];
}
