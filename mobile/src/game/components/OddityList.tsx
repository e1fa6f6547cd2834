import { odditiesOf, type Oddity, type Sheet } from "@flag-league/domain";
import { AppText, Icon, ListCard, Notice, Touchable } from "@/components/ui";

/** What the referee sees before submitting, and the admin before confirming. Each leads to its fix. */
export function OddityList({ sheet, onFix }: { sheet: Sheet; onFix(oddity: Oddity): void }) {
  const oddities = odditiesOf(sheet);
  if (oddities.length === 0) return <Notice kind="good" text="Nothing looks odd." />;
  return (
    <ListCard>
      {oddities.map((oddity, place) => (
        <Touchable
          key={place}
          role="button"
          onPress={() => onFix(oddity)}
          className="min-h-12 flex-row items-center gap-2 px-3 py-2 active:bg-white/20"
        >
          <Icon name="alert" ink="gold" />
          <AppText className="flex-1">{oddity.text}</AppText>
          <Icon name="forward" size={16} ink="muted" />
        </Touchable>
      ))}
    </ListCard>
  );
}
