import { endpoints, STAGE_LABELS } from "@flag-league/domain";
import { router } from "expo-router";
import { useRead } from "@/api";
import { AwardHistory, useRowLimit } from "@/awards";
import { Button, Loaded, optionsOf, Page, UnderlineTabs, useSeasonChoice } from "@/components/ui";
import { PagedNews } from "@/feed";
import { useParam, useUrlChoice } from "@/lib/url-state";
import { Schedule } from "@/schedule";
import { Standings } from "@/standings";
import { Leaders } from "@/stats";

const TABS = optionsOf({
  standings: "Standings",
  schedule: "Schedule",
  leaders: "Leaders",
  awards: "Awards",
  feed: "Feed",
});

export function LeagueScreen({ leagueId }: { leagueId: string }) {
  const seasonId = useParam("season");
  const { limit, more } = useRowLimit(10, seasonId);
  const league = useRead(
    endpoints.leaguePage,
    { params: { id: leagueId }, query: { seasonId, limit } },
    { keepPrevious: true },
  );
  const [tab, setTab] = useUrlChoice("tab", TABS);
  const { season, selector } = useSeasonChoice(league.data?.seasons);
  const hasOtherTable = tab === "standings" && league.data?.table?.seasonId !== season?.id;
  return (
    <Page
      title={league.data?.name ?? "League"}
      subtitle={season && `${season.name} · ${STAGE_LABELS[season.status]}`}
      action={
        league.data?.isAdmin && (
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
      <Loaded query={hasOtherTable ? { ...league, data: undefined } : league}>
        {({ table }) =>
          season && (
            <>
              {tab === "standings" && table && <Standings table={table} more={more(table.total)} />}
              {tab === "schedule" && <Schedule seasonId={season.id} />}
              {tab === "leaders" && <Leaders seasonId={season.id} />}
              {tab === "awards" && <AwardHistory seasonId={season.id} />}
              {tab === "feed" && <PagedNews leagueId={leagueId} />}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
