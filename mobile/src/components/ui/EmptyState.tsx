import type { ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";
import { useTone } from "@/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import type { IconName } from "./icons";

type EmptyStateProps = { icon: IconName; title: string; text?: string; children?: ReactNode };

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <Card className="items-center py-8">
      <View className={classes("h-14 w-14 items-center justify-center rounded-full", useTone().control)}>
        <Icon name={icon} size={26} ink="gold" />
      </View>
      <AppText variant="heading" className="max-w-full text-center">
        {title}
      </AppText>
      {text && (
        <AppText ink="muted" className="w-full max-w-form text-center">
          {text}
        </AppText>
      )}
      {children ? <View className="w-full max-w-xs gap-2 pt-1">{children}</View> : null}
    </Card>
  );
}
