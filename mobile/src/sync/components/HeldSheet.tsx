import { countOf, fixtureTitle, withTotals } from "@flag-league/domain";
import { View } from "react-native";
import { NO_ACCESS } from "@/api";
import { askFirst, Button, Notice, Page, Section } from "@/components/ui";
import { BoxScore, PlayTimeline, ScoreCard } from "@/game";
import { shareText } from "@/lib/share-text";
import { useRecorder } from "@/queue/hooks";
import type { Recording } from "@/queue/recording";
import { sheetAsText } from "../sheet-as-text";
import { SyncBanner } from "./SyncBanner";

export function HeldSheet({ recording }: { recording: Recording }) {
  const { queue, changeQueue } = useRecorder();
  const { pending, pendingPlays, heldReason } = recording;
  // A forfeit's 1-0 would hide what the referee recorded.
  const sheet = withTotals({ ...recording.sheet, state: "live" });
  const askToDiscard = () =>
    askFirst({
      title: "Discard what was not sent?",
      text: `${countOf(pendingPlays, "play")} and any other unsent changes will be gone for good. Share the sheet first to keep a copy.`,
      yes: "Discard for good",
      destructive: true,
      onYes: () => changeQueue(sheet.id, () => queue.discardHeld(sheet.id, pending)),
    });

  return (
    <Page title="Not sent" subtitle={fixtureTitle(sheet)} pinned={<SyncBanner recording={recording} />}>
      <Notice kind="problem" text={heldReason ?? NO_ACCESS} />
      <Section
        title="What you can do"
        note="Your sheet is safe on this phone. Once an admin has reopened, started or reassigned the game, Retry delivers the rest."
      >
        <Button label="Retry" onPress={() => changeQueue(sheet.id, () => queue.retryHeld(sheet.id))} />
        <View className="flex-row gap-2">
          <Button
            label="Share as text"
            variant="quiet"
            className="flex-1"
            onPress={() => void shareText(sheetAsText(recording))}
          />
          <Button
            label="Discard"
            variant="danger"
            className="flex-1"
            disabled={!heldReason}
            onPress={askToDiscard}
          />
        </View>
      </Section>
      <ScoreCard game={sheet} status="As recorded" />
      <PlayTimeline sheet={sheet} />
      <BoxScore sheet={sheet} />
    </Page>
  );
}
