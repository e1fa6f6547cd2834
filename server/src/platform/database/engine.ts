import type { LiveEvents } from "@flag-league/domain";
import type { Lock } from "./locks";
import type { Db } from "./tables";

export type Audience = { leagueId: string; seasonNumber?: number } | { teamId: string } | { userId: string };

/** What open event streams need to hear of, in every server process. */
export type Change =
  | { kind: "event"; to: Audience; name: keyof LiveEvents; data: LiveEvents[keyof LiveEvents] }
  | { kind: "access"; userId: string }
  /** Changes may have been missed, so every viewer has to start again. */
  | { kind: "gap" };

export type ChangeListener = (change: Change) => void;

/** One transaction. Query through its own `db`: on SQLite the outer one would wait for it forever. */
export type EngineTransaction = { db: Db; lock: Lock; publish(change: Change): void };

/** The little that differs between SQLite and PostgreSQL. */
export type Engine = {
  db: Db;
  /** Resolves once the work is on disk. The changes that it published are then told to every process. */
  commit<Result>(work: (transaction: EngineTransaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};
