import { endpoints, FORMER_PLAYER } from "@flag-league/domain";
import { dropSession, request, useApiForm } from "@/api";
import { AppText, FormCard, Page, SubmitButton, TextField } from "@/components/ui";
import { toast } from "@/lib/toast";
import { useRecorder } from "@/queue";
import { UnsentGames } from "@/sync";

export function EraseAccountScreen() {
  const { queue } = useRecorder();
  const form = useApiForm(endpoints.eraseAccount.body, { password: "" }, async (body) => {
    await request(endpoints.eraseAccount, { body });
    queue.gameIds().forEach(queue.forget);
    dropSession();
    toast("good", "Your account has been deleted");
  });
  return (
    <Page title="Delete account" narrow>
      <UnsentGames />
      <FormCard>
        <AppText variant="heading">This cannot be undone</AppText>
        <AppText ink="muted">
          Your email, password, photo and birth year are erased, and you leave every team. Plays that this
          phone has not sent will never be sent. Your stats and awards stay in their leagues under the name “
          {FORMER_PLAYER}”.
        </AppText>
        <TextField form={form} name="password" label="Password" kind="password" />
        <SubmitButton form={form} label="Delete my account" variant="danger" />
      </FormCard>
    </Page>
  );
}
