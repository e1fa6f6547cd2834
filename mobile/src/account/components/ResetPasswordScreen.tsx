import { endpoints } from "@flag-league/domain";
import { router } from "expo-router";
import { keepSession, request, useApiForm } from "@/api";
import { Button, SubmitButton, TextField } from "@/components/ui";
import { useCreationId } from "@/lib/new-id";
import { useParam } from "@/lib/url-state";
import { PASSWORD_HINT } from "./CredentialsScreen";
import { EntryFrame } from "./EntryFrame";

const newPassword = endpoints.resetPassword.body.pick({ password: true });

export function ResetPasswordScreen() {
  const token = useParam("token") ?? "missing";
  const retryKey = useCreationId();
  const form = useApiForm(newPassword, { password: "" }, async ({ password }) => {
    keepSession(await request(endpoints.resetPassword, { body: { token, password, retryKey } }));
    router.replace("/");
  });
  return (
    <EntryFrame
      title="Choose a new password"
      text="This signs you in here, and out everywhere else."
      below={<Button label="Back to sign in" variant="quiet" onPress={() => router.replace("/sign-in")} />}
    >
      <TextField form={form} name="password" label="New password" kind="newPassword" hint={PASSWORD_HINT} />
      <SubmitButton form={form} label="Save password" />
    </EntryFrame>
  );
}
