import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Platform, useWindowDimensions, type GestureResponderEvent } from "react-native";
import DropDownPicker, { type RenderListItemPropsInterface } from "react-native-dropdown-picker";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { acceptTap } from "@/lib/double-tap";
import { COLUMN_WIDTH, FONT_FAMILIES, palette, ToneContext } from "@/theme";
import { AppText } from "./AppText";
import type { Option } from "./Choices";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import type { BoundFieldProps } from "./FormFields";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type SelectProps = FieldFrameProps & {
  options: readonly Option[];
  value: string | null | undefined;
  onChange(value: string): void;
  placeholder?: string;
  /** Lets the user type a value that is not listed, and is the prompt to do so. */
  typeYourOwn?: string;
};

const TEXT = { fontFamily: FONT_FAMILIES.regular, fontSize: 16, color: palette.day.text };
const BOX = { minHeight: 56, borderRadius: 16, paddingHorizontal: 16, backgroundColor: palette.day.field };

function OptionRow({ item, label, isSelected, onPress, custom }: RenderListItemPropsInterface<string>) {
  // The picker's typings say that it takes the value, but it reads the item.
  const choose = onPress as unknown as (chosen: typeof item, isCustom: boolean) => void;
  return (
    <Touchable
      role="button"
      onPress={() => choose(item, custom)}
      className={`min-h-14 flex-row items-center gap-3 border-b border-day-line px-5 py-2 active:bg-day-chosen ${isSelected ? "bg-day-chosen" : ""}`}
    >
      <AppText variant="row" className="flex-1">
        {custom ? `Use “${label}”` : label}
      </AppText>
      {isSelected && <Icon name="check" ink="action" />}
    </Touchable>
  );
}

export function Select({
  options,
  value,
  onChange,
  placeholder = "Choose",
  typeYourOwn,
  ...frame
}: SelectProps) {
  const [open, setOpen] = useState(false);
  const margin = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
  const { top, bottom } = useSafeAreaInsets();
  // The picker's list is in React Native's SafeAreaView, which keeps clear of the system bars on iOS alone.
  const clearOfBars = Platform.OS === "android" && { paddingTop: top, paddingBottom: bottom };
  const chosenLabel = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <FieldFrame {...frame}>
      <ToneContext value="light">
        <DropDownPicker
          open={open}
          setOpen={setOpen}
          items={options as Option[]}
          value={value ?? null}
          setValue={() => undefined}
          // The picker puts dashes for spaces in the value of what was typed.
          onSelectItem={(item) => onChange((typeYourOwn ? item.label : item.value) ?? "")}
          placeholder={placeholder}
          listMode="MODAL"
          dropDownDirection="BOTTOM"
          modalTitle={frame.label}
          modalProps={{ animationType: "fade", "aria-label": frame.label }}
          searchable={typeYourOwn !== undefined}
          addCustomItem={typeYourOwn !== undefined}
          searchPlaceholder={typeYourOwn}
          searchPlaceholderTextColor={palette.day.muted}
          searchTextInputProps={{ "aria-label": typeYourOwn }}
          translation={{ NOTHING_TO_SHOW: typeYourOwn ?? "Nothing to choose from yet" }}
          props={{
            onPress: (event: GestureResponderEvent) => acceptTap(event) && setOpen(true),
            accessibilityRole: "button",
            "aria-label": `${frame.label}: ${chosenLabel}`,
          }}
          labelProps={{ numberOfLines: 1 }}
          renderListItem={(row) => <OptionRow {...row} />}
          ArrowDownIconComponent={() => <Icon name="down" size={18} ink="muted" />}
          ArrowUpIconComponent={() => <Icon name="up" size={18} ink="muted" />}
          CloseIconComponent={() => (
            <Touchable role="button" onPress={() => setOpen(false)} className="p-3 active:opacity-60">
              <AppText variant="strong" ink="action">
                Close
              </AppText>
            </Touchable>
          )}
          style={{ ...BOX, borderColor: frame.error ? palette.alarm.onDay : palette.day.line }}
          textStyle={TEXT}
          placeholderStyle={{ color: palette.day.muted }}
          modalTitleStyle={{ fontFamily: FONT_FAMILIES.bold, fontSize: 18 }}
          modalContentContainerStyle={{
            backgroundColor: palette.day.ground,
            paddingHorizontal: margin,
            ...clearOfBars,
          }}
          searchContainerStyle={{ paddingLeft: 20, minHeight: 72, borderBottomColor: palette.day.line }}
          searchTextInputStyle={{ ...BOX, ...TEXT, borderColor: palette.day.line }}
        />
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
