import { endpoints } from "@flag-league/domain";
import { ADMIN, COACH, inSeason, league, MEMBERS, nothing, season, SIGNED_IN, world } from "./cast";

const SETTINGS = { name: "Valley League", category: "mixed" };

export const LEAGUE_ENTRIES = [
  [endpoints.leagues, SIGNED_IN, nothing],
  [endpoints.createLeague, SIGNED_IN, () => ({ body: { ...SETTINGS, id: world.leagueId } })],
  [endpoints.league, MEMBERS, league()],
  [endpoints.saveLeague, ADMIN, league({ body: SETTINGS })],
  [endpoints.leagueMembers, ADMIN, league()],
  [endpoints.addAdmin, ADMIN, league({ body: { userId: "nobody" } })],
  [endpoints.removeAdmin, ADMIN, () => ({ params: { id: world.leagueId, userId: world.admin.id } })],
  [endpoints.addSeason, ADMIN, league({ body: {} })],
  [endpoints.season, MEMBERS, season()],
  [endpoints.moveSeason, ADMIN, season({ body: { status: "active" } })],
  [endpoints.referees, ADMIN, season()],
  [endpoints.removeReferee, ADMIN, season()],
  [endpoints.registrations, ADMIN, inSeason],
  [endpoints.registerTeam, COACH, () => ({ body: { joinCode: world.joinCode, teamId: world.hawks.id } })],
  [
    endpoints.decideRegistration,
    ADMIN,
    () => ({ params: { id: world.registrationId }, body: { status: "approved" } }),
  ],
  [
    endpoints.decideRegistration,
    COACH,
    () => ({ params: { id: world.registrationId }, body: { status: "withdrawn" } }),
  ],
  [
    endpoints.sendInvite,
    COACH,
    () => ({ body: { kind: "player", scopeId: world.hawks.id, targetEmail: "invited@example.com" } }),
  ],
  [
    endpoints.sendInvite,
    ADMIN,
    () => ({ body: { kind: "referee", scopeId: world.seasonId, targetEmail: "invited@example.com" } }),
  ],
  [
    endpoints.sendInvite,
    ADMIN,
    () => ({ body: { kind: "team", scopeId: world.seasonId, targetEmail: "invited@example.com" } }),
  ],
  [endpoints.sentInvites, COACH, () => ({ query: { kind: "player", scopeId: world.hawks.id } })],
  [endpoints.redeemInvite, [], () => ({ body: world.invite })],
  [endpoints.receivedInvite, SIGNED_IN, () => ({ query: { id: world.invite.id } })],
  [endpoints.declineInvite, [], () => ({ params: world.invite })],
  [endpoints.enterInvitedTeam, [], () => ({ params: world.invite, body: { teamId: world.hawks.id } })],
  [endpoints.withdrawInvite, COACH, () => ({ params: world.invite })],
  [endpoints.renewJoinCode, ADMIN, league()],
];
