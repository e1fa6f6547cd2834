import type { Measure, PlayerGameLine } from "@flag-league/domain";
import { useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import { AppText, Card } from "@/components/ui";
import { COLUMN_WIDTH, FONT_FAMILIES, palette } from "@/theme";
import { MEASURE_NAMES } from "../measures";

const HEIGHT = 160;
const BASELINE = HEIGHT - 22;
const TALLEST_BAR = BASELINE - 22;
const NARROWEST_SLOT = 34;
/** The page's margins and the card's padding. */
const INSET = 2 * (20 + 16);
const LABEL = { fontSize: 11, fontFamily: FONT_FAMILIES.semibold, textAnchor: "middle" } as const;

/** One bar a game, with its value above and its match day below. A game that is not final is an outline. */
export function GameChart({ games, measure }: { games: PlayerGameLine[]; measure: Measure }) {
  const scroller = useRef<ScrollView>(null);
  const available = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - INSET;
  const slot = Math.max(NARROWEST_SLOT, Math.floor(available / games.length));
  const [width, barWidth] = [slot * games.length, Math.min(44, slot - 10)];
  const highest = Math.max(1, ...games.map((game) => game[measure]));
  const bars = games.map((game, index) => ({
    game,
    centre: slot * (index + 0.5),
    top: BASELINE - (TALLEST_BAR * game[measure]) / highest,
  }));
  const outlineOf = (provisional: boolean) =>
    bars
      .filter(({ game }) => game.provisional === provisional)
      .map(({ centre, top }) => `M${centre - barWidth / 2} ${BASELINE}V${top}h${barWidth}V${BASELINE}`)
      .join("");

  const title = `${MEASURE_NAMES[measure].title} by game`;
  const colour = measure === "rating" ? palette.gold[400] : palette.purple[200];
  const spoken = games.map(
    (game) =>
      `day ${game.matchDayNumber} against ${game.opponentName}, ${game[measure]}${game.provisional ? " (provisional)" : ""}`,
  );
  return (
    <Card>
      <AppText variant="label">{title}</AppText>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        <View role="img" accessible aria-label={`${title}: ${spoken.join("; ")}`}>
          <Svg width={width} height={HEIGHT}>
            <Path d={`M0 ${BASELINE}h${width}`} stroke={palette.night.muted} strokeOpacity={0.4} />
            <Path d={outlineOf(false)} fill={colour} />
            <Path d={outlineOf(true)} fill="none" stroke={colour} strokeDasharray="4 3" />
            {bars.map(({ game, centre, top }) => (
              <Text key={game.gameId} {...LABEL} x={centre} y={top - 6} fill={palette.night.text}>
                {String(game[measure])}
              </Text>
            ))}
            {bars.map(({ game, centre }) => (
              <Text key={game.gameId} {...LABEL} x={centre} y={HEIGHT - 4} fill={palette.night.muted}>
                {`${slot > 48 ? "Day " : "D"}${game.matchDayNumber}`}
              </Text>
            ))}
          </Svg>
        </View>
      </ScrollView>
    </Card>
  );
}
