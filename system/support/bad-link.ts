import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";

type Condition = "up" | "down" | "hanging" | "portal" | "losingReplies";

export type BadLink = Awaited<ReturnType<typeof openBadLink>>;

/** The network between a browser and a server on this machine, which a test can cut, stall or slow. */
export async function openBadLink(serverOrigin: string, delayMs = 0) {
  let condition: Condition = "up";
  const requests: string[] = [];

  const proxy = createServer((incoming, outgoing) => {
    if (condition === "down") return void incoming.socket.destroy();
    if (condition === "hanging") return;
    if (condition === "portal")
      return void outgoing
        .writeHead(200, { "content-type": "text/html" })
        .end("<h1>Log in to the Wi-Fi</h1>");
    const { method, url, headers } = incoming;
    const losesReply = condition === "losingReplies";
    requests.push(`${method} ${url}`);
    setTimeout(() => {
      const upstream = request(serverOrigin + url, { method, headers }, (reply) => {
        if (losesReply) return void outgoing.destroy();
        reply
          .on("error", () => outgoing.destroy())
          .pipe(outgoing.writeHead(reply.statusCode ?? 502, reply.headers));
      });
      outgoing.on("close", () => upstream.destroy());
      incoming.pipe(upstream.on("error", () => outgoing.destroy()));
    }, delayMs);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    origin: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    requests,
    set(next: Condition): void {
      condition = next;
      if (next !== "up") proxy.closeAllConnections();
    },
    close(): void {
      proxy.close().closeAllConnections();
    },
  };
}
