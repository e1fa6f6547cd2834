import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";
import { classes } from "@/lib/classes";
import { palette } from "@/theme";
import { Chips, type Option } from "./Choices";
import { FieldFrame, fieldBox, type FieldFrameProps } from "./FieldFrame";

export type BoundFieldProps<Values extends FieldValues> = Omit<FieldFrameProps, "error"> & {
  form: { control: Control<Values, unknown, unknown>; submit(): void };
  name: Path<Values>;
};

const UNCORRECTED = { autoCapitalize: "none", autoCorrect: false } as const;

const KEYBOARDS = {
  name: { autoCapitalize: "words" },
  sentence: { autoCapitalize: "sentences" },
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
  const error = fieldState.error?.message;
  return (
    <FieldFrame {...frame} error={error}>
      <TextInput
        ref={ref}
        aria-label={frame.label}
        aria-invalid={error !== undefined}
        value={String(value ?? "")}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={form.submit}
        placeholder={placeholder}
        placeholderTextColor={palette.day.muted}
        autoFocus={autoFocus}
        className={classes(fieldBox(error), "font-regular text-[16px] text-day-text")}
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
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Chips label={frame.label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
