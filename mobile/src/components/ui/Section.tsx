import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";

type SectionProps = { title: string; note?: string; children: ReactNode };

export function Section({ title, note, children }: SectionProps) {
  return (
    <View className="gap-3">
      <AppText variant="overline" ink="muted" role="heading" aria-level={2} className="px-1">
        {title}
      </AppText>
      {children}
      {note && (
        <AppText variant="caption" ink="muted" className="px-1">
          {note}
        </AppText>
      )}
    </View>
  );
}
