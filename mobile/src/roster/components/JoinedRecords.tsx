import { shirtAndName, type JoinedRecord } from "@flag-league/domain";
import { Button, ListCard, ListRow, Section, ShowMore } from "@/components/ui";
import { gameAndDay } from "./WalkOns";

export function JoinedRecords({
  joins,
  onUndo,
}: {
  joins: JoinedRecord[];
  onUndo(join: JoinedRecord): void;
}) {
  if (joins.length === 0) return null;
  return (
    <Section title="Same person">
      <ShowMore items={joins} step={3}>
        {(shown) => (
          <ListCard>
            {shown.map((join) => (
              <ListRow
                key={join.userId}
                title={`${shirtAndName(join)} is ${join.sameAs.displayName}`}
                detail={join.game ? `Walk-on in ${gameAndDay(join.game)}` : "Was listed with no account"}
                action={
                  <Button
                    label="Undo"
                    aria-label={`Undo ${shirtAndName(join)}`}
                    size="small"
                    variant="quiet"
                    onPress={() => onUndo(join)}
                  />
                }
              />
            ))}
          </ListCard>
        )}
      </ShowMore>
    </Section>
  );
}
