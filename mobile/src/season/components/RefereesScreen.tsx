import {
  isRecordable,
  countOf,
  endpoints,
  fixtureTitle,
  type GameSummary,
  type Person,
} from "@flag-league/domain";
import { useState } from "react";
import { useWrite } from "@/api";
import {
  askFirst,
  Avatar,
  Button,
  EmptyState,
  FormCard,
  ListCard,
  ListRow,
  Loaded,
  Notice,
  Page,
  Section,
  Select,
  ShowMore,
} from "@/components/ui";
import { Invites } from "@/invite";
import type { AdminSeason } from "@/lib/admin-season";
import { showDayAndTime } from "@/lib/dates";
import { NO_REFEREE, refereeIdOf, refereeOptions, useSeasonGames } from "@/schedule";
import { useReferees } from "../hooks";

function Assignment({ game, officials }: { game: GameSummary; officials: Person[] }) {
  const [warnings, setWarnings] = useState<string[]>([]);
  const assign = useWrite(endpoints.assignReferee, {
    onDone: (reply) => setWarnings([...new Set(reply.warnings.map(({ message }) => message))]),
  });
  return (
    <>
      <Select
        label={fixtureTitle(game)}
        hint={`${showDayAndTime(game.startsAt)} · ${game.field}`}
        options={refereeOptions(officials, game)}
        value={(assign.busyWith?.body ?? game).refereeId ?? NO_REFEREE}
        onChange={(value) => assign.run({ params: { id: game.id }, body: { refereeId: refereeIdOf(value) } })}
      />
      {warnings.map((warning) => (
        <Notice key={warning} kind="warning" text={warning} />
      ))}
    </>
  );
}

export function RefereesScreen({ season, league, subtitle, isClosed }: AdminSeason) {
  const referees = useReferees(season.id);
  const openGames = useSeasonGames(season.id).filter(({ state }) => isRecordable(state));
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
                    detail={`${countOf(referee.openGames, "game")} to record`}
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
      {openGames.length > 0 && (
        <Section title="Assign to fixtures">
          <ShowMore items={openGames} step={10}>
            {(shown) => (
              <FormCard>
                {shown.map((game) => (
                  <Assignment key={game.id} game={game} officials={officials} />
                ))}
              </FormCard>
            )}
          </ShowMore>
        </Section>
      )}
    </Page>
  );
}
