import { formatRate, type NamedTeam } from "@flag-league/domain";
import { router } from "expo-router";
import { Chips, DataTable, Loaded, Section, type Column } from "@/components/ui";
import { useUrlChoice } from "@/lib/url-state";
import { useAttendance } from "../hooks";

const COLUMNS: Column<{ present: number; games: number; rate: number | null }>[] = [
  { heading: "Present", width: 84, cell: ({ present, games }) => `${present} of ${games}` },
  { heading: "Rate", width: 56, deciding: true, cell: ({ rate }) => formatRate(rate) },
];

export function AttendanceReport({ seasonId, teams }: { seasonId: string; teams: NamedTeam[] }) {
  const options = teams.map(({ id, name }) => ({ value: id, label: name }));
  const [teamId, setTeamId] = useUrlChoice("team", options);
  return (
    <Loaded query={useAttendance(seasonId)}>
      {(report) => (
        <>
          <Section
            title="By team"
            note="Games present, out of the submitted and final games whose roster had the player."
          >
            <DataTable
              label="Attendance by team"
              nameHeading="Team"
              columns={COLUMNS}
              rows={report.teams}
              keyOf={(row) => row.teamId}
              nameOf={(row) => row.teamName}
            />
          </Section>
          <Section title="By player">
            <Chips label="Team" options={options} value={teamId} onChange={setTeamId} scrolls />
            <DataTable
              label="Attendance by player"
              nameHeading="Player"
              columns={COLUMNS}
              rows={report.players.filter((player) => player.teamId === teamId)}
              keyOf={(row) => row.userId}
              nameOf={(row) => row.displayName}
              onPress={({ userId }) => router.push(`/players/${userId}?season=${seasonId}`)}
            />
          </Section>
        </>
      )}
    </Loaded>
  );
}
