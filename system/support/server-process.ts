import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const CLI = fileURLToPath(new URL("../../dist/server/cli.js", import.meta.url));

type Env = Record<string, string>;

export type ServerProcess = {
  origin: string;
  pid: number;
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
};

/** Starts a server as an operator would, and resolves once it says where it is running. */
export async function spawnServer(env: Env, command: string[] = [CLI, "serve"]): Promise<ServerProcess> {
  const child = spawn(process.execPath, command, { env: { ...process.env, ...env } });
  const exited = once(child, "exit");
  const killWithUs = () => child.kill("SIGKILL");
  process.once("exit", killWithUs);
  let output = "";
  const origin = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk.toString();
      const address = /running at (\S+)/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on("data", read);
    child.stderr.on("data", read);
    void exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  return {
    origin,
    pid: child.pid ?? 0,
    output: () => output,
    async stop(signal = "SIGTERM") {
      process.off("exit", killWithUs);
      child.kill(signal);
      await exited;
    },
  };
}

export function runCommand(env: Env, ...words: string[]): { status: number | null; output: string } {
  const { status, stdout, stderr } = spawnSync(process.execPath, [CLI, ...words], {
    env: { ...process.env, ...env },
    encoding: "utf8",
  });
  return { status, output: stdout + stderr };
}

export const portOf = ({ origin }: { origin: string }): string => new URL(origin).port;
