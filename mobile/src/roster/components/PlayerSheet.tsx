import { endpoints, type Team, type TeamPlayer } from "@flag-league/domain";
import { View } from "react-native";
import { useApiForm, write } from "@/api";
import { BottomSheet, Button, SubmitButton, TextField } from "@/components/ui";
import type { TeamControls } from "../use-team-controls";

export type PlayerSheetProps = { team: Team; player: TeamPlayer; controls: TeamControls; onClose(): void };

export const JERSEY_FIELD = {
  label: "Jersey",
  kind: "number",
  hint: "0 to 99. Games already started keep the old number.",
} as const;

type QuestionButtonProps = Pick<PlayerSheetProps, "player" | "onClose"> & {
  label: string;
  variant?: "quiet" | "danger";
  ask(player: TeamPlayer): void;
};

/** Closes the sheet, and asks a question about its player. */
export function QuestionButton({ label, variant = "danger", ask, player, onClose }: QuestionButtonProps) {
  function closeAndAsk() {
    onClose();
    ask(player);
  }
  return <Button label={label} variant={variant} size="small" className="flex-1" onPress={closeAndAsk} />;
}

/** What a coach can change of a player who has an account. */
export function PlayerSheet({ team, controls, ...sheet }: PlayerSheetProps) {
  const { userId, displayName, jersey } = sheet.player;
  const form = useApiForm(endpoints.setJersey.body, { jersey }, (body) =>
    write(endpoints.setJersey, { params: { id: team.id, userId }, body }).then(sheet.onClose),
  );
  const isCoach = controls.isCoach(userId);
  return (
    <BottomSheet title={displayName} tone="light" onClose={sheet.onClose}>
      <TextField form={form} name="jersey" {...JERSEY_FIELD} />
      <SubmitButton form={form} label="Save jersey" />
      <View className="flex-row gap-2">
        {!isCoach && (
          <QuestionButton {...sheet} label="Make a coach" variant="quiet" ask={controls.askToPromote} />
        )}
        <QuestionButton
          {...sheet}
          label={isCoach ? "Remove from roster" : "Remove from team"}
          ask={controls.askToRemove}
        />
      </View>
    </BottomSheet>
  );
}
