import {
  fixtureTitle,
  isAllowedInState,
  isRecordable,
  scoreLine,
  sidesOf,
  type Sheet,
} from "@flag-league/domain";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useTask } from "@/api";
import { AppText, askFirst, BottomSheet, Button, Notice, ReasonSheet } from "@/components/ui";
import { describeNoShow } from "../describe-play";
import { prepareAdminAction, type AdminIntent } from "../hooks";
import { OddityList } from "./OddityList";
import { RefereeNote } from "./RefereeNote";

type StepProps = { sheet: Sheet; busy: boolean; run(intent: AdminIntent): void };

/** A reported no-show has one usual answer, so that takes one tap. It can be reopened. */
function NoShowStep({ sheet, busy, run }: StepProps) {
  const winner = sidesOf(sheet).find(({ teamId }) => !sheet.noShowTeamIds.includes(teamId));
  return (
    <>
      <Notice
        kind="warning"
        text={`The referee reports a no-show. ${describeNoShow(sheet, sheet.noShowTeamIds)}`}
      />
      <RefereeNote sheet={sheet} kind="no-show" />
      <Button
        label={winner ? `${winner.name} wins by forfeit` : "Cancel it: neither came"}
        variant="gold"
        busy={busy}
        onPress={() => run(winner ? { kind: "forfeit", winnerTeamId: winner.teamId } : { kind: "cancel" })}
      />
    </>
  );
}

function ForfeitSheet({ sheet, busy, run, onClose }: StepProps & { onClose(): void }) {
  return (
    <BottomSheet title="Who wins by forfeit?" onClose={onClose}>
      <AppText ink="muted">
        It counts as 1-0 in the table, and nobody gets stats. If neither team came, cancel instead.
      </AppText>
      {sidesOf(sheet).map(({ teamId, name }) => (
        <Button
          key={teamId}
          label={`${name} wins`}
          disabled={busy}
          onPress={() => run({ kind: "forfeit", winnerTeamId: teamId })}
        />
      ))}
    </BottomSheet>
  );
}

export function AdminActions({ sheet }: { sheet: Sheet }) {
  const [open, setOpen] = useState<"forfeit" | "reopen" | "reopenToFix" | "reset">();
  const close = () => setOpen(undefined);
  const task = useTask((send: () => Promise<unknown>) => send(), { onDone: close });
  const run = (intent: AdminIntent) => task.run(prepareAdminAction(sheet, intent));
  const allows = (kind: AdminIntent["kind"]) => isAllowedInState(kind, sheet.state);
  const step = { sheet, busy: task.busy, run };
  const small = { size: "tight", variant: "quiet", className: "flex-1", disabled: task.busy } as const;

  const askToCancel = () =>
    askFirst({
      title: "Cancel this game?",
      text: `${fixtureTitle(sheet)} will count for nothing. You can reopen it until the season closes.`,
      yes: "Cancel the game",
      destructive: true,
      onYes: () => run({ kind: "cancel" }),
    });

  async function reopen(reason: string): Promise<void> {
    await prepareAdminAction(sheet, { kind: "reopen", reason })();
    if (open === "reopenToFix") router.push(`/games/${sheet.id}/record?view=review`);
  }

  return (
    <View className="gap-2">
      {isRecordable(sheet.state) && sheet.noShowTeamIds.length > 0 && <NoShowStep {...step} />}
      {allows("confirm") && (
        <>
          <OddityList
            sheet={sheet}
            onFix={(oddity) =>
              oddity.kind === "walkOn" ? router.push(`/teams/${oddity.teamId}`) : setOpen("reopenToFix")
            }
          />
          <RefereeNote sheet={sheet} kind="submit" />
          <Button
            label="Confirm result"
            variant="gold"
            busy={task.busy}
            onPress={() => run({ kind: "confirm" })}
          />
        </>
      )}
      <View className="flex-row gap-2">
        {allows("reopen") && <Button {...small} label="Reopen" onPress={() => setOpen("reopen")} />}
        {allows("reset") && <Button {...small} label="Reset" onPress={() => setOpen("reset")} />}
        {allows("forfeit") && <Button {...small} label="Forfeit" onPress={() => setOpen("forfeit")} />}
        {allows("cancel") && <Button {...small} label="Cancel game" variant="danger" onPress={askToCancel} />}
      </View>
      {open === "forfeit" && <ForfeitSheet {...step} onClose={close} />}
      {(open === "reopen" || open === "reopenToFix") && (
        <ReasonSheet
          title="Reopen this game"
          text={
            sheet.startedAt
              ? `${scoreLine(sheet)} goes back to live, so that it can be corrected and submitted again.`
              : "It goes back to scheduled."
          }
          action="Reopen the game"
          save={reopen}
          onClose={close}
        />
      )}
      {open === "reset" && (
        <ReasonSheet
          title="Reset this game"
          text={`For a game that was started by mistake, or is to be replayed. ${scoreLine(sheet)} goes back to scheduled, with no plays or check-in. The history keeps them.`}
          action="Reset the game"
          save={(reason) => prepareAdminAction(sheet, { kind: "reset", reason })()}
          onClose={close}
        />
      )}
    </View>
  );
}
