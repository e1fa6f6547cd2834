import { endpoints, isRecordable, type GameSummary } from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { isSameDay } from "date-fns/isSameDay";
import { router } from "expo-router";
import { useStore } from "zustand";
import { serverNow, useActor, useRead } from "@/api";
import { EmptyState, ListCard, Loaded, Notice, Page, Section, ShowMore } from "@/components/ui";
import { FixtureRow } from "@/game";
import { isIosBrowserTab, useOfflineStart } from "@/lib/offline-web";
import { useRecorder, useStorageFailed } from "@/queue";
import { InstallFirst } from "./InstallFirst";
import { UnsentGames } from "./UnsentGames";

const STORAGE_FULL =
  "This device's storage is full. Free some space before your next game. What is recorded is safe.";
const TAB_ONLY =
  "This browser has not stored the app, so it cannot open it without a signal. Open your game while you have one. This tab then has to stay open, with no reload, until the game is sent.";

function groupsOf(games: GameSummary[]): [string, GameSummary[]][] {
  const now = serverNow();
  const byKickoff = [...games].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const today = byKickoff.filter(({ startsAt, state }) => isSameDay(startsAt, now) || state === "live");
  const others = byKickoff.filter((game) => !today.includes(game));
  const isAhead = ({ startsAt }: GameSummary) => Date.parse(startsAt) > now;
  return [
    ["Today", today],
    ["Upcoming", others.filter(isAhead)],
    ["Earlier", others.filter((game) => !isAhead(game)).reverse()],
  ];
}

function AssignedGames() {
  const { userId } = useActor();
  const assigned = useRead(endpoints.assignedGames, { query: { sheets: "none" } });
  const isListCurrent = assigned.isSuccess && assigned.isFetchedAfterMount;
  const { games: stored, notOnDisk } = useStore(useRecorder().state);
  const opensOffline = useOfflineStart() === "ready";

  // Sheets are stored from any screen, so with no network they can be newer than the saved list, or all there is.
  const newest = new Map<string, GameSummary>(assigned.data?.games.map((game) => [game.id, game]));
  for (const { sheet, pending } of Object.values(stored).flatMap((recording) => recording ?? [])) {
    const isAhead = pending.length > 0 || sheet.version > (newest.get(sheet.id)?.version ?? -1);
    const belongs = newest.has(sheet.id) || (!isListCurrent && sheet.refereeId === userId);
    if (isAhead && belongs) newest.set(sheet.id, sheet);
  }
  const games = assigned.data || newest.size > 0 ? [...newest.values()] : undefined;

  function rowOf(game: GameSummary) {
    const recording = stored[game.id];
    const isToRecord = isRecordable(game.state);
    const isReady = recording && isToRecord && opensOffline && !notOnDisk.includes(game.id);
    return (
      <FixtureRow
        key={game.id}
        game={game}
        note={!isReady ? undefined : isIosBrowserTab() ? "Stored in this browser only" : "Ready offline"}
        onPress={() =>
          router.push(
            isToRecord || recording?.pending.length ? `/games/${game.id}/record` : `/games/${game.id}`,
          )
        }
      />
    );
  }

  return (
    <Loaded query={{ ...assigned, data: games }}>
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
      {useOfflineStart() === "impossible" && <Notice kind="warning" text={TAB_ONLY} />}
      <InstallFirst />
      <UnsentGames />
      {isInFront && <AssignedGames />}
    </Page>
  );
}
