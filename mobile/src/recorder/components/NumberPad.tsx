import { View } from "react-native";
import { AppText, Icon, Touchable } from "@/components/ui";

const KEY = "flex-1 items-center justify-center rounded-xl bg-night-control active:bg-white/20";

type NumberPadProps = { digits: string; onChange(digits: string): void };

/** Types a jersey number with no keyboard. A third digit starts again. */
export function NumberPad({ digits, onChange }: NumberPadProps) {
  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      role="button"
      aria-label={digit}
      repeatable
      onPress={() => onChange(digits.length < 2 ? digits + digit : digit)}
      className={KEY}
    >
      <AppText variant="display" allowFontScaling={false}>
        {digit}
      </AppText>
    </Touchable>
  );
  const row = "max-h-20 min-h-12 flex-1 flex-row gap-1";
  return (
    <View className="flex-1 justify-end gap-1">
      {["123", "456", "789"].map((keys) => (
        <View key={keys} className={row}>
          {[...keys].map(digitKey)}
        </View>
      ))}
      <View className={row}>
        <View className="flex-1" />
        {digitKey("0")}
        <Touchable
          role="button"
          aria-label="Delete digit"
          repeatable
          onPress={() => onChange(digits.slice(0, -1))}
          className={KEY}
        >
          <Icon name="backspace" size={26} />
        </Touchable>
      </View>
    </View>
  );
}
