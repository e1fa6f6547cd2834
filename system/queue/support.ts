import { Refusal } from "@flag-league/domain";
import { markAll } from "@flag-league/domain/src/testing/acting";
import { ADMIN, KICKOFF, madeUpGame, REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { RequestError } from "@/api/request-error";
import { memoryDisk } from "@/testing/memory-store";
import { createStandInGames } from "@/testing/stand-in-games";
import { queueOf } from "../support/phone";

/** The referee's queue with a game stored, and the stand-in server. Nothing is sent until `sync`. */
export async function atTheField({ isLive = true, ...changes } = {}) {
  const field = { time: Date.parse(KICKOFF), disk: new Map(), batches: [], roomLeft: () => true };
  const now = () => new Date(field.time).toISOString();
  const games = createStandInGames(now);
  const onServer = () => games.stored("game");
  function admin(...intents) {
    for (const intent of intents)
      games.act(ADMIN, "game", {
        clientId: crypto.randomUUID(),
        at: now(),
        version: onServer().version,
        ...intent,
      });
  }
  games.put(madeUpGame(changes));
  if (isLive) admin(markAll(onServer()), { kind: "start" });

  const served =
    (serve) =>
    async (...inputs) => {
      try {
        return serve(REFEREE, ...inputs);
      } catch (error) {
        throw error instanceof Refusal ? new RequestError(error.status, error.code, error.message) : error;
      }
    };
  const send = served(
    (actor, gameId, batch) => field.batches.push(batch) && games.record(actor, gameId, batch),
  );
  const disk = memoryDisk(field.disk);
  async function openApp(oldStore) {
    field.queue = queueOf({ id: REFEREE.userId, session: REFEREE }, field.disk, {
      api: { send, load: served(games.copyFor), assignedSheets: served(games.sheetsFor) },
      store: {
        ...disk,
        write: async (changes, guard) =>
          field.roomLeft() || ![...changes.values()].some(Boolean)
            ? disk.write(changes, guard)
            : Promise.reject(new Error("Full")),
      },
      now: () => field.time,
    });
    await field.queue.load(oldStore);
  }
  await openApp();
  await field.queue.offerSheet(onServer());

  return Object.assign(field, {
    games,
    onServer,
    admin,
    openApp,
    passMinutes: (count) => void (field.time += count * 60_000),
    shown: () => field.queue.recording("game"),
    review: () => field.queue.review("game"),
    /** Gives the last action's clientId. */
    tap: (...taps) => field.queue.record("game", ...taps).then(() => field.shown().pending.at(-1).clientId),
    /** What the app does when its signal returns. */
    async reconnect() {
      field.queue.noteAssignments(games.stampsFor(REFEREE));
      await field.queue.fetchWanted();
      await field.queue.sync("game");
      await field.queue.forgetIfDone("game");
    },
    async accept() {
      await field.queue.settle(field.review());
      await field.reconnect();
    },
  });
}

export const scoreOf = ({ homeScore, awayScore }) => `${homeScore}-${awayScore}`;
