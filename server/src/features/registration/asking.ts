import { conflict, type Actor, type Registration } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { found, idTaken, requireCoach } from "../../platform/http/access";
import { WrongGuess } from "../../platform/http/throttles";
import { newId } from "../../platform/ids";
import { seasonChanged, userChanged } from "../../platform/live/publish";
import { teamRow } from "../roster/teams";
import { seasonRow, seasonsOf, type SeasonRow } from "../season/seasons";
import {
  registrationById,
  registrationChanged,
  registrationsWhere,
  requireFit,
  tellAdmins,
} from "./registrations";

export async function requireMayAsk({ db, lock }: Tx, season: SeasonRow, teamId: string): Promise<void> {
  await lock("team", teamId);
  const earlier = (await registrationsWhere(db, "teamId", teamId)).find(
    ({ seasonId }) => seasonId === season.id,
  );
  if (earlier && earlier.status !== "withdrawn") {
    const message = `${earlier.teamName} has already asked to join this season, and is ${earlier.status}.`;
    throw conflict("already_registered", message, { field: "teamId" });
  }
  await requireFit(db, season, teamId);
}

/** The coach's invite has done its job, even if they came by the join code alone. */
async function spendTeamInvites(tx: Tx, season: SeasonRow, userId: string): Promise<void> {
  const spent = await tx.db
    .updateTable("invites")
    .set({ outcome: "accepted", acceptedBy: userId, acceptedAt: tx.now })
    .where((eb) => eb.and({ kind: "team", scopeId: season.id, outcome: null }))
    .where("targetEmail", "in", tx.db.selectFrom("users").select("email").where("id", "=", userId))
    .returning("id")
    .execute();
  if (spent.length === 0) return;
  seasonChanged(tx, season, "invites");
  userChanged(tx, userId, "invites");
}

/** The season must be locked and open for registration. Any refusal comes before anything is written. */
export async function askToJoin(
  tx: Tx,
  season: SeasonRow,
  { id = newId(), teamId, requestedBy }: { id?: string; teamId: string; requestedBy: string },
): Promise<Registration> {
  const { db } = tx;
  await requireMayAsk(tx, season, teamId);
  const place = { seasonId: season.id, teamId };
  const teamName = (await teamRow(db, teamId)).name;
  await db
    .deleteFrom("registrations")
    .where((eb) => eb.and(place))
    .execute();
  await db
    .insertInto("registrations")
    .values({ ...place, id, teamName, status: "pending", requestedBy })
    .execute();
  await spendTeamInvites(tx, season, requestedBy);
  await tellAdmins(tx, season, `${teamName} asked to join ${season.leagueName}.`);
  registrationChanged(tx, season, teamId);
  return registrationById(db, id);
}

async function latestSeasonWithCode({ db, lock }: Tx, joinCode: string): Promise<SeasonRow> {
  const withCode = db.selectFrom("leagues").select("id").where("joinCode", "=", joinCode);
  await lock("league", (await withCode.executeTakeFirst())?.id ?? []);
  const league = await withCode.executeTakeFirst();
  if (league) return found((await seasonsOf(db, league.id))[0], "season");
  const message = "No league has that code. It may have been replaced, so ask the admin for the current one.";
  throw new WrongGuess(404, "unknown_code", message, { field: "joinCode" });
}

/** Frees the id of a request that was sent by mistake. One that an admin has already answered stands. */
async function retract(tx: Tx, { id, leagueId, seasonId, teamId }: Registration): Promise<void> {
  const { db } = tx;
  await tx.lock("league", leagueId);
  const { status, hasFixture, seasonStatus } = await registrationById(db, id);
  if (status === "pending" && !hasFixture && seasonStatus !== "closed")
    await db.deleteFrom("registrations").where("id", "=", id).execute();
  else await db.updateTable("registrations").set({ id: newId() }).where("id", "=", id).execute();
  registrationChanged(tx, await seasonRow(db, seasonId), teamId);
}

export async function registerTeam(
  tx: Tx,
  actor: Actor,
  { id = newId(), joinCode, teamId }: { id?: string; joinCode: string; teamId: string },
): Promise<Registration> {
  requireCoach(actor, teamId);
  const season = await latestSeasonWithCode(tx, joinCode);
  const [sameId] = await registrationsWhere(tx.db, "id", id);
  if (sameId?.teamId === teamId && sameId.seasonId === season.id) return sameId;
  if (sameId && sameId.requestedBy !== actor.userId) throw idTaken();
  if (season.status !== "registration") {
    const message = `${season.leagueName} is not open for registration${season.status === "draft" ? " yet" : ""}.`;
    throw conflict("registration_closed", message, { field: "joinCode" });
  }
  if (sameId) await retract(tx, sameId);
  return askToJoin(tx, season, { id, teamId, requestedBy: actor.userId });
}
