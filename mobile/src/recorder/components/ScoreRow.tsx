import { scoreLine, type Sheet } from "@flag-league/domain";
import { View } from "react-native";
import { AppText, EVEN_DIGITS } from "@/components/ui";
import { SIDE_COLOURS } from "@/game";
import { teamsOf } from "../sides";
import { ONE_LINE } from "./ViewParts";

const IN_ONE_LINE = { home: "flex-row justify-end gap-3", away: "flex-row-reverse justify-end gap-3" };

export function ScoreRow({ sheet, isSideways }: { sheet: Sheet; isSideways: boolean }) {
  return (
    <View role="status" accessible aria-label={`Score: ${scoreLine(sheet)}`} className="flex-row gap-4">
      {teamsOf(sheet).map(({ side, shortName }) => (
        <View key={side} className={`flex-1 items-center ${isSideways ? IN_ONE_LINE[side] : ""}`}>
          <AppText variant="label" ink={SIDE_COLOURS[side].text} className="max-w-full shrink" {...ONE_LINE}>
            {shortName}
          </AppText>
          <AppText
            variant="figure"
            ink="gold"
            allowFontScaling={false}
            style={EVEN_DIGITS}
            testID={`${side}-score`}
          >
            {sheet[`${side}Score`]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
