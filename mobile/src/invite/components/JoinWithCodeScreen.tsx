import {
  endpoints,
  inviteCodeField,
  inviteStep,
  teamCodeField,
  type ReceivedInvite,
  type TeamSummary,
} from "@flag-league/domain";
import { router } from "expo-router";
import { useActor, useApiForm, useRead, write } from "@/api";
import { AppText, FormCard, Loaded, Notice, Page, SelectField, SubmitButton } from "@/components/ui";
import { useCreationId } from "@/lib/new-id";
import { toast } from "@/lib/toast";
import { useParam } from "@/lib/url-state";
import { CodeField } from "./CodeField";

function JoinForm({ teams, invites }: { teams: TeamSummary[]; invites: ReceivedInvite[] }) {
  const id = useCreationId();
  const chosenTeam = useParam("team") ?? (teams.length === 1 ? teams[0]?.id : undefined);
  const defaults = { joinCode: useParam("code") ?? "", teamId: chosenTeam ?? "" };
  const registration = useApiForm(endpoints.registerTeam.body, defaults, async (body) => {
    const { joinCode, teamId } = body;
    const early = invites.find((invite) => invite.beforeRegistration && invite.joinCode === joinCode);
    if (early) {
      const invite = await write(endpoints.enterInvitedTeam, { params: { id: early.id }, body: { teamId } });
      toast(
        "good",
        invite.status === "entering" ? inviteStep(invite) : `Request sent to ${invite.scopeName}`,
      );
    } else {
      const { leagueName } = await write(endpoints.registerTeam, { body: { ...body, id } });
      toast("good", `Request sent to ${leagueName}`);
    }
    router.dismissTo(`/teams/${teamId}`);
  });

  // People do not know which kind of code they hold, so any is taken here.
  function submit(): void {
    const typed = registration.getValues("joinCode");
    const inviteCode = inviteCodeField.safeParse(typed).data;
    const teamCode = teamCodeField.safeParse(typed).data;
    const joinCode = endpoints.registerTeam.body.shape.joinCode.safeParse(typed).data;
    if (inviteCode) router.replace(`/invite?code=${inviteCode}`);
    else if (teamCode) router.replace(`/join-team?code=${teamCode}`);
    else if (joinCode && teams.length === 0) router.replace(`/teams/new?code=${joinCode}`);
    else registration.submit();
  }
  const form = { ...registration, submit };

  return (
    <FormCard>
      <AppText ink="muted">
        Enter a league’s 6-character code to ask for a place for your team, or the code of an invite or a
        team’s link.
      </AppText>
      <CodeField form={form} name="joinCode" label="Code" />
      {teams.length > 0 ? (
        <SelectField
          form={form}
          name="teamId"
          label="Team"
          options={teams.map((team) => ({ value: team.id, label: team.name }))}
        />
      ) : (
        <Notice text="You coach no team yet. With a league’s code, you will create one next." />
      )}
      <SubmitButton form={form} label={teams.length > 0 ? "Ask to join" : "Continue"} />
    </FormCard>
  );
}

export function JoinWithCodeScreen() {
  const { coach } = useActor().roles;
  return (
    <Page title="Join with a code" narrow>
      <Loaded query={useRead(endpoints.home)} fresh>
        {({ teams, invites }) => (
          <JoinForm invites={invites} teams={teams.filter(({ id }) => coach.includes(id))} />
        )}
      </Loaded>
    </Page>
  );
}
