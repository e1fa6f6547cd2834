import { HOUR_MS, pick, Refusal } from "@flag-league/domain";
import type { Recording } from "@/queue/recording";
import { isUndecided } from "@/queue/review";
import type { StoredGame } from "@/queue/stored-game";
import { insist } from "./ledger";
import { likelyTaps } from "./likely-taps";
import { backUp, officeMove, reconnect, restore } from "./office";
import { GAME, type Tab, type World } from "./world";

export type Answer = () => Promise<void>;

/** A move may give its second half, such as the answer to a question on screen, to be made some time later. */
type Move = (world: World, tab: Tab) => void | Promise<Answer | void>;

const ignore = () => undefined;
export const storedIn = (tab: Tab) => tab.queue.stored(GAME) as StoredGame;
export const shownIn = (tab: Tab) => tab.queue.recording(GAME) as Recording;

/** Whether the app took what the user did. A refusal, or full storage, is no fault. */
const isTaken = (tab: Tab, step: Promise<void>): Promise<boolean> =>
  step.then(
    () => true,
    (error: unknown) => (error instanceof Refusal || tab.phone.isFull ? false : Promise.reject(error)),
  );

/** What the app's timers and listeners do. Nobody in the simulation presses Retry. */
export function sync(world: World, tab: Tab): void {
  const { queue, phone, owesList } = tab;
  const event = tab.events.shift();
  Promise.resolve(event && queue.noteNews(event))
    .then(() => queue.sync(GAME))
    .catch(ignore);
  queue.fetchWanted().catch(ignore);
  if (!owesList) return;
  tab.owesList = false;
  world.network
    .call(() => world.games.stampsFor(phone.actor))
    .then(queue.noteAssignments, () => (tab.owesList = true));
}

const tap: Move = async (world, tab) => {
  const taps = likelyTaps(world.random, shownIn(tab).sheet, world.newId);
  if (!(await isTaken(tab, tab.queue.record(GAME, ...taps)))) return;
  const { pending, sheet } = storedIn(tab);
  const last = JSON.stringify(pending.at(-1));
  insist([...tab.phone.disk.values()].includes(last), "a tap was counted, and is not on disk");
  for (const action of pending.slice(-taps.length))
    world.ledger.noteTap(tab.phone.actor.userId, action, sheet);
  if (world.random() < 0.6) sync(world, tab);
};

/** The user's answer, which a tab that has been closed meanwhile never gets. */
const answer =
  (world: World, tab: Tab, step: () => Promise<void>, onTaken: (before: StoredGame) => void): Answer =>
  async () => {
    if (!world.tabs.includes(tab)) return;
    await tab.queue.refresh(GAME);
    const before = storedIn(tab);
    if ((await isTaken(tab, step())) && storedIn(tab) !== before) onTaken(before);
  };

export async function review(world: World, tab: Tab): Promise<Answer | void> {
  const { queue, phone } = tab;
  const toChoose = queue
    .review(GAME)
    ?.items.filter((item) => item.options.length > 0 && world.random() < (isUndecided(item) ? 0.9 : 0.3));
  if (!toChoose) return;
  await queue.choose(
    GAME,
    Object.fromEntries(toChoose.map(({ id, options }) => [id, pick(world.random, options)])),
  );
  const shown = queue.review(GAME);
  if (!shown) return;
  const note = () => storedIn(tab).latest ?? world.ledger.noteReview(phone.actor.userId, shown, shownIn(tab));
  return answer(world, tab, () => queue.settle(shown), note);
}

export function dropCause(world: World, tab: Tab): Answer | undefined {
  const cause = shownIn(tab).heldBy?.clientId;
  if (!cause) return undefined;
  return answer(
    world,
    tab,
    () => tab.queue.dropCause(GAME, cause),
    ({ pending }) =>
      world.ledger.noteDiscarded(
        pending.filter(
          (each) => each.clientId === cause || ("playClientId" in each && each.playClientId === cause),
        ),
      ),
  );
}

const answerHold: Move = async (world, tab) => {
  const { heldReason, pending } = shownIn(tab);
  if (!heldReason) return undefined;
  const discardAll = () => tab.queue.discardHeld(GAME, pending);
  return world.random() < 0.7
    ? dropCause(world, tab)
    : answer(world, tab, discardAll, () => world.ledger.noteDiscarded(pending));
};

const kill: Move = async (world, tab) => {
  const place = world.tabs.indexOf(tab);
  tab.isDead = true;
  world.tabs[place] = await world.openTab(tab.phone);
};

const WEIGHTED_MOVES: [number, Move][] = [
  [90, (world) => world.network.misbehave()],
  [30, tap],
  [30, sync],
  [20, review],
  [8, answerHold],
  [8, officeMove],
  [2, backUp],
  [1, restore],
  [3, kill],
  [3, (_, tab) => tab.queue.refresh(GAME)],
  [2, (_, tab) => reconnect(tab)],
  [6, ({ random }, { phone }) => void (phone.isFull = random() < 0.1)],
  [2, ({ random }, { phone }) => void (phone.clockErrorMs = Math.round((random() - 0.5) * 6 * HOUR_MS))],
];

/** What goes on while nobody does anything. */
export const IDLE_MOVES: Move[] = [(world) => world.network.misbehave(), sync];

export const MOVES = WEIGHTED_MOVES.flatMap(([weight, move]) => Array<Move>(weight).fill(move));
