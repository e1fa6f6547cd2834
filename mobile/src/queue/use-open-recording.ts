import { endpoints, isRecordable, mayRecord, refuseActor } from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useActor, useRead } from "@/api";
import { useRecorder, useRecording } from "./hooks";
import { noteOpenGame } from "./open-game";

/** Has the app reopen on this game if it is closed now. */
function useReopening(userId: string, gameId: string | undefined): void {
  useEffect(() => {
    if (!gameId) return undefined;
    noteOpenGame(userId, gameId);
    return () => noteOpenGame(userId, undefined);
  }, [userId, gameId]);
}

/**
 * A game for its recorder: the stored one, offline too, or else the server's, which is then stored. Until there
 * is a `recording` or a `refusal`, `query` says whether it is loading or has failed.
 */
export function useOpenRecording(gameId: string) {
  const actor = useActor();
  const { state, queue, sync, holdOpen } = useRecorder();
  const isLoaded = useStore(state, (current) => current.isLoaded);
  const stored = useRecording(gameId);
  const isMissing = isLoaded && !stored;
  const query = useRead(endpoints.game, { params: { id: gameId } }, { enabled: isMissing });
  const fetched = isMissing ? query.data : undefined;

  useEffect(() => holdOpen(gameId), [holdOpen, gameId]);
  useEffect(() => {
    if (fetched && mayRecord(fetched, actor)) void queue.offerSheet(fetched);
  }, [fetched, actor, queue]);
  useEffect(() => {
    if (!isLoaded || isMissing) return;
    queue.doubt(gameId);
    void sync(gameId);
  }, [isLoaded, isMissing, queue, sync, gameId]);

  // What was recorded stays in reach, even once the game has been given to someone else.
  const sheet = stored?.sheet ?? fetched;
  const refusal = sheet && !stored?.pending.length ? refuseActor(sheet, "play", actor) : undefined;
  const recording = refusal ? undefined : stored;
  const isUnderWay = useIsFocused() && recording !== undefined && isRecordable(recording.sheet.state);
  useReopening(actor.userId, isUnderWay ? gameId : undefined);
  return { recording, refusal, query };
}
