import {
  endpoints,
  INVITE_DAYS,
  INVITE_PHRASES,
  inviteLink,
  type InviteKind,
  type SentInvite,
} from "@flag-league/domain";
import { useState } from "react";
import { useApiForm, useRead, useWrite, write } from "@/api";
import {
  AppText,
  Badge,
  BottomSheet,
  Button,
  CodeCard,
  ListCard,
  ListRow,
  Loaded,
  SubmitButton,
  TextField,
} from "@/components/ui";
import { showShortDay } from "@/lib/dates";
import { useCreationId } from "@/lib/new-id";
import { SERVER_ORIGIN } from "@/lib/server-origin";

type Scope = { kind: InviteKind; scopeId: string; scopeName: string };

const WORDS: Record<InviteKind, { action: string; field: string }> = {
  player: { action: "Invite a player", field: "Player’s email" },
  referee: { action: "Invite a referee", field: "Referee’s email" },
  team: { action: "Invite a team", field: "Coach’s email" },
};

const address = endpoints.sendInvite.body.pick({ targetEmail: true });

function NewInvite({ kind, scopeId, onMade }: Scope & { onMade(invite: SentInvite): void }) {
  const id = useCreationId();
  const form = useApiForm(address, { targetEmail: "" }, async ({ targetEmail }) =>
    onMade(await write(endpoints.sendInvite, { body: { id, kind, scopeId, targetEmail } })),
  );
  return (
    <>
      <TextField
        form={form}
        name="targetEmail"
        label={WORDS[kind].field}
        kind="email"
        autoFocus
        hint="You get a link and a QR code to share with them yourself."
      />
      <SubmitButton form={form} label="Make invite" />
    </>
  );
}

function ShareInvite({
  invite,
  scopeName,
  onWithdrawn,
}: {
  invite: SentInvite;
  scopeName: string;
  onWithdrawn(): void;
}) {
  const withdraw = useWrite(endpoints.withdrawInvite, { done: "Invite withdrawn", onDone: onWithdrawn });
  const { id, kind, code, targetEmail, status } = invite;
  const link = inviteLink(SERVER_ORIGIN, code);
  const message = `You are invited to ${INVITE_PHRASES[kind]} ${scopeName}. Sign up or sign in as ${targetEmail}:`;
  return (
    <>
      <AppText ink="muted">
        {status === "expired"
          ? `The invite for ${targetEmail} has expired. Withdraw it and make a new one.`
          : `Share this with ${targetEmail}. It works once, for that address, within ${INVITE_DAYS} days.`}
      </AppText>
      {status === "open" && (
        <CodeCard label="Invite code" code={code} qrText={link} link={link} message={message} />
      )}
      <Button
        label="Withdraw invite"
        variant="danger"
        size="small"
        busy={withdraw.busy}
        onPress={() => withdraw.run({ params: { id } })}
      />
    </>
  );
}

/** The button that makes an invite, and the user's invites that are still out. */
export function Invites(scope: Scope) {
  const { kind, scopeId, scopeName } = scope;
  const sent = useRead(endpoints.sentInvites, { query: { kind, scopeId } });
  const [open, setOpen] = useState<"new" | SentInvite>();
  const close = () => setOpen(undefined);
  return (
    <>
      <Button label={WORDS[kind].action} icon="add" onPress={() => setOpen("new")} />
      <Loaded query={sent}>
        {({ invites }) =>
          invites.length > 0 && (
            <ListCard>
              {invites.map((invite) => (
                <ListRow
                  key={invite.id}
                  title={invite.targetEmail}
                  detail={`${invite.status === "open" ? "Expires" : "Expired"} ${showShortDay(invite.expiresAt)}`}
                  trailing={<Badge label={invite.status === "open" ? "Invited" : "Expired"} />}
                  onPress={() => setOpen(invite)}
                />
              ))}
            </ListCard>
          )
        }
      </Loaded>
      {open && (
        <BottomSheet
          title={open === "new" ? WORDS[kind].action : "Share the invite"}
          tone={open === "new" ? "light" : "dark"}
          onClose={close}
        >
          {open === "new" ? (
            <NewInvite {...scope} onMade={setOpen} />
          ) : (
            <ShareInvite invite={open} scopeName={scopeName} onWithdrawn={close} />
          )}
        </BottomSheet>
      )}
    </>
  );
}
