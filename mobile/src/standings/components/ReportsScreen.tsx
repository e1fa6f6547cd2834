import { AwardHistory } from "@/awards";
import { optionsOf, Page, UnderlineTabs } from "@/components/ui";
import type { AdminSeason } from "@/lib/admin-season";
import { useUrlChoice } from "@/lib/url-state";
import { AttendanceReport } from "./AttendanceReport";
import { NoTeams, Projection } from "./Tables";
import { TeamComparison } from "./TeamComparison";

const TABS = optionsOf({
  attendance: "Attendance",
  compare: "Compare",
  projection: "Projection",
  awards: "Awards",
});

export function ReportsScreen({ season, subtitle }: AdminSeason) {
  const [id, teams] = [season.id, [...season.teams, ...season.formerTeams]];
  const [tab, setTab] = useUrlChoice("tab", TABS);
  return (
    <Page
      title="Reports"
      subtitle={subtitle}
      pinned={<UnderlineTabs label="Report" options={TABS} value={tab} onChange={setTab} />}
    >
      {tab === "attendance" &&
        (teams.length > 0 ? <AttendanceReport seasonId={id} teams={teams} /> : <NoTeams />)}
      {tab === "compare" && (teams.length > 1 ? <TeamComparison seasonId={id} teams={teams} /> : <NoTeams />)}
      {tab === "projection" && <Projection seasonId={id} />}
      {tab === "awards" && <AwardHistory seasonId={id} />}
    </Page>
  );
}
