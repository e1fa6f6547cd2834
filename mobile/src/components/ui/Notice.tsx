import type { ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";
import { useTone } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const KINDS = {
  info: { icon: "info", ink: "muted", border: undefined },
  good: { icon: "done", ink: "good", border: undefined },
  offline: { icon: "offline", ink: "gold", border: undefined },
  warning: { icon: "alert", ink: "gold", border: "border-gold-400/50" },
  problem: { icon: "alert", ink: "danger", border: "border-alarm-live/60" },
} as const;

type NoticeProps = { kind?: keyof typeof KINDS; text: string; children?: ReactNode };

export function Notice({ kind = "info", text, children }: NoticeProps) {
  const tone = useTone();
  const { icon, ink, border = tone.line } = KINDS[kind];
  return (
    <View
      role={KINDS[kind].border ? "alert" : undefined}
      className={classes("gap-3 rounded-field border p-3", tone.fill, border)}
    >
      <View className="flex-row gap-2">
        <Icon name={icon} ink={ink} />
        <AppText className="flex-1">{text}</AppText>
      </View>
      {children}
    </View>
  );
}
