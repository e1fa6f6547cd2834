import { createHash } from "node:crypto";
import { customAlphabet, nanoid } from "nanoid";

export const newId = (): string => nanoid(16);

export const newSecret = (): string => nanoid(43);

/** Secrets are stored only as their hash. They are random, so a fast one is enough. */
export const hashOfSecret = (secret: string): string =>
  createHash("sha256").update(secret).digest("base64url");

export const newCode = ({ alphabet, length }: { alphabet: string; length: number }): string =>
  customAlphabet(alphabet, length)();
