import { useRef } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";
import { classes } from "@/lib/classes";
import { forgetLastTap } from "@/lib/double-tap";
import { palette } from "@/theme";
import { Chips, type Option } from "./Choices";
import { FieldFrame, fieldBox, type FieldFrameProps } from "./FieldFrame";

export type BoundFieldProps<Values extends FieldValues> = Omit<FieldFrameProps, "error" | "ref"> & {
  form: { control: Control<Values, unknown, unknown>; submit(): void };
  name: Path<Values>;
};

const UNCORRECTED = { autoCapitalize: "none", autoCorrect: false } as const;

const KEYBOARDS = {
  name: { autoCapitalize: "words" },
  sentence: { autoCapitalize: "sentences" },
  paragraph: { autoCapitalize: "sentences", multiline: true, textAlignVertical: "top" },
  number: { inputMode: "numeric" },
  email: { ...UNCORRECTED, inputMode: "email", autoComplete: "email" },
  password: { ...UNCORRECTED, secureTextEntry: true, autoComplete: "current-password" },
  newPassword: { ...UNCORRECTED, secureTextEntry: true, autoComplete: "new-password" },
  code: { autoCapitalize: "characters", autoCorrect: false, autoComplete: "off" },
} satisfies Record<string, TextInputProps>;

type Typing = { kind?: keyof typeof KEYBOARDS; placeholder?: string; autoFocus?: boolean };

export function TextField<Values extends FieldValues>(props: BoundFieldProps<Values> & Typing) {
  const { form, name, kind = "name", placeholder, autoFocus, ...frame } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const input = useRef<TextInput>(null);
  const error = fieldState.error?.message;
  return (
    <FieldFrame {...frame} ref={ref} onReveal={() => input.current?.focus()} error={error}>
      <TextInput
        ref={input}
        aria-label={frame.label}
        aria-invalid={error !== undefined}
        value={String(value ?? "")}
        onChangeText={onChange}
        onChange={forgetLastTap}
        onBlur={onBlur}
        onSubmitEditing={kind === "paragraph" ? undefined : form.submit}
        placeholder={placeholder}
        placeholderTextColor={palette.day.muted}
        autoFocus={autoFocus}
        className={classes(
          fieldBox(error),
          // Tailwind's reset would grey the caret of an empty field.
          "font-regular text-[16px] text-day-text web:!text-day-text",
          kind === "paragraph" && "h-36 py-3",
        )}
        {...KEYBOARDS[kind]}
      />
    </FieldFrame>
  );
}

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  options,
  ...frame
}: BoundFieldProps<Values> & { options: readonly Option[] }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  return (
    <FieldFrame {...frame} ref={ref} error={fieldState.error?.message}>
      <Chips label={frame.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
