import { countOf, endpoints, type Registration, type RegistrationStatus } from "@flag-league/domain";
import { View } from "react-native";
import { useWrite } from "@/api";
import {
  askFirst,
  Button,
  Crest,
  EmptyState,
  ListCard,
  ListRow,
  Loaded,
  Page,
  Section,
  ShowMore,
} from "@/components/ui";
import { Invites } from "@/invite";
import type { AdminSeason } from "@/lib/admin-season";
import { useRegistrations } from "../hooks";

const GROUPS: [RegistrationStatus, string][] = [
  ["pending", "Pending"],
  ["approved", "Approved"],
  ["rejected", "Rejected"],
  ["withdrawn", "Withdrawn"],
];

function RegistrationRow({ registration, isClosed }: { registration: Registration; isClosed: boolean }) {
  const decide = useWrite(endpoints.decideRegistration);
  const { id, status, teamName, playerCount, requestedByName, needsCoach } = registration;
  const canDecide = !isClosed && status !== "withdrawn";
  function choose(decision: "approved" | "rejected"): void {
    const onYes = () => decide.run({ params: { id }, body: { status: decision } });
    if (status !== "approved") return onYes();
    askFirst({
      title: `Take ${teamName} out of the season?`,
      text: "Its coaches and players can no longer see the season. Any results stay in the table, marked withdrawn.",
      yes: "Reject team",
      destructive: true,
      onYes,
    });
  }
  const button = (decision: "approved" | "rejected", label: string) => (
    <Button
      label={label}
      aria-label={`${label} ${teamName}`}
      size="small"
      variant={decision === "approved" ? "primary" : "danger"}
      className="grow"
      busy={decide.busyWith?.body.status === decision}
      onPress={() => choose(decision)}
    />
  );
  const approve = !needsCoach && button("approved", "Approve");
  const secondThought = status === "approved" ? button("rejected", "Reject") : approve;
  return (
    <>
      <ListRow
        leading={<Crest name={teamName} />}
        title={teamName}
        detail={`${countOf(playerCount, "player")} · ${needsCoach ? "Its coach deleted their account" : requestedByName}`}
        action={canDecide && status !== "pending" && secondThought}
      />
      {canDecide && status === "pending" && (
        <View className="flex-row gap-2 px-4 pb-4">
          {button("rejected", "Reject")}
          {approve}
        </View>
      )}
    </>
  );
}

export function RegistrationsScreen({ season, league, subtitle, isClosed }: AdminSeason) {
  const emptyText =
    season.status === "draft"
      ? "Open registration on the dashboard, then share the join code."
      : "Share the join code, or invite a coach.";
  return (
    <Page title="Registrations" subtitle={subtitle}>
      <Loaded query={useRegistrations(season.id)}>
        {({ registrations }) =>
          registrations.length === 0 ? (
            <EmptyState icon="team" title="No teams yet" text={emptyText} />
          ) : (
            GROUPS.map(([status, title]) => {
              const group = registrations.filter((registration) => registration.status === status);
              const note =
                status === "approved" && !isClosed
                  ? "A decision can be changed whenever all the team’s games are final, forfeit or cancelled."
                  : undefined;
              return (
                group.length > 0 && (
                  <Section key={status} title={`${title} · ${group.length}`} note={note}>
                    <ShowMore items={group} step={10}>
                      {(shown) => (
                        <ListCard>
                          {shown.map((registration) => (
                            <RegistrationRow
                              key={registration.id}
                              registration={registration}
                              isClosed={isClosed}
                            />
                          ))}
                        </ListCard>
                      )}
                    </ShowMore>
                  </Section>
                )
              );
            })
          )
        }
      </Loaded>
      {(season.status === "draft" || season.status === "registration") && (
        <Section title="Invites">
          <Invites kind="team" scopeId={season.id} scopeName={league.name} />
        </Section>
      )}
    </Page>
  );
}
