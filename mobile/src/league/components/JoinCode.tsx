import { endpoints, joinLink, leagueQrText, type League } from "@flag-league/domain";
import { useWrite } from "@/api";
import { askFirst, Button, Card, CodeCard, Section } from "@/components/ui";
import { SERVER_ORIGIN } from "@/lib/server-origin";

export function JoinCode({ league: { id, name, joinCode } }: { league: League }) {
  const renew = useWrite(endpoints.renewJoinCode, { done: "The old code no longer works" });
  if (!joinCode) return null;
  const askToRenew = () =>
    askFirst({
      title: "Replace the join code?",
      text: "The old code and its QR stop working. Teams that have already asked to join are not affected.",
      yes: "Replace code",
      onYes: () => renew.run({ params: { id } }),
    });
  return (
    <Section title="Join code" note="A coach types or scans it while registration is open.">
      <Card className="items-center py-6">
        <CodeCard
          label="Join code"
          code={joinCode}
          qrText={leagueQrText(joinCode)}
          link={joinLink(SERVER_ORIGIN, joinCode)}
          message={`Enter your team in ${name} with the code ${joinCode}:`}
        />
        <Button label="Regenerate code" variant="link" size="small" busy={renew.busy} onPress={askToRenew} />
      </Card>
    </Section>
  );
}
