import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { useState } from "react";
import { Platform, Pressable, View } from "react-native";
import { showPlainDate, showTime } from "@/lib/dates";
import { AppText } from "./AppText";
import { fieldBox } from "./FieldFrame";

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
  const [open, setOpen] = useState(false);
  const { pattern, read, show } = MODES[mode];
  const picker = (
    <DateTimePicker
      mode={mode}
      value={read(value)}
      themeVariant="light"
      accessibilityLabel={label}
      onChange={({ type }, moment) => {
        setOpen(false);
        if (type === "set" && moment) onChange(lightFormat(moment, pattern));
      }}
    />
  );
  // On iOS the picker is a control in the form. On Android it is a dialog, open while it is rendered.
  if (Platform.OS === "ios")
    return <View className={`${fieldBox(error)} items-start justify-center`}>{picker}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${show(value)}`}
      onPress={() => setOpen(true)}
      className={`${fieldBox(error)} justify-center`}
    >
      <AppText variant="row">{show(value)}</AppText>
      {open && picker}
    </Pressable>
  );
}
