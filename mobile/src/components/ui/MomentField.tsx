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
  const { ref, value, onChange } = field;
  const error = fieldState.error?.message;
  return (
    <FieldFrame {...frame} ref={ref} error={error}>
      <MomentInput mode={mode} label={frame.label} value={value} onChange={onChange} error={error} />
    </FieldFrame>
  );
}
