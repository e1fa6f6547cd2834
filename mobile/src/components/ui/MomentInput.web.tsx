import { fieldBox } from "./FieldFrame";
import type { MomentInputProps } from "./MomentInput";

/** The phone's picker draws nothing in a browser, which has its own. */
export function MomentInput({ mode, label, value, onChange, error }: MomentInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={error !== undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={`${fieldBox(error)} w-full min-w-0 font-regular text-[16px] text-day-text`}
    />
  );
}
