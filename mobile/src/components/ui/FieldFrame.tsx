import type { ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";
import { AppText } from "./AppText";

export type FieldFrameProps = { label: string; hint?: string; error?: string; className?: string };

export const fieldBox = (error?: string): string =>
  classes(
    "min-h-14 rounded-field border bg-day-field px-4",
    error ? "border-alarm-onDay" : "border-day-line",
  );

/** A label above any control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  className,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <View className={classes("gap-1.5", className)}>
      <AppText variant="label" ink="muted">
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText variant="caption" ink={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
