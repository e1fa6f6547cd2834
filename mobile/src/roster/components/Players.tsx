import { endpoints, LIMITS, type Team, type TeamPlayer } from "@flag-league/domain";
import { router } from "expo-router";
import { View } from "react-native";
import { useActor, useWrite } from "@/api";
import { AppText, Avatar, Button, EmptyState, ListCard, ListRow, Section } from "@/components/ui";
import { Invites } from "@/invite";
import { TeamLink } from "./TeamLink";

type PlayersProps = { team: Team; seasonId?: string; isCoach: boolean; onEdit(player: TeamPlayer): void };

function PlayerRow({ team, seasonId, isCoach, onEdit, player }: PlayersProps & { player: TeamPlayer }) {
  const { userId, displayName, photoUrl, jersey, hasAccount } = player;
  const isListedHere = team.mayList && !hasAccount;
  return (
    <ListRow
      leading={<Avatar name={displayName} photoUrl={photoUrl} />}
      title={displayName}
      detail={isListedHere ? "No account" : undefined}
      trailing={
        <AppText variant="strong" ink="gold">
          #{jersey}
        </AppText>
      }
      onPress={() => router.push(`/players/${userId}?seasonId=${seasonId ?? ""}`)}
      action={
        (isCoach || isListedHere) && (
          <Button
            label={`Edit ${displayName}`}
            icon="edit"
            size="round"
            variant="quiet"
            onPress={() => onEdit(player)}
          />
        )
      }
    />
  );
}

export function Players(props: PlayersProps) {
  const { team, isCoach } = props;
  const { id, name, roster, rosterMax, mayList } = team;
  const { userId: ownId } = useActor();
  const joinRoster = useWrite(endpoints.joinOwnRoster);
  const size = rosterMax < LIMITS.rosterSize ? `${roster.length} of ${rosterMax}` : roster.length;

  return (
    <Section title={`Players · ${size}`}>
      {mayList && (
        <View className="flex-row gap-2">
          <Button
            label="Add players"
            icon="addPerson"
            size="small"
            className="flex-1"
            onPress={() => router.push(`/teams/${id}/add-players`)}
          />
          {isCoach && <TeamLink team={team} />}
        </View>
      )}
      {roster.length === 0 ? (
        <EmptyState
          icon="people"
          title="No players yet"
          text={
            mayList
              ? "Type or paste your roster. Nobody needs an account to play."
              : "The coach has not added anyone."
          }
        />
      ) : (
        <ListCard>
          {roster.map((player) => (
            <PlayerRow key={player.userId} {...props} player={player} />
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
  );
}
