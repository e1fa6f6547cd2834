import { endpoints, type League, type Person } from "@flag-league/domain";
import { router } from "expo-router";
import { useState, type ComponentProps } from "react";
import { useActor, useRead, useWrite } from "@/api";
import {
  askFirst,
  Avatar,
  BottomSheet,
  Button,
  ListCard,
  ListRow,
  Loaded,
  Notice,
  Section,
  ShowMore,
} from "@/components/ui";

const rowOf = (person: Person, controls: Pick<ComponentProps<typeof ListRow>, "onPress" | "action">) => (
  <ListRow
    key={person.userId}
    leading={<Avatar name={person.displayName} photoUrl={person.photoUrl} />}
    title={person.displayName}
    {...controls}
  />
);

function MemberChoice({ leagueId, onChoose }: { leagueId: string; onChoose(member: Person): void }) {
  return (
    <Loaded query={useRead(endpoints.leagueMembers, { params: { id: leagueId } })}>
      {({ members }) => {
        const others = members.filter(({ isAdmin }) => !isAdmin);
        if (others.length === 0)
          return (
            <Notice text="Only a member with an account can become an admin: a referee, or a coach or player of an approved team." />
          );
        return (
          <ShowMore items={others}>
            {(shown) => (
              <ListCard>{shown.map((member) => rowOf(member, { onPress: () => onChoose(member) }))}</ListCard>
            )}
          </ShowMore>
        );
      }}
    </Loaded>
  );
}

function RemoveAdminButton({
  leagueId,
  admin: { userId, displayName },
}: {
  leagueId: string;
  admin: Person;
}) {
  const isSelf = useActor().userId === userId;
  const remove = useWrite(endpoints.removeAdmin, {
    done: isSelf ? "You are no longer an admin" : "Admin removed",
    onDone: () => isSelf && router.dismissTo("/"),
  });
  const ask = () =>
    askFirst({
      title: isSelf ? "Step down as an admin?" : `Remove ${displayName} as an admin?`,
      text: isSelf
        ? "You keep your other roles, and your open invites stop working. Only another admin can undo this."
        : "They keep their other roles, and their open invites stop working.",
      yes: isSelf ? "Step down" : "Remove admin",
      destructive: true,
      onYes: () => remove.run({ params: { id: leagueId, userId } }),
    });
  return (
    <Button
      label={`Remove ${displayName}`}
      icon="trash"
      size="round"
      variant="danger"
      busy={remove.busy}
      onPress={ask}
    />
  );
}

export function LeagueAdmins({ league: { id, admins } }: { league: League }) {
  const [isChoosing, setChoosing] = useState(false);
  const addAdmin = useWrite(endpoints.addAdmin, { done: "Admin added" });
  function askToAdd({ userId, displayName }: Person): void {
    setChoosing(false);
    askFirst({
      title: `Make ${displayName} an admin?`,
      text: "They can then do all that you can in this league, which includes removing you.",
      yes: "Make admin",
      onYes: () => addAdmin.run({ params: { id }, body: { userId } }),
    });
  }
  return (
    <Section title="Admins">
      <ListCard>
        {admins.map((admin) =>
          rowOf(admin, { action: admins.length > 1 && <RemoveAdminButton leagueId={id} admin={admin} /> }),
        )}
      </ListCard>
      <Button
        label="Add an admin"
        icon="add"
        variant="quiet"
        busy={addAdmin.busy}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <BottomSheet title="Choose a member" onClose={() => setChoosing(false)}>
          <MemberChoice leagueId={id} onChoose={askToAdd} />
        </BottomSheet>
      )}
    </Section>
  );
}
