import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { classes } from "@/lib/classes";
import { ToneContext } from "@/theme";
import { AppText } from "./AppText";
import { FieldFrame, fieldBox, type FieldFrameProps } from "./FieldFrame";
import type { BoundFieldProps } from "./FormFields";
import { Icon } from "./Icon";
import { OptionList, type OptionListProps } from "./OptionList";
import { Touchable } from "./Touchable";

type SelectProps = FieldFrameProps & OptionListProps & { placeholder?: string };

export function Select({
  options,
  value,
  onChange,
  placeholder = "Choose",
  typeYourOwn,
  ...frame
}: SelectProps) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;
  const list = { label: frame.label, options, value, onChange, typeYourOwn };
  return (
    <FieldFrame {...frame}>
      <ToneContext value="light">
        <Touchable
          role="button"
          aria-label={`${frame.label}: ${shown}`}
          onPress={() => setOpen(true)}
          className={classes(fieldBox(frame.error), "flex-row items-center gap-2 active:bg-day-chosen")}
        >
          <AppText variant="field" ink={chosen ? "plain" : "muted"} numberOfLines={1} className="flex-1">
            {shown}
          </AppText>
          <Icon name="down" size={18} ink="muted" />
        </Touchable>
        {open && <OptionList {...list} onClose={() => setOpen(false)} />}
      </ToneContext>
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues>({
  form,
  name,
  ...select
}: BoundFieldProps<Values> & Pick<SelectProps, "options" | "placeholder" | "typeYourOwn">) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  return <Select {...select} ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} />;
}
