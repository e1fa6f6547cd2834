import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { classes } from "@/lib/classes";
import { useTone } from "@/theme";
import { AppText, EVEN_DIGITS } from "./AppText";

export type Column<Row> = {
  heading: string;
  /** What a screen reader says for a short heading. */
  spoken?: string;
  width?: number;
  /** The column that decides the order. */
  deciding?: boolean;
  /** Left out on a phone. */
  wideOnly?: boolean;
  cell(row: Row): string | number;
};

type DataTableProps<Row> = {
  label: string;
  nameHeading: string;
  columns: Column<NoInfer<Row>>[];
  rows: readonly Row[];
  keyOf(row: Row): string;
  nameOf(row: Row): string;
  detailOf?(row: Row): string | undefined;
  leadingOf?(row: Row, index: number): ReactNode;
  onPress?(row: Row): void;
};

export function DataTable<Row>({
  label,
  nameHeading,
  columns,
  rows,
  keyOf,
  nameOf,
  detailOf,
  leadingOf,
  onPress,
}: DataTableProps<Row>) {
  const { card, line } = useTone();
  const cellOf = ({ width = 30, wideOnly }: Column<Row>) => ({
    className: classes("text-right md:min-w-12", wideOnly && "hidden md:flex md:justify-end"),
    style: [EVEN_DIGITS, { width }],
  });
  const nameCell = (row: Row, index: number) => (
    <>
      {leadingOf?.(row, index)}
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {nameOf(row)}
        </AppText>
        {detailOf?.(row) ? (
          <AppText variant="caption" ink="muted">
            {detailOf(row)}
          </AppText>
        ) : null}
      </View>
    </>
  );
  const nameLayout = "min-h-12 flex-row items-center gap-2 py-1.5 pr-1";

  return (
    <View role="table" aria-label={label} className={classes("rounded-card px-3 pb-1", card)}>
      <View role="row" className="flex-row items-center py-3">
        <AppText role="columnheader" variant="overline" ink="muted" className="flex-1">
          {nameHeading}
        </AppText>
        {columns.map((column) => (
          <AppText
            key={column.heading}
            role="columnheader"
            aria-label={column.spoken}
            variant="column"
            ink="muted"
            {...cellOf(column)}
          >
            {column.heading}
          </AppText>
        ))}
      </View>
      {rows.map((row, index) => (
        <View key={keyOf(row)} role="row" className={classes("flex-row items-center border-t", line)}>
          <View role="rowheader" className="flex-1">
            {onPress ? (
              <Pressable
                role="button"
                onPress={() => onPress(row)}
                className={`${nameLayout} active:opacity-60`}
              >
                {nameCell(row, index)}
              </Pressable>
            ) : (
              <View className={nameLayout}>{nameCell(row, index)}</View>
            )}
          </View>
          {columns.map((column) => (
            <AppText
              key={column.heading}
              role="cell"
              variant={column.deciding ? "strong" : "body"}
              ink={column.deciding ? "gold" : "plain"}
              {...cellOf(column)}
            >
              {column.cell(row)}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}
