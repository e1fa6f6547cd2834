import { awardTitle, endpoints, explainRating, type Candidate } from "@flag-league/domain";
import { RequestError, useWrite } from "@/api";
import { AppText, BottomSheet, Button, ListCard, ListRow, Loaded, Notice, Section } from "@/components/ui";
import { useCreationId } from "@/lib/new-id";
import { useAwardCost, type SlotQuery } from "../hooks";

type ConfirmAwardSheetProps = {
  slot: SlotQuery;
  title: string;
  /** As the admin saw it. If the rating has changed since, the server refuses. */
  candidate: Candidate;
  onClose(refusal?: string): void;
};

export function ConfirmAwardSheet({ slot, title, candidate, onClose }: ConfirmAwardSheetProps) {
  const { userId, displayName, rating, rank } = candidate;
  const id = useCreationId();
  const cost = useAwardCost(slot, userId);
  const give = useWrite(endpoints.giveAward, {
    onDone: () => onClose(),
    onFailure(error) {
      const isRule = error instanceof RequestError && error.status === 409;
      if (isRule) onClose(error.message);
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
        {rank > 1 && `\nThis player is ranked ${rank}, not top of the list.`}
      </AppText>
      <Notice
        kind="warning"
        text={`${displayName} can win nothing else this season${slot.matchDayId ? ", not even season MVP" : ""}.`}
      />
      <Loaded query={cost} fresh>
        {({ places }) => (
          <>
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
              onPress={() => give.run({ body: { id, ...slot, userId, rating } })}
            />
          </>
        )}
      </Loaded>
    </BottomSheet>
  );
}
