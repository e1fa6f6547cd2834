import { LIVE_PATH } from "@flag-league/domain";
import type { FastifyInstance } from "fastify";
import type { Router } from "../http/router";
import { createViewers } from "./viewers";

export function liveRoutes(app: FastifyInstance, { rawRoute, store, tokens }: Router): void {
  const viewers = createViewers();
  store.onChange(viewers.deliver);
  app.addHook("preClose", async () => viewers.close());

  const summary =
    "Server-sent events: game, league, team, user and ping. Closes when the user's roles change";
  rawRoute({ method: "GET", path: LIVE_PATH, summary }, async ({ actor }, reply) => {
    viewers.requireRoomFor(actor);
    reply.hijack();
    const stream = reply.raw;
    if (stream.destroyed) return;
    stream.writeHead(200, {
      "content-type": "text/event-stream",
      "cache-control": "no-store, no-transform",
      "x-accel-buffering": "no",
    });
    viewers.add(actor, stream);
    // A role lost while the token was being checked would have closed no stream.
    if (!(await tokens.isCurrent(actor).catch(() => false))) stream.end();
  });
}
