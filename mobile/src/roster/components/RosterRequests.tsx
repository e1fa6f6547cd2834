import {
  byNearestName,
  endpoints,
  type RosterRequest,
  type Team,
  type TeamPlayer,
} from "@flag-league/domain";
import { useState } from "react";
import { View } from "react-native";
import { useWrite } from "@/api";
import { AppText, BottomSheet, Button, ListCard, ListRow, Section, ShowMore } from "@/components/ui";
import { showShortDay } from "@/lib/dates";

type AnswerSheetProps = { team: Team; request: RosterRequest; onClose(): void };

function AnswerSheet({ team, request: { id, displayName }, onClose }: AnswerSheetProps) {
  const approve = useWrite(endpoints.answerRosterRequest, {
    done: `${displayName} is on the roster`,
    onDone: onClose,
  });
  const reject = useWrite(endpoints.answerRosterRequest, { done: "Request turned down", onDone: onClose });
  const approveAs = (listed?: TeamPlayer) =>
    approve.run({ params: { id }, body: { status: "approved", sameAs: listed?.userId } });
  const listed = [...team.roster, ...team.formerPlayers].filter(({ hasAccount }) => !hasAccount);

  return (
    <BottomSheet title={`${displayName} asks to join`} tone="light" onClose={onClose}>
      <AppText ink="muted">
        {listed.length > 0
          ? "If you have listed them already, pick that player. They keep the jersey, games and awards."
          : "As a player they can see the team and its leagues."}
      </AppText>
      {listed.length > 0 && (
        <ShowMore items={byNearestName(displayName, listed)} step={3} variant="link">
          {(shown) => (
            <ListCard>
              {shown.map((player) => (
                <ListRow
                  key={player.userId}
                  title={`This is ${player.displayName}, #${player.jersey}`}
                  detail={team.roster.includes(player) ? undefined : "Former player"}
                  onPress={() => approveAs(player)}
                />
              ))}
            </ListCard>
          )}
        </ShowMore>
      )}
      <View className="flex-row gap-2">
        <Button
          label="No"
          variant="danger"
          className="flex-1"
          busy={reject.busy}
          onPress={() => reject.run({ params: { id }, body: { status: "rejected" } })}
        />
        <Button
          label="New player"
          variant={listed.length > 0 ? "quiet" : "primary"}
          className="flex-1"
          busy={approve.busy}
          onPress={() => approveAs()}
        />
      </View>
    </BottomSheet>
  );
}

export function RosterRequests({ team }: { team: Team }) {
  const [opened, setOpened] = useState<RosterRequest>();
  return (
    <>
      {team.requests.length > 0 && (
        <Section title={`Asking to join · ${team.requests.length}`}>
          <ShowMore items={team.requests} step={5}>
            {(shown) => (
              <ListCard>
                {shown.map((request) => (
                  <ListRow
                    key={request.id}
                    icon="addPerson"
                    title={request.displayName}
                    detail={`Asked ${showShortDay(request.askedAt)}`}
                    onPress={() => setOpened(request)}
                  />
                ))}
              </ListCard>
            )}
          </ShowMore>
        </Section>
      )}
      {opened && <AnswerSheet team={team} request={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
