import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";
import { AppText } from "./AppText";
import { useReveal } from "./FormScroll";

export type FieldFrameProps = {
  label: string;
  /** For a field in a table, whose column has the heading. A screen reader still says the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
  /** A form "focuses" its first wrong field on Save, which brings it into view. */
  ref?: Ref<{ focus(): void }>;
};

export const fieldBox = (error?: string): string =>
  classes(
    "min-h-14 rounded-field border bg-day-field px-4",
    error ? "border-alarm-onDay" : "border-day-line",
  );

/** A label above any control, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  className,
  ref,
  onReveal,
  children,
}: FieldFrameProps & { onReveal?(): void; children: ReactNode }) {
  const frame = useRef<View>(null);
  const reveal = useReveal();
  useImperativeHandle(ref, () => ({
    focus() {
      onReveal?.();
      if (frame.current) reveal(frame.current);
    },
  }));
  const note = error ?? hint;
  return (
    <View ref={frame} collapsable={false} className={classes("gap-1.5", className)}>
      {!hideLabel && (
        <AppText variant="label" ink="muted">
          {label}
        </AppText>
      )}
      {children}
      {note ? (
        <AppText variant="caption" ink={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
