import { isAdminOf, isRecordable, mayRecord, type Sheet } from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { router } from "expo-router";
import { memo, useState } from "react";
import { View } from "react-native";
import { isDenial, useActor } from "@/api";
import { Button, Loaded, Notice, optionsOf, Page, UnderlineTabs } from "@/components/ui";
import { useUrlChoice } from "@/lib/url-state";
import { useLiveScore } from "@/live";
import { useRecording, useStoredGame } from "@/queue";
import { UNSENT_TEXT } from "../describe-play";
import { useLiveGame } from "../hooks";
import { AdminActions } from "./AdminActions";
import { BoxScore } from "./BoxScore";
import { GameHistory } from "./GameHistory";
import { PlayTimeline } from "./PlayTimeline";
import { ScoreCard } from "./ScoreCard";

const OFFICIALS_TABS = optionsOf({ plays: "Plays", box: "Box score", history: "History" });
const TABS = OFFICIALS_TABS.filter(({ value }) => value !== "history");

function LiveScoreCard({ sheet }: { sheet: Sheet }) {
  return <ScoreCard game={useStoredGame(useLiveScore(sheet))} />;
}

function GameDetail({ sheet, isUnsent }: { sheet: Sheet; isUnsent: boolean }) {
  const actor = useActor();
  const isOfficial = mayRecord(sheet, actor);
  const tabs = isOfficial ? OFFICIALS_TABS : TABS;
  const [tab, setTab] = useUrlChoice("tab", tabs);
  const isAdmin = isAdminOf(actor, sheet.leagueId);
  const isSubmitted = sheet.state === "submitted";
  const openRecorder = () => router.push(`/games/${sheet.id}/record`);
  return (
    <>
      <View className="gap-2">
        <LiveScoreCard sheet={sheet} />
        {isUnsent && <Notice kind="offline" text={UNSENT_TEXT} />}
        {isSubmitted && !isUnsent && (
          <Notice text="This result turns final when an admin confirms it, or 24 hours after it arrived." />
        )}
        {(isOfficial || isUnsent) && isRecordable(sheet.state) && (
          <Button label="Record this game" icon="referee" onPress={openRecorder} />
        )}
        {((isOfficial && !isAdmin) || isUnsent) && isSubmitted && (
          <Button label="Open my sheet" icon="referee" variant="quiet" onPress={openRecorder} />
        )}
        {isAdmin && !isUnsent && sheet.seasonStatus !== "closed" && <AdminActions sheet={sheet} />}
      </View>
      <UnderlineTabs label="Game" options={tabs} value={tab} onChange={setTab} />
      {tab === "plays" && <PlayTimeline sheet={sheet} />}
      {tab === "box" && <BoxScore sheet={sheet} linked />}
      {tab === "history" && <GameHistory sheet={sheet} />}
    </>
  );
}

const GamePage = memo(function GamePage(props: { sheet: Sheet; isUnsent: boolean }) {
  return (
    <Page title={`Match day ${props.sheet.matchDayNumber}`} subtitle={props.sheet.leagueName}>
      <GameDetail {...props} />
    </Page>
  );
});

/** Behind another screen it keeps its last value, so that a tap in the recorder does not redraw this page too. */
function useWhileInFront<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  const isInFront = useIsFocused();
  if (isInFront && shown !== value) setShown(value);
  return isInFront ? value : shown;
}

export function GameScreen({ gameId }: { gameId: string }) {
  const game = useLiveGame(gameId);
  const stored = useRecording(gameId);
  const hasPending = stored !== undefined && stored.pending.length > 0;
  const newest = stored && stored.sheet.version > (game.data?.version ?? -1) ? stored.sheet : game.data;
  const sheet = useWhileInFront(hasPending ? stored.sheet : isDenial(game.error) ? undefined : newest);
  const isUnsent = useWhileInFront(hasPending);
  if (sheet) return <GamePage sheet={sheet} isUnsent={isUnsent} />;
  return (
    <Page title="Game">
      <Loaded query={game}>{() => null}</Loaded>
    </Page>
  );
}
