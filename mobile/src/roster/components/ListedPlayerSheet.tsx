import { byNearestName, endpoints, type TeamPlayer } from "@flag-league/domain";
import { useRef, useState } from "react";
import { View } from "react-native";
import { useActor, useApiForm, useWrite, write } from "@/api";
import { AppText, BottomSheet, Button, SubmitButton, TextField } from "@/components/ui";
import { InviteSheet } from "@/invite";
import { CategoryField } from "./CategoryField";
import { PlayerChoices } from "./PlayerChoices";
import { JERSEY_FIELD, QuestionButton, type PlayerSheetProps } from "./PlayerSheet";

const LESSER = { variant: "quiet", size: "small", className: "flex-1" } as const;

function SamePersonSheet({ team, player, onClose }: PlayerSheetProps) {
  const join = useWrite(endpoints.joinPlayers, { done: "They are one player now", onDone: onClose });
  const pick = ({ userId }: TeamPlayer) => join.run({ params: { id: player.userId }, body: { userId } });
  const othersAmong = (players: TeamPlayer[]) =>
    byNearestName(player.displayName, players).filter(({ userId }) => userId !== player.userId);
  return (
    <BottomSheet title={`Who is ${player.displayName}?`} tone="light" onClose={onClose}>
      <AppText ink="muted">
        The player that you pick gets their games and awards, and one with an account their jersey too. You
        can undo it.
      </AppText>
      <PlayerChoices title="Players" players={othersAmong(team.roster)} step={5} onPick={pick} />
      <PlayerChoices title="Former players" players={othersAmong(team.formerPlayers)} onPick={pick} />
    </BottomSheet>
  );
}

/** What a coach or an admin can change of a player who has no account, or of a former one. */
export function ListedPlayerSheet(props: PlayerSheetProps) {
  const { team, controls, ...sheet } = props;
  const { player, onClose } = sheet;
  const { userId: id, displayName, gender, jersey } = player;
  const isOnRoster = controls.isPlayer(id);
  const mayInvite = controls.isCoach(useActor().userId);
  const [next, setNext] = useState<"invite" | "join">();
  const restore = useWrite(endpoints.restoreListedPlayer, { done: "Back on the roster", onDone: onClose });
  const shown = { displayName, gender, jersey: isOnRoster ? jersey : undefined };
  // Only these are sent, so that what someone else changed stays. One that is typed back may have been saved.
  const edited = useRef(new Set<string>());
  const form = useApiForm(endpoints.editListedPlayer.body, shown, (typed) => {
    const fields = Object.entries(typed);
    for (const [name, value] of fields)
      if (value !== shown[name as keyof typeof shown]) edited.current.add(name);
    const body = Object.fromEntries(fields.filter(([name]) => edited.current.has(name)));
    return write(endpoints.editListedPlayer, { params: { id }, body }).then(onClose);
  });

  if (next === "join") return <SamePersonSheet {...props} />;
  if (next === "invite")
    return (
      <InviteSheet kind="player" scopeId={team.id} scopeName={team.name} sameAs={player} onClose={onClose} />
    );
  return (
    <BottomSheet title={displayName} tone="light" onClose={onClose}>
      <TextField form={form} name="displayName" label="Name" />
      <CategoryField form={form} />
      {isOnRoster && <TextField form={form} name="jersey" {...JERSEY_FIELD} />}
      <SubmitButton form={form} label="Save player" />
      <View className="gap-2">
        <View className="flex-row gap-2">
          {mayInvite && <Button {...LESSER} label="Invite by email" onPress={() => setNext("invite")} />}
          {team.roster.length + team.formerPlayers.length > 1 && (
            <Button {...LESSER} label="Same person as…" onPress={() => setNext("join")} />
          )}
        </View>
        <View className="flex-row gap-2">
          <QuestionButton {...sheet} label="Erase name" ask={controls.askToErase} />
          {isOnRoster ? (
            <QuestionButton {...sheet} label="Remove from team" ask={controls.askToRemove} />
          ) : (
            <Button
              {...LESSER}
              label="Put back on roster"
              busy={restore.busy}
              onPress={() => restore.run({ params: { id } })}
            />
          )}
        </View>
      </View>
    </BottomSheet>
  );
}
