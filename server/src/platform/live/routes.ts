import { LIVE_PATH } from "@flag-league/domain";
import type { FastifyInstance } from "fastify";
import type { Router } from "../http/router";
import { createViewers } from "./viewers";

export function liveRoutes(app: FastifyInstance, { rawRoute, store, tokens }: Router): void {
  const viewers = createViewers();
  store.onChange(viewers.deliver);
  app.addHook("preClose", async () => viewers.close());

  rawRoute({
    method: "GET",
    url: LIVE_PATH,
    schema: {
      summary:
        "Server-sent events for the user's leagues: game, league and ping. Closes when their roles change",
    },
    async handler({ caller }, reply) {
      viewers.requireRoomFor(caller);
      reply.hijack();
      const stream = reply.raw;
      if (stream.destroyed) return;
      stream.writeHead(200, {
        "content-type": "text/event-stream",
        "cache-control": "no-store, no-transform",
        "x-accel-buffering": "no",
      });
      viewers.add(caller, stream);
      // A role lost while the token was being checked would have closed no stream.
      if (!(await tokens.isCurrent(caller).catch(() => false))) stream.end();
    },
  });
}
