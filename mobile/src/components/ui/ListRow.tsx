import type { ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";
import { useTone, type Ink } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Touchable } from "./Touchable";

type ListRowProps = {
  title: string;
  detail?: string;
  icon?: IconName;
  ink?: Ink;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A button of its own beside the row, since one button cannot hold another. */
  action?: ReactNode;
  onPress?(): void;
};

const LAYOUT = "min-h-16 flex-1 flex-row items-center gap-3 px-4 py-3";

export function ListRow({ title, detail, icon, ink, leading, trailing, action, onPress }: ListRowProps) {
  const tone = useTone();
  const content = (
    <>
      {icon && (
        <View className={classes("h-10 w-10 items-center justify-center rounded-xl", tone.control)}>
          <Icon name={icon} ink={ink ?? "gold"} />
        </View>
      )}
      {leading}
      <View className="flex-1">
        <AppText variant="row" ink={ink}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" ink="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {onPress && !action && <Icon name="forward" size={16} ink="muted" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable role="button" onPress={onPress} className={classes(LAYOUT, tone.pressed)}>
          {content}
        </Touchable>
      ) : (
        <View className={LAYOUT}>{content}</View>
      )}
      {action ? <View className="pr-3">{action}</View> : null}
    </View>
  );
}
