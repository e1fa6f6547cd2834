import { endpoints } from "@flag-league/domain";
import { useApiForm, write } from "@/api";
import { AppText, FormCard, Loaded, Page, SubmitButton, TextField } from "@/components/ui";
import { toast } from "@/lib/toast";
import { goBack } from "@/lib/url-state";
import { useProfile } from "../hooks";

function EmailForm({ email }: { email: string }) {
  const form = useApiForm(endpoints.changeEmail.body, { email, password: "" }, async (body) => {
    await write(endpoints.changeEmail, { body });
    toast("good", "Email changed");
    goBack("/account");
  });
  return (
    <FormCard>
      <AppText ink="muted">
        You sign in with this address, and can accept only the invites made for it.
      </AppText>
      <TextField form={form} name="email" label="Email" kind="email" />
      <TextField form={form} name="password" label="Password" kind="password" />
      <SubmitButton form={form} label="Save email" />
    </FormCard>
  );
}

export function EmailScreen() {
  return (
    <Page title="Change email" narrow>
      <Loaded query={useProfile()} fresh>
        {({ email }) => <EmailForm email={email} />}
      </Loaded>
    </Page>
  );
}
