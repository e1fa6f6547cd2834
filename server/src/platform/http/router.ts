import { API_BASE_PATH, type Endpoint, type ParsedInputOf, type ReplyOf } from "@flag-league/domain";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from "fastify";
import * as z from "zod";
import type { AccessTokens, Caller } from "./access-tokens";
import type { Store } from "../database/store";
import type { Settings } from "../settings";
import type { Throttles } from "./throttles";

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller;
  }
}

export type Services = { store: Store; tokens: AccessTokens; throttles: Throttles; settings: Settings };

type Call<E extends Endpoint> = ParsedInputOf<E> & {
  actor: E extends { open: true } ? undefined : Caller;
  request: FastifyRequest;
};

type RawRoute = Pick<RouteOptions, "method" | "url" | "schema"> & {
  handler(request: FastifyRequest, reply: FastifyReply): Promise<unknown>;
};

export type Router = ReturnType<typeof createRouter>;

const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  games: z.array(z.object({ id: z.string() })).optional(),
});

export function createRouter(app: FastifyInstance, services: Services) {
  const { tokens, throttles } = services;
  app.decorateRequest("caller");

  async function authenticate(request: FastifyRequest): Promise<void> {
    request.caller = await tokens.callerOf(request.headers.authorization);
    await throttles.spend("requestsPerUser", request.caller.userId);
  }

  const admitAnyone = (request: FastifyRequest) => throttles.spend("openRequestsPerAddress", request.ip);

  /** A signed-in route whose reply is not JSON. */
  function rawRoute({ url, ...options }: RawRoute): void {
    app.route({ ...options, url: API_BASE_PATH + url, onRequest: authenticate });
  }

  /** Every route is signed-in unless its endpoint says `open`, and its reply holds only what the schema lists. */
  function route<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<ReplyOf<E> | void>,
  ): void {
    const { method, path, summary, open, params, query, body, reply } = endpoint;
    app.route({
      method,
      url: API_BASE_PATH + path,
      schema: {
        summary,
        ...(open && { security: [] }),
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: reply, "4xx": errorBody },
      },
      onRequest: open ? admitAnyone : authenticate,
      async handler(request, response) {
        response.header("cache-control", "no-store");
        const call = {
          params: request.params,
          query: request.query,
          body: request.body,
          actor: request.caller,
          request,
        };
        return (await handler(call as unknown as Call<E>)) ?? {};
      },
    });
  }

  return { ...services, route, rawRoute };
}
