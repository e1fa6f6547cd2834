import { endpoints, shirtAndName, type JoinedRecord, type Person, type Team } from "@flag-league/domain";
import { router } from "expo-router";
import { useActor, useWrite } from "@/api";
import { askFirst } from "@/components/ui";

export type TeamControls = ReturnType<typeof useTeamControls>;

const goHome = () => router.dismissTo("/");

/** The changes that ask first. They belong to the screen, since a sheet has closed by the time of the answer. */
export function useTeamControls({ id, name, coaches, roster }: Team) {
  const { userId: ownId } = useActor();
  const isCoach = (userId: string) => coaches.some((coach) => coach.userId === userId);
  const isPlayer = (userId: string) => roster.some((player) => player.userId === userId);

  const drop = useWrite(endpoints.dropPlayer, { done: "Player removed" });
  const erase = useWrite(endpoints.eraseListedPlayer, { done: "Name erased" });
  const promote = useWrite(endpoints.addCoach, { done: "Coach added" });
  const demote = useWrite(endpoints.removeCoach, { done: "Coach removed" });
  const part = useWrite(endpoints.partPlayers, { done: "They are two players again" });
  const disband = useWrite(endpoints.deleteTeam, { done: "Team deleted", onDone: goHome });
  const leave = useWrite(endpoints.dropPlayer, {
    done: `You no longer play for ${name}`,
    onDone: isCoach(ownId) ? undefined : goHome,
  });
  const stepDown = useWrite(endpoints.removeCoach, {
    done: `You no longer coach ${name}`,
    onDone: isPlayer(ownId) ? undefined : goHome,
  });

  const askToLeave = () =>
    askFirst({
      title: isCoach(ownId) ? `Stop playing for ${name}?` : `Leave ${name}?`,
      text: isCoach(ownId)
        ? "You come off the roster, and stay a coach. Your stats from games played stay."
        : "You can no longer see the team or its leagues, and need a coach’s yes to come back. You keep your own stats.",
      yes: isCoach(ownId) ? "Leave roster" : "Leave team",
      destructive: true,
      onYes: () => leave.run({ params: { id, userId: ownId } }),
    });

  const askToStepDown = () =>
    askFirst({
      title: `Stop coaching ${name}?`,
      text: isPlayer(ownId)
        ? "You stay a player. Only another coach can make you a coach again."
        : "You can no longer see the team or its leagues.",
      yes: "Stop coaching",
      destructive: true,
      onYes: () => stepDown.run({ params: { id, userId: ownId } }),
    });

  function askToRemove({ userId, displayName }: Person) {
    if (userId === ownId) return askToLeave();
    askFirst({
      title: `Remove ${displayName}?`,
      text: isCoach(userId)
        ? "They come off the roster, and stay a coach until you remove them under Coaches. Their stats stay."
        : `They leave ${name} and its leagues. Their stats from games played stay.`,
      yes: "Remove player",
      destructive: true,
      onYes: () => drop.run({ params: { id, userId } }),
    });
  }

  function askToDemote({ userId, displayName }: Person) {
    if (userId === ownId) return askToStepDown();
    askFirst({
      title: `Remove ${displayName} as a coach?`,
      text: isPlayer(userId)
        ? "They stay a player, and can no longer change the team."
        : `They leave ${name} and its leagues.`,
      yes: "Remove coach",
      destructive: true,
      onYes: () => demote.run({ params: { id, userId } }),
    });
  }

  const askToPromote = ({ userId, displayName }: Person) =>
    askFirst({
      title: `Make ${displayName} a coach?`,
      text: "They can then do all that you can with this team, including removing other coaches.",
      yes: "Make coach",
      onYes: () => promote.run({ params: { id }, body: { userId } }),
    });

  const askToErase = ({ userId, displayName }: Person) =>
    askFirst({
      title: `Erase the name of ${displayName}?`,
      text: "They leave the roster, and their stats and awards read “Former player”. This cannot be undone.",
      yes: "Erase for good",
      destructive: true,
      onYes: () => erase.run({ params: { id: userId } }),
    });

  function askToPart(record: JoinedRecord) {
    const { userId, sameAs, broughtOnRoster, game } = record;
    const sentences = [
      `${shirtAndName(record)} gets back their own games and awards, and ${sameAs.displayName} keeps only theirs.`,
      broughtOnRoster && `${sameAs.displayName} came onto the roster as this player, and so leaves it.`,
      !broughtOnRoster && !game && "If the roster is full, they come back as a former player.",
    ];
    askFirst({
      title: `${shirtAndName(record)} is not ${sameAs.displayName}?`,
      text: sentences.filter(Boolean).join(" "),
      yes: "Make them two again",
      onYes: () => part.run({ params: { id: userId } }),
    });
  }

  const askToDelete = () =>
    askFirst({
      title: `Delete ${name}?`,
      text: "Its roster, link and invites go with it. This cannot be undone.",
      yes: "Delete for good",
      destructive: true,
      onYes: () => disband.run({ params: { id } }),
    });

  return {
    isCoach,
    isPlayer,
    askToLeave,
    askToRemove,
    askToPromote,
    askToDemote,
    askToErase,
    askToPart,
    askToDelete,
  };
}
