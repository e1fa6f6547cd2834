import type { Gender } from "../account/api";
import { genderCalled, NO_VALUE, type Column } from "./pasted-words";

/** What a line holds, before any of it is checked. */
export type Parts = { names: string[]; numbers: string[]; genders: string[] };

const BULLET = /^\s*[-–*•·]\s+/;
const COUNTER = /^\s*(\d+)[.)]\s*(?=[^\d\s])/;
const NUMBER = /^(?:#|no\.?|nr\.?|')?\s*(-?\d[\d.,]*?)(?:[.,]0+)?[.):]?$/i;

const bare = (word: string): string => word.normalize("NFKC").replace(/^[([](.*)[)\]]$/, "$1");
const numberIn = (text: string): string | undefined => NUMBER.exec(bare(text))?.[1];

export const counterOf = (line: string): number => Number(COUNTER.exec(line)?.[1]);
export const withoutCounter = (line: string): string => line.replace(COUNTER, "");

/** Each line has its own separator, since a list is often put together from several messages. */
export function cellsOf(line: string): string[] {
  const unquoted = line.replace(/"[^"]*"/g, "");
  const separator = ["\t", ";", "|"].find((mark) => unquoted.includes(mark)) ?? ",";
  const cell = new RegExp(` *=?"((?:[^"]|"")*)" *[${separator}]|([^${separator}]*)[${separator}]`, "g");
  return [...(line.replace(BULLET, "") + separator).matchAll(cell)]
    .map(([, quoted, plain = ""]) => (quoted?.replace(/""/g, '"') ?? plain).replace(/\s+/g, " ").trim())
    .map((text) => (text !== "#" && NO_VALUE.test(text) ? "" : text));
}

/** The M of "Ana M" is an initial, and the Man of "Lee Ka Man" a name. */
function endsInGender(words: readonly string[]): boolean {
  const [before = "", last = ""] = words.slice(-2);
  if (!genderCalled(last)) return false;
  const wordsOfName = words.filter((word) => !numberIn(word)).length - 1;
  const isSetApart = bare(last) !== last || (numberIn(before) !== undefined && wordsOfName > 0);
  return isSetApart || (wordsOfName > 1 && /^([mfw]|(wo)?men|(fe)?male)$/i.test(last));
}

function addCell(parts: Parts, cell: string): void {
  if (cell.includes("@")) return;
  if (genderCalled(cell)) return void parts.genders.push(cell);
  const words = cell
    .replace(/(?:#|\bn[or]\.) *(?=\d)/gi, " #")
    .replace(/^( *#?\d+)[-–.):](?=\p{L})/u, "$1 ")
    .replace(/[:–](?= *#?\d)|(?=\(#?\d)/g, " ")
    .split(" ")
    .filter((word) => !/^[-–—:#]*$/.test(word));
  if (endsInGender(words)) parts.genders.push(...words.splice(-1));
  const isNumber = (word: string, at: number) =>
    (at === 0 || at === words.length - 1 || word.includes("#")) && numberIn(word) !== undefined;
  parts.numbers.push(...words.filter(isNumber).flatMap((word) => numberIn(word) ?? []));
  const name = words.filter((word, at) => !isNumber(word, at)).join(" ");
  if (name) parts.names.push(name);
}

/** Without a header, each cell is known by its look. */
export function partsByLook(cells: readonly string[]): Parts {
  const parts: Parts = { names: [], numbers: [], genders: [] };
  for (const cell of cells) addCell(parts, cell);
  return parts;
}

export function partsByColumn(cells: readonly string[], columns: readonly Column[]): Parts {
  const under = (column: Column) => cells.filter((cell, at) => cell && columns[at] === column);
  return {
    names: [[...under("name"), ...under("surname")].join(" ")],
    numbers: under("jersey").map((cell) => numberIn(cell) ?? cell),
    genders: under("gender"),
  };
}

export const genderOfHeading = (cells: readonly string[]): Gender | undefined =>
  cells.length === 1 ? genderCalled(cells.join("")) : undefined;
