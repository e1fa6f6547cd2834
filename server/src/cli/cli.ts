#!/usr/bin/env node
import { readSettings, type Settings } from "../platform/settings";

type Command = {
  argument?: string;
  about: string;
  load(): Promise<(settings: Settings, argument: string) => unknown>;
};

const COMMANDS: Record<string, Command> = {
  serve: {
    about: "Serve the API and the web app",
    load: async () => (await import("./serve")).serve,
  },
  demo: {
    about: "Serve a made-up league, on this machine only",
    load: async () => (await import("./demo")).demo,
  },
  backup: {
    argument: "<file>",
    about: "Copy everything to a new file; safe while serving",
    load: async () => (await import("./backup")).backup,
  },
  restore: {
    argument: "<file>",
    about: "Put a backup in place; stop the server first",
    load: async () => (await import("./backup")).restore,
  },
  "reset-password": {
    argument: "<email>",
    about: "Print a single-use link that sets a new password",
    load: async () => (await import("./reset-password")).resetPassword,
  },
};

const USAGE = [
  "Usage: flag-league <command>\n",
  ...Object.entries(COMMANDS).map(
    ([name, { argument = "", about }]) => `  ${`${name} ${argument}`.padEnd(24)}${about}`,
  ),
  "\nSettings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, TRUST_PROXY,",
  "LEAGUE_CREATORS, RATE_LIMIT_SCALE and LOG_LEVEL. See docs/hosting.md.",
].join("\n");

async function run([name = "help", ...rest]: string[]): Promise<void> {
  if (name === "help" || [name, ...rest].some((word) => word === "--help" || word === "-h"))
    return console.log(USAGE);
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new Error(`There is no command "${name}".\n\n${USAGE}`);
  if (rest.length !== (command.argument ? 1 : 0))
    throw new Error(`Usage: flag-league ${name} ${command.argument ?? ""}`);
  const settings = readSettings(process.env);
  await (
    await command.load()
  )(settings, rest[0] ?? "");
}

run(process.argv.slice(2)).catch((error: Error & { code?: string }) => {
  console.error(
    error.code === "EADDRINUSE" ? `${error.message}. Set PORT to a free one.` : error.message || error.code,
  );
  process.exit(1);
});
