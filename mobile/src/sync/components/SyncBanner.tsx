import { countOf } from "@flag-league/domain";
import { View } from "react-native";
import { useIsOnline } from "@/api";
import { AppText, Button, Icon, Notice, type IconName } from "@/components/ui";
import { classes } from "@/lib/classes";
import { useStorageFailed } from "@/queue/hooks";
import type { Recording } from "@/queue/recording";

export const STORAGE_FULL =
  "This device's storage is full. Free some space to go on. What is recorded is safe.";

export function syncStatusOf(
  { pending, pendingPlays, heldReason, review }: Recording,
  online: boolean,
): { icon: IconName; text: string } {
  const plays = countOf(pendingPlays, "play");
  if (heldReason) return { icon: "alert", text: `Held – ${plays} not sent` };
  if (review) return { icon: "alert", text: `Needs review – ${plays} pending` };
  if (!online) return { icon: "offline", text: `Offline – ${plays} pending` };
  if (pending.length === 0) return { icon: "synced", text: "Everything is sent" };
  return { icon: "sending", text: pendingPlays > 0 ? `Sending ${plays}…` : "Sending…" };
}

export function SyncBanner({ recording, onReview }: { recording: Recording; onReview?(): void }) {
  const { icon, text } = syncStatusOf(recording, useIsOnline());
  const standsOut = icon === "offline" || icon === "alert";
  const ink = standsOut ? "onGold" : "muted";
  if (useStorageFailed()) return <Notice kind="problem" text={STORAGE_FULL} />;
  if (recording.review && onReview)
    return <Button label={text} icon={icon} variant="gold" size="small" onPress={onReview} />;
  return (
    <View
      className={classes(
        "min-h-7 flex-row items-center justify-center gap-2 rounded-lg px-2",
        standsOut && "bg-gold-200",
      )}
    >
      <Icon name={icon} size={16} ink={ink} />
      <AppText variant="label" ink={ink} maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
  );
}
