import { endpoints } from "@flag-league/domain";
import { router } from "expo-router";
import { useApiForm, write } from "@/api";
import { AppText, FormCard, Page, SubmitButton, TextField } from "@/components/ui";
import { useCreationId } from "@/lib/new-id";
import { useParam } from "@/lib/url-state";

export function NewTeamScreen() {
  const id = useCreationId();
  const joinCode = useParam("code");
  const form = useApiForm(endpoints.createTeam.body, { name: "" }, async ({ name }) => {
    await write(endpoints.createTeam, { body: { id, name } });
    router.replace(joinCode ? { pathname: "/join", params: { code: joinCode, team: id } } : `/teams/${id}`);
  });
  return (
    <Page title="Create a team" narrow>
      <FormCard>
        <AppText ink="muted">You become its coach, and can then add players and join a league.</AppText>
        <TextField form={form} name="name" label="Team name" />
        <SubmitButton form={form} label="Create team" />
      </FormCard>
    </Page>
  );
}
