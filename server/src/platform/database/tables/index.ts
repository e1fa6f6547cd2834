import type {
  Category,
  GameState,
  Gender,
  InviteKind,
  NotificationType,
  PlayType,
  RatedStats,
  RefKind,
  RegistrationStatus,
  SeasonStage,
} from "@flag-league/domain";
import type { Generated, Kysely } from "kysely";

// SQLite binds no booleans or dates, so both databases hold flags as 0 or 1 and instants as ISO text in UTC.
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

type PointsColumns = { pointsWin: number; pointsDraw: number; pointsLoss: number };

type NewsColumns = {
  id: Generated<number>;
  type: NotificationType;
  /** The person whose present name goes in front of `text`, so that a deleted account's name is gone here too. */
  subjectId: string | null;
  text: string;
  refKind: RefKind;
  refId: string;
  leagueId: string | null;
  seasonId: string | null;
  kickoff: string | null;
  createdAt: string;
};

export type Tables = {
  server: { id: number; signingKey: string };
  users: {
    id: string;
    email: string | null;
    passwordHash: string | null;
    displayName: string;
    hasProfile: Generated<Flag>;
    gender: Gender;
    birthYear: number | null;
    defaultJersey: number | null;
    photoId: string | null;
    pushToken: string | null;
    /** JSON. */
    notifyPrefs: Generated<string>;
    rolesVersion: Generated<number>;
    createdAt: string;
    deletedAt: string | null;
  };
  sessions: { id: string; userId: string; tokenHash: string; expiresAt: string };
  passwordResets: { userId: string; tokenHash: string; expiresAt: string };
  photos: { id: string; userId: string; image: Buffer };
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
  };
  referees: { seasonId: string; userId: string; active: Flag };
  teams: { id: string; name: string; createdAt: string };
  teamCoaches: { teamId: string; userId: string };
  rosterEntries: {
    teamId: string;
    userId: string;
    jersey: number;
    status: "active" | "removed";
    joinedAt: string;
  };
  registrations: {
    id: string;
    seasonId: string;
    teamId: string;
    status: RegistrationStatus;
    requestedBy: string;
    decidedAt: string | null;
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
  };
  matchDays: { id: string; seasonId: string; number: number; date: string };
  games: {
    id: string;
    seasonId: string;
    matchDayId: string;
    homeTeamId: string;
    awayTeamId: string;
    startsAt: string;
    field: string;
    refereeId: string | null;
    state: Generated<GameState>;
    version: Generated<number>;
    homeScore: Generated<number>;
    awayScore: Generated<number>;
    forfeitWinnerId: string | null;
    startedAt: string | null;
    /** When the server received the sheet. */
    submittedAt: string | null;
    /** Final, or reopened from final and not settled again. Awards are rechecked against these games. */
    countsForAwards: Generated<Flag>;
    reminded: Generated<Flag>;
  };
  /** Every accepted action, so that a repeat is answered as the first time. */
  gameActions: { gameId: string; clientId: string; userId: string; version: number };
  plays: {
    gameId: string;
    seq: number;
    clientId: string;
    type: PlayType;
    teamId: string;
    firstPlayerId: string | null;
    secondPlayerId: string | null;
    points: number;
    undone: Flag;
    createdBy: string;
    createdAt: string;
  };
  /** A game's roster, attendance and box score. */
  gamePlayers: RatedStats & {
    gameId: string;
    userId: string;
    teamId: string;
    jersey: number;
    present: Flag;
    named: Flag;
    firstPlayAt: string | null;
  };
  awards: {
    id: string;
    seasonId: string;
    number: number;
    matchDayId: string | null;
    category: Category;
    userId: string;
    rating: number;
    /** JSON. */
    chosenFrom: string;
    ratingNow: number;
    leaderChanged: Flag;
    awardedBy: string;
    awardedAt: string;
    revokedBy: string | null;
    revokedAt: string | null;
    revokeReason: string | null;
  };
  feedItems: NewsColumns;
  notifications: NewsColumns & { userId: string };
};

export type Db = Kysely<Tables>;

/** A list for `in`, which PostgreSQL will not take empty. No id is the empty string. */
export const anyOf = (ids: readonly string[]): readonly string[] => (ids.length > 0 ? ids : [""]);
