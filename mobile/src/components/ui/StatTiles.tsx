import { View } from "react-native";
import { useTone } from "@/theme";
import { AppText } from "./AppText";

export function StatTiles({ tiles }: { tiles: { label: string; value: string | number }[] }) {
  const { card } = useTone();
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(({ label, value }) => (
        <View
          key={label}
          role="group"
          aria-label={`${label}: ${value}`}
          className={`grow basis-2/5 rounded-card px-4 py-3 md:basis-1/6 ${card}`}
        >
          <AppText variant="figure" ink="gold">
            {value}
          </AppText>
          <AppText variant="overline" ink="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
