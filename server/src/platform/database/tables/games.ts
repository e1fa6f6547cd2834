import type { GameState, HistoryEntry, PlayType, RatedStats } from "@flag-league/domain";
import type { Generated } from "kysely";
import type { Flag } from "./flag";

export type GameTables = {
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
    lastChangeId: Generated<string>;
    resets: Generated<number>;
    /** Rises when players on the sheet are joined or parted, which changes it with no new version. */
    joins: Generated<number>;
    /** JSON. */
    noShowTeamIds: Generated<string>;
  };
  /** The history: every accepted action, also so that a repeat is answered as the first time. */
  gameActions: {
    gameId: string;
    clientId: string;
    userId: string;
    version: number;
    changeId: string;
    kind: HistoryEntry["kind"];
    /** JSON. */
    fields: string;
    at: string | null;
    receivedAt: string | null;
  };
  /** Here and in `checkIns`, a player's id stays as it was recorded. */
  plays: {
    gameId: string;
    seq: number;
    clientId: string;
    type: PlayType;
    teamId: string;
    firstPlayerId: string | null;
    secondPlayerId: string | null;
    before: string | null;
    points: number;
    undone: Flag;
    createdBy: string;
    createdAt: string;
  };
  checkIns: {
    gameId: string;
    userId: string;
    teamId: string;
    jersey: number;
    present: Flag;
    named: Flag;
    walkOn: Flag;
    markedAt: string | null;
    numberedAt: string | null;
  };
  /** A started game's roster, attendance and box score, worked out from those two: one line for each person. */
  gamePlayers: RatedStats & {
    gameId: string;
    userId: string;
    teamId: string;
    jersey: number;
    present: Flag;
    firstPlayAt: string | null;
  };
};
