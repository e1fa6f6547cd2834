import { NO_ROLES, type Actor } from "../account/roles";
import { lineupOf } from "../game/lineup";
import type { Sheet, SquadMember } from "../game/sheet";

export const KICKOFF = "2027-03-21T10:00:00.000Z";

export const REFEREE: Actor = {
  userId: "referee",
  roles: { ...NO_ROLES, referee: ["league"], member: ["league"] },
};
export const ADMIN: Actor = {
  userId: "admin",
  roles: { ...NO_ROLES, admin: ["league"], member: ["league"] },
};

/** A player's id is their team and jersey, such as "hawks-7". */
export const madeUpPlayer = (
  teamId: string,
  jersey: number,
  changes: Partial<SquadMember> = {},
): SquadMember => ({
  userId: `${teamId}-${jersey}`,
  teamId,
  displayName: `${teamId === "hawks" ? "Hawk" : "Owl"} ${jersey}`,
  jersey,
  active: true,
  joinedAt: "2020-01-01T00:00:00.000Z",
  ...changes,
});

/** Hawks v Owls, yet to start, with #0, #7 and #8 on each side. */
export function madeUpGame(changes: Partial<Sheet> = {}): Sheet {
  const squads =
    changes.squads ??
    ["hawks", "owls"].flatMap((teamId) => [0, 7, 8].map((jersey) => madeUpPlayer(teamId, jersey)));
  return {
    id: "game",
    leagueId: "league",
    leagueName: "Valley League",
    seasonId: "season",
    seasonNumber: 1,
    seasonStatus: "active",
    matchDayId: "day-1",
    matchDayNumber: 1,
    state: "scheduled",
    version: 0,
    homeTeamId: "hawks",
    homeTeamName: "Hawks",
    homeScore: 0,
    awayTeamId: "owls",
    awayTeamName: "Owls",
    awayScore: 0,
    startsAt: KICKOFF,
    startedAt: null,
    field: "Field 1",
    refereeId: REFEREE.userId,
    refereeName: "Remy Referee",
    minPlayers: 2,
    forfeitWinnerId: null,
    lastChangeId: "new",
    rosterStamp: "",
    resets: 0,
    noShowTeamIds: [],
    aliases: [],
    plays: [],
    squads,
    attendance: lineupOf({ attendance: [], squads }),
    stats: [],
    ...changes,
  };
}
