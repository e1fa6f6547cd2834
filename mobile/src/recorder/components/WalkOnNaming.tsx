import { endpoints, marksFor, walkOnName, type Attendee } from "@flag-league/domain";
import { useState } from "react";
import { View } from "react-native";
import * as z from "zod";
import { useApiForm, useIsOnline, useWrite } from "@/api";
import { AppText, askFirst, BottomSheet, Button, SubmitButton, TextField } from "@/components/ui";
import { checkInListNow } from "../clock";
import { teamOf } from "../sides";
import { useLayout } from "../use-layout";
import type { ViewProps } from "../views";
import { JerseyArea, JerseyGrid } from "./JerseyGrid";
import { ViewHeading } from "./ViewParts";

const TYPED_NAME = z.object({ displayName: walkOnName });
const NEEDS_SERVER =
  "That has to wait until everything is sent. The plays count, and the coach will be asked.";

type NameSheetProps = { title: string; onName(displayName?: string): void; onClose(): void };

function NameSheet({ title, onName, onClose }: NameSheetProps) {
  const form = useApiForm(TYPED_NAME, { displayName: "" }, async ({ displayName }) => onName(displayName));
  return (
    <BottomSheet title={title} tone="light" onClose={onClose}>
      <AppText ink="muted">
        For someone who is not on the list. They stay a walk-on until the coach adds them.
      </AppText>
      <TextField form={form} name="displayName" label="Name" autoFocus />
      <SubmitButton form={form} label="Save name" />
    </BottomSheet>
  );
}

/** Says which of the team's players a walk-on is. It changes more than this game, so only the server can do it. */
export function WalkOnNaming({
  sheet,
  controls,
  walkOn,
  isSent,
}: ViewProps & { walkOn: Attendee; isSent: boolean }) {
  const { teamId, jersey } = walkOn;
  const { sideColumns } = useLayout();
  const isOnline = useIsOnline();
  const [isTyping, setTyping] = useState(false);
  const join = useWrite(endpoints.joinPlayers, {
    onDone: () => controls.finish(),
    onFailure(error) {
      controls.showProblem(error.message);
      return true;
    },
  });

  function pick({ userId, displayName }: Attendee): void {
    if (!isOnline || !isSent) return controls.showProblem(NEEDS_SERVER);
    askFirst({
      title: `Is #${jersey} ${displayName}?`,
      text: `The plays of #${jersey} will count for ${displayName}. Their coach can undo this.`,
      yes: "Yes, the same player",
      onYes: () => join.run({ params: { id: walkOn.userId }, body: { userId } }),
    });
  }

  function name(displayName?: string): void {
    const marks = marksFor(walkOn, { present: walkOn.present }).map((mark) => ({ ...mark, displayName }));
    controls.finish({ kind: "attendance", marks });
  }

  return (
    <View className="flex-1 gap-1">
      <ViewHeading
        title={`Who is #${jersey}?`}
        detail={join.busy ? "Saving…" : isOnline ? "Tap the player" : "Picking a player needs a signal"}
        onCancel={controls.back}
      />
      <JerseyArea>
        <JerseyGrid
          team={teamOf(sheet, teamId)}
          players={checkInListNow(sheet, teamId).filter((player) => !player.walkOn)}
          mostColumns={sideColumns}
          byName
          onPick={pick}
        />
      </JerseyArea>
      <Button label="Type a name instead" size="small" variant="quiet" onPress={() => setTyping(true)} />
      {isTyping && <NameSheet title={`Name #${jersey}`} onName={name} onClose={() => setTyping(false)} />}
    </View>
  );
}
