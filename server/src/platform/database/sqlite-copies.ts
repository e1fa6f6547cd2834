import { chmodSync, closeSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from "node:fs";
import { dirname } from "node:path";
import type Database from "better-sqlite3";

function syncToDisk(path: string): void {
  const descriptor = openSync(path, "r");
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** The file appears whole and private, or not at all. */
export function writeWhole(target: string, fill: (draft: string) => void): void {
  const draft = `${target}.partial`;
  mkdirSync(dirname(target), { recursive: true, mode: 0o700 });
  closeSync(openSync(draft, "w", 0o600));
  try {
    fill(draft);
    chmodSync(draft, 0o600);
    syncToDisk(draft);
    renameSync(draft, target);
    syncToDisk(dirname(target));
  } finally {
    rmSync(draft, { force: true });
  }
}

export const copyDatabase = (connection: Database.Database, target: string): void =>
  writeWhole(target, (draft) => connection.prepare("vacuum into ?").run(draft));
