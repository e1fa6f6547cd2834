import { endpoints, teamCodeField } from "@flag-league/domain";
import { router } from "expo-router";
import { useRead, useWrite } from "@/api";
import { Button, EmptyState, Loaded, Page } from "@/components/ui";
import { useParam } from "@/lib/url-state";

const STANDINGS = {
  stranger: {
    icon: "team",
    text: "Ask its coach for a place. If you have played for them already, your games and awards come with you.",
  },
  pending: { icon: "clock", text: "You have asked to join. You get a notification when the coach answers." },
  rejected: { icon: "ban", text: "The coach said no. If that was a mistake, talk to them and ask again." },
  member: { icon: "done", text: "You are on the roster." },
} as const;

function LinkedTeam({ code }: { code: string }) {
  const linked = useRead(endpoints.linkedTeam, { query: { code } });
  const ask = useWrite(endpoints.askToJoinTeam);
  return (
    <Loaded query={linked}>
      {({ teamName, standing, teamId }) => (
        <EmptyState title={teamName} {...STANDINGS[standing]}>
          {(standing === "stranger" || standing === "rejected") && (
            <Button label="Ask to join" busy={ask.busy} onPress={() => ask.run({ body: { code } })} />
          )}
          {teamId && (
            <Button
              label="Open team"
              variant={standing === "member" ? "primary" : "quiet"}
              onPress={() => router.replace(`/teams/${teamId}`)}
            />
          )}
          {standing === "pending" && (
            <Button label="Go to Home" variant="quiet" onPress={() => router.dismissTo("/")} />
          )}
        </EmptyState>
      )}
    </Loaded>
  );
}

export function JoinTeamScreen() {
  const code = teamCodeField.safeParse(useParam("code")).data;
  return (
    <Page title="Join a team" narrow>
      {code ? (
        <LinkedTeam code={code} />
      ) : (
        <EmptyState icon="link" title="This link is not whole" text="Ask the coach to send it again." />
      )}
    </Page>
  );
}
