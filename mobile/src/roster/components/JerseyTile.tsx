import { View } from "react-native";
import { AppText } from "@/components/ui";
import { classes } from "@/lib/classes";
import { useTone } from "@/theme";

export function JerseyTile({ jersey }: { jersey: number }) {
  return (
    <View className={classes("h-10 min-w-11 items-center justify-center rounded-xl px-1", useTone().control)}>
      <AppText variant="strong" ink="gold">{`#${jersey}`}</AppText>
    </View>
  );
}
