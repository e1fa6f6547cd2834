import type { LiveEvents } from "@flag-league/domain";
import type { Db } from "./tables";

/** What open event streams need to hear of, in every server process. */
export type Change =
  | { kind: "game"; leagueId: string; event: LiveEvents["game"] }
  | { kind: "league"; leagueId: string }
  | { kind: "access"; userId: string }
  /** Changes may have been missed, so every viewer has to start again. */
  | { kind: "gap" };

export type ChangeListener = (change: Change) => void;

/** The little that differs between SQLite and PostgreSQL. */
export type Engine = {
  db: Db;
  /** Resolves once the work is on disk. The changes that it lists are then told to every process. */
  commit<Result>(work: (db: Db) => Promise<Result>, changes: readonly Change[]): Promise<Result>;
  close(): Promise<void>;
};
