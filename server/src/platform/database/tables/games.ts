import type { GameState, PlayType, RatedStats } from "@flag-league/domain";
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
};
