import * as z from "zod";

const ids = z.array(z.string());

export const rolesSchema = z.object({
  /** League ids. */
  admin: ids,
  referee: ids,
  /** Every league that the user may read, in any role. */
  member: ids,
  /** By league, the number of the last season that the user referees in or has a team in. */
  lastSeason: z.record(z.string(), z.number()),
  /** Team ids. */
  coach: ids,
  player: ids,
});
export type Roles = z.output<typeof rolesSchema>;

export type Actor = { userId: string; roles: Roles };

export const NO_ROLES: Roles = { admin: [], referee: [], member: [], lastSeason: {}, coach: [], player: [] };

export const isAdminOf = (actor: Actor, leagueId: string): boolean => actor.roles.admin.includes(leagueId);
