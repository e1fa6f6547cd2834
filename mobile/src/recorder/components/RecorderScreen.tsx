import { isRecordable } from "@flag-league/domain";
import { EmptyState, Loaded, Page } from "@/components/ui";
import { useOpenRecording } from "@/queue";
import { Recorder } from "./Recorder";
import { SettledSheet } from "./SettledSheet";

export function RecorderScreen({ gameId }: { gameId: string }) {
  const { recording, refusal, query } = useOpenRecording(gameId);
  if (recording) {
    const Screen = isRecordable(recording.sheet.state) ? Recorder : SettledSheet;
    return <Screen key={gameId} recording={recording} />;
  }
  return (
    <Page title="Record a game" narrow>
      {refusal ? (
        <EmptyState icon="key" title="You are not this game's referee" text={refusal.message} />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Page>
  );
}
