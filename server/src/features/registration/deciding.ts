import {
  conflict,
  countOf,
  fixtureTitle,
  UNSETTLED_STATES,
  type Actor,
  type Registration,
  type RegistrationStatus,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { requireAdmin, requireCoach } from "../../platform/http/access";
import { rolesChanged } from "../account/roles";
import { peopleOfTeams } from "../roster/teams";
import { teamsOfSeason } from "../season/season-teams";
import { lockSeason, requireUnclosed } from "../season/seasons";
import { registrationById, registrationChanged, requireFit, tellAdmins, tellCoaches } from "./registrations";

const GAMES_NAMED = 3;

async function requireSettledGames(db: Db, { seasonId, teamId, teamName }: Registration): Promise<void> {
  const games = await db
    .selectFrom("games")
    .innerJoin("matchDays", "matchDays.id", "games.matchDayId")
    .select(["games.id", "number", "homeTeamId", "awayTeamId"])
    .where("games.seasonId", "=", seasonId)
    .where("state", "in", UNSETTLED_STATES)
    .where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }))
    .orderBy("startsAt")
    .execute();
  if (games.length === 0) return;

  const teams = await teamsOfSeason(db, seasonId);
  const nameOf = (id: string) => teams.find((team) => team.id === id)?.name ?? "";
  const titles = games.slice(0, GAMES_NAMED).map(({ homeTeamId, awayTeamId, number }) => {
    const title = fixtureTitle({ homeTeamName: nameOf(homeTeamId), awayTeamName: nameOf(awayTeamId) });
    return `${title} (match day ${number})`;
  });
  const rest = games.length > GAMES_NAMED ? ` and ${games.length - GAMES_NAMED} more` : "";
  const cause = `${teamName} has ${countOf(games.length, "game")} that must first be final, forfeit or cancelled`;
  throw conflict("games_unsettled", `${cause}: ${titles.join(", ")}${rest}.`, {
    games: games.map(({ id }) => ({ id })),
  });
}

export async function decideRegistration(
  tx: Tx,
  actor: Actor,
  id: string,
  status: RegistrationStatus,
): Promise<Registration> {
  const { db, now } = tx;
  const { teamId, leagueId, seasonId } = await registrationById(db, id);
  if (status === "withdrawn") requireCoach(actor, teamId);
  else requireAdmin(actor, leagueId);
  const season = await lockSeason(tx, { id: seasonId, leagueId });
  await tx.lock("team", teamId);
  const registration = await registrationById(db, id);
  const { teamName, leagueName, status: before } = registration;
  requireUnclosed(season);
  if (before === status) return registration;
  if (before === "withdrawn") throw conflict("withdrawn", `${teamName} has withdrawn.`);
  // Or withdrawing and asking again would undo the admin's answer.
  if (before === "rejected" && status === "withdrawn")
    throw conflict("rejected", `${teamName} has been rejected.`);
  if (before === "approved") await requireSettledGames(db, registration);
  if (status === "approved" || status === "pending") await requireFit(db, season, teamId, teamName);

  await db
    .updateTable("registrations")
    .set({ status, decidedAt: status === "pending" ? null : now })
    .where("id", "=", id)
    .execute();
  if (status === "approved" || before === "approved")
    await rolesChanged(tx, await peopleOfTeams(db, [teamId]));
  if (status === "withdrawn") await tellAdmins(tx, season, `${teamName} withdrew from ${leagueName}.`);
  else if (status !== "pending")
    await tellCoaches(tx, season, teamId, `${leagueName} ${status} ${teamName}.`);
  registrationChanged(tx, season, teamId);
  return registrationById(db, id);
}
