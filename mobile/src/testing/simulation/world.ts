import {
  Refusal,
  seededRandom,
  type Actor,
  type Batch,
  type BatchReceipt,
  type GameEvent,
  type Intent,
} from "@flag-league/domain";
import {
  ADMIN,
  KICKOFF,
  madeUpGame,
  madeUpPlayer,
  REFEREE,
} from "@flag-league/domain/src/testing/made-up-game";
import { createPlayQueue, type PlayQueue } from "@/queue/play-queue";
import { memoryDisk } from "../memory-store";
import { createStandInGames } from "../stand-in-games";
import { createLedger } from "./ledger";
import { createNetwork } from "./network";

/** One player is on both teams, which gives two devices something to disagree about. */
export const FIXTURE = madeUpGame({
  squads: [...madeUpGame().squads, madeUpPlayer("owls", 9, { userId: "hawks-8" })],
});
export const GAME = FIXTURE.id;

export type Phone = {
  actor: Actor;
  disk: Map<string, string>;
  isFull: boolean;

  clockErrorMs: number;
};

export type Tab = {
  phone: Phone;
  queue: PlayQueue;
  /** What its event stream has yet to deliver. */
  events: GameEvent[];
  /** It has yet to load its assigned games. */
  owesList: boolean;
  isDead?: boolean;
  hasChanged?: boolean;
};

export type World = ReturnType<typeof createWorld>;

/** One game, the referee's phone with two tabs, an admin's phone that also records, and the league's office. */
export function createWorld(seed: number) {
  const random = seededRandom(seed);
  const clock = { time: Date.parse(KICKOFF) };
  const now = () => new Date(clock.time).toISOString();
  const games = createStandInGames(now);
  games.put(FIXTURE);
  const ledger = createLedger(games, GAME);
  const network = createNetwork(random);
  const tabs: Tab[] = [];
  let ids = 0;
  const newId = () => `c${(ids += 1)}`;

  /** Every change of the game is checked, and announced to the tabs. */
  function onServer<Reply>(work: () => Reply): Reply {
    const [before, known] = [games.stored(GAME), games.accepted.length];
    const reply = work();
    const after = games.stored(GAME);
    ledger.checkAccepted(known);
    const added = games.accepted.slice(known);
    const event = {
      ...after,
      gameId: GAME,
      userId: added[0]?.userId,
      actions: added.map(({ action }) => action),
    };
    if (after.version !== before.version) for (const { events } of tabs) events.push(event);
    return reply;
  }

  function record(actor: Actor, batch: Batch): BatchReceipt {
    let accepted = 0;
    try {
      const receipt = games.record(actor, GAME, batch);
      accepted = receipt.accepted;
      return receipt;
    } finally {
      ledger.refusedIds.add(batch.actions[accepted]?.clientId);
    }
  }

  async function openTab(phone: Phone): Promise<Tab> {
    const { actor } = phone;
    const disk = memoryDisk(phone.disk);
    // A reply's date puts the phone's offset right, to within two seconds.
    const call = <Reply>(serve: () => Reply) =>
      tab.isDead
        ? Promise.reject("Killed")
        : network.call(serve).then((reply) => ((phone.clockErrorMs %= 2000), reply));
    const cutAnywhere = (count: number) => (random() < 0.25 ? Math.ceil(random() * count) : count);
    const queue = createPlayQueue({
      store: {
        ...disk,
        write: (...change) => (phone.isFull || tab.isDead ? Promise.reject("Full") : disk.write(...change)),
      },
      api: {
        send(_, batch) {
          const actions = batch.actions.slice(0, cutAnywhere(batch.actions.length));
          if (!tab.isDead) ledger.noteSending(actions);
          return call(() => onServer(() => record(actor, { ...batch, actions })));
        },
        load: (gameId, unless) => call(() => games.copyFor(actor, gameId, unless)),
        assignedSheets: (gameIds) => call(() => games.sheetsFor(actor, gameIds)),
      },
      userId: actor.userId,
      roles: () => actor.roles,
      now: () => clock.time + phone.clockErrorMs,
      newId,
      dropCaches: async () => undefined,
      onChange: () => (tab.hasChanged = true),
    });
    const tab: Tab = { phone, queue, events: [], owesList: true };
    await queue.load();
    if (!queue.stored(GAME)) await queue.offerSheet(FIXTURE);
    return tab;
  }

  return {
    random,
    clock,
    games,
    ledger,
    network,
    tabs,
    backups: [games.backUp()],
    newId,
    now,
    onServer,
    openTab,

    async openPhones(): Promise<void> {
      for (const actor of [REFEREE, ADMIN]) {
        const phone = { actor, disk: new Map(), isFull: false, clockErrorMs: 0 };
        tabs.push(await openTab(phone));
        if (actor === REFEREE) tabs.push(await openTab(phone));
      }
    },

    /** An admin acting straight on the server, whatever the phones hold. What the rules refuse is dropped. */
    officeActs(intent: Intent): void {
      try {
        const action = { ...intent, clientId: newId(), at: now(), version: games.stored(GAME).version };
        onServer(() => games.act({ ...ADMIN, userId: "office" }, GAME, action));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    },
  };
}
