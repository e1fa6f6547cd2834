import { endpoints, type LeagueSettings } from "@flag-league/domain";
import { write } from "@/api";
import { EmptyState, Loaded, Page } from "@/components/ui";
import { toast } from "@/lib/toast";
import { goBack } from "@/lib/url-state";
import { useLeague } from "../hooks";
import { LeagueAdmins } from "./LeagueAdmins";
import { LeagueForm } from "./LeagueForm";

export function LeagueSettingsScreen({ leagueId }: { leagueId: string }) {
  const league = useLeague(leagueId);
  async function save(body: LeagueSettings) {
    await write(endpoints.saveLeague, { params: { id: leagueId }, body });
    toast("good", "League saved");
    return () => goBack(`/leagues/${leagueId}`);
  }
  return (
    <Page title="League settings" subtitle={league.data?.name} narrow>
      <Loaded query={league} fresh>
        {(loaded) =>
          loaded.joinCode ? (
            <>
              <LeagueForm league={loaded} action="Save league" save={save} />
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
