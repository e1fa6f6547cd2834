import { awardTitle, endpoints, explainRating, inSentence, type Candidate } from "@flag-league/domain";
import { RequestError, useWrite } from "@/api";
import { AppText, BottomSheet, Button, ListCard, ListRow, Loaded, Notice, Section } from "@/components/ui";
import { useCreationId } from "@/lib/new-id";
import { useAwardCost, type SlotQuery } from "../hooks";

type ConfirmAwardSheetProps = {
  slot: SlotQuery;
  title: string;
  /** Both as the admin saw them. If the rating or the leader has changed since, the server refuses. */
  candidate: Candidate;
  leader: Candidate;
  onClose(refusal?: string): void;
};

export function ConfirmAwardSheet({ slot, title, candidate, leader, onClose }: ConfirmAwardSheetProps) {
  const { userId, displayName, rating, rank } = candidate;
  const id = useCreationId();
  const cost = useAwardCost(slot, userId);
  const give = useWrite(endpoints.giveAward, {
    onDone: () => onClose(),
    onFailure(error) {
      const isRule = error instanceof RequestError && error.status === 409;
      // The list itself says that games are unsettled, and only for as long as they are.
      if (isRule) onClose(error.code === "games_unsettled" ? undefined : error.message);
      return isRule;
    },
  });

  return (
    <BottomSheet title={title} onClose={() => onClose()}>
      <AppText variant="heading" ink="gold">
        {displayName}
      </AppText>
      <AppText ink="muted">
        {explainRating(candidate)}
        {rank > 1 &&
          `\nThis player is ranked ${rank}, not top of the list. Every member will see that ${leader.displayName} was passed over.`}
      </AppText>
      <Notice
        kind="warning"
        text={`${displayName} can win nothing else this season${slot.matchDayId ? ", not even season MVP" : ""}.`}
      />
      <Loaded query={cost} fresh>
        {({ places, namesakes }) => (
          <>
            {namesakes.map((holder) => (
              <Notice
                key={holder.userId}
                kind="problem"
                text={`Another ${holder.displayName} is already the ${inSentence(awardTitle(holder.category, holder.matchDayNumber))}. If they are one person, choose someone else.`}
              />
            ))}
            {places.length > 0 && (
              <Section title="Places this gives up">
                <ListCard>
                  {places.map((place) => {
                    const list = awardTitle(place.category, place.matchDayNumber);
                    const standing = (
                      <AppText variant="strong" ink="gold">{`${place.rank} of ${place.listed}`}</AppText>
                    );
                    return <ListRow key={list} title={list} trailing={standing} />;
                  })}
                </ListCard>
              </Section>
            )}
            <Button
              label="Give the award"
              variant="gold"
              busy={give.busy}
              onPress={() => give.run({ body: { id, ...slot, userId, rating, leaderId: leader.userId } })}
            />
          </>
        )}
      </Loaded>
    </BottomSheet>
  );
}
