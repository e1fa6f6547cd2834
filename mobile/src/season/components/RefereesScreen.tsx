import { countOf, endpoints, type Person } from "@flag-league/domain";
import { useWrite } from "@/api";
import {
  askFirst,
  Avatar,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Loaded,
  Page,
  Section,
} from "@/components/ui";
import { Invites } from "@/invite";
import type { AdminSeason } from "@/lib/admin-season";
import { useReferees } from "../hooks";
import { Assignments } from "./Assignments";

export function RefereesScreen({ season, league, subtitle, isClosed }: AdminSeason) {
  const referees = useReferees(season.id);
  const remove = useWrite(endpoints.removeReferee, { done: "Referee removed" });
  const officials = [...(referees.data?.referees ?? []), ...league.admins];
  const askToRemove = ({ userId, displayName }: Person) =>
    askFirst({
      title: `Remove ${displayName}?`,
      text: "They can no longer record, even a game under way. Their games that have not started are left without a referee.",
      yes: "Remove referee",
      destructive: true,
      onYes: () => remove.run({ params: { id: season.id, userId } }),
    });

  return (
    <Page title="Referees" subtitle={subtitle}>
      <Section title="This season">
        <Loaded query={referees}>
          {(loaded) =>
            loaded.referees.length === 0 ? (
              <EmptyState icon="referee" title="No referees" text="An admin can record games too." />
            ) : (
              <ListCard>
                {loaded.referees.map((referee) => (
                  <ListRow
                    key={referee.userId}
                    leading={<Avatar name={referee.displayName} photoUrl={referee.photoUrl} />}
                    title={referee.displayName}
                    detail={isClosed ? undefined : `${countOf(referee.openGames, "game")} to record`}
                    action={
                      !isClosed && (
                        <Button
                          label={`Remove ${referee.displayName}`}
                          icon="trash"
                          size="round"
                          variant="danger"
                          onPress={() => askToRemove(referee)}
                        />
                      )
                    }
                  />
                ))}
              </ListCard>
            )
          }
        </Loaded>
        {!isClosed && <Invites kind="referee" scopeId={season.id} scopeName={league.name} />}
      </Section>
      {!isClosed && (
        <Assignments gameMinutes={league.gameMinutes} seasonId={season.id} officials={officials} />
      )}
    </Page>
  );
}
