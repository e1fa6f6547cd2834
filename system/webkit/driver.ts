import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { onTestFinished, vi } from "vitest";
import { findWebKit } from "../../scripts/programs.mjs";

const DOUBLE_TAP_MS = 360;

const eventually = (work) => vi.waitFor(work, { timeout: 40_000, interval: 100 });

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** WebKitGTK on a virtual display, driven through WebDriver until the test ends. */
export async function openWebKit() {
  const [port, home] = [await freePort(), mkdtempSync(join(tmpdir(), "flag-league-webkit-"))];
  const driver = spawn("xvfb-run", ["-a", findWebKit(), `--port=${port}`], {
    detached: true,
    stdio: "ignore",
    env: {
      PATH: process.env.PATH,
      HOME: home,
      TMPDIR: home,
      LC_ALL: "C.UTF-8",
      WEBKIT_DISABLE_COMPOSITING_MODE: "1",
    },
  });
  onTestFinished(async () => {
    process.kill(-driver.pid);
    await once(driver, "exit");
    rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  });

  async function post(path, body = {}) {
    const reply = await fetch(`http://127.0.0.1:${port}/session${path}`, {
      method: "POST",
      body: JSON.stringify(body),
    });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${value.error}: ${JSON.stringify(body)}`);
    return value;
  }
  const { sessionId } = await eventually(() => post("", { capabilities: {} }));
  const command = (path, body) => post(`/${sessionId}${path}`, body);
  const run = (script) => command("/execute/sync", { script, args: [] });

  /** Views behind the front one stay in the page, hidden. */
  const onControl = (name, path, body) =>
    eventually(async () => {
      const value = `[aria-label^="${name}"]:is(button, input, [role=button]):not([aria-hidden=true] *)`;
      const [element] = Object.values(await command("/element", { using: "css selector", value }));
      await command(`/element/${element}${path}`, body);
    });

  return {
    goTo: (url) => command("/url", { url }),
    type: (label, text) => onControl(label, "/value", { text }),
    async press(...names) {
      for (const name of names) await onControl(name, "/click").then(() => sleep(DOUBLE_TAP_MS));
    },
    see: (words) =>
      eventually(async () => {
        const shown = await run("return window.isLeaving ? '' : document.body.innerText");
        if (!shown.includes(words)) throw new Error(`"${words}" is not in:\n${shown}`);
      }),
    // WebDriver's own refresh fails with no network.
    reload: () => run("window.isLeaving = true; setTimeout(() => location.reload())"),
  };
}
