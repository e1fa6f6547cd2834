import {
  shirtAndName,
  sidesOf,
  STAT_NAMES,
  STAT_RULES,
  type RatedStats,
  type Sheet,
} from "@flag-league/domain";
import { router } from "expo-router";
import { View } from "react-native";
import { AppText, DataTable, EmptyState, Section, type Column } from "@/components/ui";

export const STAT_COLUMNS: Column<RatedStats>[] = [
  ...STAT_NAMES.map((name) => ({
    heading: STAT_RULES[name].short,
    spoken: STAT_RULES[name].title,

    cell: (stats: RatedStats) => stats[name],
  })),
  { heading: "RTG", spoken: "Rating", deciding: true, cell: ({ rating }) => rating },
];

export const STAT_KEY = `${STAT_NAMES.map((name) => `${STAT_RULES[name].short} ${STAT_RULES[name].title.toLowerCase()}`).join(", ")}, RTG rating.`;

export function BoxScore({ sheet, linked }: { sheet: Sheet; linked?: boolean }) {
  if (sheet.stats.length === 0) {
    const isVoid = sheet.state === "forfeit" || sheet.state === "cancelled";
    const text = isVoid
      ? "A forfeit or a cancelled game gives nobody stats."
      : "Players appear here once the referee checks them in.";
    return <EmptyState icon="chart" title="No stats" text={text} />;
  }
  return (
    <View className="gap-6">
      {sidesOf(sheet).map(({ teamId, name }) => {
        const roster = sheet.attendance.filter((entry) => entry.teamId === teamId);
        const rows = roster.flatMap((player) => {
          const stats = sheet.stats.find(({ userId }) => userId === player.userId);
          return stats ? { ...player, ...stats } : [];
        });
        const absent = roster.filter(({ present }) => !present).map(shirtAndName);
        return (
          <Section
            key={teamId}
            title={name}
            note={absent.length > 0 ? `Absent: ${absent.join(", ")}` : undefined}
          >
            <DataTable
              label={`Box score of ${name}`}
              nameHeading="Player"
              columns={STAT_COLUMNS}
              rows={rows}
              keyOf={({ userId }) => userId}
              nameOf={(row) => shirtAndName(row)}
              onPress={
                linked
                  ? ({ userId }) => router.push(`/players/${userId}?seasonId=${sheet.seasonId}`)
                  : undefined
              }
            />
          </Section>
        );
      })}
      <AppText variant="caption" ink="muted" className="px-1">
        {STAT_KEY}
      </AppText>
    </View>
  );
}
