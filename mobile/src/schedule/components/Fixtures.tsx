import { memo, useDeferredValue, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { FormCard } from "@/components/ui";
import { FixtureCard, FixtureHeadings, FixtureTableRow, type FixtureFieldsProps } from "./FixtureFields";
import { MoreGames } from "./MoreGames";

const NARROWEST_TABLE = 1024;
const AT_FIRST = { rows: 12, cards: 4 };

/** A tap redraws the editor, and a large day has two hundred pickers. Each reads its own value from the form. */
const looksTheSame = (a: FixtureFieldsProps, b: FixtureFieldsProps): boolean =>
  (["index", "game", "choices", "isOnDay"] as const).every((prop) => a[prop] === b[prop]) &&
  a.warnings.join() === b.warnings.join();

const Card = memo(FixtureCard, looksTheSame);
const TableRow = memo(FixtureTableRow, looksTheSame);

type FixturesProps = { rows: readonly (FixtureFieldsProps & { key: string })[]; isEdited: boolean };

/**
 * A row for each fixture in a wide window, and a card for each on a phone. A long day opens on its first few,
 * and shows them all once anything is edited, so that nothing changes out of sight.
 */
export function Fixtures({ rows, isEdited }: FixturesProps) {
  const isWide = useWindowDimensions().width >= NARROWEST_TABLE;
  const [showsAll, setShowsAll] = useState(false);
  if (isEdited && !showsAll) setShowsAll(true);
  const drawn = useDeferredValue(showsAll) ? rows : rows.slice(0, isWide ? AT_FIRST.rows : AT_FIRST.cards);
  return (
    <>
      {isWide && rows.length > 0 ? (
        <FormCard>
          <View className="gap-2">
            <FixtureHeadings />
            {drawn.map(({ key, ...row }) => (
              <TableRow key={key} {...row} />
            ))}
          </View>
        </FormCard>
      ) : (
        drawn.map(({ key, ...row }) => <Card key={key} {...row} />)
      )}
      <MoreGames games={drawn} total={rows.length} onPress={() => setShowsAll(true)} />
    </>
  );
}
