import { odditiesOf } from "@flag-league/domain";
import { View } from "react-native";
import { AppText, Button, Notice, PageScroll } from "@/components/ui";
import { BoxScore } from "@/game";
import { PAD, type ViewProps } from "../views";

export function SubmitReview({ recording: { sheet }, act, show, guard }: ViewProps) {
  const oddities = odditiesOf(sheet).map(({ text }) => text);
  return (
    <View className="flex-1 gap-2">
      <AppText variant="heading" role="heading" aria-level={1} className="px-2 pt-1">
        Review the sheet
      </AppText>
      <PageScroll style={{ flex: 1 }}>
        <View className="gap-3">
          {oddities.map((oddity) => (
            <Notice key={oddity} kind="warning" text={oddity} />
          ))}
          {oddities.length === 0 && (
            <Notice
              kind="good"
              text="Nothing looks odd. Once you submit, only an admin can reopen the game."
            />
          )}
          <BoxScore sheet={sheet} />
        </View>
      </PageScroll>
      <View className="flex-row gap-2">
        <Button label="Keep recording" variant="quiet" className="flex-1" onPress={guard(() => show(PAD))} />
        <Button
          label="Submit sheet"
          variant="gold"
          className="flex-1"
          onPress={guard(() => act({ kind: "submit" }) && show(PAD))}
        />
      </View>
    </View>
  );
}
