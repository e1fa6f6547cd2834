import { isRecordable, type GameSummary } from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { isToday } from "date-fns/isToday";
import { router } from "expo-router";
import { useStore } from "zustand";
import { useActor } from "@/api";
import { EmptyState, ListCard, Loaded, Notice, Page, Section, ShowMore } from "@/components/ui";
import { FixtureRow } from "@/game";
import { useAssignedGames, useRecorder, useStorageFailed } from "@/queue/hooks";
import { STORAGE_FULL } from "./SyncBanner";
import { UnsentGames } from "./UnsentGames";

function groupsOf(games: GameSummary[]): [string, GameSummary[]][] {
  const byKickoff = [...games].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const today = byKickoff.filter(({ startsAt, state }) => isToday(startsAt) || state === "live");
  const others = byKickoff.filter((game) => !today.includes(game));
  const isAhead = ({ startsAt }: GameSummary) => Date.parse(startsAt) > Date.now();
  return [
    ["Today", today],
    ["Upcoming", others.filter(isAhead)],
    ["Earlier", others.filter((game) => !isAhead(game)).reverse()],
  ];
}

function AssignedGames() {
  const { userId } = useActor();
  const assigned = useAssignedGames();
  const stored = useStore(useRecorder().state, ({ games }) => games);

  // The stored sheets are the list when there is no network and no saved copy of it.
  const games = new Map(assigned.data?.map((game) => [game.id, game]));
  for (const recording of Object.values(stored)) {
    const listed = recording && games.get(recording.sheet.id);
    const isNewer = recording && recording.sheet.version >= (listed?.version ?? 0);
    if (isNewer && recording.sheet.refereeId === userId && (listed || !assigned.data))
      games.set(recording.sheet.id, recording.sheet);
  }

  const rowOf = (game: GameSummary) => (
    <FixtureRow
      key={game.id}
      game={game}
      note={stored[game.id] && isRecordable(game.state) ? "Ready offline" : undefined}
      onPress={() =>
        router.push(
          isRecordable(game.state) || stored[game.id]?.pending.length
            ? `/games/${game.id}/record`
            : `/games/${game.id}`,
        )
      }
    />
  );

  return (
    <Loaded query={{ ...assigned, data: games.size > 0 || assigned.data ? [...games.values()] : undefined }}>
      {(all) =>
        all.length === 0 ? (
          <EmptyState
            icon="referee"
            title="No games assigned"
            text="When an admin gives you a game, it appears here and is stored for use without a signal."
          />
        ) : (
          groupsOf(all).map(
            ([title, group]) =>
              group.length > 0 && (
                <Section key={title} title={title}>
                  <ShowMore items={group} step={12}>
                    {(shown) => <ListCard>{shown.map(rowOf)}</ListCard>}
                  </ShowMore>
                </Section>
              ),
          )
        )
      }
    </Loaded>
  );
}

export function AssignedGamesScreen() {
  // Behind the recorder, the list would be drawn again for every play.
  const isInFront = useIsFocused();
  return (
    <Page title="Assigned games">
      {useStorageFailed() && <Notice kind="problem" text={STORAGE_FULL} />}
      <UnsentGames />
      {isInFront && <AssignedGames />}
    </Page>
  );
}
