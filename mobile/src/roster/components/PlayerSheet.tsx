import { endpoints, type Team } from "@flag-league/domain";
import { useApiForm, useWrite, write } from "@/api";
import { askFirst, BottomSheet, Button, SubmitButton, TextField } from "@/components/ui";

type RosterPlayer = Team["roster"][number];

/** Used by the screen and not the sheet, which has closed by the time that a question is answered. */
export function usePlayerControls(team: Team) {
  const drop = useWrite(endpoints.dropPlayer, { done: "Player removed" });
  const promote = useWrite(endpoints.addCoach, { done: "Coach added" });
  return {
    askToRemove: ({ userId, displayName }: RosterPlayer) =>
      askFirst({
        title: `Remove ${displayName}?`,
        text: `They leave ${team.name} and its leagues. Their stats from games played stay.`,
        yes: "Remove player",
        destructive: true,
        onYes: () => drop.run({ params: { id: team.id, userId } }),
      }),
    askToPromote: ({ userId, displayName }: RosterPlayer) =>
      askFirst({
        title: `Make ${displayName} a coach?`,
        text: "They can then do all that you can with this team. It cannot be taken back.",
        yes: "Make coach",
        onYes: () => promote.run({ params: { id: team.id }, body: { userId } }),
      }),
  };
}

type PlayerSheetProps = {
  team: Team;
  player: RosterPlayer;
  controls: ReturnType<typeof usePlayerControls>;
  onClose(): void;
};

export function PlayerSheet({ team, player, controls, onClose }: PlayerSheetProps) {
  const { userId } = player;
  const form = useApiForm(endpoints.setJersey.body, { jersey: player.jersey }, (body) =>
    write(endpoints.setJersey, { params: { id: team.id, userId }, body }).then(onClose),
  );
  const closeThen = (ask: (player: RosterPlayer) => void) => () => {
    onClose();
    ask(player);
  };
  return (
    <BottomSheet title={player.displayName} tone="light" onClose={onClose}>
      <TextField
        form={form}
        name="jersey"
        label="Jersey"
        kind="number"
        hint="0 to 99. Games already started keep the old number."
      />
      <SubmitButton form={form} label="Save jersey" />
      {!team.coaches.some((coach) => coach.userId === userId) && (
        <Button
          label="Make a coach"
          variant="quiet"
          size="small"
          onPress={closeThen(controls.askToPromote)}
        />
      )}
      <Button
        label="Remove from team"
        variant="danger"
        size="small"
        onPress={closeThen(controls.askToRemove)}
      />
    </BottomSheet>
  );
}
