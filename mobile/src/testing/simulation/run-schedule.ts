import { pick } from "@flag-league/domain";
import { dropCause, IDLE_MOVES, MOVES, review, shownIn, storedIn, sync, type Answer } from "./moves";
import { makeRoomFor, officeMove, reconnect, restore, restoreAndDiverge } from "./office";
import { createWorld, GAME, type World } from "./world";

const MOVES_PER_SCHEDULE = 200;
const BUSY_MOVES = 170;
const LONGEST_MOVE_MS = 20_000;
const MOST_HEALING_ROUNDS = 200;

/** Lets every promise that can go on, go on, and then checks the screens that changed. */
async function settle({ tabs, ledger }: World): Promise<void> {
  await new Promise<void>((resolve) => setImmediate(resolve));
  for (const tab of tabs.filter(({ hasChanged }) => hasChanged)) {
    tab.hasChanged = false;
    ledger.noteSeen(tab.phone.actor.userId, storedIn(tab));
    // What a tab holds only in memory may lack what another has stored since.
    if (tab.queue.isOnDisk(GAME)) ledger.checkScreen(tab, storedIn(tab), shownIn(tab));
  }
}

/** The network recovers, the users answer what they are asked, and an admin puts right whatever holds a queue. */
async function heal(world: World): Promise<void> {
  const { tabs, network } = world;
  for (const { phone } of tabs) phone.isFull = false;
  for (let round = 0; round < MOST_HEALING_ROUNDS; round += 1) {
    let wasQuiet = true;
    for (const tab of tabs) {
      tab.events = tab.events.slice(-1);
      sync(world, tab);
      await settle(world);
      for (let packets = 0; !network.isQuiet() && packets < MOST_HEALING_ROUNDS; packets += 1) {
        wasQuiet = false;
        network.deliverOldest();
        await settle(world);
      }
    }
    if (!wasQuiet) continue;
    const stuck = tabs.find((tab) => shownIn(tab).pending.length > 0);
    if (!stuck) return;
    const answer = (await review(world, stuck)) ?? dropCause(world, stuck);
    await (answer ? answer() : makeRoomFor(world, shownIn(stuck).sheet));
    await settle(world);
  }
}

/** Throws if the queue breaks a promise. */
async function runSchedule(world: World): Promise<void> {
  await world.openPhones();
  await settle(world);
  const later: Answer[] = [];
  for (let step = 0; step < MOVES_PER_SCHEDULE; step += 1) {
    world.clock.time += Math.floor(world.random() * LONGEST_MOVE_MS);
    const moves = step < BUSY_MOVES ? MOVES : IDLE_MOVES;
    const isAnswering = later.length > 0 && world.random() < 0.25;
    const rest = await (isAnswering
      ? later.shift()?.()
      : pick(world.random, moves)(world, pick(world.random, world.tabs)));
    if (rest) later.push(rest);
    await settle(world);
  }
  await heal(world);
  // One more change that no phone hears of, with nothing after it that could cover for a missed check.
  if (world.random() < 0.3) {
    pick(world.random, [restore, restoreAndDiverge, officeMove])(world);
    world.tabs.forEach(reconnect);
    await heal(world);
  }
  world.ledger.checkServer();
  for (const tab of world.tabs) world.ledger.checkEnd(tab.phone.actor.userId, shownIn(tab));
}

type Counts = World["ledger"]["counts"];

/** Runs one schedule for each seed, and stops at the first that fails. */
export async function runSchedules(count: number, firstSeed = 1): Promise<Counts & { failure?: string }> {
  const totals: Counts = { taps: 0, reviews: 0, restores: 0, deliveredAgain: 0 };
  for (let seed = firstSeed; seed < firstSeed + count; seed += 1) {
    const world = createWorld(seed);
    try {
      await runSchedule(world);
    } catch (error) {
      return { ...totals, failure: `Seed ${seed}: ${(error as Error).message}` };
    }
    for (const name of Object.keys(totals) as (keyof Counts)[]) totals[name] += world.ledger.counts[name];
  }
  return totals;
}
