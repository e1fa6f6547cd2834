import { endpoints } from "@flag-league/domain";
import { COACH, MEMBERS, SIGNED_IN, team, world } from "./cast";

export const TEAMS = [
  [endpoints.createTeam, SIGNED_IN, () => ({ body: { id: world.hawks.id, name: "Hawks" } })],
  [endpoints.team, MEMBERS, team()],
  [endpoints.renameTeam, COACH, team({ body: { name: "Hawks" } })],
  [endpoints.joinOwnRoster, COACH, team()],
  [endpoints.setJersey, COACH, team({ body: { jersey: 1 } })],
  [endpoints.dropPlayer, COACH, team()],
  [endpoints.addCoach, COACH, team({ body: { userId: "nobody" } })],
];
