import { View } from "react-native";
import { classes } from "@/lib/classes";
import { useTone, type Ink } from "@/theme";
import { AppText } from "./AppText";

export function Badge({ label, ink = "muted" }: { label: string; ink?: Ink }) {
  return (
    <View className={classes("rounded-lg px-2 py-1", useTone().control)}>
      <AppText variant="overline" ink={ink}>
        {label}
      </AppText>
    </View>
  );
}
