import type { Topic } from "../api/topics";
import type { GameEvent } from "../game/game-event";

export const LIVE_PATH = "/live";
export const HEARTBEAT_MS = 20_000;

/** Where in a league something changed. An id that is left out means all of them. */
export type ChangeScope = { leagueId: string; seasonId?: string; matchDayId?: string; teamId?: string };

/** The events of the live stream, by name. */
export type LiveEvents = {
  game: GameEvent;
  /** To those who may read the league, or the season if it names one. */
  league: ChangeScope & { topic: Topic };
  /** To a team's coaches and players. */
  team: { teamId: string; topic: Topic };
  /** To one user. */
  user: { topic: Topic };
};
