import {
  endpoints,
  INVITE_PHRASES,
  inviteCodeField,
  inviteStep,
  type Endpoints,
  type ReceivedInvite,
  type ReplyOf,
} from "@flag-league/domain";
import { router } from "expo-router";
import { View } from "react-native";
import { renewAccess, useApiForm, useRead, useWrite, write } from "@/api";
import {
  AppText,
  askFirst,
  Button,
  Crest,
  FormCard,
  Loaded,
  Notice,
  Page,
  SubmitButton,
} from "@/components/ui";
import { toast } from "@/lib/toast";
import { goBack, useParam } from "@/lib/url-state";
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

function AcceptForm() {
  const linkCode = useParam("code");
  const form = useApiForm(endpoints.redeemInvite.body, { code: linkCode ?? "" }, async (body) =>
    followInvite(await write(endpoints.redeemInvite, { body })),
  );
  return (
    <>
      {!linkCode && (
        <AppText ink="muted">
          The person who invited you has a code, as a link or a QR. It works only for your email address.
        </AppText>
      )}
      <CodeField form={form} name="code" label="Invite code" />
      <SubmitButton form={form} label="Accept invite" />
    </>
  );
}

function DeclineButton({ invite: { id, inviterName } }: { invite: ReceivedInvite }) {
  const decline = useWrite(endpoints.declineInvite, { done: "Invite declined", onDone: () => goBack() });
  const ask = () =>
    askFirst({
      title: "Decline this invite?",
      text: `Its code stops working, and ${inviterName} can see that you declined.`,
      yes: "Decline invite",
      destructive: true,
      onYes: () => decline.run({ params: { id } }),
    });
  return <Button label="Decline" variant="link" size="small" busy={decline.busy} onPress={ask} />;
}

function KnownInvite({ invite }: { invite: ReceivedInvite }) {
  const { kind, status, scopeName, inviterName, joinCode, teamName } = invite;
  return (
    <FormCard>
      <View className="flex-row items-center gap-3">
        <Crest name={scopeName} size={56} />
        <AppText variant="heading" className="flex-1">
          {`${inviterName} invited you to ${INVITE_PHRASES[kind]} ${scopeName}`}
        </AppText>
      </View>
      {status === "open" ? <AcceptForm /> : <Notice text={`${inviteStep(invite)}.`} />}
      {status === "entering" && (
        <Button
          label={teamName ? "Choose another team" : "Choose a team"}
          variant={teamName ? "quiet" : "primary"}
          onPress={() => router.replace(`/join?code=${joinCode}`)}
        />
      )}
      {status === "open" || status === "entering" ? (
        <DeclineButton invite={invite} />
      ) : (
        <Button label="Go to Home" variant="quiet" onPress={() => router.dismissTo("/")} />
      )}
    </FormCard>
  );
}

/** A mistyped address, on either side, is the usual cause. */
function UnknownInvite() {
  const address = useRead(endpoints.profile).data?.email ?? "your address";
  return (
    <FormCard>
      <Notice kind="warning" text={`This invite is not for ${address}, or it has been withdrawn.`}>
        <Button label="Change my email" variant="link" size="small" onPress={() => router.push("/email")} />
      </Notice>
      <AcceptForm />
    </FormCard>
  );
}

export function AcceptInviteScreen() {
  const query = { id: useParam("id"), code: inviteCodeField.safeParse(useParam("code")).data };
  const isNamed = Boolean(query.id ?? query.code);
  const found = useRead(endpoints.receivedInvite, { query }, { enabled: isNamed });
  return (
    <Page title="Accept an invite" narrow>
      {isNamed ? (
        <Loaded query={found}>
          {({ invite }) => (invite ? <KnownInvite invite={invite} /> : <UnknownInvite />)}
        </Loaded>
      ) : (
        <FormCard>
          <AcceptForm />
        </FormCard>
      )}
    </Page>
  );
}
