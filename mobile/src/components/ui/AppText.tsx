import { Text, type TextProps } from "react-native";
import { classes } from "@/lib/classes";
import { useTone, type Ink } from "@/theme";

const VARIANTS = {
  score: "font-bold text-[44px] leading-[52px]",
  figure: "font-bold text-[32px] leading-[38px]",
  display: "font-bold text-[26px] leading-[32px]",
  title: "font-bold text-[20px] leading-[26px]",
  heading: "font-bold text-[18px] leading-[24px]",
  strong: "font-bold text-[15px] leading-[21px]",
  row: "font-semibold text-[15px] leading-[21px]",
  body: "font-regular text-[14px] leading-[21px]",
  label: "font-semibold text-[13px] leading-[18px]",
  caption: "font-regular text-[12px] leading-[17px]",
  overline: "font-bold text-[11px] uppercase leading-[16px] tracking-[1px]",
  column: "font-bold text-[11px] uppercase leading-[16px]",
};

export const EVEN_DIGITS = { fontVariant: ["tabular-nums" as const] };

type AppTextProps = TextProps & { variant?: keyof typeof VARIANTS; ink?: Ink };

export function AppText({ variant = "body", ink = "plain", className, style, ...rest }: AppTextProps) {
  const color = useTone().ink[ink];
  return (
    <Text className={classes("min-w-0", VARIANTS[variant], className)} style={[{ color }, style]} {...rest} />
  );
}
