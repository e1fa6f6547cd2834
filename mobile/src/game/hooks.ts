import { actionEndpoints, endpoints, type Intent, type Sheet } from "@flag-league/domain";
import { useEffect } from "react";
import { useRead, write } from "@/api";
import { newId } from "@/lib/new-id";
import { useLiveVersion } from "@/live";

const BURST_MS = 150;

export const useGame = (id: string) => useRead(endpoints.game, { params: { id } });

/** The sheet, reloaded whenever an event shows that it is behind. A burst of events makes one reload. */
export function useLiveGame(id: string, following: boolean) {
  const game = useGame(id);
  const { data, isFetching, isError, refetch } = game;
  const isBehind = useLiveVersion(id) > (data?.version ?? Infinity);
  useEffect(() => {
    if (!following || !isBehind || isFetching || isError) return undefined;
    const timer = setTimeout(() => void refetch(), BURST_MS);
    return () => clearTimeout(timer);
  }, [following, isBehind, isFetching, isError, refetch]);
  return game;
}

export type AdminIntent = Intent<"confirm" | "forfeit" | "cancel" | "reopen">;

/** Returns a function that sends the action, with the same id however often it is called. */
export function prepareAdminAction(
  { id, version }: Sheet,
  { kind, ...fields }: AdminIntent,
): () => Promise<unknown> {
  const body = { ...fields, clientId: newId(), version, at: new Date().toISOString() };
  return () => write(actionEndpoints[kind], { params: { id }, body } as never);
}
