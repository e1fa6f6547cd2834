import { View } from "react-native";
import { AppText, Icon, Touchable } from "@/components/ui";
import { classes } from "@/lib/classes";
import { useOfflineStart } from "@/lib/offline-web";
import type { Recording } from "@/queue";
import { useSyncStatus } from "../sync-status";

type SyncBannerProps = {
  recording: Recording;
  /** Opens the review or the held queue. */
  onOpen?(): void;
};

/** One line of one height, so that nothing the network does moves a button. */
export function SyncBanner({ recording, onOpen }: SyncBannerProps) {
  const { icon, text } = useSyncStatus(recording);
  const mustStayOpen = useOfflineStart() === "impossible";
  const opens = onOpen && (recording.needsReview || recording.heldReason !== undefined);
  const standsOut = icon === "offline" || icon === "alert";
  const ink = opens ? "white" : standsOut ? "onGold" : "muted";
  const line = { ink, numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;
  const hint = mustStayOpen && icon !== "alert" && "Keep tab open";

  const bar = (
    <View
      className={classes(
        "h-7 flex-row items-center justify-center gap-1.5 rounded-lg px-2",
        opens ? "bg-purple-action" : standsOut && "bg-gold-200",
      )}
    >
      <Icon name={icon} size={16} ink={ink} />
      <AppText variant="label" className={hint || opens ? "flex-1" : "shrink"} {...line}>
        {text}
      </AppText>
      {hint && (
        <AppText variant="caption" {...line}>
          {hint}
        </AppText>
      )}
      {opens && <Icon name="forward" size={14} ink={ink} />}
    </View>
  );
  // Its touch area reaches up over the score, and so is large enough without taking room.
  return opens ? (
    <Touchable role="button" aria-label={text} className="-mt-5 pt-5 active:opacity-70" onPress={onOpen}>
      {bar}
    </Touchable>
  ) : (
    bar
  );
}
