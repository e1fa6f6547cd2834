import { Refusal, seededRandom, type Actor, type Intent } from "@flag-league/domain";
import { ADMIN, KICKOFF, madeUpGame, REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { createQueueStorage } from "@/queue/queue-storage";
import { memoryStore } from "../memory-store";
import { createStandInGames } from "../stand-in-games";
import { createLedger } from "./ledger";
import { createNetwork } from "./network";
import { openTab, type Tab } from "./tab";

export const GAME = madeUpGame().id;

export type World = ReturnType<typeof createWorld>;

/** One game, the referee's phone with two tabs, an admin's phone that also records, and the league's office. */
export function createWorld(seed: number) {
  const random = seededRandom(seed);
  const games = createStandInGames(() => KICKOFF);
  games.put(madeUpGame());
  const ledger = createLedger(games, GAME);
  ledger.noteServer();
  const network = createNetwork(random);
  let stamps = 0;
  const stamp = () => ({ clientId: `c${(stamps += 1)}`, at: KICKOFF });

  function served<Reply>(work: () => Reply): Reply {
    const reply = work();
    ledger.noteServer();
    return reply;
  }

  const written = new Set<Actor>();
  const phones = new Map([REFEREE, ADMIN].map((actor) => [actor, memoryStore(() => written.add(actor))]));
  const storages = new Map(
    [...phones].map(([actor, store]) => [actor, createQueueStorage(store, actor.userId)]),
  );
  const load = (actor: Actor) => network.call(() => games.read(actor, GAME));
  const open = (actor: Actor): Tab =>
    openTab({
      actor,
      stamp,
      store: phones.get(actor) ?? memoryStore(),
      api: {
        load: () => load(actor),
        send: (gameId, action, version) =>
          network.call(() => served(() => games.act(actor, gameId, { ...action, version }))),
      },
    });

  const tabs = [REFEREE, REFEREE, ADMIN].map(open);
  for (const { queue } of tabs) queue.offerSheet(games.stored(GAME));

  return {
    random,
    games,
    ledger,
    network,
    tabs,
    /** The phones that have been written to since they were last checked. */
    written,
    load,
    storageOf: (actor: Actor) => storages.get(actor) as ReturnType<typeof createQueueStorage>,
    reopenDeadTabs: (): void => tabs.forEach((tab, index) => tab.isDead() && (tabs[index] = open(tab.actor))),
    assign: (refereeId: string): void => served(() => games.edit(GAME, { refereeId })),

    /** An admin acting straight on the server, whatever the phones hold. What the rules refuse is dropped. */
    officeActs(intent: Intent): void {
      try {
        const action = { ...intent, ...stamp(), version: games.stored(GAME).version };
        served(() => games.act({ ...ADMIN, userId: "office" }, GAME, action));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    },
  };
}
