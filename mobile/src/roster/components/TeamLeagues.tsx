import { endpoints, type Registration, type Team } from "@flag-league/domain";
import { router } from "expo-router";
import { useWrite } from "@/api";
import { askFirst, Button, ListCard, ListRow, Section } from "@/components/ui";

const STATUS_PHRASES: Record<Registration["status"], string> = {
  pending: "Pending: waiting for the admin",
  approved: "Approved",
  rejected: "Rejected",
  withdrawn: "Withdrawn",
};

/** A coach's view of the team's registrations in seasons that have not closed. */
export function TeamLeagues({ team }: { team: Team }) {
  const withdraw = useWrite(endpoints.decideRegistration, { done: "Team withdrawn" });
  const current = team.registrations.filter(({ seasonStatus }) => seasonStatus !== "closed");
  const askToWithdraw = ({ id, leagueName }: Registration) =>
    askFirst({
      title: `Withdraw from ${leagueName}?`,
      text: "Results so far stay in the table. You can ask again only while registration is open.",
      yes: "Withdraw team",
      destructive: true,
      onYes: () => withdraw.run({ params: { id }, body: { status: "withdrawn" } }),
    });

  return (
    <Section title="Leagues">
      {current.length > 0 && (
        <ListCard>
          {current.map((registration) => {
            const { id, status, leagueId, leagueName, seasonName } = registration;
            const mayWithdraw = status === "pending" || status === "approved";
            return (
              <ListRow
                key={id}
                title={leagueName}
                detail={`${seasonName} · ${STATUS_PHRASES[status]}`}
                onPress={status === "approved" ? () => router.push(`/leagues/${leagueId}`) : undefined}
                action={
                  mayWithdraw && (
                    <Button
                      label="Withdraw"
                      size="small"
                      variant="danger"
                      onPress={() => askToWithdraw(registration)}
                    />
                  )
                }
              />
            );
          })}
        </ListCard>
      )}
      <Button
        label="Join a league"
        icon="qr"
        variant="quiet"
        onPress={() => router.push(`/join?team=${team.id}`)}
      />
    </Section>
  );
}
