import type { PlayerGameLine } from "@flag-league/domain";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import Svg, { G, Line, Rect, Text } from "react-native-svg";
import { AppText, Card } from "@/components/ui";
import { FONT_FAMILIES, palette } from "@/theme";

const HEIGHT = 160;
const BASELINE = HEIGHT - 22;
const TALLEST_BAR = BASELINE - 22;
const NARROWEST_SLOT = 34;
const LABEL = { fontSize: 11, fontFamily: FONT_FAMILIES.semibold, textAnchor: "middle" } as const;

type GameChartProps = {
  title: string;
  games: PlayerGameLine[];
  valueOf(game: PlayerGameLine): number;
  colour: string;
};

/** One bar a game, with its value above and its match day below. A game that is not final is an outline. */
export function GameChart({ title, games, valueOf, colour }: GameChartProps) {
  const [available, setAvailable] = useState(0);
  const slot = Math.max(NARROWEST_SLOT, Math.floor(available / games.length));
  const barWidth = Math.min(44, slot - 10);
  const highest = Math.max(1, ...games.map(valueOf));
  const spoken = games.map(
    (game) =>
      `day ${game.matchDayNumber} against ${game.opponentName}, ${valueOf(game)}${game.provisional ? " (provisional)" : ""}`,
  );

  return (
    <Card>
      <AppText variant="label">{title}</AppText>
      <ScrollView
        horizontal
        tabIndex={0}
        onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout.width)}
      >
        <View role="img" accessible aria-label={`${title}: ${spoken.join("; ")}`}>
          <Svg width={slot * games.length} height={HEIGHT}>
            <Line
              x1={0}
              x2={slot * games.length}
              y1={BASELINE}
              y2={BASELINE}
              stroke={palette.night.muted}
              strokeOpacity={0.4}
            />
            {games.map((game, index) => {
              const [centre, height] = [slot * (index + 0.5), (TALLEST_BAR * valueOf(game)) / highest];
              const paint = game.provisional
                ? { fill: "none", stroke: colour, strokeDasharray: "4 3" }
                : { fill: colour };
              return (
                <G key={game.gameId}>
                  <Rect
                    x={centre - barWidth / 2}
                    y={BASELINE - height}
                    width={barWidth}
                    height={height}
                    rx={4}
                    {...paint}
                  />
                  <Text {...LABEL} x={centre} y={BASELINE - height - 6} fill={palette.night.text}>
                    {String(valueOf(game))}
                  </Text>
                  <Text {...LABEL} x={centre} y={HEIGHT - 4} fill={palette.night.muted}>
                    {slot > 48 ? `Day ${game.matchDayNumber}` : `D${game.matchDayNumber}`}
                  </Text>
                </G>
              );
            })}
          </Svg>
        </View>
      </ScrollView>
    </Card>
  );
}
