import { fixtureTitle, scoreLine, sidesOf, type GameSummary } from "@flag-league/domain";
import { router } from "expo-router";
import { View } from "react-native";
import { AppText, Crest, EVEN_DIGITS, ListCard, ShowMore, Touchable } from "@/components/ui";
import { showDayAndTime, showShortDay, showTime } from "@/lib/dates";
import { useLiveScore } from "@/live";
import { useStoredGame } from "@/queue";
import { useTone } from "@/theme";
import { STATE_LABELS } from "../describe-play";
import { LiveDot } from "./LiveDot";

export const hasScore = ({ state }: GameSummary): boolean => state !== "scheduled" && state !== "cancelled";

type FixtureRowProps = { game: GameSummary; note?: string; onPress?(): void };

export function FixtureRow({ game: loaded, note, onPress }: FixtureRowProps) {
  const game = useStoredGame(useLiveScore(loaded));
  const { state, startsAt, field } = game;
  const spoken = [
    hasScore(game) ? scoreLine(game) : fixtureTitle(game),
    STATE_LABELS[state],
    showDayAndTime(startsAt),
    field,
    note,
  ];
  return (
    <Touchable
      role="button"
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={onPress ?? (() => router.push(`/games/${game.id}`))}
      className={`flex-row items-center gap-3 py-3 pl-2 pr-4 ${useTone().pressed}`}
    >
      <View className="min-w-[72px] items-center">
        <AppText variant="caption" ink="muted">
          {showShortDay(startsAt)}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          {state === "live" && <LiveDot />}
          <AppText variant="label" ink={state === "live" ? "danger" : "plain"}>
            {state === "scheduled" ? showTime(startsAt) : STATE_LABELS[state]}
          </AppText>
        </View>
      </View>
      <View className="flex-1 gap-1.5">
        {sidesOf(game).map(({ side, name, score }) => (
          <View key={side} className="flex-row items-center gap-2">
            <Crest name={name} size={24} gold={side === "home"} />
            <AppText
              variant="row"
              numberOfLines={1}
              className={state === "cancelled" ? "flex-1 line-through" : "flex-1"}
            >
              {name}
            </AppText>
            {hasScore(game) && (
              <AppText variant="strong" ink="gold" style={EVEN_DIGITS}>
                {score}
              </AppText>
            )}
          </View>
        ))}
        <View className="flex-row justify-between gap-2">
          <AppText variant="caption" ink="muted" numberOfLines={1} className="shrink">
            {field}
          </AppText>
          {note && (
            <AppText variant="caption" ink="good">
              {note}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

export function FixtureList({ games, step }: { games: readonly GameSummary[]; step?: number }) {
  return (
    <ShowMore items={games} step={step}>
      {(shown) => (
        <ListCard>
          {shown.map((game) => (
            <FixtureRow key={game.id} game={game} />
          ))}
        </ListCard>
      )}
    </ShowMore>
  );
}
