import { endpoints } from "@flag-league/domain";
import { useRef } from "react";
import { isTemporary, request, RequestError, useApiForm } from "@/api";
import { AppText, FormCard, Page, SubmitButton, TextField } from "@/components/ui";
import { toast } from "@/lib/toast";
import { goBack } from "@/lib/url-state";
import { PASSWORD_HINT } from "./CredentialsScreen";

/** A try that got no reply may have worked, which makes its new password the current one. */
function usePasswordChange() {
  const unanswered = useRef<string[]>([]);
  return async ({
    currentPassword: typed,
    newPassword,
  }: {
    currentPassword: string;
    newPassword: string;
  }) => {
    const possible = [...new Set([typed, ...unanswered.current])];
    for (const currentPassword of possible) {
      try {
        return await request(endpoints.changePassword, { body: { currentPassword, newPassword } });
      } catch (error) {
        if (isTemporary(error)) unanswered.current.unshift(newPassword);
        const isWrong = error instanceof RequestError && error.code === "wrong_password";
        if (!isWrong || currentPassword === possible.at(-1)) throw error;
      }
    }
  };
}

export function PasswordScreen() {
  const changePassword = usePasswordChange();
  const form = useApiForm(
    endpoints.changePassword.body,
    { currentPassword: "", newPassword: "" },
    async (body) => {
      await changePassword(body);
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
