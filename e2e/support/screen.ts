import { expect } from "@playwright/test";

const named = (name) => ({ name, exact: typeof name === "string" });

const lastTaps = new WeakMap();

/** A deliberate tap. The app takes a quick second one in the same place for a double tap, so that one waits. */
export async function touch(control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const centre = { x: x + width / 2, y: y + height / 2 };
  const last = lastTaps.get(control.page());
  if (last && Math.hypot(centre.x - last.x, centre.y - last.y) < 30)
    await control.page().waitForTimeout(Math.max(0, last.time + 360 - Date.now()));
  await control.click();
  lastTaps.set(control.page(), { ...centre, time: Date.now() });
}

export const button = (within, name) => within.getByRole("button", named(name));
export const press = (within, name) => touch(button(within, name));
export const field = (within, label) => within.getByLabel(label, { exact: true }).locator("visible=true");
export const text = (within, words) =>
  within.getByText(words, { exact: typeof words === "string" }).locator("visible=true");
export const see = (within, words) => expect(text(within, words).first()).toBeVisible();
export const pickTab = (page, name) => touch(page.getByRole("tab", named(name)));
export const pickChip = (within, name) => touch(within.getByRole("radio", named(name)));

export async function fill(within, values) {
  for (const [label, value] of Object.entries(values)) await field(within, label).fill(value);
}

export async function select(page, label, option, within = page) {
  await press(within, new RegExp(`^${label}:`));
  await press(page.getByRole("dialog"), option);
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export const shownCode = async (page, label) =>
  (await page.getByRole("group", { name: label }).textContent()).trim();

export const tap = press;

export async function recordPlay(page, play, player) {
  await tap(page, play);
  await tap(page, new RegExp(`^#\\d+ ${player},`));
}

export async function checkInAndStart(page) {
  await see(page, "Check-in");
  for (const allPresent of await button(page, /^All present/).all()) await touch(allPresent);
  await tap(page, "Start game");
  await expect(button(page, "Touchdown")).toBeVisible();
}

export async function submitSheet(page) {
  await tap(page, "Submit final");
  await tap(page, "Submit sheet");
}

export const expectScore = (page, home, away) =>
  expect(page.getByRole("status", { name: /^Score/ })).toHaveAccessibleName(new RegExp(` ${home}–${away} `));

/** Waits until the app would open again with no network. */
export const storedForOffline = (page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
