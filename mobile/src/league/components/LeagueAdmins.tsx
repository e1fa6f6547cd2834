import { endpoints, type League, type Person } from "@flag-league/domain";
import { useState } from "react";
import { useRead, useWrite } from "@/api";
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

const rowOf = (person: Person, onPress?: () => void) => (
  <ListRow
    key={person.userId}
    leading={<Avatar name={person.displayName} photoUrl={person.photoUrl} />}
    title={person.displayName}
    onPress={onPress}
  />
);

function MemberChoice({ leagueId, onChoose }: { leagueId: string; onChoose(member: Person): void }) {
  return (
    <Loaded query={useRead(endpoints.leagueMembers, { params: { id: leagueId } })}>
      {({ members }) => {
        const others = members.filter(({ isAdmin }) => !isAdmin);
        if (others.length === 0)
          return (
            <Notice text="Only a member can become an admin: a referee, or a coach or player of an approved team." />
          );
        return (
          <ShowMore items={others}>
            {(shown) => <ListCard>{shown.map((member) => rowOf(member, () => onChoose(member)))}</ListCard>}
          </ShowMore>
        );
      }}
    </Loaded>
  );
}

export function LeagueAdmins({ league: { id, admins } }: { league: League }) {
  const [isChoosing, setChoosing] = useState(false);
  const addAdmin = useWrite(endpoints.addAdmin, { done: "Admin added" });
  function askToAdd({ userId, displayName }: Person): void {
    setChoosing(false);
    askFirst({
      title: `Make ${displayName} an admin?`,
      text: "They can then do all that you can in this league. It cannot be taken back.",
      yes: "Make admin",
      onYes: () => addAdmin.run({ params: { id }, body: { userId } }),
    });
  }
  return (
    <Section title="Admins">
      <ListCard>{admins.map((admin) => rowOf(admin))}</ListCard>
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
