import { endpoints, LIMITS, type Team } from "@flag-league/domain";
import { router } from "expo-router";
import { useState } from "react";
import { useActor, useWrite } from "@/api";
import { AppText, Avatar, Button, EmptyState, ListCard, ListRow, Section } from "@/components/ui";
import { Invites } from "@/invite";
import { PlayerSheet, usePlayerControls } from "./PlayerSheet";
import { TeamLeagues } from "./TeamLeagues";

export function RosterTab({ team, isCoach }: { team: Team; isCoach: boolean }) {
  const { userId: ownId } = useActor();
  const controls = usePlayerControls(team);
  const joinRoster = useWrite(endpoints.joinOwnRoster);
  const [editedId, setEditedId] = useState<string>();
  const { id, name, roster, rosterMax, coaches } = team;
  const edited = roster.find(({ userId }) => userId === editedId);
  const size = rosterMax < LIMITS.rosterSize ? `${roster.length} of ${rosterMax}` : roster.length;

  return (
    <>
      {isCoach && <TeamLeagues team={team} />}
      <Section
        title={`Players · ${size}`}
        note={
          coaches.length > 0
            ? `Coached by ${coaches.map(({ displayName }) => displayName).join(", ")}`
            : undefined
        }
      >
        {roster.length === 0 ? (
          <EmptyState
            icon="people"
            title="No players yet"
            text={isCoach ? "Invite each player by their email address." : "The coach has not added anyone."}
          />
        ) : (
          <ListCard>
            {roster.map(({ userId, displayName, photoUrl, jersey }) => (
              <ListRow
                key={userId}
                leading={<Avatar name={displayName} photoUrl={photoUrl} />}
                title={displayName}
                trailing={
                  <AppText variant="strong" ink="gold">
                    #{jersey}
                  </AppText>
                }
                onPress={() => router.push(`/players/${userId}`)}
                action={
                  isCoach && (
                    <Button
                      label={`Edit ${displayName}`}
                      icon="edit"
                      size="round"
                      variant="quiet"
                      onPress={() => setEditedId(userId)}
                    />
                  )
                }
              />
            ))}
          </ListCard>
        )}
        {isCoach && <Invites kind="player" scopeId={id} scopeName={name} />}
        {isCoach && !roster.some(({ userId }) => userId === ownId) && (
          <Button
            label="Add myself as a player"
            variant="quiet"
            size="small"
            busy={joinRoster.busy}
            onPress={() => joinRoster.run({ params: { id } })}
          />
        )}
      </Section>
      {edited && (
        <PlayerSheet team={team} player={edited} controls={controls} onClose={() => setEditedId(undefined)} />
      )}
    </>
  );
}
