import { copyFileSync, existsSync, renameSync } from "node:fs";
import { resolve } from "node:path";
import Database from "better-sqlite3";
import { sqliteFileIn } from "../platform/database/sqlite";
import { copyDatabase, writeWhole } from "../platform/database/sqlite-copies";
import type { Settings } from "../platform/settings";

function databaseFileOf({ databaseUrl, dataDir }: Settings, postgresTool: string): string {
  if (databaseUrl) throw new Error(`DATABASE_URL is set. For PostgreSQL, use its own ${postgresTool}.`);
  return sqliteFileIn(dataDir);
}

function withConnection<Result>(
  file: string,
  options: Database.Options,
  work: (db: Database.Database) => Result,
): Result {
  const connection = new Database(file, { fileMustExist: true, ...options });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** Copies one moment of the database, photos and signing key included, while the server goes on writing. */
export function backup(settings: Settings, path: string): void {
  const [source, target] = [databaseFileOf(settings, "pg_dump"), resolve(path)];
  if (!existsSync(source))
    throw new Error(`There is no database at ${source}. Set DATA_DIR as the server has it.`);
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new file.`);
  withConnection(source, {}, (db) => copyDatabase(db, target));
  console.log(`Backed up to ${target}`);
}

function requireSoundBackup(file: string): void {
  try {
    withConnection(file, { readonly: true }, (db) => {
      const verdict = db.pragma("integrity_check", { simple: true });
      if (verdict !== "ok") throw new Error(String(verdict));
      db.prepare('select "signingKey" from server').get();
    });
  } catch (error) {
    throw new Error(`${file} is not a sound Flag League backup: ${(error as Error).message}`);
  }
  if (existsSync(`${file}-wal`))
    throw new Error(`${file} is a database in use, not a backup. Run backup on it first.`);
}

function requireServerStopped(file: string): void {
  try {
    withConnection(file, { timeout: 0 }, (db) =>
      db.exec("pragma locking_mode = exclusive; begin exclusive; commit"),
    );
  } catch (error) {
    // Any other error means a damaged database, which is what a restore is for.
    if ((error as { code?: string }).code === "SQLITE_BUSY")
      throw new Error("The server is running. Stop it first.");
  }
}

export function restore(settings: Settings, path: string): void {
  const [source, target] = [resolve(path), databaseFileOf(settings, "pg_restore")];
  requireSoundBackup(source);
  requireServerStopped(target);
  const aside = `${target}.replaced-${Date.now()}`;
  writeWhole(target, (draft) => {
    copyFileSync(source, draft);
    for (const suffix of ["", "-wal", "-shm"])
      if (existsSync(target + suffix)) renameSync(target + suffix, aside + suffix);
  });
  console.log(`Restored ${target}`);
  if (existsSync(aside)) console.log(`The database that was there is kept as ${aside}`);
}
