import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import { FormCard } from "@/components/ui";
import { useTopRowsFirst } from "../hooks";
import { FixtureCard, FixtureHeadings, FixtureTableRow, type FixtureFieldsProps } from "./FixtureFields";

const NARROWEST_TABLE = 1024;

/** A tap redraws the editor, and a large day has two hundred pickers. Each reads its own value from the form. */
const looksTheSame = (a: FixtureFieldsProps, b: FixtureFieldsProps): boolean =>
  (["index", "game", "choices", "isOnDay"] as const).every((prop) => a[prop] === b[prop]) &&
  a.warnings.join() === b.warnings.join();

const Card = memo(FixtureCard, looksTheSame);
const TableRow = memo(FixtureTableRow, looksTheSame);

/** A row for each fixture in a wide window, and a card for each on a phone. */
export function Fixtures({ rows }: { rows: readonly (FixtureFieldsProps & { key: string })[] }) {
  const isWide = useWindowDimensions().width >= NARROWEST_TABLE;
  const drawn = useTopRowsFirst(rows, isWide ? 8 : 2);
  if (!isWide || rows.length === 0) return drawn.map(({ key, ...row }) => <Card key={key} {...row} />);
  return (
    <FormCard>
      <View className="gap-2">
        <FixtureHeadings />
        {drawn.map(({ key, ...row }) => (
          <TableRow key={key} {...row} />
        ))}
      </View>
    </FormCard>
  );
}
