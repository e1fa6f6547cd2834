import { endpoints } from "@flag-league/domain";
import { useApiForm } from "@/api/use-api-form";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { TextField } from "./FormFields";
import { SubmitButton } from "./SubmitButton";

type ReasonSheetProps = {
  title: string;
  text: string;
  action: string;
  save(reason: string): Promise<unknown>;
  onClose(): void;
};

/** For a correction that the league will read about. */
export function ReasonSheet({ title, text, action, save, onClose }: ReasonSheetProps) {
  const form = useApiForm(endpoints.revokeAward.body, { reason: "" }, ({ reason }) =>
    save(reason).then(onClose),
  );
  return (
    <BottomSheet title={title} tone="light" onClose={onClose}>
      <AppText ink="muted">{text}</AppText>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        kind="sentence"
        hint="Everyone in the league can read it."
      />
      <SubmitButton form={form} label={action} />
    </BottomSheet>
  );
}
