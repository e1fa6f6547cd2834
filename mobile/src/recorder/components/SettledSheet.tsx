import { fixtureTitle } from "@flag-league/domain";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Backdrop, Button, Notice, Page } from "@/components/ui";
import { BoxScore, ScoreCard, STATE_LABELS, UNSENT_TEXT } from "@/game";
import { useRecordAction, type Recording } from "@/queue";
import { SyncBanner, SyncProblem } from "@/sync";

/** The recorder once there is nothing more to record. */
export function SettledSheet({ recording }: { recording: Recording }) {
  const { sheet, pending, needsReview, heldReason } = recording;
  const record = useRecordAction(sheet.id);
  const { bottom } = useSafeAreaInsets();
  const [isProblemOpen, setProblemOpen] = useState(false);
  const [failure, setFailure] = useState<Error>();
  const isUnsent = pending.length > 0;
  const isSubmitted = sheet.state === "submitted";

  if (isProblemOpen && (needsReview || heldReason)) {
    return (
      <Backdrop>
        <View className="w-full max-w-column flex-1 self-center p-2" style={{ marginBottom: bottom }}>
          <SyncProblem recording={recording} onClose={() => setProblemOpen(false)} />
        </View>
      </Backdrop>
    );
  }
  if (isProblemOpen) setProblemOpen(false);

  return (
    <Page
      title="Game sheet"
      subtitle={fixtureTitle(sheet)}
      pinned={
        <View className="pt-3">
          <SyncBanner recording={recording} onOpen={() => setProblemOpen(true)} />
        </View>
      }
      hasSyncBanner
    >
      <View className="gap-2">
        {heldReason && <Notice kind="problem" text={heldReason} />}
        {isUnsent && (
          <Notice
            kind="warning"
            text={`${UNSENT_TEXT} ${needsReview || heldReason ? "Tap the banner above to see what it needs." : "It goes by itself when the app is open and has a signal."}`}
          />
        )}
        {!isUnsent && isSubmitted && (
          <Notice
            kind="good"
            text="The server has the sheet. It turns final when an admin confirms it, or after 24 hours."
          />
        )}
        <ScoreCard game={sheet} status={isUnsent ? "Not sent" : STATE_LABELS[sheet.state]} />
        {failure && <Notice kind="problem" text={failure.message} />}
        {isSubmitted && (
          <Button
            label="Recall the sheet"
            icon="undo"
            variant="quiet"
            onPress={() => void record({ kind: "recall" }).catch(setFailure)}
          />
        )}
        <Button
          label="Open the game page"
          variant="quiet"
          onPress={() => router.dismissTo(`/games/${sheet.id}`)}
        />
      </View>
      <BoxScore sheet={sheet} />
    </Page>
  );
}
