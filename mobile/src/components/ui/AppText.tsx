import { StyleSheet, Text, type TextProps } from "react-native";
import { classes } from "@/lib/classes";
import { TONES, useTone, type Ink } from "@/theme";

const VARIANTS = {
  score: "font-bold text-[44px] leading-[52px]",
  figure: "font-bold text-[32px] leading-[38px]",
  display: "font-bold text-[26px] leading-[32px]",
  title: "font-bold text-[20px] leading-[26px]",
  heading: "font-bold text-[18px] leading-[24px]",
  strong: "font-bold text-[15px] leading-[21px]",
  row: "font-semibold text-[15px] leading-[21px]",
  field: "font-regular text-[16px] leading-[22px]",
  body: "font-regular text-[14px] leading-[21px]",
  label: "font-semibold text-[13px] leading-[18px]",
  caption: "font-regular text-[12px] leading-[17px]",
  overline: "font-bold text-[11px] uppercase leading-[16px] tracking-[1px]",
  tab: "font-bold text-[11px] leading-[16px]",
  column: "font-bold text-[11px] uppercase leading-[16px]",
};

export const EVEN_DIGITS = { fontVariant: ["tabular-nums" as const] };

/** Made once, since a browser would otherwise parse the colour for every text that it draws. */
const INK_STYLES = StyleSheet.create(
  Object.fromEntries(
    Object.values(TONES).flatMap(({ ink }) => Object.values(ink).map((color) => [color, { color }])),
  ),
);

type AppTextProps = TextProps & { variant?: keyof typeof VARIANTS; ink?: Ink };

export function AppText({ variant = "body", ink = "plain", className, style, ...rest }: AppTextProps) {
  const color = useTone().ink[ink];
  return (
    <Text
      className={classes("min-w-0", VARIANTS[variant], className)}
      style={[INK_STYLES[color], style]}
      {...rest}
    />
  );
}
