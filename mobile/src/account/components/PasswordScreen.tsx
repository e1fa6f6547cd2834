import { endpoints } from "@flag-league/domain";
import { request, useApiForm } from "@/api";
import { AppText, FormCard, Page, SubmitButton, TextField } from "@/components/ui";
import { toast } from "@/lib/toast";
import { goBack } from "@/lib/url-state";
import { PASSWORD_HINT } from "./CredentialsScreen";

export function PasswordScreen() {
  const form = useApiForm(
    endpoints.changePassword.body,
    { currentPassword: "", newPassword: "" },
    async (body) => {
      await request(endpoints.changePassword, { body });
      toast("good", "Password changed");
      goBack("/account");
    },
  );
  return (
    <Page title="Change password" narrow>
      <FormCard>
        <AppText ink="muted">You stay signed in here, and are signed out on every other device.</AppText>
        <TextField form={form} name="currentPassword" label="Current password" kind="password" />
        <TextField
          form={form}
          name="newPassword"
          label="New password"
          kind="newPassword"
          hint={PASSWORD_HINT}
        />
        <SubmitButton form={form} label="Save password" />
      </FormCard>
    </Page>
  );
}
