import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { Platform, View } from "react-native";
import { showPlainDate, showTime } from "@/lib/dates";
import { AppText } from "./AppText";
import { fieldBox } from "./FieldFrame";
import { Touchable } from "./Touchable";

export type MomentInputProps = {
  mode: "date" | "time";
  label: string;
  /** YYYY-MM-DD or HH:mm, in the device's zone. */
  value: string;
  onChange(value: string): void;
  error?: string;
};

const MODES = {
  date: { pattern: "yyyy-MM-dd", read: (value: string) => new Date(`${value}T12:00`), show: showPlainDate },
  time: {
    pattern: "HH:mm",
    read: (value: string) => new Date(`${lightFormat(new Date(), "yyyy-MM-dd")}T${value}`),
    show: (value: string): string => showTime(MODES.time.read(value)),
  },
};

export function MomentInput({ mode, label, value, onChange, error }: MomentInputProps) {
  const { pattern, read, show } = MODES[mode];
  const picker = {
    mode,
    value: read(value),
    onChange({ type }: DateTimePickerEvent, moment?: Date): void {
      if (type === "set" && moment) onChange(lightFormat(moment, pattern));
    },
  };
  if (Platform.OS === "ios") {
    return (
      <View className={`${fieldBox(error)} items-start justify-center`}>
        <DateTimePicker {...picker} themeVariant="light" accessibilityLabel={label} />
      </View>
    );
  }
  // Android's is a dialog. As a component it would be opened afresh, and its dial reset, by every redraw.
  return (
    <Touchable
      role="button"
      aria-label={`${label}: ${show(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      className={`${fieldBox(error)} justify-center`}
    >
      <AppText variant="row">{show(value)}</AppText>
    </Touchable>
  );
}
