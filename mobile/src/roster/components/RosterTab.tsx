import type { Team, TeamPlayer } from "@flag-league/domain";
import { useState } from "react";
import { useActor } from "@/api";
import { Button } from "@/components/ui";
import { useTeamControls } from "../use-team-controls";
import { Coaches } from "./Coaches";
import { JoinedRecords } from "./JoinedRecords";
import { ListedPlayerSheet } from "./ListedPlayerSheet";
import { PlayerChoices } from "./PlayerChoices";
import { Players } from "./Players";
import { PlayerSheet } from "./PlayerSheet";
import { RosterRequests } from "./RosterRequests";
import { TeamLeagues } from "./TeamLeagues";
import { WalkOns } from "./WalkOns";

type RosterTabProps = { team: Team; seasonId?: string; isCoach: boolean };

export function RosterTab({ team, seasonId, isCoach }: RosterTabProps) {
  const controls = useTeamControls(team);
  const isPlayer = controls.isPlayer(useActor().userId);
  const [edited, setEdited] = useState<TeamPlayer>();
  const EditSheet = edited?.hasAccount ? PlayerSheet : ListedPlayerSheet;
  const formerlyListed = team.formerPlayers.filter(({ hasAccount }) => team.mayList && !hasAccount);

  return (
    <>
      <WalkOns team={team} />
      <RosterRequests team={team} />
      {isCoach && <TeamLeagues team={team} />}
      <Players team={team} seasonId={seasonId} isCoach={isCoach} onEdit={setEdited} />
      <Coaches coaches={team.coaches} isCoach={isCoach} onRemove={controls.askToDemote} />
      <JoinedRecords joins={team.joins} onUndo={controls.askToPart} />
      <PlayerChoices title="Former players with no account" players={formerlyListed} onPick={setEdited} />
      {isPlayer && !isCoach && (
        <Button label="Leave this team" icon="leave" variant="danger" onPress={controls.askToLeave} />
      )}
      {isCoach && team.registrations.length === 0 && (
        <Button label="Delete team" icon="trash" variant="danger" onPress={controls.askToDelete} />
      )}
      {edited && (
        <EditSheet team={team} player={edited} controls={controls} onClose={() => setEdited(undefined)} />
      )}
    </>
  );
}
