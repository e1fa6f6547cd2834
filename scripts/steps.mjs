import { spawn, spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { createInterface } from "node:readline";

const REMINDER_MS = 15_000;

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

/** Says what it is doing, what it waits for and how long it took. Its own output is shown if it fails, or on request. */
async function runStep({ title, waitsFor, command, cwd, env, showsOutput }) {
  const start = Date.now();
  const taken = () => `${Math.round((Date.now() - start) / 1000)} s`;
  const waiting = waitsFor ? ` (waiting for ${waitsFor})` : "";
  // On standard error, since `npm pack` builds too, and what it prints is read as a file's name.
  console.error(`→ ${title}${waiting}`);
  const reminder = setInterval(() => console.error(`… ${title}: ${taken()} so far${waiting}`), REMINDER_MS);

  const stdio = ["ignore", "pipe", "pipe"];
  const child = spawn(command, { shell: true, stdio, cwd, env: { ...process.env, ...env } });
  const output = [];
  const onLine = (line) => (showsOutput ? console.log(`[${title}] ${line}`) : output.push(line));
  for (const input of [child.stdout, child.stderr]) createInterface({ input }).on("line", onLine);
  const [status] = await once(child, "close");
  clearInterval(reminder);

  if (status !== 0) console.error(output.join("\n"));
  console.error(status === 0 ? `✓ ${title}: ${taken()}` : `✗ ${title}: failed after ${taken()} (${command})`);
  return status === 0;
}

/** Runs steps side by side, starting them in order. If any failed, stops this process once all have ended. */
export async function runSteps(steps, atOnce = steps.length) {
  const waiting = steps.filter(Boolean);
  const failed = [];
  async function work() {
    for (let step; (step = waiting.shift());) if (!(await runStep(step))) failed.push(step.title);
  }
  await Promise.all(Array.from({ length: atOnce }, work));
  if (failed.length === 0) return;
  await new Promise((flushed) => process.stderr.write(`\nFailed: ${failed.join("; ")}\n`, flushed));
  process.exit(1);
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
