import { endpoints, type InviteStatus, type SentInvite } from "@flag-league/domain";
import { useState } from "react";
import { useRead } from "@/api";
import { Badge, Button, ListCard, ListRow, Loaded, ShowMore } from "@/components/ui";
import { showShortDay } from "@/lib/dates";
import { INVITE_WORDS, InviteSheet, type InviteScope } from "./InviteSheet";

const BADGES: Record<InviteStatus, string> = {
  open: "Invited",
  entering: "Accepted",
  accepted: "Accepted",
  declined: "Declined",
  withdrawn: "Withdrawn",
  expired: "Expired",
  lapsed: "Expired",
};

/** A roster's main action is Add players. */
const SECOND_PLACE = { variant: "quiet", size: "small" } as const;

const detailOf = ({ playerName, inviterName, status, expiresAt }: SentInvite): string =>
  [
    playerName && `For ${playerName}`,
    `By ${inviterName}`,
    status === "open" && `Expires ${showShortDay(expiresAt)}`,
  ]
    .filter(Boolean)
    .join(" · ");

/** The button that makes an invite, and the team's or season's invites that are still out. */
export function Invites(scope: InviteScope) {
  const { kind, scopeId } = scope;
  const sent = useRead(endpoints.sentInvites, { query: { kind, scopeId } });
  const [isMaking, setMaking] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = sent.data?.invites.find(({ id }) => id === openId);
  return (
    <>
      <Button
        label={INVITE_WORDS[kind].action}
        icon="add"
        {...(kind === "player" && SECOND_PLACE)}
        onPress={() => setMaking(true)}
      />
      <Loaded query={sent}>
        {({ invites }) =>
          invites.length > 0 && (
            <ShowMore items={invites}>
              {(shown) => (
                <ListCard>
                  {shown.map((invite) => (
                    <ListRow
                      key={invite.id}
                      title={invite.targetEmail}
                      detail={detailOf(invite)}
                      trailing={<Badge label={BADGES[invite.status]} />}
                      onPress={() => setOpenId(invite.id)}
                    />
                  ))}
                </ListCard>
              )}
            </ShowMore>
          )
        }
      </Loaded>
      {isMaking && <InviteSheet {...scope} onClose={() => setMaking(false)} />}
      {opened && <InviteSheet {...scope} invite={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
