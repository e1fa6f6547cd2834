import type { Play, Sheet } from "@flag-league/domain";
import { Pressable, View } from "react-native";
import { AppText, Icon } from "@/components/ui";
import { describePlay } from "@/game";
import type { ViewProps } from "../views";

export const lastPlayOf = (sheet: Sheet): Play | undefined => sheet.plays.findLast((play) => !play.undone);

export function LastPlay({ recording: { sheet }, act, guard }: ViewProps) {
  const play = lastPlayOf(sheet);
  const described = play && describePlay(sheet, play);
  const undo = guard(() => play && act({ kind: "undo", playClientId: play.clientId }));
  return (
    <View className="h-14 flex-row items-center gap-2 rounded-field bg-night-card pl-3 pr-1">
      <View className="flex-1">
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {described ? `${described.label} · ${described.team}` : "No plays yet"}
        </AppText>
        <AppText variant="caption" ink="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {described?.players ?? "Tap a play, then a jersey"}
        </AppText>
      </View>
      <Pressable
        role="button"
        aria-label={described ? `Undo ${described.short}` : "Undo"}
        disabled={!play}
        onPress={undo}
        className={`h-12 min-w-24 flex-row items-center justify-center gap-2 rounded-button bg-white/10 px-3 active:bg-white/20 ${play ? "" : "opacity-40"}`}
      >
        <Icon name="undo" size={18} />
        <View>
          <AppText variant="label" maxFontSizeMultiplier={1.2}>
            Undo
          </AppText>
          {described && (
            <AppText variant="caption" maxFontSizeMultiplier={1.2}>
              {described.short}
            </AppText>
          )}
        </View>
      </Pressable>
    </View>
  );
}
