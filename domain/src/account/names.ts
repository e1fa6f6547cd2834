import { typedText } from "../api/fields";

export const FORMER_PLAYER = "Former player";

/** What is left of a name without its letter case, accents, spaces and punctuation. */
export const nameKey = (name: string): string =>
  name
    .normalize("NFKD")
    .toUpperCase()
    .replace(/[\u0300-\u036f]|[\s\p{P}\p{Default_Ignorable_Code_Point}]/gu, "");

export const sameName = (a: string, b: string): boolean => nameKey(a) === nameKey(b);

/** The field for anyone's name, such as `personName("your name")`. */
export const personName = (label: string) =>
  typedText(label).refine(
    (name) => !sameName(name, FORMER_PLAYER),
    `“${FORMER_PLAYER}” is kept for erased names. Enter ${label}.`,
  );
