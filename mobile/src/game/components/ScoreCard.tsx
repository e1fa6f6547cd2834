import { scoreLine, sidesOf, type GameSummary, type Side } from "@flag-league/domain";
import { View } from "react-native";
import { AppText, Crest, EVEN_DIGITS } from "@/components/ui";
import { showDayAndTime } from "@/lib/dates";
import { STATE_LABELS } from "../describe-play";
import { hasScore } from "./FixtureRow";
import { LiveDot } from "./LiveDot";

function Contestant({ side, name }: Side) {
  return (
    <View className="flex-1 items-center gap-2">
      <Crest name={name} size={56} gold={side === "home"} />
      <AppText variant="label" numberOfLines={3} className="max-w-full text-center">
        {name}
      </AppText>
    </View>
  );
}

export function ScoreCard({ game, status }: { game: GameSummary; status?: string }) {
  const [home, away] = sidesOf(game);
  const isLive = game.state === "live" && !status;
  return (
    <View className="gap-3 rounded-lead bg-night-card px-3 py-5">
      <View className="flex-row items-center justify-center gap-2">
        {isLive && <LiveDot />}
        <AppText variant="overline" ink={isLive ? "danger" : "muted"} testID="game-state">
          {status ?? STATE_LABELS[game.state]}
        </AppText>
      </View>
      <View className="flex-row gap-1">
        <Contestant {...home} />
        <View role="status" accessible aria-label={hasScore(game) ? `Score: ${scoreLine(game)}` : "No score"}>
          <AppText
            variant="score"
            ink={hasScore(game) ? "gold" : "muted"}
            allowFontScaling={false}
            style={EVEN_DIGITS}
          >
            {hasScore(game) ? `${home.score}–${away.score}` : "v"}
          </AppText>
        </View>
        <Contestant {...away} />
      </View>
      <AppText variant="caption" ink="muted" className="text-center">
        {showDayAndTime(game.startsAt)} · {game.field}
        {"\n"}
        {game.refereeName ? `Referee: ${game.refereeName}` : "No referee yet"}
      </AppText>
    </View>
  );
}
