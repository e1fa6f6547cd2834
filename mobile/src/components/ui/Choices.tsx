import { useRef } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import { classes } from "@/lib/classes";
import { useTone } from "@/theme";
import { AppText } from "./AppText";
import { Choosable } from "./Choosable";

export type Option<Value extends string = string> = { value: Value; label: string };

export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

type ChoiceProps<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
};

/** A row that scrolls sideways opens with its chosen item in view. */
function useRevealChosen() {
  const row = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    row.current?.scrollTo({ x: layout.x - 140, animated: false });
  return { row, reveal };
}

export function UnderlineTabs<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { row, reveal } = useRevealChosen();
  return (
    <View className="border-b border-white/10">
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" aria-label={label} className="grow flex-row">
          {options.map((option) => {
            const chosen = option.value === value;
            return (
              <Choosable
                key={option.value}
                role="tab"
                aria-selected={chosen}
                onPress={() => onChange(option.value)}
                onLayout={chosen ? reveal : undefined}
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
        </View>
      </ScrollView>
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
  const { row, reveal } = useRevealChosen();
  const chips = (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Choosable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            onLayout={chosen ? reveal : undefined}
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
      })}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView ref={row} horizontal className="grow-0">
      {chips}
    </ScrollView>
  );
}
