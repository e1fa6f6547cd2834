import { View } from "react-native";
import { Button, Notice } from "@/components/ui";

export function ChangedMeanwhile({ onLoad, onKeep }: { onLoad(): void; onKeep(): void }) {
  return (
    <Notice
      kind="warning"
      text="This match day was changed while you had it open. Load it afresh and drop your edits, or keep yours to save them in its place."
    >
      <View className="flex-row gap-2">
        <Button label="Load afresh" size="small" className="flex-1" onPress={onLoad} />
        <Button label="Keep mine" size="small" variant="quiet" className="flex-1" onPress={onKeep} />
      </View>
    </Notice>
  );
}
