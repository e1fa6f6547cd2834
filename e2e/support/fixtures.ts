import { expect, test as base } from "@playwright/test";
import { scratchDatabase } from "../../server/src/testing/scratch-database";
import { openBadLink } from "../../system/support/bad-link";
import { CHROMIUM, storageSignedIn } from "../../system/support/browser";
import { spawnServer } from "../../system/support/server-process";

export { expect };

export async function startScratchServer() {
  const database = await scratchDatabase();
  const server = await spawnServer(database.env);
  return { ...server, env: database.env, stop: () => server.stop().then(database.remove) };
}

export const test = base.extend({
  /** The built server and web app, on a database that one worker's tests share. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startScratchServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  link: async ({ server }, provide) => {
    const link = await openBadLink(server.origin);
    await provide(link);
    link.close();
  },

  /** Opens the app in a browser of its own. No page may throw, or ask anything of another host. */
  open: async ({ browser: usual, playwright, server }, provide) => {
    const [opened, problems] = [[], []];
    await provide(async (user, path = "/", { origin = server.origin, flags, ...options } = {}) => {
      await user?.refresh();
      const browser = flags
        ? await playwright.chromium.launch({ ...CHROMIUM, args: [...CHROMIUM.args, ...flags] })
        : usual;
      const storageState = user ? storageSignedIn(origin, user.session) : undefined;
      const context = await browser.newContext({
        baseURL: origin,
        viewport: { width: 390, height: 844 },
        storageState,
        ...options,
      });
      opened.push(flags ? browser : context);
      context.on(
        "request",
        (request) =>
          new URL(request.url()).origin === origin ||
          request.url().startsWith("data:") ||
          problems.push(request.url()),
      );
      context.on("weberror", (error) => problems.push(error.error().stack));
      context.on(
        "console",
        (message) => /Content Security Policy/.test(message.text()) && problems.push(message.text()),
      );
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    for (const each of opened) await each.close();
    expect(problems).toEqual([]);
  },
});
