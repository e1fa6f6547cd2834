import { endpoints, type Endpoints, type ReplyOf } from "@flag-league/domain";
import { router } from "expo-router";
import { renewAccess, useApiForm, write } from "@/api";
import { AppText, FormCard, Page, SubmitButton } from "@/components/ui";
import { toast } from "@/lib/toast";
import { useParam } from "@/lib/url-state";
import { CodeField } from "./CodeField";

async function followInvite({
  kind,
  scopeId,
  scopeName,
  joinCode,
}: ReplyOf<Endpoints["redeemInvite"]>): Promise<void> {
  if (kind === "team") return router.replace(`/join?code=${joinCode}`);
  // The new role's tab has to be there first.
  await renewAccess();
  toast("good", `You have joined ${scopeName}`);
  if (kind === "player") router.replace(`/teams/${scopeId}`);
  else router.dismissTo("/referee");
}

export function AcceptInviteScreen() {
  const form = useApiForm(endpoints.redeemInvite.body, { code: useParam("code") ?? "" }, async (body) =>
    followInvite(await write(endpoints.redeemInvite, { body })),
  );
  return (
    <Page title="Accept an invite" narrow>
      <FormCard>
        <AppText ink="muted">
          The person who invited you has a code, as a link or a QR. It works only for your email address.
        </AppText>
        <CodeField form={form} name="code" label="Invite code" />
        <SubmitButton form={form} label="Accept invite" />
      </FormCard>
    </Page>
  );
}
