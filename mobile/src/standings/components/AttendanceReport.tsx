import { formatRate, type NamedTeam } from "@flag-league/domain";
import { router } from "expo-router";
import { Chips, DataTable, FormCard, Loaded, Section, Select, ShowMore, type Column } from "@/components/ui";
import { useUrlChoice } from "@/lib/url-state";
import { useAttendance } from "../hooks";
import { withdrawnMark } from "./Tables";

const MOST_CHIPS = 12;

const COLUMNS: Column<{ present: number; games: number; rate: number | null }>[] = [
  { heading: "Present", cell: ({ present, games }) => `${present} of ${games}` },
  { heading: "Rate", deciding: true, cell: ({ rate }) => formatRate(rate) },
];

export function AttendanceReport({ seasonId, teams }: { seasonId: string; teams: NamedTeam[] }) {
  const options = teams.map(({ id, name }) => ({ value: id, label: name }));
  const [teamId, setTeamId] = useUrlChoice("team", options);
  const choice = { label: "Team", options, value: teamId, onChange: setTeamId };
  return (
    <Loaded query={useAttendance(seasonId, teamId)}>
      {(report) => (
        <>
          <Section
            title="By team"
            note="Games present, out of the submitted and final games whose roster had the player."
          >
            <ShowMore items={report.teams} step={8}>
              {(shown) => (
                <DataTable
                  label="Attendance by team"
                  nameHeading="Team"
                  columns={COLUMNS}
                  rows={shown}
                  keyOf={(row) => row.teamId}
                  nameOf={(row) => row.teamName}
                  detailOf={withdrawnMark}
                />
              )}
            </ShowMore>
          </Section>
          <Section title="By player">
            {teams.length <= MOST_CHIPS ? (
              <Chips {...choice} scrolls />
            ) : (
              <FormCard>
                <Select {...choice} />
              </FormCard>
            )}
            <DataTable
              label="Attendance by player"
              nameHeading="Player"
              columns={COLUMNS}
              rows={report.players.filter((player) => player.teamId === teamId)}
              keyOf={(row) => row.userId}
              nameOf={(row) => row.displayName}
              onPress={({ userId }) => router.push(`/players/${userId}?seasonId=${seasonId}`)}
            />
          </Section>
        </>
      )}
    </Loaded>
  );
}
