import { useRef, useState } from "react";
import { View } from "react-native";
import { AppText, Button, FormCard, PageScroll } from "@/components/ui";
import { teamsOf } from "../sides";
import { useNoteForm } from "../use-note-form";
import type { ViewProps } from "../views";
import { NoteField } from "./NoteField";
import { RowButton, ViewHeading } from "./ViewParts";

export function NoShowReport({ sheet, controls }: ViewProps) {
  const [missing, setMissing] = useState<string>();
  const teams = teamsOf(sheet);
  const teamIds = teams
    .filter(({ side }) => missing === side || missing === "both")
    .map(({ teamId }) => teamId);
  const form = useNoteForm(useRef(""), (note) => controls.finish({ kind: "no-show", teamIds, note }));
  const options = [
    ...teams.map(({ side, shortName }) => ({ value: side, label: shortName })),
    { value: "both", label: "Both" },
  ];
  return (
    <View className="flex-1 gap-2">
      <ViewHeading title="Who did not come?" onCancel={controls.back} />
      <PageScroll style={{ flex: 1 }}>
        <FormCard>
          <View role="radiogroup" aria-label="Team that did not come" className="flex-row gap-1">
            {options.map(({ value, label }) => (
              <RowButton
                key={value}
                role="radio"
                aria-checked={value === missing}
                label={label}
                variant={value === missing ? "gold" : "quiet"}
                onPress={() => setMissing(value)}
              />
            ))}
          </View>
          <AppText ink="muted">
            The admins are told, and decide on a forfeit. If the team turns up, play on.
          </AppText>
          <NoteField form={form} />
        </FormCard>
      </PageScroll>
      <Button label="Tell the admins" disabled={teamIds.length === 0} onPress={form.submit} />
    </View>
  );
}
