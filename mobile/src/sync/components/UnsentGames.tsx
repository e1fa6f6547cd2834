import { fixtureTitle } from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { router } from "expo-router";
import { ListCard, ListRow, Section } from "@/components/ui";
import { useRecording, useUnsentGameIds, type Recording } from "@/queue";
import { useSyncStatus } from "../sync-status";

function UnsentRow({ recording }: { recording: Recording }) {
  const { icon, text } = useSyncStatus(recording);
  return (
    <ListRow
      icon={icon}
      title={fixtureTitle(recording.sheet)}
      detail={text}
      onPress={() => router.push(`/games/${recording.sheet.id}/record`)}
    />
  );
}

function UnsentGame({ gameId }: { gameId: string }) {
  const recording = useRecording(gameId);
  return recording && <UnsentRow recording={recording} />;
}

/** The way back to a sheet that has not reached the server, whatever became of the game or the user's roles. */
export function UnsentGames() {
  const gameIds = useUnsentGameIds();
  // Behind the recorder, it would be drawn again for every play.
  if (!useIsFocused() || gameIds.length === 0) return null;
  return (
    <Section title="Not sent yet">
      <ListCard>
        {gameIds.map((gameId) => (
          <UnsentGame key={gameId} gameId={gameId} />
        ))}
      </ListCard>
    </Section>
  );
}
