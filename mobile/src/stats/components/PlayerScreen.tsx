import { endpoints } from "@flag-league/domain";
import { useEffect } from "react";
import { View } from "react-native";
import { useRead } from "@/api";
import { useRowLimit } from "@/awards";
import { AppText, Avatar, EmptyState, Loaded, Page, useSeasonChoice } from "@/components/ui";
import { useParam } from "@/lib/url-state";
import { onGameEvent } from "@/live";
import { SeasonStats } from "./SeasonStats";

const GAMES_CHARTED = 24;

export function PlayerScreen({ userId }: { userId: string }) {
  // A link names a season with `seasonId`, and the selector keeps the reader's choice in `season`.
  const [linked, chosen] = [useParam("seasonId"), useParam("season")];
  const seasonId = chosen ?? linked;
  const rows = useRowLimit(3, seasonId);
  const page = useRead(
    endpoints.playerPage,
    { params: { id: userId }, query: { seasonId, limit: Math.max(rows.limit, GAMES_CHARTED) } },
    { keepPrevious: true },
  );
  const { data: player, refetch } = page;
  const { season, selector } = useSeasonChoice(player?.seasons, player?.stats?.seasonId);

  useEffect(() => {
    const isShown = (id: string) => player?.stats?.games.some(({ gameId }) => gameId === id);
    return onGameEvent(({ gameId, state }) => void (state === "live" && isShown(gameId) && refetch()));
  }, [player, refetch]);

  return (
    <Page title="Player" subtitle={season && `${season.leagueName} · ${season.name}`} pinned={selector}>
      <Loaded query={season?.id === player?.stats?.seasonId ? page : { ...page, data: undefined }}>
        {({ displayName, photoUrl, stats }) => (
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
            {season && stats ? (
              <SeasonStats stats={stats} readable={season.readable} rows={rows} />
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
