import { expect } from "@playwright/test";

const named = (name) => ({ name, exact: typeof name === "string" });

export const button = (within, name) => within.getByRole("button", named(name));
export const press = (within, name) => button(within, name).click();
export const field = (within, label) => within.getByLabel(label, { exact: true }).locator("visible=true");
export const text = (within, words) =>
  within.getByText(words, { exact: typeof words === "string" }).locator("visible=true");
export const see = (within, words) => expect(text(within, words).first()).toBeVisible();
export const pickTab = (page, name) => page.getByRole("tab", named(name)).click();
export const pickChip = (within, name) => within.getByRole("radio", named(name)).click();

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

const lastTaps = new WeakMap();

/** A deliberate tap. The recorder takes a quick second one in the same place for a double tap, so that one waits. */
export async function tap(page, name) {
  const { x, y, width, height } = await button(page, name).boundingBox();
  const centre = { x: x + width / 2, y: y + height / 2 };
  const last = lastTaps.get(page);
  if (last && Math.hypot(centre.x - last.x, centre.y - last.y) < 30) await page.waitForTimeout(380);
  await press(page, name);
  lastTaps.set(page, centre);
}

export async function recordPlay(page, play, player) {
  await tap(page, play);
  await tap(page, new RegExp(`^#\\d+ ${player},`));
}

export async function checkInAndStart(page) {
  await see(page, "Check-in");
  for (const allPresent of await button(page, /^All present/).all()) await allPresent.click();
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
