import { endpoints } from "@flag-league/domain";
import { useMemo, useState } from "react";
import { isDenial, useRead } from "@/api";
import { Loaded, Notice, Page } from "@/components/ui";
import type { AdminSeason } from "@/lib/admin-season";
import { useCreationId } from "@/lib/new-id";
import { useParam } from "@/lib/url-state";
import { MatchDayEditor } from "./MatchDayEditor";

export function MatchDayEditorScreen({ season, league, subtitle, isClosed }: AdminSeason) {
  const [matchDayId, newDayId] = [useParam("day"), useCreationId()];
  const [loads, setLoads] = useState(0);
  const toEdit = useRead(endpoints.matchDayToEdit, { query: { seasonId: season.id, matchDayId } });
  const referees = useRead(endpoints.referees, { params: { id: season.id } }).data?.referees;
  const officials = useMemo(() => [...(referees ?? []), ...league.admins], [referees, league.admins]);
  // The form reads its values once, so it waits for a reload that is under way.
  const [isFresh, setFresh] = useState(!toEdit.isFetching);
  if (!isFresh && !toEdit.isFetching) setFresh(true);

  const heading = { title: matchDayId ? "Edit match day" : "New match day", subtitle };
  if (isClosed || !isFresh || !toEdit.data || isDenial(toEdit.error)) {
    return (
      <Page {...heading} wide>
        <Loaded query={toEdit} fresh>
          {() => <Notice text="This season is closed and read-only." />}
        </Loaded>
      </Page>
    );
  }
  return (
    <MatchDayEditor
      key={loads}
      {...toEdit.data}
      heading={heading}
      seasonId={season.id}
      dayId={matchDayId ?? newDayId}
      teams={season.teams}
      officials={officials}
      gameMinutes={league.gameMinutes}
      onLoadAfresh={() => setLoads(loads + 1)}
    />
  );
}
