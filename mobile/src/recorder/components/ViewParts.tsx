import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Button, Touchable } from "@/components/ui";
import type { ButtonProps } from "@/components/ui/Button";
import { SIDE_COLOURS } from "@/game";
import { classes } from "@/lib/classes";
import type { Team } from "../sides";

/** Nothing here may scroll, so text grows only a little with the system's setting. */
export const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

/** One of a row of equal, quiet buttons. */
export function RowButton(props: ButtonProps) {
  return <Button size="tight" variant="quiet" className="flex-1" {...props} />;
}

type ViewHeadingProps = { title: string; detail?: string; onCancel?(): void };

export function ViewHeading({ title, detail, onCancel }: ViewHeadingProps) {
  return (
    <View className="flex-row items-center gap-2 pl-2">
      <View className="flex-1">
        <AppText variant="heading" role="heading" aria-level={1} {...ONE_LINE}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" ink="muted" {...ONE_LINE}>
            {detail}
          </AppText>
        )}
      </View>
      {onCancel && (
        <Button label="Cancel" size="small" variant="quiet" className="min-w-24" onPress={onCancel} />
      )}
    </View>
  );
}

type TeamButtonsProps = { team: Team; caption?: string; children: ReactNode };

/** A row of buttons under one team's jerseys. */
export function TeamButtons({ team, caption = team.shortName, children }: TeamButtonsProps) {
  return (
    <View className="flex-1 gap-1">
      <AppText variant="label" ink={SIDE_COLOURS[team.side].text} className="text-center" {...ONE_LINE}>
        {caption}
      </AppText>
      <View className="flex-row gap-1">{children}</View>
    </View>
  );
}

/** A button that each team has. It can be as narrow as a jersey. */
export function TeamButton({
  team,
  label,
  className = "flex-1",
  disabled,
  onPress,
}: ButtonProps & { team: Team }) {
  return (
    <Touchable
      role="button"
      aria-label={`${label}, ${team.name}`}
      disabled={disabled}
      onPress={onPress}
      className={classes(
        "h-12 justify-center rounded-button px-1 bg-night-control active:bg-white/20",
        disabled && "opacity-40",
        className,
      )}
    >
      <AppText variant="caption" allowFontScaling={false} className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
