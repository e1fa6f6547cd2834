import type { League } from "@flag-league/domain";
import { EmptyState, Loaded, Page } from "@/components/ui";
import { useLeague } from "../hooks";
import { useSettingsForm } from "../use-league-form";
import { LeagueAdmins } from "./LeagueAdmins";
import { LeagueForm } from "./LeagueForm";

function SettingsForm({ league }: { league: League }) {
  return <LeagueForm form={useSettingsForm(league)} action="Save league" />;
}

export function LeagueSettingsScreen({ leagueId }: { leagueId: string }) {
  const league = useLeague(leagueId);
  return (
    <Page title="League settings" subtitle={league.data?.name} narrow>
      <Loaded query={league} fresh>
        {(loaded) =>
          loaded.joinCode ? (
            <>
              <SettingsForm league={loaded} />
              <LeagueAdmins league={loaded} />
            </>
          ) : (
            <EmptyState icon="key" title="For admins only" text="Only this league's admins can change it." />
          )
        }
      </Loaded>
    </Page>
  );
}
