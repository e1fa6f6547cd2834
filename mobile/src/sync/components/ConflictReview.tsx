import { scoreLine, type PlayChange } from "@flag-league/domain";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { AppText, Button, Card, Chips, optionsOf, Section } from "@/components/ui";
import { describePlay, PlayText } from "@/game";
import { useRecorder } from "@/queue/hooks";
import type { ReviewChoices } from "@/queue/play-queue";
import { reviewItemsOf, type Recording } from "@/queue/recording";

const CHANGE_LABELS: Record<PlayChange["change"], string> = {
  added: "Added",
  undone: "Undone",
  credited: "Players changed",
  missing: "No longer on the server",
};
const OWN_LABELS: Record<string, string> = {
  play: "Your play",
  undo: "Your undo",
  credit: "Your change of players",
};
const CHOICES = optionsOf({ keep: "Keep", discard: "Discard" });

type ConflictReviewProps = { recording: Recording; onLater(): void; guard(work: () => void): () => void };

export function ConflictReview({
  recording: { sheet, pending, review },
  onLater,
  guard,
}: ConflictReviewProps) {
  const { queue, changeQueue } = useRecorder();
  const [discarded, setDiscarded] = useState<ReviewChoices>({});
  if (!review) return null;
  const { conflict, changes } = review;
  const items = reviewItemsOf(pending);
  const choices: ReviewChoices = Object.fromEntries(
    items.map(({ clientId }) => [clientId, discarded[clientId] ?? "keep"]),
  );
  const discards = Object.values(choices).filter((choice) => choice === "discard").length;

  return (
    <View className="flex-1 gap-2">
      <ScrollView contentContainerClassName="gap-4 pt-2">
        <View className="gap-1 px-2">
          <AppText variant="heading" role="heading" aria-level={1}>
            Someone else changed this game
          </AppText>
          <AppText ink="muted">
            Discard any of your plays that they have already entered. Nothing is sent until you choose.
          </AppText>
        </View>
        <Section title="On the server" note={`The server has ${scoreLine(conflict.latest)}.`}>
          {changes.map(({ change, play }) => (
            <Card key={play.clientId} className="flex-row items-center">
              <PlayText sheet={change === "missing" ? sheet : conflict.latest} play={play} withTeam />
              <AppText variant="label" ink="gold" className="max-w-28 text-right">
                {CHANGE_LABELS[change]}
              </AppText>
            </Card>
          ))}
        </Section>
        {items.length > 0 && (
          <Section title="On this phone">
            {items.map((action) => {
              const playId = "playClientId" in action ? action.playClientId : action.clientId;
              const play = sheet.plays.find(({ clientId }) => clientId === playId);
              return (
                <Card key={action.clientId}>
                  <View className="flex-row items-center gap-3">
                    {play && <PlayText sheet={sheet} play={play} withTeam />}
                    <AppText variant="label" ink="muted" className="max-w-28 text-right">
                      {OWN_LABELS[action.kind]}
                    </AppText>
                  </View>
                  <Chips
                    label={play ? describePlay(sheet, play).short : "Play"}
                    options={CHOICES}
                    value={choices[action.clientId]}
                    onChange={(choice) => setDiscarded({ ...discarded, [action.clientId]: choice })}
                  />
                </Card>
              );
            })}
          </Section>
        )}
      </ScrollView>
      <View className="flex-row gap-2">
        {sheet.state === "live" && <Button label="Later" variant="quiet" onPress={guard(onLater)} />}
        <Button
          label={items.length === 0 ? "Carry on" : `Keep ${items.length - discards}, discard ${discards}`}
          className="flex-1"
          onPress={guard(() => changeQueue(sheet.id, () => queue.resolveReview(conflict, choices)))}
        />
      </View>
    </View>
  );
}
