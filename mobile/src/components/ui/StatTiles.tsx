import { View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";

export function StatTiles({ tiles }: { tiles: { label: string; value: string | number }[] }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(({ label, value }) => (
        <View
          key={label}
          role="group"
          aria-label={`${label}: ${value}`}
          className="grow basis-2/5 md:basis-1/5"
        >
          <Card className="grow">
            <View>
              <AppText variant="figure" ink="gold">
                {value}
              </AppText>
              <AppText variant="overline" ink="muted">
                {label}
              </AppText>
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}
