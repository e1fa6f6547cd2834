import {
  actionEndpoints,
  afterGameEvent,
  endpoints,
  type ActionKind,
  type GameEvent,
  type Intent,
  type RefereeActionKind,
  type Sheet,
} from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { queryClient, queryKeyOf, serverNow, useRead, write } from "@/api";
import { newId } from "@/lib/new-id";
import { onGameEvent, onStreamStart, useLiveVersion } from "@/live";

const BURST_MS = 150;

const gameKey = (id: string) => queryKeyOf(endpoints.game, { params: { id } });

/** The sheet after as many of the events as follow on from it. */
const caughtUp = (sheet: Sheet, events: readonly GameEvent[]): Sheet =>
  events.reduce(
    (next, event) => (event.version > next.version && afterGameEvent(next, event)) || next,
    sheet,
  );

/**
 * The sheet, kept up to date by its events' own actions. Only what they cannot tell is reloaded, and a reload
 * that fails is tried again like any read.
 */
export function useLiveGame(id: string) {
  const game = useRead(endpoints.game, { params: { id } });
  const { data, isFetching, isError, refetch } = game;
  const isReady = useIsFocused() && !isFetching && !isError;
  const liveVersion = useLiveVersion(id);

  // Events wait here while a reload is under way, since its reply may be older than they are.
  const waiting = useRef<GameEvent[]>([]);
  useEffect(() => onGameEvent((event) => event.gameId === id && waiting.current.push(event)), [id]);
  useEffect(() => onStreamStart(() => (waiting.current = [])), []);

  useEffect(() => {
    const sheet = queryClient.getQueryData<Sheet>(gameKey(id));
    if (!isReady || !sheet) return undefined;
    const next = caughtUp(sheet, waiting.current.splice(0));
    if (next !== sheet) queryClient.setQueryData(gameKey(id), next);
    if (next.version >= liveVersion) return undefined;
    const timer = setTimeout(() => void refetch(), BURST_MS);
    return () => clearTimeout(timer);
  }, [id, isReady, data, liveVersion, refetch]);
  return game;
}

/** For the referee and the admins. It follows the sheet's changes. */
export function useHistory({ id, lastChangeId }: Sheet) {
  const history = useRead(endpoints.gameHistory, { params: { id } });
  const { refetch } = history;
  const shownAt = useRef(lastChangeId);
  useEffect(() => {
    void refetch({ cancelRefetch: shownAt.current !== lastChangeId });
    shownAt.current = lastChangeId;
  }, [lastChangeId, refetch]);
  return history;
}

export type AdminIntent = Intent<Exclude<ActionKind, RefereeActionKind>>;

/** Returns a function that sends the action, with the same id however often it is called. */
export function prepareAdminAction(
  { id, version, lastChangeId }: Sheet,
  { kind, ...fields }: AdminIntent,
): () => Promise<unknown> {
  const body = {
    ...fields,
    clientId: newId(),
    version,
    after: lastChangeId,
    at: new Date(serverNow()).toISOString(),
  };
  return async () => {
    await write(actionEndpoints[kind], { params: { id }, body } as never);
    // Its event says the same, but the stream may be down.
    void queryClient.invalidateQueries({ queryKey: gameKey(id) });
  };
}
