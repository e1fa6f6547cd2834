import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { classes } from "@/lib/classes";
import { ToneContext, useTone } from "@/theme";

export function Card({ className, ...rest }: ViewProps) {
  return <View className={classes("gap-3 rounded-card p-4", useTone().card, className)} {...rest} />;
}

/** Rows in one card, with hairlines between. */
export function ListCard({ children }: { children: ReactNode }) {
  const { card, line } = useTone();
  return (
    <View className={classes("overflow-hidden rounded-card", card)}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as { key: string }).key} className={classes(index > 0 && "border-t", line)}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** The white card that the user types on. */
export function FormCard({ children }: { children: ReactNode }) {
  return (
    <ToneContext value="light">
      <View className="gap-4 rounded-lead bg-day-ground p-5">{children}</View>
    </ToneContext>
  );
}
