import type { Category, InviteKind, RegistrationStatus, SeasonStage } from "@flag-league/domain";
import type { Flag } from "./flag";

type PointsColumns = { pointsWin: number; pointsDraw: number; pointsLoss: number };

export type LeagueTables = {
  leagues: PointsColumns & {
    id: string;
    name: string;
    category: Category;
    joinCode: string;
    rosterMax: number;
    minPlayers: number;
    gameMinutes: number;
    createdAt: string;
  };
  leagueAdmins: { leagueId: string; userId: string };
  seasons: PointsColumns & {
    id: string;
    leagueId: string;
    number: number;
    name: string;
    status: SeasonStage;
    startDate: string;
    endDate: string | null;
    closedAt: string | null;
    /** Like the points, this follows the league until the season starts. */
    leagueCategory: Category;
    /** These follow the league until the season closes. */
    leagueName: string;
    leagueMinPlayers: number;
  };
  /** A row that is not active gives no access. It is a closed season's record of someone who has since left. */
  referees: { seasonId: string; userId: string; active: Flag };
  registrations: {
    id: string;
    seasonId: string;
    teamId: string;
    status: RegistrationStatus;
    requestedBy: string;
    decidedAt: string | null;
    /** Follows the team's name until the season closes. Every team with a game in a season has a row here. */
    teamName: string;
    playersAtClose: number | null;
  };
  invites: {
    id: string;
    kind: InviteKind;
    scopeId: string;
    targetEmail: string;
    code: string;
    invitedBy: string;
    acceptedBy: string | null;
    acceptedAt: string | null;
    expiresAt: string;
    /** An accepted team invite has none until a team asks to join. */
    outcome: "accepted" | "declined" | "withdrawn" | null;
    /** The listed player that a player's invite is for. */
    sameAs: string | null;
    /** The team chosen for a team invite. */
    teamId: string | null;
  };
};
