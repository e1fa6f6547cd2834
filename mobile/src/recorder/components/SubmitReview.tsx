import { attendeeIn, type Oddity, type Sheet } from "@flag-league/domain";
import { View } from "react-native";
import { Button, FormCard, PageScroll } from "@/components/ui";
import { BoxScore, OddityList } from "@/game";
import { useNoteForm, type NoteDraft } from "../use-note-form";
import type { RecorderView, ViewProps } from "../views";
import { NoteField } from "./NoteField";
import { ViewHeading } from "./ViewParts";

function viewThatFixes(sheet: Sheet, oddity: Oddity): RecorderView {
  if ("playClientIds" in oddity) return { name: "log", only: oddity.playClientIds };
  const walkOn = oddity.kind === "walkOn" && attendeeIn(sheet, oddity.userIds[0]);
  return walkOn ? { name: "walkOn", walkOn } : { name: "checkIn" };
}

export function SubmitReview({ sheet, controls, draft }: ViewProps & { draft: NoteDraft }) {
  const form = useNoteForm(draft, (note) => controls.act({ kind: "submit", note }));
  return (
    <View className="flex-1 gap-2">
      <ViewHeading title="Review the sheet" />
      <PageScroll style={{ flex: 1 }}>
        <View className="gap-4">
          <OddityList sheet={sheet} onFix={(oddity) => controls.open(viewThatFixes(sheet, oddity))} />
          <FormCard>
            <NoteField form={form} />
          </FormCard>
          <BoxScore sheet={sheet} />
        </View>
      </PageScroll>
      <View className="flex-row gap-2">
        <Button label="Keep recording" variant="quiet" className="flex-1" onPress={controls.back} />
        <Button label="Submit sheet" variant="gold" className="flex-1" onPress={form.submit} />
      </View>
    </View>
  );
}
