import {
  endpoints,
  INVITE_DAYS,
  INVITE_PHRASES,
  inviteLink,
  type InviteKind,
  type Person,
  type SentInvite,
} from "@flag-league/domain";
import { useState } from "react";
import { useApiForm, useWrite, write } from "@/api";
import { AppText, BottomSheet, Button, CodeCard, SubmitButton, TextField } from "@/components/ui";
import { useCreationId } from "@/lib/new-id";
import { SERVER_ORIGIN } from "@/lib/server-origin";

export type InviteScope = { kind: InviteKind; scopeId: string; scopeName: string };

export const INVITE_WORDS: Record<InviteKind, { action: string; field: string }> = {
  player: { action: "Invite a player", field: "Player’s email" },
  referee: { action: "Invite a referee", field: "Referee’s email" },
  team: { action: "Invite a team", field: "Coach’s email" },
};

const address = endpoints.sendInvite.body.pick({ targetEmail: true });

type NewInviteProps = InviteScope & { sameAs?: Pick<Person, "userId" | "displayName"> };

function NewInvite({ kind, scopeId, sameAs, onMade }: NewInviteProps & { onMade(invite: SentInvite): void }) {
  const id = useCreationId();
  const form = useApiForm(address, { targetEmail: "" }, async ({ targetEmail }) =>
    onMade(
      await write(endpoints.sendInvite, { body: { id, kind, scopeId, targetEmail, sameAs: sameAs?.userId } }),
    ),
  );
  return (
    <>
      {sameAs && (
        <AppText ink="muted">{`Whoever accepts takes over the jersey, games and awards of ${sameAs.displayName}.`}</AppText>
      )}
      <TextField
        form={form}
        name="targetEmail"
        label={INVITE_WORDS[kind].field}
        kind="email"
        autoFocus
        hint="You get a link and a QR code to share with them yourself."
      />
      <SubmitButton form={form} label="Make invite" />
    </>
  );
}

function explain({ status, targetEmail }: SentInvite): string {
  if (status === "open")
    return `Share this with ${targetEmail}. It works once, for that address, within ${INVITE_DAYS} days.`;
  if (status === "entering")
    return `${targetEmail} has accepted. Their team shows here once it has asked to join.`;
  if (status === "expired") return `The invite for ${targetEmail} has expired.`;
  return `The invite for ${targetEmail} was ${status}.`;
}

function ShareInvite({
  invite,
  scopeName,
  onClose,
}: {
  invite: SentInvite;
  scopeName: string;
  onClose(): void;
}) {
  const withdraw = useWrite(endpoints.withdrawInvite, { done: "Invite withdrawn", onDone: onClose });
  const { id, kind, code, targetEmail, status } = invite;
  const link = inviteLink(SERVER_ORIGIN, code);
  const message = `You are invited to ${INVITE_PHRASES[kind]} ${scopeName}. Sign up or sign in as ${targetEmail}:`;
  return (
    <>
      <AppText ink="muted">{explain(invite)}</AppText>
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

/** Shows an invite to share, after making one if none is given. */
export function InviteSheet({
  invite,
  onClose,
  ...scope
}: NewInviteProps & { invite?: SentInvite; onClose(): void }) {
  const [made, setMade] = useState<SentInvite>();
  const shown = invite ?? made;
  return (
    <BottomSheet
      title={shown ? "Share the invite" : INVITE_WORDS[scope.kind].action}
      tone={shown ? "dark" : "light"}
      onClose={onClose}
    >
      {shown ? (
        <ShareInvite invite={shown} scopeName={scope.scopeName} onClose={onClose} />
      ) : (
        <NewInvite {...scope} onMade={setMade} />
      )}
    </BottomSheet>
  );
}
