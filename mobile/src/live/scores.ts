import type { GameSummary, LiveEvents } from "@flag-league/domain";
import { create } from "zustand";

type GameEvent = LiveEvents["game"];

const useLatestEvents = create<Record<string, GameEvent | undefined>>(() => ({}));
const listeners = new Set<(event: GameEvent) => void>();
const startListeners = new Set<() => void>();

export function noteGameEvent(event: GameEvent): void {
  useLatestEvents.setState({ [event.gameId]: event });
  listeners.forEach((listener) => listener(event));
}

/** Versions only rise, unless the database has been restored from a backup. */
export const goesBackwards = ({ gameId, version }: GameEvent): boolean =>
  version < (useLatestEvents.getState()[gameId]?.version ?? 0);

/** With no earlier event to go by, a live game is taken to have been live: most events are plays. */
export const changesState = ({ gameId, state }: GameEvent): boolean =>
  state !== (useLatestEvents.getState()[gameId]?.state ?? "live");

export function noteStreamStart(): void {
  useLatestEvents.setState({}, true);
  startListeners.forEach((listener) => listener());
}

/** Calls back each time that the stream connects. Events may have been missed, and versions may have gone back. */
export function onStreamStart(listener: () => void): () => void {
  startListeners.add(listener);
  return () => void startListeners.delete(listener);
}

export function onGameEvent(listener: (event: GameEvent) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A game with the score and state of its latest event, which show before anything is reloaded. */
export function useLiveScore<Game extends GameSummary>(game: Game): Game {
  const event = useLatestEvents((events) => events[game.id]);
  if (!event || event.version <= game.version) return game;
  const { version, state, homeScore, awayScore } = event;
  return { ...game, version, state, homeScore, awayScore };
}

export const useLiveVersion = (gameId: string): number =>
  useLatestEvents((events) => events[gameId]?.version ?? 0);
