import { endpoints, type Team } from "@flag-league/domain";
import { router } from "expo-router";
import { useState } from "react";
import { isDenial, useActor, useApiForm, write } from "@/api";
import {
  BottomSheet,
  Button,
  EmptyState,
  Loaded,
  optionsOf,
  Page,
  SubmitButton,
  TextField,
  UnderlineTabs,
  useSeasonChoice,
} from "@/components/ui";
import { useUrlChoice } from "@/lib/url-state";
import { TeamStats } from "@/stats";
import { useTeam } from "../hooks";
import { RosterTab } from "./RosterTab";
import { TeamSchedule } from "./TeamSchedule";

const TABS = optionsOf({ roster: "Roster", schedule: "Schedule", stats: "Stats" });

function RenameSheet({ team: { id, name }, onClose }: { team: Team; onClose(): void }) {
  const form = useApiForm(endpoints.renameTeam.body, { name }, (body) =>
    write(endpoints.renameTeam, { params: { id }, body }).then(onClose),
  );
  return (
    <BottomSheet title="Rename team" tone="light" onClose={onClose}>
      <TextField form={form} name="name" label="Team name" />
      <SubmitButton form={form} label="Save name" />
    </BottomSheet>
  );
}

/** Mostly met by someone who has just been removed, or by an old link of theirs. */
function ClosedTeam({ reason }: { reason: string }) {
  const { userId } = useActor();
  return (
    <Page title="Team">
      <EmptyState icon="key" title="Not available" text={reason}>
        <Button label="My stats" onPress={() => router.replace(`/players/${userId}`)} />
        <Button label="Go to Home" variant="quiet" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Page>
  );
}

export function TeamScreen({ teamId }: { teamId: string }) {
  const team = useTeam(teamId);
  const isCoach = useActor().roles.coach.includes(teamId);
  const [tab = "roster", setTab] = useUrlChoice("tab", TABS);
  const { season, selector } = useSeasonChoice(team.data?.seasons);
  const [isRenaming, setRenaming] = useState(false);
  if (team.error && isDenial(team.error)) return <ClosedTeam reason={team.error.message} />;

  return (
    <Page
      title={team.data?.name ?? "Team"}
      subtitle={season && `${season.leagueName} · ${season.name}`}
      action={
        isCoach && (
          <Button
            label="Rename team"
            icon="edit"
            size="round"
            variant="quiet"
            onPress={() => setRenaming(true)}
          />
        )
      }
      pinned={
        <>
          {selector}
          <UnderlineTabs label="Team" options={TABS} value={tab} onChange={setTab} />
        </>
      }
    >
      <Loaded query={team}>
        {(loaded) => {
          if (tab === "roster") return <RosterTab team={loaded} seasonId={season?.id} isCoach={isCoach} />;
          const SeasonTab = tab === "stats" ? TeamStats : TeamSchedule;
          if (season) return <SeasonTab teamId={teamId} seasonId={season.id} />;
          return (
            <EmptyState
              icon="admin"
              title="Not in a league yet"
              text="Games and stats appear once a league has approved the team."
            />
          );
        }}
      </Loaded>
      {isRenaming && team.data && <RenameSheet team={team.data} onClose={() => setRenaming(false)} />}
    </Page>
  );
}
