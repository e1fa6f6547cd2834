import type { Actor } from "@flag-league/domain";
import type { KeyValueStore } from "@/lib/key-value-store";
import { createPlayQueue, type PlayQueue } from "@/queue/play-queue";
import type { RecorderApi } from "@/queue/send-next";

type TabSetup = {
  actor: Actor;
  store: KeyValueStore;
  api: RecorderApi;
  stamp(): { clientId: string; at: string };
};

export type Tab = { actor: Actor; queue: PlayQueue; isDead(): boolean; killAfterWrites(count: number): void };

/** The app's real queue, in a process that can be killed between any two of its storage writes. */
export function openTab({ actor, store, api, stamp }: TabSetup): Tab {
  let writesLeft = Infinity;
  const isDead = () => writesLeft < 0;
  const unlessKilled =
    <Inputs extends unknown[], Result>(cost: number, work: (...inputs: Inputs) => Result) =>
    (...inputs: Inputs): Result => {
      writesLeft -= cost;
      if (isDead()) throw new Error("Killed");
      return work(...inputs);
    };

  const queue = createPlayQueue({
    store: { ...store, set: unlessKilled(1, store.set), remove: unlessKilled(1, store.remove) },
    api: { send: unlessKilled(0, api.send), load: unlessKilled(0, api.load) },
    userId: actor.userId,
    stamp,
    onChange: () => undefined,
  });
  return { actor, queue, isDead, killAfterWrites: (count) => void (writesLeft = count) };
}
