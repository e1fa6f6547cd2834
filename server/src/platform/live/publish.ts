import type { ChangeScope, GameEvent, Topic } from "@flag-league/domain";
import type { Tx } from "../database/store";

export type SeasonRef = { leagueId: string; seasonId: string; seasonNumber: number };

export const gameChanged = (tx: Tx, { leagueId, seasonNumber }: SeasonRef, data: GameEvent): void =>
  tx.publish({ kind: "event", to: { leagueId, seasonNumber }, name: "game", data });

export const leagueChanged = (tx: Tx, leagueId: string, topic: Topic): void =>
  tx.publish({ kind: "event", to: { leagueId }, name: "league", data: { leagueId, topic } });

export function seasonChanged(
  tx: Tx,
  { leagueId, seasonId, seasonNumber }: SeasonRef,
  topic: Topic,
  within: Pick<ChangeScope, "matchDayId" | "teamId"> = {},
): void {
  const data = { leagueId, seasonId, topic, ...within };
  tx.publish({ kind: "event", to: { leagueId, seasonNumber }, name: "league", data });
}

export const teamChanged = (tx: Tx, teamId: string, topic: Topic): void =>
  tx.publish({ kind: "event", to: { teamId }, name: "team", data: { teamId, topic } });

export const userChanged = (tx: Tx, userId: string, topic: Topic): void =>
  tx.publish({ kind: "event", to: { userId }, name: "user", data: { topic } });
