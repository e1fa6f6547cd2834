import { conflict, forbidden, isAdminOf, notFound, type Actor, type Refusal } from "@flag-league/domain";

export function requireMember(actor: Actor, leagueId: string): void {
  if (!actor.roles.member.includes(leagueId)) throw forbidden("Only this league's members can see that.");
}

type NumberedSeason = { leagueId: string; seasonNumber: number };

/** A season is for the league's admins, and for those who take part in it or in a later one. */
export const mayReadSeason = (actor: Actor, { leagueId, seasonNumber }: NumberedSeason): boolean =>
  isAdminOf(actor, leagueId) || (actor.roles.lastSeason[leagueId] ?? 0) >= seasonNumber;

export function requireSeasonReader(actor: Actor, season: NumberedSeason): void {
  requireMember(actor, season.leagueId);
  if (!mayReadSeason(actor, season)) throw forbidden("Only those who take part in this season can see that.");
}

export function requireAdmin(actor: Actor, leagueId: string): void {
  if (!isAdminOf(actor, leagueId)) throw forbidden("Only this league's admins can do that.");
}

export function requireCoach(actor: Actor, teamId: string): void {
  if (!actor.roles.coach.includes(teamId)) throw forbidden("Only this team's coaches can do that.");
}

export const isOnTeam = ({ roles }: Actor, teamId: string): boolean =>
  roles.coach.includes(teamId) || roles.player.includes(teamId);

export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw notFound(what);
  return row;
}

/** A client-made id that already names something else, as opposed to a repeat of the same request. */
export const idTaken = (): Refusal => conflict("id_taken", "That id is already in use.");
