import * as z from "zod";

export const JOIN_CODE = { alphabet: "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789", length: 6 } as const;
export const INVITE_CODE = { alphabet: JOIN_CODE.alphabet, length: 10 } as const;
export const INVITE_DAYS = 14;

export const leagueQrText = (joinCode: string): string => `league:${joinCode}`;
export const joinLink = (origin: string, joinCode: string): string => `${origin}/join?code=${joinCode}`;
export const inviteLink = (origin: string, code: string): string => `${origin}/invite?code=${code}`;

/** Finds the code in what was typed, pasted or scanned. Codes hold no 0 or 1, so those mean O and I. */
function cleanCode(typed: string): string {
  const text = typed.normalize("NFKC").trim();
  const fromLink =
    /[?&]code=([\w-]*)/i.exec(text) ?? /^https?:\/\/.+\/(?:join|invite)\/([\w-]+)\/?$/i.exec(text);
  return (fromLink?.[1] ?? text)
    .replace(/[\s-]/g, "")
    .toUpperCase()
    .replace(/^LEAGUE:/, "")
    .replace(/0/g, "O")
    .replace(/1/g, "I");
}

export const codeField = (length: number, message: string) =>
  z
    .string(message)
    .max(500, { error: message, abort: true })
    .overwrite(cleanCode)
    .regex(new RegExp(`^[A-Z2-9]{${length}}$`), message);

export const joinCodeField = codeField(JOIN_CODE.length, "A join code has 6 letters and digits.");
export const inviteCodeField = codeField(INVITE_CODE.length, "An invite code has 10 letters and digits.");

/** The code in one of our QR codes. Any other has none, even if it happens to hold six letters. */
export function codeInQr(text: string): string | undefined {
  if (/^\s*league:/i.test(text)) return joinCodeField.safeParse(text).data;
  return /\/(join|invite|join-team)\?code=\w{6,12}\b/i.test(text) ? cleanCode(text) : undefined;
}
