export const countOf = (count: number, singular: string, plural = `${singular}s`): string =>
  `${count} ${count === 1 ? singular : plural}`;

// Made on first use, since it is slow to make and the app's first screen sorts no names.
let collator: Intl.Collator | undefined;

/** One order for names everywhere, whatever the database's or the device's locale. */
export const compareNames = (a: string, b: string): number =>
  (collator ??= new Intl.Collator("en", { numeric: true })).compare(a, b);

/** A title as it reads in the middle of a sentence. */
export const inSentence = (title: string): string => title.charAt(0).toLowerCase() + title.slice(1);
