import { pick } from "@flag-league/domain";
import { REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import type { Recording } from "@/queue/recording";
import { MOVES, review, sync } from "./moves";
import { createWorld, GAME, type World } from "./world";

const MOVES_PER_SCHEDULE = 200;
const MOST_HEALING_ROUNDS = 600;

/** Lets every promise that can go on, go on. The queue's longest chain between two requests is far shorter. */
async function settle(world: World): Promise<void> {
  for (let turn = 0; turn < 12; turn += 1) await undefined;
  world.reopenDeadTabs();
  for (const { actor, queue } of world.tabs) {
    if (!world.written.delete(actor)) continue;
    world.ledger.checkPhone(actor.userId, world.storageOf(actor), queue.recording(GAME) as Recording);
  }
}

/** The network recovers, an admin puts right whatever holds a queue, and the users keep what is left. */
async function heal(world: World): Promise<void> {
  for (const tab of world.tabs) tab.killAfterWrites(Infinity);
  const isDone = () =>
    world.network.isQuiet() &&
    world.tabs.every(({ actor }) => world.storageOf(actor).pending(GAME).length === 0);
  for (let round = 0; round < MOST_HEALING_ROUNDS && !isDone(); round += 1) {
    for (const tab of world.tabs) {
      if (tab.queue.recording(GAME)?.heldReason) {
        if (world.games.stored(GAME).refereeId !== REFEREE.userId) world.assign(REFEREE.userId);
        world.officeActs({ kind: "reopen", reason: "To take the held plays" });
        if (world.games.stored(GAME).state === "scheduled") world.officeActs({ kind: "start" });
        tab.queue.retryHeld(GAME);
      }
      review(world, tab, 0)?.();
      sync(world, tab);
    }
    world.network.deliverAll();
    await settle(world);
  }

  for (const tab of world.tabs) {
    tab.queue.noteServerVersion(GAME);
    sync(world, tab);
  }
  for (let round = 0; round < MOST_HEALING_ROUNDS && !world.network.isQuiet(); round += 1) {
    world.network.deliverAll();
    await settle(world);
  }
}

/** Throws a `Violation` if the queue breaks a promise. Returns how many actions were tapped. */
async function runSchedule(seed: number): Promise<number> {
  const world = createWorld(seed);
  const later: (() => void)[] = [];
  for (let step = 0; step < MOVES_PER_SCHEDULE; step += 1) {
    const isAnswering = later.length > 0 && world.random() < 0.25;
    const rest = isAnswering
      ? later.shift()?.()
      : pick(world.random, MOVES)(world, pick(world.random, world.tabs));
    if (rest) later.push(rest);
    await settle(world);
  }
  await heal(world);
  for (const { actor, queue } of world.tabs)
    world.ledger.checkEnd(actor.userId, queue.recording(GAME) as Recording);
  return world.ledger.taps.size;
}

/** Runs the seeds from 1 up, and stops at the first that fails. */
export async function runSchedules(count: number): Promise<{ taps: number; failure?: string }> {
  let taps = 0;
  for (let seed = 1; seed <= count; seed += 1) {
    try {
      taps += await runSchedule(seed);
    } catch (error) {
      return { taps, failure: `Seed ${seed}: ${(error as Error).message}` };
    }
  }
  return { taps };
}
