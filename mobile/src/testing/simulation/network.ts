import { pick, Refusal, type Random } from "@flag-league/domain";
import { RequestError, unreachable } from "@/api/request-error";

type Packet = { isRequest?: boolean; isSlow?: boolean; arrive(): void; giveUp(): void };

/** Holds every request and reply until the schedule delivers it, loses it, or lets its sender time out. */
export function createNetwork(random: Random) {
  const packets: Packet[] = [];
  const take = (packet: Packet) => packets.splice(packets.indexOf(packet), 1);

  function deliver(packet: Packet): void {
    take(packet);
    packet.arrive();
  }

  function lose(packet: Packet): void {
    take(packet);
    packet.giveUp();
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
        packets.push({ isRequest: true, arrive, giveUp });
      });
    },

    misbehave(): void {
      if (packets.length === 0) return;
      const [packet, fate] = [pick(random, packets), random()];
      if (packet.isSlow && random() < 0.95) return;
      if (fate < 0.06) packet.isSlow = true;
      else if (fate < 0.86) deliver(packet);
      else if (fate < 0.93) lose(packet);
      // It is still on its way, and arrives late.
      else packet.giveUp();
    },

    /** A server that stops takes its connections with it, but not the replies that have left. */
    loseRequests: (): void => packets.filter(({ isRequest }) => isRequest).forEach(lose),
    deliverOldest: (): void => packets[0] && deliver(packets[0]),
    isQuiet: (): boolean => packets.length === 0,
  };
}
