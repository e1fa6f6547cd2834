import { fixtureTitle } from "@flag-league/domain";
import { router } from "expo-router";
import { useIsOnline } from "@/api";
import { ListCard, ListRow, Section } from "@/components/ui";
import { useRecording, useUnsentGameIds } from "@/queue/hooks";
import { syncStatusOf } from "./SyncBanner";

function UnsentGame({ gameId }: { gameId: string }) {
  const recording = useRecording(gameId);
  const online = useIsOnline();
  if (!recording) return null;
  const { icon, text } = syncStatusOf(recording, online);
  return (
    <ListRow
      icon={icon}
      title={fixtureTitle(recording.sheet)}
      detail={text}
      onPress={() => router.push(`/games/${gameId}/record`)}
    />
  );
}

/** The way back to a sheet that has not reached the server, whatever became of the game or the user's roles. */
export function UnsentGames() {
  const gameIds = useUnsentGameIds();
  if (gameIds.length === 0) return null;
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
