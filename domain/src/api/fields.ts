import * as z from "zod";
import { LIMITS } from "../limits";

export const idField = (missing = "An id has 1 to 64 letters, digits, dashes or underscores.") =>
  z.string(missing).regex(/^[\w-]{1,64}$/, missing);

export const id = idField();
export const idParams = z.object({ id });

/** A create takes an id made by the client, so that sending it again makes no second copy. */
export const clientMadeId = id.optional();

const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;
const VISIBLE = /[^\s\p{Cf}]/u;

/** One line that a person typed, with its spacing and accents in one canonical form. */
export const typedText = (label: string, maxLength: number = LIMITS.nameLength) =>
  z
    .string(`Enter ${label}.`)
    .overwrite((text) => text.normalize("NFC").replace(/\s+/g, " ").trim())
    .refine((text) => VISIBLE.test(text), `Enter ${label}.`)
    .max(maxLength, `Use at most ${maxLength} characters for ${label}.`)
    .refine((text) => !UNPRINTABLE.test(text), `Remove the hidden control characters from ${label}.`);

export const reason = typedText("a reason", LIMITS.reasonLength);

/** A number, or its digits as typed: "07" is 7 and "00" is 0. */
export function wholeNumber(label: string, min: number, max: number) {
  const message = `${label} is a whole number from ${min} to ${max}.`;
  return z
    .union([z.number(), z.string()], message)
    .transform((value) =>
      typeof value === "number" ? value : /^\s*\d+\s*$/.test(value) ? Number(value) : NaN,
    )
    .pipe(z.int(message).min(min, message).max(max, message))
    .describe(message);
}

/** As `wholeNumber`, where a field left blank means none. */
export function optionalNumber(label: string, min: number, max: number) {
  const blankAsNull = (value: number | string | null) =>
    typeof value === "string" && !value.trim() ? null : value;
  return z
    .union([z.number(), z.string(), z.null()], `${label} is a whole number.`)
    .transform(blankAsNull)
    .pipe(wholeNumber(label, min, max).nullable())
    .optional();
}

const EMAIL_MESSAGE = "Enter an email address such as name@example.com.";

export const email = z
  .string(EMAIL_MESSAGE)
  .overwrite((text) => text.normalize("NFC").replace(/\s+/g, "").toLowerCase())
  .max(LIMITS.emailLength, { error: EMAIL_MESSAGE, abort: true })
  .refine((text) => /^[^@]+@[^@.]+(\.[^@.]+)+$/.test(text) && !UNPRINTABLE.test(text), EMAIL_MESSAGE);

/** Stored in UTC at a fixed width, so that instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true, error: "A time is in ISO 8601 form, such as 2027-03-21T10:00:00Z." })
  .refine((text) => text >= "1000" && text < "9000", "That year is out of range.")
  .transform((text) => new Date(text).toISOString());

export const plainDate = z.iso.date("Choose a date, in the form YYYY-MM-DD.");

export const done = z.object({});
export const created = z.object({ id: z.string() });
