import { countOf, type MvpList as RankedList } from "@flag-league/domain";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Button, EmptyState, ListCard, Section } from "@/components/ui";
import { LIST_ORDER, tieNotesOf } from "../explain";
import type { SlotQuery } from "../hooks";
import { AwardCard } from "./AwardCard";
import { CandidateRow } from "./CandidateRow";
import { ListNotices } from "./ListNotices";

function LeftOut({
  seasonId,
  list: { holdersLeftOut, categoryLeftOut },
}: {
  seasonId: string;
  list: RankedList;
}) {
  if (holdersLeftOut + categoryLeftOut === 0) return null;
  const line = (count: number, why: string) =>
    count > 0 && (
      <AppText variant="caption" ink="muted">
        {`${countOf(count, "player is", "players are")} left out for ${why}.`}
      </AppText>
    );
  return (
    <View className="-my-2 flex-row items-center gap-1 pl-1">
      <View className="flex-1 gap-1">
        {line(holdersLeftOut, "already holding an award")}
        {line(categoryLeftOut, "being in another category")}
      </View>
      {holdersLeftOut > 0 && (
        <Button
          label="See history"
          variant="link"
          size="small"
          onPress={() => router.push(`/seasons/${seasonId}/awards?tab=history`)}
        />
      )}
    </View>
  );
}

type MvpListProps = {
  list: RankedList;
  slot: SlotQuery;
  /** None where the award cannot be given. */
  chosenId?: string;
  revocable: boolean;
  more: ReactNode;
  onChoose(userId: string): void;
};

export function MvpList({ list, slot, chosenId, revocable, more, onChoose }: MvpListProps) {
  const { candidates, award } = list;
  const [openId, setOpenId] = useState<string>();
  return (
    <>
      {award && <AwardCard award={award} revocable={revocable} />}
      <ListNotices seasonId={slot.seasonId} list={list} />
      <LeftOut seasonId={slot.seasonId} list={list} />
      {candidates.length === 0 ? (
        <EmptyState
          icon="award"
          title="No eligible players"
          text="A player is listed once they have been present in a final game, unless they hold an award."
        />
      ) : (
        <Section title={award ? "The other players" : "Eligible players"} note={LIST_ORDER}>
          <ListCard>
            {candidates.map((candidate, index) => (
              <CandidateRow
                key={candidate.userId}
                candidate={candidate}
                slot={slot}
                tieNotes={tieNotesOf(candidates, index)}
                isChosen={candidate.userId === chosenId}
                isOpen={candidate.userId === openId}
                onToggle={() => setOpenId(candidate.userId === openId ? undefined : candidate.userId)}
                onChoose={chosenId ? () => onChoose(candidate.userId) : undefined}
              />
            ))}
          </ListCard>
          {more}
        </Section>
      )}
    </>
  );
}
