import { View } from "react-native";
import { AppText, Avatar, EmptyState, Loaded, Page, useSeasonChoice } from "@/components/ui";
import { usePlayer } from "../hooks";
import { SeasonStats } from "./SeasonStats";

export function PlayerScreen({ userId }: { userId: string }) {
  const player = usePlayer(userId);
  const { season, selector } = useSeasonChoice(player.data?.seasons);
  return (
    <Page title="Player" subtitle={season && `${season.leagueName} · ${season.name}`} pinned={selector}>
      <Loaded query={player}>
        {({ displayName, photoUrl }) => (
          <>
            <View className="items-center gap-1">
              <Avatar name={displayName} photoUrl={photoUrl} size={104} />
              <AppText
                variant="display"
                role="heading"
                aria-level={2}
                className="max-w-full pt-2 text-center"
              >
                {displayName}
              </AppText>
              <AppText ink="muted" className="max-w-full text-center">
                {season?.teamNames.join(", ")}
              </AppText>
            </View>
            {season ? (
              <SeasonStats userId={userId} seasonId={season.id} />
            ) : (
              <EmptyState
                icon="chart"
                title="No stats yet"
                text="They start once the player’s team is in a league."
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
