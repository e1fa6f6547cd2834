import type { ServerResponse } from "node:http";
import { HEARTBEAT_MS, LIMITS, Refusal, type Actor, type LiveEvents } from "@flag-league/domain";
import type { Change } from "../database/engine";

/** A viewer this far behind is cut off. It reconnects and reloads, which costs less than buffering for it. */
const MOST_UNSENT_BYTES = 256 * 1024;

const frame = <Name extends keyof LiveEvents | "ping">(name: Name, data: object): Buffer =>
  Buffer.from(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);

function send(stream: ServerResponse, bytes: Buffer): void {
  if (stream.writableLength > MOST_UNSENT_BYTES) stream.destroy();
  else if (!stream.writableEnded) stream.write(bytes);
}

/** The open event streams of this process. */
export function createViewers() {
  const all = new Set<ServerResponse>();
  const rooms = new Map<string, Set<ServerResponse>>();
  const inRoom = (room: string) => rooms.get(room) ?? new Set();
  const heartbeat = setInterval(
    () => all.forEach((stream) => send(stream, frame("ping", {}))),
    HEARTBEAT_MS,
  ).unref();

  // Events of one commit go out as one write, which matters when a thousand viewers watch fifty games.
  const outbox = new Map<string, Buffer[]>();
  function flush(): void {
    for (const [room, frames] of outbox) {
      const bytes = Buffer.concat(frames);
      inRoom(room).forEach((stream) => send(stream, bytes));
    }
    outbox.clear();
  }
  function broadcast(leagueId: string, bytes: Buffer): void {
    const room = `league ${leagueId}`;
    if (!rooms.has(room)) return;
    if (outbox.size === 0) process.nextTick(flush);
    outbox.set(room, [...(outbox.get(room) ?? []), bytes]);
  }

  return {
    requireRoomFor({ userId }: Actor): void {
      if (all.size < LIMITS.streamsPerServer && inRoom(`user ${userId}`).size < LIMITS.streamsPerUser) return;
      throw new Refusal(429, "too_many_streams", "Too many live connections are open. Close some tabs.");
    },

    add({ userId, roles }: Actor, stream: ServerResponse): void {
      const joined = [`user ${userId}`, ...roles.member.map((leagueId) => `league ${leagueId}`)];
      all.add(stream);
      for (const room of joined) rooms.set(room, inRoom(room).add(stream));
      stream.on("close", () => {
        all.delete(stream);
        for (const room of joined)
          if (inRoom(room).delete(stream) && inRoom(room).size === 0) rooms.delete(room);
      });
      send(stream, frame("ping", {}));
    },

    deliver(change: Change): void {
      if (change.kind === "game") broadcast(change.leagueId, frame("game", change.event));
      else if (change.kind === "league")
        broadcast(change.leagueId, frame("league", { leagueId: change.leagueId }));
      else (change.kind === "gap" ? all : inRoom(`user ${change.userId}`)).forEach((stream) => stream.end());
    },

    close(): void {
      clearInterval(heartbeat);
      all.forEach((stream) => stream.destroy());
    },
  };
}
