import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

export type LayerProps = {
  label: string;
  inFront: boolean;
  /** It is drawn ahead of being opened, and so is no view to return to. */
  isWaiting: boolean;
  children: ReactNode;
};

const BEHIND = { opacity: 0, pointerEvents: "none" } as const;

/** One view of the recorder. Behind another it stays drawn, so it keeps its scroll position and returns at once. */
export function Layer({ label, inFront, children }: LayerProps) {
  useEffect(() => {
    if (inFront) AccessibilityInfo.announceForAccessibility(label);
  }, [inFront, label]);
  return (
    <View aria-hidden={!inFront} collapsable={false} style={[StyleSheet.absoluteFill, !inFront && BEHIND]}>
      {children}
    </View>
  );
}
