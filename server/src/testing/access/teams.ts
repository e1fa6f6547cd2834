import { endpoints } from "@flag-league/domain";
import { COACH, MEMBERS, SIGNED_IN, team, world } from "./cast";

const LISTERS = ["coach", "admin"];
const UNKNOWN_CODE = { code: "AAAAAAAAAAAA" };
const listed = (more) => () => ({ params: { id: world.listed.id }, ...more });

export const TEAM_ENTRIES = [
  [endpoints.createTeam, SIGNED_IN, () => ({ body: { id: world.hawks.id, name: "Hawks" } })],
  [endpoints.team, MEMBERS, team()],
  [endpoints.renameTeam, COACH, team({ body: { name: "Hawks" } })],
  [endpoints.joinOwnRoster, COACH, team()],
  [endpoints.setJersey, COACH, team({ body: { jersey: 1 } })],
  [endpoints.dropPlayer, COACH, team()],
  [endpoints.addCoach, COACH, team({ body: { userId: "nobody" } })],
  [endpoints.removeCoach, COACH, team()],
  [endpoints.deleteTeam, COACH, team()],
  [
    endpoints.listPlayers,
    LISTERS,
    team({ body: { players: [{ displayName: "Ana", gender: "women", jersey: 7 }] } }),
  ],
  [endpoints.editListedPlayer, LISTERS, listed({ body: {} })],
  [endpoints.restoreListedPlayer, LISTERS, listed()],
  [endpoints.joinPlayers, LISTERS, listed({ body: { userId: "nobody" } })],
  [endpoints.partPlayers, LISTERS, listed()],
  [endpoints.listWalkOn, LISTERS, listed({ body: { displayName: "Ana", gender: "women" } })],
  [endpoints.eraseListedPlayer, LISTERS, listed()],
  [endpoints.linkedTeam, SIGNED_IN, () => ({ query: { code: world.teamCode } })],
  [endpoints.askToJoinTeam, SIGNED_IN, () => ({ body: UNKNOWN_CODE })],
  [
    endpoints.answerRosterRequest,
    COACH,
    () => ({ params: { id: world.requestId }, body: { status: "rejected" } }),
  ],
  [endpoints.renewTeamLink, COACH, team()],
];
