import { View } from "react-native";
import { palette } from "@/theme";
import { AppText } from "./AppText";
import FlagMark from "./flag-mark.svg";

export function Wordmark() {
  return (
    <View className="flex-row items-center gap-2">
      <FlagMark width={22} height={27} color={palette.night.text} fill={palette.gold[400]} aria-hidden />
      <AppText variant="title" ink="gold">
        Flag League
      </AppText>
    </View>
  );
}
