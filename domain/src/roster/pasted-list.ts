import type { Gender } from "../account/api";
import { sameName } from "../account/names";
import { ROSTER_LIMITS } from "./limits";
import {
  cellsOf,
  counterOf,
  genderOfHeading,
  partsByColumn,
  partsByLook,
  withoutCounter,
  type Parts,
} from "./pasted-line";
import { ASIDE, columnsCalled, genderCalled, TITLE_WORDS, type Column } from "./pasted-words";
import { listedPlayer } from "./player-api";

/** `row` counts every line of the text, from 1. */
export type PastedPlayer = { row: number; displayName: string; jersey: number | null; gender: Gender | null };

export type PastedList = {
  players: PastedPlayer[];
  /** The titles, headers and totals that were passed over. */
  leftOut: string[];
  /** A sentence for each row that could not be read. */
  problems: string[];
};

type Line = { row: number; cells: string[]; filled: string[]; text: string; header?: Column[] };

/** A number that is no "3rd", markup, or the quote of a cell that goes on in the next line. */
const NO_NAME = /(^| )\d(?!\d*(nd|rd|th)\b)|[<>]|^[^"]*"[^"]*$/;

const nameAndJersey = listedPlayer.omit({ gender: true });

/** A header typed with spaces has no columns to go by. */
const headerIn = (cells: string[], text: string): Column[] | undefined =>
  columnsCalled(cells) ?? (columnsCalled(text.split(" "))?.every(Boolean) ? [] : undefined);

function linesOf(pasted: string): Line[] {
  const lines = pasted
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "")
    .split(/\r*\n|[\r\v\f\u0085\u2028\u2029]/);
  // "1. Ana, 2. Bo" counts the rows, where "7. Ana, 12. Bo" gives jerseys.
  const counters = lines.map(counterOf).filter(Number.isInteger);
  const isCounted =
    counters.length > 1 && counters.every((count, at) => count === 1 || count - 1 === counters[at - 1]);
  return lines
    .map((line, at) => {
      const cells = cellsOf(isCounted ? withoutCounter(line) : line);
      const filled = cells.filter(Boolean);
      const text = filled.join(" ");
      return { row: at + 1, cells, filled, text, header: headerIn(cells, text) };
    })
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}

/** A name with no number may be a title or a player. In doubt it is a player, whom the preview then shows. */
function isTitle(line: Line, following: readonly Line[], teamName: string): boolean {
  const hasJersey = ({ filled }: Line) => partsByLook(filled).numbers.some((number) => number.length <= 2);
  const [next] = following;
  if (!next) return false;
  if (sameName(line.text, teamName)) return true;
  if (TITLE_WORDS.test(line.text) && !/^#?\d\d?\b/.test(line.text)) return true;
  if (hasJersey(line)) return false;
  const standsApart = next.row > line.row + 1 && following[1]?.row === next.row + 1;
  return following.slice(0, 3).some(({ header }) => header) || (standsApart && following.every(hasJersey));
}

/** Whether the list has given names in one cell and family names in the next. */
function splitsNames(rows: readonly Parts[]): boolean {
  const split = rows.filter(({ names }) => names.length === 2);
  const startsShort = split.filter(({ names }) => !names[0]?.includes(" "));
  return split.length * 2 > rows.length && startsShort.length * 2 >= split.length;
}

function playerIn(
  { names, numbers, genders }: Parts,
  cellsOfName: number,
): Omit<PastedPlayer, "row"> | string {
  const [stray = genders[1]] = names.slice(cellsOfName);
  if (stray) return `“${stray}” is more than a name, a jersey and a category. Put one player on a line.`;
  if (numbers.length > 1) return `Keep only the jersey of the numbers ${numbers.join(" and ")}.`;
  const gender = genders[0] === undefined ? null : genderCalled(genders[0]);
  if (gender === undefined) return `“${genders[0]}” is no category. Use men, women or other.`;
  const displayName = names.join(" ");
  if (NO_NAME.test(displayName)) return "That does not read as one name. Put one player on a line.";
  const { data, error } = nameAndJersey.safeParse({ displayName, jersey: numbers[0] });
  return data ? { ...data, jersey: data.jersey ?? null, gender } : (error.issues[0]?.message ?? "");
}

/** Reads a roster as people type it, or copy it from a chat or a spreadsheet: a player to a line. */
export function readPastedList(pasted: string, teamName = ""): PastedList {
  const list: PastedList = { players: [], leftOut: [], problems: [] };
  if (pasted.length > ROSTER_LIMITS.pastedCharacters)
    return { ...list, problems: [`A list has at most ${ROSTER_LIMITS.pastedCharacters} characters.`] };

  const lines = linesOf(pasted);
  const rows: (Parts & { line: Line; heading?: Gender })[] = [];
  let columns: Column[] | undefined;
  let heading: Gender | undefined;
  for (const [at, line] of lines.entries()) {
    const { cells, filled, text, header } = line;
    const isAtTop = rows.length === 0 && !columns;
    columns = header ?? columns;
    if (genderOfHeading(filled)) heading = genderOfHeading(filled);
    else if (header || ASIDE.test(text) || (isAtTop && isTitle(line, lines.slice(at + 1), teamName)))
      list.leftOut.push(text);
    else if (columns && columns.length > 1 && cells.length > 1)
      rows.push({ ...partsByColumn(cells, columns), line, heading });
    else rows.push({ ...partsByLook(filled), line, heading });
  }

  const cellsOfName = splitsNames(rows) ? 2 : 1;
  for (const { line, heading = null, ...parts } of rows) {
    const { row, text } = line;
    const player = playerIn(parts, cellsOfName);
    if (typeof player === "string")
      list.problems.push(`Row ${row} (${text.replace(/^(.{40}).+/u, "$1…")}): ${player}`);
    else list.players.push({ ...player, row, gender: player.gender ?? heading });
  }
  return list;
}
