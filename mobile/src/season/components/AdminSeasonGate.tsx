import { endpoints } from "@flag-league/domain";
import type { ComponentType } from "react";
import { useRead } from "@/api";
import { EmptyState, Loaded, Page } from "@/components/ui";
import { useLeague } from "@/league";
import type { AdminSeason } from "@/lib/admin-season";

/** Loads a season and its league for one of the admin's screens, and stands in for it until then. */
export function AdminSeasonGate({
  seasonId,
  screen: Screen,
}: {
  seasonId: string;
  screen: ComponentType<AdminSeason>;
}) {
  const season = useRead(endpoints.season, { params: { id: seasonId } });
  const league = useLeague(season.data?.leagueId);
  // The server sends the join code to admins alone, so this is right even before a new role reaches the token.
  if (season.data && league.data?.joinCode) {
    const subtitle = `${season.data.leagueName} · ${season.data.name}`;
    return (
      <Screen
        season={season.data}
        league={league.data}
        subtitle={subtitle}
        isClosed={season.data.status === "closed"}
      />
    );
  }
  return (
    <Page title="Season">
      <Loaded query={season}>
        {() => (
          <Loaded query={league}>
            {() => (
              <EmptyState
                icon="key"
                title="For admins only"
                text="Only this league's admins can open this."
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Page>
  );
}
