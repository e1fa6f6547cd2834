import { View } from "react-native";
import { classes } from "@/lib/classes";
import { useTone } from "@/theme";
import { AppText } from "./AppText";
import { Choosable } from "./Choosable";
import { SideScroll } from "./SideScroll";

export type Option<Value extends string = string> = { value: Value; label: string };

export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

type ChoiceProps<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
};

export function UnderlineTabs<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View className="border-b border-white/10">
      <SideScroll role="tablist" aria-label={label} chosen={value} className="grow flex-row">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Choosable
              key={option.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(option.value)}

              className={classes(
                "min-h-12 grow items-center justify-center border-b-2 px-1.5 active:opacity-60",
                chosen ? "border-gold-400" : "border-transparent",
              )}
            >
              <AppText variant="label" ink={chosen ? "gold" : "muted"}>
                {option.label}
              </AppText>
            </Choosable>
          );
        })}
      </SideScroll>
    </View>
  );
}

/** One of a few. With `scrolls`, one of many in a row that scrolls sideways. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: ChoiceProps<Value> & { scrolls?: boolean }) {
  const tone = useTone();
  const chips = options.map((option) => {
    const chosen = option.value === value;
    return (
      <Choosable
        key={option.value}
        role="radio"
        aria-checked={chosen}
        onPress={() => onChange(option.value)}

        className={classes(
          "min-h-11 items-center justify-center rounded-full",
          scrolls ? "max-w-64 px-4" : "flex-1 px-1",
          chosen ? "bg-gold-400 active:bg-gold-300" : `${tone.control} ${tone.pressed}`,
        )}
      >
        <AppText
          variant="label"
          ink={chosen ? "onGold" : "plain"}
          numberOfLines={scrolls ? 1 : 2}
          className="max-w-full text-center"
        >
          {option.label}
        </AppText>
      </Choosable>
    );
  });
  const group = { role: "radiogroup", "aria-label": label, className: "flex-row gap-2" } as const;
  return scrolls ? (
    <SideScroll {...group} chosen={value}>
      {chips}
    </SideScroll>
  ) : (
    <View {...group}>{chips}</View>
  );
}
