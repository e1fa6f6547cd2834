import type { Gender } from "../account/api";
import { nameKey } from "../account/names";

function lookUpIn<Meaning extends string>(words: Record<Meaning, string>) {
  const meanings = Object.keys(words) as Meaning[];
  return (text: string): Meaning | undefined => {
    const key = nameKey(text).toLowerCase();
    return meanings.find((meaning) => words[meaning].split(/\s+/).includes(key));
  };
}

export const genderCalled = lookUpIn<Gender>({
  men: "m men mens man male males",
  women: "f w women womens woman female females",
  other: "x o other nb nonbinary",
});

const columnNamed = lookUpIn({
  name: "name names player players playername playersname fullname displayname first firstname givenname",
  surname: "last lastname surname familyname",
  jersey: "jersey jerseyno jerseynumber shirt shirtno shirtnumber",
  number: "number no nr num playernumber",
  gender: "gender sex category cat mf",
});

export type Column = ReturnType<typeof columnNamed>;

/** What each cell of a header row stands for, or nothing if the row is no header. Other columns are passed over. */
export function columnsCalled(cells: readonly string[]): Column[] | undefined {
  const columns = cells.map((cell) => (cell === "#" ? "number" : columnNamed(cell)));
  if (!columns.includes("name") || cells.some((cell) => /^\d+$/.test(cell))) return undefined;
  // Beside a column of jerseys, "#" counts the rows.
  const number = columns.includes("jersey") ? undefined : "jersey";
  return columns.map((column) => (column === "number" ? number : column));
}

export const TITLE_WORDS =
  /\b(roster|team|players|squad|player list|line-?up|season|league|(19|20)\d\d)\b|:$/i;

/** What spreadsheets and their users put around a table. */
export const ASIDE = /^(sep=|(sub|grand )?totals?\b|notes?:|source:|\d+ players$|\/\/|```|#+ \p{L})/iu;

/** What people type in a cell that has no value. */
export const NO_VALUE = /^([-–—?#]*|#?n\/a|none|null|tb[acd])$/i;
