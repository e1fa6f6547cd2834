import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

export const onPostgres = process.env.TEST_ENGINE === "postgres";

export async function asPostgresAdmin(statement, values = []) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

/** An empty database of the kind under test, as the environment that a server needs to use it. */
export async function scratchDatabase() {
  const dataDir = mkdtempSync(join(tmpdir(), "flag-league-test-"));
  const name = `test_${crypto.randomUUID().replaceAll("-", "")}`;
  const env = { DATA_DIR: dataDir, DATABASE_URL: "", PORT: "0", HOST: "127.0.0.1", LOG_LEVEL: "error" };
  if (onPostgres) {
    await asPostgresAdmin(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: `/${name}` }).href;
  }
  return { env, name, dataDir, remove: () => rmSync(dataDir, { recursive: true, force: true }) };
}
