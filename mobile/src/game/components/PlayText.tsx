import type { Play, Sheet } from "@flag-league/domain";
import { View } from "react-native";
import { AppText } from "@/components/ui";
import { classes } from "@/lib/classes";
import { describePlay } from "../describe-play";

type PlayTextProps = { sheet: Sheet; play: Play; withTeam?: boolean; alignRight?: boolean };

export function PlayText({ sheet, play, withTeam, alignRight }: PlayTextProps) {
  const { label, team, players } = describePlay(sheet, play);
  const look = classes(play.undone && "line-through", alignRight && "text-right");
  return (
    <View className="flex-1">
      <AppText
        variant="label"
        ink={play.undone ? "muted" : play.points > 0 ? "gold" : "plain"}
        className={look}
      >
        {label}
        {withTeam && ` · ${team}`}
        {play.undone && " (undone)"}
      </AppText>
      <AppText variant="caption" ink="muted" className={look}>
        {players}
      </AppText>
    </View>
  );
}
