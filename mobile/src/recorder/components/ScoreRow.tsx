import { scoreLine, sidesOf, type Sheet } from "@flag-league/domain";
import { View } from "react-native";
import { AppText, Button, EVEN_DIGITS } from "@/components/ui";
import { SIDE_COLOURS } from "@/game";
import { goBack } from "@/lib/url-state";

export function ScoreRow({ sheet }: { sheet: Sheet }) {
  return (
    <View className="flex-row items-center gap-2">
      <Button label="Back" icon="back" size="round" variant="quiet" onPress={() => goBack()} />
      <View
        role="status"
        accessible
        aria-label={`Score: ${scoreLine(sheet)}`}
        className="flex-1 flex-row gap-2 md:pr-14"
      >
        {sidesOf(sheet).map(({ side, name, score }) => (
          <View key={side} className="flex-1 items-center">
            <AppText
              variant="label"
              ink={SIDE_COLOURS[side].text}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="max-w-full"
            >
              {name}
            </AppText>
            <AppText
              variant="score"
              ink="gold"
              allowFontScaling={false}
              style={EVEN_DIGITS}
              testID={`${side}-score`}
            >
              {score}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
