import { fixtureTitle } from "@flag-league/domain";
import { router } from "expo-router";
import { Button, Notice, Page } from "@/components/ui";
import { BoxScore, ScoreCard, STATE_LABELS } from "@/game";
import type { Recording } from "@/queue/recording";
import { SyncBanner } from "@/sync/components/SyncBanner";

/** The recorder once there is nothing more to record. */
export function SettledSheet({ recording }: { recording: Recording }) {
  const { sheet, pending } = recording;
  const isUnsent = pending.length > 0;
  return (
    <Page
      title="Game sheet"
      subtitle={fixtureTitle(sheet)}
      pinned={<SyncBanner recording={recording} />}
      hasSyncBanner
    >
      {isUnsent && (
        <Notice
          kind="warning"
          text="Saved on this phone, not sent yet. It goes by itself when the app is open and has a signal."
        />
      )}
      {!isUnsent && sheet.state === "submitted" && (
        <Notice
          kind="good"
          text="The server has the sheet. It turns final when an admin confirms it, or after 24 hours."
        />
      )}
      <ScoreCard game={sheet} status={isUnsent ? "Not sent" : STATE_LABELS[sheet.state]} />
      {!isUnsent && (
        <Button
          label="Open the game page"
          variant="quiet"
          onPress={() => router.dismissTo(`/games/${sheet.id}`)}
        />
      )}
      <BoxScore sheet={sheet} />
    </Page>
  );
}
