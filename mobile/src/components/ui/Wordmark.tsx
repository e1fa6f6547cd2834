import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { palette } from "@/theme";
import { AppText } from "./AppText";

export function Wordmark() {
  return (
    <View className="flex-row items-center gap-2">
      <Svg width={22} height={27} viewBox="14 10 23 29" aria-hidden>
        <Path d="M16 12v25" stroke={palette.night.text} strokeWidth={2.5} strokeLinecap="round" />
        <Path d="M19 12.5h16l-4.5 6.5 4.5 6.5H19z" fill={palette.gold[400]} />
      </Svg>
      <AppText variant="title" ink="gold">
        Flag League
      </AppText>
    </View>
  );
}
