import { STAGE_LABELS } from "@flag-league/domain";
import { router } from "expo-router";
import { AwardHistory } from "@/awards";
import { Button, Loaded, optionsOf, Page, UnderlineTabs, useSeasonChoice } from "@/components/ui";
import { PagedNews } from "@/feed";
import { useUrlChoice } from "@/lib/url-state";
import { Schedule } from "@/schedule";
import { Standings } from "@/standings";
import { useLeague } from "../hooks";

const TABS = optionsOf({ standings: "Standings", schedule: "Schedule", awards: "Awards", feed: "Feed" });

export function LeagueScreen({ leagueId }: { leagueId: string }) {
  const league = useLeague(leagueId);
  const [tab, setTab] = useUrlChoice("tab", TABS);
  const { season, selector } = useSeasonChoice(league.data?.seasons);
  const isAdmin = league.data?.joinCode !== undefined;
  return (
    <Page
      title={league.data?.name ?? "League"}
      subtitle={season && `${season.name} · ${STAGE_LABELS[season.status]}`}
      action={
        isAdmin && (
          <Button
            label="Season dashboard"
            icon="settings"
            size="round"
            variant="quiet"
            onPress={() => router.push(`/seasons/${season?.id}`)}
          />
        )
      }
      pinned={
        <>
          {selector}
          <UnderlineTabs label="League" options={TABS} value={tab} onChange={setTab} />
        </>
      }
    >
      <Loaded query={league}>
        {() =>
          season && (
            <>
              {tab === "standings" && <Standings season={season} />}
              {tab === "schedule" && <Schedule seasonId={season.id} />}
              {tab === "awards" && <AwardHistory seasonId={season.id} />}
              {tab === "feed" && <PagedNews leagueId={leagueId} />}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
