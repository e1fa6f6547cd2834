import { PLAY_RULES, type PlayType } from "@flag-league/domain";
import { memo } from "react";
import { View } from "react-native";
import { AppText, Touchable } from "@/components/ui";

/** The plays that come up most are nearest the thumb. */
const ROWS: PlayType[][] = [
  ["safety", "sack", "int"],
  ["td", "xp1", "xp2"],
  ["completion", "flagPull"],
];

function PlayButton({ type, onPress }: { type: PlayType; onPress(): void }) {
  const { label, points } = PLAY_RULES[type];
  // Neither gold nor purple, which here always mean a team.
  const fill = points > 0 ? "bg-day-field active:bg-night-muted" : "bg-night-control active:bg-white/20";
  const ink = points > 0 ? "onGold" : "white";
  return (
    <Touchable
      role="button"
      instant
      aria-label={label}
      onPress={onPress}
      className={`flex-1 items-center justify-center rounded-field border border-white/30 ${fill}`}
    >
      <AppText variant="strong" ink={ink} allowFontScaling={false} className="text-center">
        {label}
      </AppText>
      {points > 0 && (
        <AppText variant="label" ink={ink} allowFontScaling={false}>
          +{points}
        </AppText>
      )}
    </Touchable>
  );
}

/** The eight play buttons. */
export const PlayPad = memo(function PlayPad({ onPress }: { onPress(type: PlayType): void }) {
  return (
    <View className="flex-1 gap-1">
      {ROWS.map((row) => (
        <View key={row[0]} className="min-h-12 flex-1 flex-row gap-1">
          {row.map((type) => (
            <PlayButton key={type} type={type} onPress={() => onPress(type)} />
          ))}
        </View>
      ))}
    </View>
  );
});
