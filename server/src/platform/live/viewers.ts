import type { ServerResponse } from "node:http";
import { HEARTBEAT_MS, LIMITS, Refusal, type Actor, type LiveEvents } from "@flag-league/domain";
import type { Audience, Change } from "../database/engine";
import { mayReadSeason } from "../http/access";

/** A viewer this far behind is cut off. It reconnects and reloads, which costs less than buffering for it. */
const MOST_UNSENT_BYTES = 256 * 1024;

const frame = <Name extends keyof LiveEvents | "ping">(name: Name, data: object): Buffer =>
  Buffer.from(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);

function send(stream: ServerResponse, bytes: Buffer): void {
  if (stream.writableLength > MOST_UNSENT_BYTES) stream.destroy();
  else if (!stream.writableEnded) stream.write(bytes);
}

const roomOf = (to: Audience): string =>
  "leagueId" in to ? `league ${to.leagueId}` : "teamId" in to ? `team ${to.teamId}` : `user ${to.userId}`;

/** A league's room also holds those who may read only its earlier seasons. */
const isIn = (to: Audience, actor: Actor): boolean =>
  !("leagueId" in to) || mayReadSeason(actor, { seasonNumber: 0, ...to });

/** The open event streams of this process. */
export function createViewers() {
  const all = new Set<ServerResponse>();
  const rooms = new Map<string, Map<ServerResponse, Actor>>();
  const inRoom = (room: string) => rooms.get(room) ?? new Map<ServerResponse, Actor>();
  const heartbeat = setInterval(
    () => all.forEach((stream) => send(stream, frame("ping", {}))),
    HEARTBEAT_MS,
  ).unref();

  // Events of one commit go out as one write, which matters when a thousand viewers watch fifty games.
  const outbox = new Map<string, { to: Audience; frames: Buffer[] }>();
  function flush(): void {
    for (const { to, frames } of outbox.values()) {
      const bytes = Buffer.concat(frames);
      inRoom(roomOf(to)).forEach((actor, stream) => isIn(to, actor) && send(stream, bytes));
    }
    outbox.clear();
  }
  function broadcast({ to, name, data }: Change & { kind: "event" }): void {
    if (!rooms.has(roomOf(to))) return;
    if (outbox.size === 0) process.nextTick(flush);
    const key = JSON.stringify(to);
    const waiting = outbox.get(key) ?? { to, frames: [] };
    waiting.frames.push(frame(name, data));
    outbox.set(key, waiting);
  }

  return {
    requireRoomFor({ userId }: Actor): void {
      if (all.size < LIMITS.streamsPerServer && inRoom(roomOf({ userId })).size < LIMITS.streamsPerUser)
        return;
      throw new Refusal(429, "too_many_streams", "Too many live connections are open. Close some tabs.");
    },

    add(actor: Actor, stream: ServerResponse): void {
      const { userId, roles } = actor;
      const joined = [
        { userId },
        ...roles.member.map((leagueId) => ({ leagueId })),
        ...[...roles.coach, ...roles.player].map((teamId) => ({ teamId })),
      ].map(roomOf);
      all.add(stream);
      for (const room of joined) rooms.set(room, inRoom(room).set(stream, actor));
      stream.on("close", () => {
        all.delete(stream);
        for (const room of joined)
          if (inRoom(room).delete(stream) && inRoom(room).size === 0) rooms.delete(room);
      });
      send(stream, frame("ping", {}));
    },

    deliver(change: Change): void {
      if (change.kind === "event") broadcast(change);
      else for (const stream of change.kind === "gap" ? all : inRoom(roomOf(change)).keys()) stream.end();
    },

    close(): void {
      clearInterval(heartbeat);
      all.forEach((stream) => stream.destroy());
    },
  };
}
