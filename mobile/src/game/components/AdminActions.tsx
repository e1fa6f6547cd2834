import { fixtureTitle, isAllowedInState, scoreLine, sidesOf, type Sheet } from "@flag-league/domain";
import { useState } from "react";
import { View } from "react-native";
import { useTask } from "@/api";
import { AppText, askFirst, BottomSheet, Button, ReasonSheet } from "@/components/ui";
import { prepareAdminAction, type AdminIntent } from "../hooks";

export function AdminActions({ sheet }: { sheet: Sheet }) {
  const [open, setOpen] = useState<"forfeit" | "reopen">();
  const close = () => setOpen(undefined);
  const task = useTask((send: () => Promise<unknown>) => send(), { onDone: close });
  const run = (intent: AdminIntent) => task.run(prepareAdminAction(sheet, intent));
  const allows = (kind: AdminIntent["kind"]) => isAllowedInState(kind, sheet.state);
  const small = { size: "small", variant: "quiet", className: "flex-1", disabled: task.busy } as const;

  const askToCancel = () =>
    askFirst({
      title: "Cancel this game?",
      text: `${fixtureTitle(sheet)} will count for nothing. You can reopen it until the season closes.`,
      yes: "Cancel the game",
      destructive: true,
      onYes: () => run({ kind: "cancel" }),
    });

  return (
    <View className="gap-2">
      {allows("confirm") && (
        <Button
          label="Confirm result"
          variant="gold"
          busy={task.busy}
          onPress={() => run({ kind: "confirm" })}
        />
      )}
      <View className="flex-row gap-2">
        {allows("reopen") && <Button {...small} label="Reopen" onPress={() => setOpen("reopen")} />}
        {allows("forfeit") && <Button {...small} label="Forfeit" onPress={() => setOpen("forfeit")} />}
        {allows("cancel") && <Button {...small} label="Cancel game" variant="danger" onPress={askToCancel} />}
      </View>
      {open === "forfeit" && (
        <BottomSheet title="Who wins by forfeit?" onClose={close}>
          <AppText ink="muted">
            It counts as 1-0 in the table, and nobody gets stats. If neither team came, cancel instead.
          </AppText>
          {sidesOf(sheet).map(({ teamId, name }) => (
            <Button
              key={teamId}
              label={`${name} wins`}
              disabled={task.busy}
              onPress={() => run({ kind: "forfeit", winnerTeamId: teamId })}
            />
          ))}
        </BottomSheet>
      )}
      {open === "reopen" && (
        <ReasonSheet
          title="Reopen this game"
          text={
            sheet.startedAt
              ? `${scoreLine(sheet)} goes back to live, so that it can be corrected and submitted again.`
              : "It goes back to scheduled."
          }
          action="Reopen the game"
          save={(reason) => prepareAdminAction(sheet, { kind: "reopen", reason })()}
          onClose={close}
        />
      )}
    </View>
  );
}
