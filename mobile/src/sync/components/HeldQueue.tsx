import { playIn } from "@flag-league/domain";
import { useState } from "react";
import { View } from "react-native";
import { useIsOnline } from "@/api";
import { AppText, askFirst, Button, ListCard, ListRow, Notice, Section, ShowMore } from "@/components/ui";
import { describePlay } from "@/game";
import { showTime } from "@/lib/dates";
import { shareText } from "@/lib/share-text";
import { playIdIn, useRecorder, type QueuedAction, type Recording } from "@/queue";
import { sheetAsText } from "../sheet-as-text";
import { ACTION_NAMES, whatWaits } from "../sync-status";
import { ProblemFrame, useDecision } from "./ProblemFrame";

function adviceOn(cause: QueuedAction, { sheet }: Recording): { text: string; label: string } {
  if (cause.kind === "attendance")
    return {
      text: "One check-in is the cause. The other players stay checked in.",
      label: "Drop that check-in",
    };
  const label = `Drop that ${ACTION_NAMES[cause.kind]}`;
  const play = playIn(sheet, playIdIn(cause));
  const which = play ? `: ${describePlay(sheet, play).short} at ${showTime(play.createdAt)}` : "";
  const fix = cause.kind === "play" ? "Correct it in the log, or drop it" : "Drop it";
  return {
    text: `One ${ACTION_NAMES[cause.kind]} is the cause${which}. ${fix}, and the rest is sent.`,
    label,
  };
}

function UnsentPlays({ recording: { sheet, pending } }: { recording: Recording }) {
  const unsent = new Set(pending.map(({ clientId }) => clientId));
  const plays = sheet.plays.filter(({ clientId, undone }) => unsent.has(clientId) && !undone);
  if (plays.length === 0) return null;
  return (
    <Section title="Only on this phone">
      <ShowMore items={plays}>
        {(shown) => (
          <ListCard>
            {shown.map((play) => {
              const { label, team, players } = describePlay(sheet, play);
              return (
                <ListRow
                  key={play.clientId}
                  title={`${label} · ${team}`}
                  detail={`${showTime(play.createdAt)} · ${players}`}
                />
              );
            })}
          </ListCard>
        )}
      </ShowMore>
    </Section>
  );
}

export function HeldQueue({ recording, onClose }: { recording: Recording; onClose(): void }) {
  const { sheet, pending, heldReason = "", heldBy } = recording;
  const { queue, sync } = useRecorder();
  const { decide, failure } = useDecision(sheet.id);
  const [retry, setRetry] = useState<"trying" | "tried">();
  const stillHeld = useIsOnline() ? "Tried again, and it is still refused." : "The server cannot be reached.";
  const advice = heldBy && adviceOn(heldBy, recording);

  function tryAgain(): void {
    setRetry("trying");
    queue.doubt(sheet.id);
    void sync(sheet.id).then(() => setRetry("tried"));
  }
  const askToDiscard = () =>
    askFirst({
      title: "Discard what was not sent?",
      text: `All that waits on this phone (${whatWaits(recording)}) will be gone for good. Share the sheet first to keep a copy.`,
      yes: "Discard for good",
      destructive: true,
      onYes: () => decide(queue.discardHeld(sheet.id, pending)),
    });

  return (
    <ProblemFrame
      title="Not sent"
      text="Your sheet is safe on this phone, and you can go on recording. It is sent by itself once this is put right."
      failure={failure ?? (retry === "tried" ? stillHeld : undefined)}
      footer={
        <View className="flex-row gap-2">
          <Button label="Later" variant="quiet" onPress={onClose} />
          <Button label="Retry" className="flex-1" busy={retry === "trying"} onPress={tryAgain} />
        </View>
      }
    >
      <Notice kind="problem" text={heldReason}>
        <AppText ink="muted">
          {advice?.text ?? "Ask a league admin to reopen, start or correct the game."}
        </AppText>
        {advice && (
          <Button
            label={advice.label}
            variant="danger"
            size="small"
            onPress={() => decide(queue.dropCause(sheet.id, heldBy.clientId))}
          />
        )}
      </Notice>
      <View className="flex-row gap-2">
        <Button
          label="Share as text"
          icon="share"
          variant="quiet"
          size="small"
          className="flex-1"
          onPress={() => void shareText(sheetAsText(recording))}
        />
        <Button
          label="Discard"
          icon="trash"
          variant="danger"
          size="small"
          className="flex-1"
          onPress={askToDiscard}
        />
      </View>
      <UnsentPlays recording={recording} />
    </ProblemFrame>
  );
}
