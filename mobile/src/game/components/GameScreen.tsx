import { isAdminOf, isRecordable, mayRecord, type Sheet } from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { router } from "expo-router";
import { View } from "react-native";
import { useActor } from "@/api";
import { Button, Loaded, Notice, optionsOf, Page, UnderlineTabs } from "@/components/ui";
import { useUrlChoice } from "@/lib/url-state";
import { useLiveScore } from "@/live";
import { useLiveGame } from "../hooks";
import { AdminActions } from "./AdminActions";
import { BoxScore } from "./BoxScore";
import { PlayTimeline } from "./PlayTimeline";
import { ScoreCard } from "./ScoreCard";

const TABS = optionsOf({ plays: "Plays", box: "Box score" });

function GameDetail({ sheet }: { sheet: Sheet }) {
  const actor = useActor();
  const game = useLiveScore(sheet);
  const [tab, setTab] = useUrlChoice("tab", TABS);
  const canRecord = mayRecord(game, actor) && isRecordable(game.state);
  const canManage = isAdminOf(actor, game.leagueId) && game.seasonStatus !== "closed";
  return (
    <>
      <View className="gap-2">
        <ScoreCard game={game} />
        {game.state === "submitted" && (
          <Notice text="This result turns final when an admin confirms it, or 24 hours after it arrived." />
        )}
        {canRecord && (
          <Button
            label="Record this game"
            icon="referee"
            onPress={() => router.push(`/games/${game.id}/record`)}
          />
        )}
        {canManage && <AdminActions sheet={sheet} />}
      </View>
      <UnderlineTabs label="Game" options={TABS} value={tab} onChange={setTab} />
      {tab === "plays" ? <PlayTimeline sheet={sheet} /> : <BoxScore sheet={sheet} linked />}
    </>
  );
}

export function GameScreen({ gameId }: { gameId: string }) {
  const game = useLiveGame(gameId, useIsFocused());
  return (
    <Page
      title={game.data ? `Match day ${game.data.matchDayNumber}` : "Game"}
      subtitle={game.data?.leagueName}
    >
      <Loaded query={game}>{(sheet) => <GameDetail sheet={sheet} />}</Loaded>
    </Page>
  );
}
