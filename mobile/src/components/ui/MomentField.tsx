import { useController, type FieldValues } from "react-hook-form";
import { FieldFrame } from "./FieldFrame";
import type { BoundFieldProps } from "./FormFields";
import { MomentInput } from "./MomentInput";

export function MomentField<Values extends FieldValues>({
  form,
  name,
  mode,
  ...frame
}: BoundFieldProps<Values> & { mode: "date" | "time" }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = fieldState.error?.message;
  return (
    <FieldFrame {...frame} error={error}>
      <MomentInput
        mode={mode}
        label={frame.label}
        value={field.value}
        onChange={field.onChange}
        error={error}
      />
    </FieldFrame>
  );
}
