import { countOf } from "@flag-league/domain";
import { View } from "react-native";
import { Button, Notice } from "@/components/ui";

type SaveBarProps = { cancels: number; busy: boolean; onSave(thenAddNext: boolean): void };

export function SaveBar({ cancels, busy, onSave }: SaveBarProps) {
  return (
    <View className="gap-2">
      {cancels > 0 && (
        <Notice
          kind="warning"
          text={`Saving cancels ${countOf(cancels, "game")} that this list leaves out.`}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          label="Save and add next"
          variant="quiet"
          size="small"
          className="flex-1"
          disabled={busy}
          onPress={() => onSave(true)}
        />
        <Button
          label="Save match day"
          size="small"
          className="flex-1"
          busy={busy}
          onPress={() => onSave(false)}
        />
      </View>
    </View>
  );
}
