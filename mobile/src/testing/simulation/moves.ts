import {
  pick,
  PLAY_TYPES,
  Refusal,
  type Intent,
  type Random,
  type RefereeActionKind,
  type Sheet,
} from "@flag-league/domain";
import { REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import type { ReviewChoices } from "@/queue/play-queue";
import { reviewItemsOf } from "@/queue/recording";
import type { Tab } from "./tab";
import { GAME, type World } from "./world";

/** A move may return its second half, such as the answer to a question on screen, to be made some time later. */
type Move = (world: World, tab: Tab) => void | (() => void);

function likelyIntent(random: Random, sheet: Sheet): Intent<RefereeActionKind> {
  const { userId, teamId } = pick(random, sheet.squads);
  const roll = random();
  if (sheet.state === "scheduled" && roll < 0.7) return { kind: "start" };
  if (roll > 0.97) return { kind: "submit" };
  if (roll > 0.88) return { kind: "attendance", marks: [{ userId, teamId, present: random() < 0.8 }] };
  if (roll < 0.55 || sheet.plays.length === 0)
    return { kind: "play", type: pick(random, PLAY_TYPES), teamId, playerIds: [userId] };
  const play = pick(random, sheet.plays.slice(-3));
  if (roll < 0.75) return { kind: "undo", playClientId: play.clientId };
  return {
    kind: "credit",
    playClientId: play.clientId,
    playerIds: [`${play.teamId}-${pick(random, [0, 7, 8])}`],
  };
}

/** Runs what the user asked of a tab. A kill or a refusal ends it early, and is no fault. */
function inTab(tab: Tab, work: () => void): void {
  try {
    work();
  } catch (error) {
    if (!tab.isDead() && !(error instanceof Refusal)) throw error;
  }
}

export const sync = (_: World, tab: Tab): void => void tab.queue.sync(GAME).catch(() => undefined);

const tap: Move = (world, tab) => {
  const storage = world.storageOf(tab.actor);
  const shown = tab.queue.recording(GAME)?.sheet as Sheet;
  inTab(tab, () => {
    tab.queue.record(GAME, likelyIntent(world.random, shown), tab.actor);
    const action = storage.pending(GAME).at(-1);
    if (action)
      world.ledger.taps.set(action.clientId, {
        userId: tab.actor.userId,
        action,
        seenVersions: [shown.version],
      });
  });
  if (world.random() < 0.7) sync(world, tab);
};

/** Marks as discarded whatever the user asked to discard and `work` then took out of the queue. */
function discarding(
  world: World,
  tab: Tab,
  how: "inReview" | "whileHeld",
  isAsked: (id: string) => boolean,
  work: () => void,
): void {
  const storage = world.storageOf(tab.actor);
  const before = storage.pending(GAME);
  inTab(tab, work);
  for (const action of before.filter((pending) => !storage.pending(GAME).includes(pending))) {
    const tapped = world.ledger.taps.get(action.clientId);
    if (tapped && (isAsked(action.clientId) || ("playClientId" in action && isAsked(action.playClientId))))
      tapped.discarded = how;
  }
}

export function review(world: World, tab: Tab, discardChance = 0.4): (() => void) | undefined {
  const { review: open, pending = [] } = tab.queue.recording(GAME) ?? {};
  if (!open) return undefined;
  const choices: ReviewChoices = Object.fromEntries(
    reviewItemsOf(pending).map(({ clientId }) => [
      clientId,
      world.random() < discardChance ? "discard" : "keep",
    ]),
  );
  return () => {
    const pendingNow = world.storageOf(tab.actor).pending(GAME);
    const unseen = reviewItemsOf(pendingNow).filter(({ clientId }) => !choices[clientId]);
    for (const action of pendingNow.filter((candidate) => !unseen.includes(candidate))) {
      world.ledger.taps.get(action.clientId)?.seenVersions.push(open.conflict.latest.version);
    }
    discarding(
      world,
      tab,
      "inReview",
      (id) => choices[id] === "discard",
      () => tab.queue.resolveReview(open.conflict, choices),
    );
  };
}

const answerHold: Move = (world, tab) => {
  const { heldReason, pending = [] } = tab.queue.recording(GAME) ?? {};
  if (!heldReason) return undefined;
  if (world.random() < 0.7) return inTab(tab, () => tab.queue.retryHeld(GAME));
  const wasShown = (id: string) => pending.some(({ clientId }) => clientId === id);
  return () => discarding(world, tab, "whileHeld", wasShown, () => tab.queue.discardHeld(GAME, pending));
};

const reloadInBackground: Move = (world, tab) => {
  world.load(tab.actor).then(
    (sheet) => inTab(tab, () => tab.queue.offerSheet(sheet)),
    () => undefined,
  );
};

const officeMove: Move = (world) => {
  const sheet = world.games.stored(GAME);
  const roll = world.random();
  if (sheet.refereeId !== REFEREE.userId && roll < 0.7) world.assign(REFEREE.userId);
  else if (sheet.state !== "live" && sheet.state !== "scheduled")
    world.officeActs({ kind: "reopen", reason: "A mistake" });
  else if (roll < 0.15) world.officeActs({ kind: "cancel" });
  else if (roll < 0.4) world.assign(pick(world.random, [REFEREE.userId, "someone-else"]));
  else world.officeActs(likelyIntent(world.random, sheet));
};

const WEIGHTED_MOVES: [number, Move][] = [
  [44, (world) => world.network.misbehave()],
  [14, tap],
  [14, sync],
  [10, review],
  [4, answerHold],
  [4, officeMove],
  [4, reloadInBackground],
  [3, (world, tab) => tab.killAfterWrites(pick(world.random, [-1, 0, 1, 1, 2]))],
  [3, (world, tab) => tab.queue.noteServerVersion(GAME, world.games.stored(GAME).version)],
];

export const MOVES = WEIGHTED_MOVES.flatMap(([weight, move]) => Array<Move>(weight).fill(move));
