import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

/** Runs a command to its end, and stops this process if it fails. */
export function run(command, { cwd, env } = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: "inherit",
    cwd,
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Remembers what some files held when a slow step last ran, so that it is skipped until they change. */
export function stampOf(stampFile, inputFiles) {
  const hash = createHash("sha256").update(process.versions.modules);
  for (const file of inputFiles) hash.update(file).update(readFileSync(file));
  const digest = hash.digest("hex");
  return {
    isCurrent: existsSync(stampFile) && readFileSync(stampFile, "utf8") === digest,
    write: () => writeFileSync(stampFile, digest),
  };
}

export const installStamp = () => stampOf("node_modules/.installed", ["package-lock.json"]);

export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
