import { awardTitle, endpoints } from "@flag-league/domain";
import { router } from "expo-router";
import { useRead } from "@/api";
import { Icon, ListCard, ListRow, Section, ShowMore } from "@/components/ui";
import { describeFlag } from "../explain";
import { mvpPathOf } from "../hooks";

/** For an admin: each leads to its list, where it can be revoked. With none, nothing is drawn. */
export function FlaggedAwards({ seasonId }: { seasonId: string }) {
  const awards = useRead(endpoints.awards, { query: { seasonId, only: "flagged" } }).data?.awards ?? [];
  if (awards.length === 0) return null;
  return (
    <Section title="Flagged awards">
      <ShowMore items={awards} step={3}>
        {(shown) => (
          <ListCard>
            {shown.map((award) => (
              <ListRow
                key={award.id}
                leading={<Icon name="alert" ink="gold" />}
                title={`${awardTitle(award.category, award.matchDayNumber)}: ${award.displayName}`}
                detail={describeFlag(award)}
                onPress={() => router.push(mvpPathOf(seasonId, award))}
              />
            ))}
          </ListCard>
        )}
      </ShowMore>
    </Section>
  );
}
