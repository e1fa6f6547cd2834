import { isRecordable, mayRecord, refuseActor } from "@flag-league/domain";
import { useEffect } from "react";
import { useActor } from "@/api";
import { EmptyState, Loaded, Page } from "@/components/ui";
import { useGame } from "@/game";
import { useRecorder, useRecording, useStorageFailed } from "@/queue/hooks";
import { HeldSheet } from "@/sync/components/HeldSheet";
import { Recorder } from "./Recorder";
import { SettledSheet } from "./SettledSheet";
import { STORAGE_FULL } from "@/sync/components/SyncBanner";

export function RecorderScreen({ gameId }: { gameId: string }) {
  const actor = useActor();
  const { queue, changeQueue } = useRecorder();
  const recording = useRecording(gameId);
  const storageFailed = useStorageFailed();
  const game = useGame(gameId);
  const loaded = game.data;
  const isStored = recording !== undefined;

  useEffect(() => {
    if (loaded && mayRecord(loaded, actor)) changeQueue(gameId, () => queue.offerSheet(loaded));
  }, [loaded, actor, gameId, queue, changeQueue]);

  const hasUnsent = isStored && recording.pending.length > 0;
  const newest = loaded && loaded.version >= (recording?.sheet.version ?? 0) ? loaded : recording?.sheet;
  const refusal = newest && refuseActor(hasUnsent ? recording.sheet : newest, "play", actor);

  // What was recorded stays readable, even once the game has been given to someone else.
  if (hasUnsent && (recording.heldReason || (refusal && !recording.review)))
    return <HeldSheet recording={recording} />;
  if (isStored && (hasUnsent || !refusal)) {
    const isOpen = isRecordable(recording.sheet.state) || recording.review;
    return isOpen ? <Recorder recording={recording} /> : <SettledSheet recording={recording} />;
  }
  if (loaded && !refusal && !isRecordable(loaded.state)) {
    return <SettledSheet recording={{ sheet: loaded, pending: [], pendingPlays: 0 }} />;
  }

  return (
    <Page title="Record a game" narrow>
      {refusal ? (
        <EmptyState icon="key" title="You are not this game's referee" text={refusal.message} />
      ) : (
        <Loaded query={game}>
          {() => storageFailed && <EmptyState icon="alert" title="Cannot record" text={STORAGE_FULL} />}
        </Loaded>
      )}
    </Page>
  );
}
