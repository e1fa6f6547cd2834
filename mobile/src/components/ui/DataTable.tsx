import { useWindowDimensions, View } from "react-native";
import { classes } from "@/lib/classes";
import { useTone } from "@/theme";
import { AppText } from "./AppText";
import { layOutTable, type Column } from "./DataTable.layout";
import { Touchable } from "./Touchable";

export type { Column };

type DataTableProps<Row> = {
  label: string;
  nameHeading: string;
  columns: Column<Row>[];
  keyOf(row: Row, index: number): string;
  nameOf(row: Row): string;
  detailOf?(row: Row): string | undefined;
  /** A line in gold, for an honour. */
  markOf?(row: Row): string | undefined;
  placeOf?(row: Row, index: number): string | number;
  onPress?(row: Row): void;
};

/** No figure wraps and no name is cut. Where they cannot share a line, each name goes above its figures. */
export function DataTable<Row>(props: { rows: readonly Row[] } & NoInfer<DataTableProps<Row>>) {
  const { label, nameHeading, rows, keyOf, nameOf, detailOf, markOf, placeOf, onPress } = props;
  const { card, line } = useTone();
  const { columns, stacked, placeStyle } = layOutTable(props, useWindowDimensions());
  const rowLayout = classes("flex-row items-center", stacked && "flex-wrap pb-2");
  const nameLayout = classes("flex-row items-center gap-2 py-1 pr-1", stacked ? "min-h-11" : "min-h-12");

  function nameCell(row: Row, index: number) {
    const [detail, mark] = [detailOf?.(row), markOf?.(row)];
    return (
      <>
        {placeOf && (
          <AppText variant="label" ink="muted" style={placeStyle}>
            {placeOf(row, index)}
          </AppText>
        )}
        {detail || mark ? (
          <View className="flex-1">
            <AppText variant="label">{nameOf(row)}</AppText>
            {detail ? (
              <AppText variant="caption" ink="muted">
                {detail}
              </AppText>
            ) : null}
            {mark ? (
              <AppText variant="caption" ink="gold">
                {mark}
              </AppText>
            ) : null}
          </View>
        ) : (
          <AppText variant="label" className="flex-1">
            {nameOf(row)}
          </AppText>
        )}
      </>
    );
  }

  return (
    <View role="table" aria-label={label} className={classes("rounded-card px-3 pb-1", card)}>
      <View role="row" className={classes(rowLayout, stacked ? "gap-y-1 pt-3" : "py-3")}>
        <AppText role="columnheader" variant="overline" ink="muted" className={stacked ? "w-full" : "flex-1"}>
          {nameHeading}
        </AppText>
        {columns.map(({ heading, spoken, style }) => (
          <AppText
            key={heading}
            role="columnheader"
            aria-label={spoken}
            variant="column"
            ink="muted"
            style={style}
          >
            {heading}
          </AppText>
        ))}
      </View>
      {rows.map((row, index) => (
        <View key={keyOf(row, index)} role="row" className={classes(rowLayout, "border-t", line)}>
          <View role="rowheader" className={classes(stacked ? "w-full" : "flex-1", !onPress && nameLayout)}>
            {onPress ? (
              <Touchable
                role="button"
                onPress={() => onPress(row)}
                className={`${nameLayout} active:opacity-60`}
              >
                {nameCell(row, index)}
              </Touchable>
            ) : (
              nameCell(row, index)
            )}
          </View>
          {columns.map(({ heading, deciding, cell, style }) => (
            <AppText
              key={heading}
              role="cell"
              variant={deciding ? "strong" : "body"}
              ink={deciding ? "gold" : "plain"}
              style={style}
            >
              {cell(row)}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}
