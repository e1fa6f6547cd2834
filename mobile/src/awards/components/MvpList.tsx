import { countOf, fixtureTitle, type GameSummary, type Endpoints, type ReplyOf } from "@flag-league/domain";
import { router } from "expo-router";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { AppText, Button, EmptyState, Icon, ListCard, Notice, Section, ShowMore } from "@/components/ui";
import { STATE_LABELS } from "@/game";
import { describeLeftOut, tieNotesOf } from "../explain";
import type { SlotQuery } from "../hooks";
import { AwardCard } from "./AwardCard";
import { CandidateRow } from "./CandidateRow";

type MvpListProps = {
  list: ReplyOf<Endpoints["candidates"]>;
  slot: SlotQuery;
  chosenId?: string;
  revocable: boolean;
  onChoose(userId: string): void;
};

const ORDER = "Ordered by rating, then games present, then the earlier first play. Only final games count.";

function UnsettledGames({ games }: { games: GameSummary[] }) {
  return (
    <Notice
      kind="warning"
      text={`Provisional: ${countOf(games.length, "game is", "games are")} not settled.`}
    >
      <View className="-mb-2 -mt-1">
        <ShowMore items={games} step={2} variant="link">
          {(shown) =>
            shown.map((game) => (
              <Pressable
                key={game.id}
                role="button"
                onPress={() => router.push(`/games/${game.id}`)}
                className="min-h-11 flex-row items-center gap-2 border-t border-white/10 active:opacity-60"
              >
                <AppText variant="label" numberOfLines={2} className="flex-1">
                  {fixtureTitle(game)}
                </AppText>
                <AppText variant="caption" ink="muted">
                  {STATE_LABELS[game.state]}
                </AppText>
                <Icon name="forward" size={16} ink="muted" />
              </Pressable>
            ))
          }
        </ShowMore>
      </View>
    </Notice>
  );
}

export function MvpList({ list, slot, chosenId, revocable, onChoose }: MvpListProps) {
  const { candidates, unsettledGames, holdersLeftOut, award } = list;
  const [openId, setOpenId] = useState<string>();
  return (
    <>
      {award && <AwardCard award={award} revocable={revocable} />}
      {unsettledGames.length > 0 && <UnsettledGames games={unsettledGames} />}
      {holdersLeftOut > 0 && (
        <View className="-my-3 flex-row items-center gap-1 pl-1">
          <AppText variant="caption" ink="muted" className="flex-1">
            {describeLeftOut(holdersLeftOut)}
          </AppText>
          <Button
            label="See history"
            variant="link"
            size="small"
            onPress={() => router.push(`/seasons/${slot.seasonId}/awards?tab=history`)}
          />
        </View>
      )}
      {candidates.length === 0 ? (
        <EmptyState
          icon="award"
          title="No eligible players"
          text="A player is listed once they have been present in a final game, unless they hold an award."
        />
      ) : (
        <Section title={award ? "The other players" : "Eligible players"} note={ORDER}>
          <ShowMore items={candidates}>
            {(shown) => (
              <ListCard>
                {shown.map((candidate, index) => (
                  <CandidateRow
                    key={candidate.userId}
                    candidate={candidate}
                    slot={slot}
                    tieNotes={tieNotesOf(candidates, index)}
                    isChosen={candidate.userId === chosenId}
                    isOpen={candidate.userId === openId}
                    onPress={() => {
                      setOpenId(candidate.userId === openId ? undefined : candidate.userId);
                      onChoose(candidate.userId);
                    }}
                  />
                ))}
              </ListCard>
            )}
          </ShowMore>
        </Section>
      )}
    </>
  );
}
