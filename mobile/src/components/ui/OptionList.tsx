import { Platform, useWindowDimensions } from "react-native";
import DropDownPicker, { type RenderListItemPropsInterface } from "react-native-dropdown-picker";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, FONT_FAMILIES, palette } from "@/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import type { Option } from "./Choices";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export type OptionListProps = {
  label: string;
  options: readonly Option[];
  value: string | null | undefined;
  onChange(value: string): void;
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

/** A Select's full-screen list, open while it is rendered. */
export function OptionList({
  label,
  options,
  value,
  onChange,
  typeYourOwn,
  onClose,
}: OptionListProps & { onClose(): void }) {
  const margin = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
  const { top, bottom } = useSafeAreaInsets();
  // The picker's list is in React Native's SafeAreaView, which does nothing on Android. The status bar is drawn
  // in white, so the list starts below it and leaves it the dark backdrop.
  const clearOfBars = Platform.select({
    android: { marginTop: top, paddingBottom: bottom },
    ios: { marginTop: top },
  });
  return (
    <DropDownPicker
      open
      setOpen={onClose}
      items={options as Option[]}
      value={value ?? null}
      setValue={() => undefined}
      // The picker puts dashes for spaces in the value of what was typed.
      onSelectItem={(item) => onChange((typeYourOwn ? item.label : item.value) ?? "")}
      listMode="MODAL"
      modalTitle={label}
      modalProps={{ animationType: "fade", "aria-label": label, backdropColor: palette.night.ground }}
      // Otherwise the first tap on what was typed only closes the keyboard.
      flatListProps={{ keyboardShouldPersistTaps: "handled" }}
      searchable={typeYourOwn !== undefined}
      addCustomItem={typeYourOwn !== undefined}
      searchPlaceholder={typeYourOwn}
      searchPlaceholderTextColor={palette.day.muted}
      searchTextInputProps={{ "aria-label": typeYourOwn }}
      translation={{ NOTHING_TO_SHOW: typeYourOwn ?? "Nothing to choose from yet" }}
      renderListItem={(row) => <OptionRow {...row} />}
      CloseIconComponent={() => <Button label="Close" variant="link" size="small" onPress={onClose} />}
      showArrowIcon={false}
      // Hides the picker's own button. As `style`, it would hide the list from the testing library too.
      props={{ style: { display: "none" } }}
      containerStyle={{ position: "absolute" }}
      textStyle={TEXT}
      modalTitleStyle={{ fontFamily: FONT_FAMILIES.bold, fontSize: 18 }}
      modalContentContainerStyle={{
        backgroundColor: palette.day.ground,
        paddingHorizontal: margin,
        ...clearOfBars,
      }}
      searchContainerStyle={{ paddingLeft: 20, minHeight: 72, borderBottomColor: palette.day.line }}
      searchTextInputStyle={{ ...BOX, ...TEXT, borderColor: palette.day.line }}
    />
  );
}
