import { pick, Refusal, type Random } from "@flag-league/domain";
import { RequestError, unreachable } from "@/api/request-error";

type Packet = { arrive(): void; giveUp(): void };

/** Holds every request and reply until the schedule delivers it, loses it, or lets its sender time out. */
export function createNetwork(random: Random) {
  const packets: Packet[] = [];
  const take = (packet: Packet) => packets.splice(packets.indexOf(packet), 1);

  function deliver(packet: Packet): void {
    take(packet);
    packet.arrive();
  }

  return {
    call<Reply>(serve: () => Reply): Promise<Reply> {
      return new Promise((resolve, reject) => {
        const giveUp = () => reject(unreachable());
        function arrive(): void {
          try {
            const reply = serve();
            packets.push({ giveUp, arrive: () => resolve(reply) });
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            packets.push({
              giveUp,
              arrive: () => reject(new RequestError(error.status, error.code, error.message)),
            });
          }
        }
        packets.push({ arrive, giveUp });
      });
    },

    misbehave(): void {
      if (packets.length === 0) return;
      const [packet, fate] = [pick(random, packets), random()];
      if (fate < 0.84) return deliver(packet);
      packet.giveUp();
      // Otherwise it is still on its way, and arrives late.
      if (fate < 0.92) take(packet);
    },

    deliverAll: (): void => [...packets].forEach(deliver),
    isQuiet: (): boolean => packets.length === 0,
  };
}
