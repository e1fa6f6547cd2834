import { once } from "node:events";
import { createServer, request, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";

/** "hanging" swallows a request, "swallowingReplies" its reply, and "losingReplies" cuts the connection instead. */
type Condition = "up" | "down" | "hanging" | "portal" | "losingReplies" | "swallowingReplies";

export type BadLink = Awaited<ReturnType<typeof openBadLink>>;

const PACKET_BYTES = 1400;

/** One direction of a link, which all of its requests share. */
function createLane(bitsPerSecond: () => number) {
  let [freeAt, carried] = [0, 0];
  async function carry(bytes: number): Promise<void> {
    carried += bytes;
    freeAt = Math.max(freeAt, Date.now()) + (8000 * bytes) / bitsPerSecond();
    if (freeAt > Date.now()) await sleep(freeAt - Date.now());
  }
  async function* pass(message: IncomingMessage) {
    await carry(message.rawHeaders.join("  ").length);
    for await (const chunk of message as AsyncIterable<Buffer>) {
      for (let start = 0; start < chunk.length; start += PACKET_BYTES) {
        const packet = chunk.subarray(start, start + PACKET_BYTES);
        await carry(packet.length);
        yield packet;
      }
    }
  }
  return { pass, bytes: () => carried };
}

/** The network between a browser and a server on this machine, which a test can cut, stall or slow. */
export async function openBadLink(serverOrigin: string, delayMs = 0) {
  let conditionNow = (): Condition => "up";
  let bitsPerSecond = Infinity;
  const [upwards, downwards] = [createLane(() => bitsPerSecond), createLane(() => bitsPerSecond)];
  const requests: string[] = [];

  const proxy = createServer((incoming, outgoing) => {
    const condition = conditionNow();
    if (condition === "down") return void incoming.socket.destroy();
    if (condition === "hanging") return;
    if (condition === "portal")
      return void outgoing
        .writeHead(200, { "content-type": "text/html" })
        .end("<h1>Log in to the Wi-Fi</h1>");
    const { method, url, headers } = incoming;
    const cut = () => void outgoing.destroy();
    requests.push(`${method} ${url}`);
    setTimeout(() => {
      const upstream = request(serverOrigin + url, { method, headers }, (reply) => {
        if (condition === "losingReplies") return cut();
        if (condition === "swallowingReplies") return void reply.on("error", cut).resume();
        reply.on("error", cut);
        pipeline(downwards.pass(reply), outgoing.writeHead(reply.statusCode ?? 502, reply.headers)).catch(
          cut,
        );
      });
      outgoing.on("close", () => upstream.destroy());
      pipeline(upwards.pass(incoming), upstream.on("error", cut)).catch(cut);
    }, delayMs);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    origin: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Those that reached the server. */
    requests,
    /** All that has come from the server, headers included. */
    bytesDown: downwards.bytes,
    /** One condition from now on, or a function that picks one for each request. */
    set(next: Condition | (() => Condition)): void {
      conditionNow = typeof next === "string" ? () => next : next;
      if (next !== "up") proxy.closeAllConnections();
    },
    limitTo: (limit: number): void => void (bitsPerSecond = limit),
    close(): void {
      proxy.close().closeAllConnections();
    },
  };
}
