import { sumOf } from "@flag-league/domain";
import type { TextStyle } from "react-native";
import { COLUMN_WIDTH } from "@/theme";
import { EVEN_DIGITS } from "./AppText";

export type Column<Row> = {
  heading: string;
  /** What a screen reader says for a short heading. */
  spoken?: string;
  /** The column that decides the order. */
  deciding?: boolean;
  /** Left out on a phone. */
  wideOnly?: boolean;
  cell(row: Row): string | number;
};

type Content<Row> = {
  columns: Column<Row>[];
  rows: readonly Row[];
  nameOf(row: Row): string;
  placeOf?(row: Row, index: number): string | number;
};

/** The room that one character takes in each of a table's type styles. */
const CHARACTER = { heading: 9, figure: 8.2, deciding: 8.8, name: 7.6 };
/** The page's margins and the card's padding. */
const INSET = 2 * (20 + 12);
const GAP = { narrow: 7, wide: 24 };
/** A name wraps between words. A longer word than this may break. */
const WORD_LENGTHS = { least: 10, most: 16 };

const longest = (texts: readonly (string | number)[]): number =>
  texts.reduce<number>((most, text) => Math.max(most, String(text).length), 0);

/** Sizes the columns from their content, without measuring, so that a table is drawn once. */
export function layOutTable<Row>(
  { columns, rows, nameOf, placeOf }: Content<Row>,
  { width, fontScale }: { width: number; fontScale: number },
) {
  const isWide = width >= COLUMN_WIDTH;
  const gap = isWide ? GAP.wide : GAP.narrow;
  const sized = columns
    .filter(({ wideOnly }) => isWide || !wideOnly)
    .map((column) => {
      const figures = longest(rows.map(column.cell)) * CHARACTER[column.deciding ? "deciding" : "figure"];
      const heading = Math.max(column.heading.length, 1.5) * CHARACTER.heading;
      return { ...column, needs: Math.ceil(Math.max(figures, heading) * fontScale) };
    });

  const placeWidth = placeOf ? Math.ceil(longest(rows.map(placeOf)) * CHARACTER.figure * fontScale) : 0;
  const word = longest(rows.flatMap((row) => nameOf(row).split(/[ -]/)));
  const nameWidth =
    Math.min(Math.max(word, WORD_LENGTHS.least), WORD_LENGTHS.most) * CHARACTER.name * fontScale;
  const stacked =
    placeWidth + GAP.narrow + nameWidth + sumOf(sized, ({ needs }) => needs + gap) >
    Math.min(width, COLUMN_WIDTH) - INSET;

  const styleFor = (needs: number): TextStyle => ({
    ...EVEN_DIGITS,
    textAlign: "right",
    ...(stacked ? { flexBasis: needs, flexGrow: 1 } : { width: needs + gap }),
  });
  return {
    stacked,
    placeStyle: { ...EVEN_DIGITS, minWidth: placeWidth },
    columns: sized.map((column) => ({ ...column, style: styleFor(column.needs) })),
  };
}
