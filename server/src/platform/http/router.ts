import {
  API_BASE_PATH,
  refusalOfIssue,
  type Endpoint,
  type ParsedInputOf,
  type ReplyOf,
} from "@flag-league/domain";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod";
import type { AccessTokens, Caller } from "./access-tokens";
import type { Store } from "../database/store";
import type { Settings } from "../settings";
import { requestTurns } from "./request-turns";
import type { Throttles } from "./throttles";

export type Services = { store: Store; tokens: AccessTokens; throttles: Throttles; settings: Settings };

type Call<E extends RawEndpoint> = ParsedInputOf<E & Pick<Endpoint, "reply">> & {
  actor: E extends { open: true } ? undefined : Caller;
  request: FastifyRequest;
};

type RawEndpoint = Omit<Endpoint, "reply">;

export type Router = ReturnType<typeof createRouter>;

const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  games: z.array(z.object({ id: z.string() })).optional(),
});

function parsed(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input ?? null);
  const issue = result?.error?.issues[0];
  if (issue) throw refusalOfIssue(issue);
  return result?.data;
}

export function createRouter(app: FastifyInstance, services: Services) {
  const { store, tokens, throttles } = services;
  const inTurn = requestTurns(app, store.turns);
  // Input is checked below, once the request has its turn and its caller is known.
  app.setValidatorCompiler(() => () => true);

  async function admit({ open }: RawEndpoint, request: FastifyRequest): Promise<Caller | undefined> {
    if (open) return void (await throttles.spend("openRequestsPerAddress", request.ip));
    const caller = await tokens.callerOf(request.headers.authorization);
    await throttles.spend("requestsPerUser", caller.userId);
    return caller;
  }

  /** For a reply that is not JSON. Every route is signed-in unless its endpoint says `open`. */
  function rawRoute<E extends RawEndpoint & Partial<Endpoint>>(
    endpoint: E,
    handler: (call: Call<E>, response: FastifyReply) => Promise<unknown>,
  ): void {
    const { method, path, summary, open, params, query, body, reply } = endpoint;
    const mayAddData = method !== "GET" && method !== "DELETE";

    async function answer(request: FastifyRequest, response: FastifyReply): Promise<unknown> {
      const actor = await admit(endpoint, request);
      const call = {
        params: parsed(params, request.params),
        body: parsed(body, request.body),
        query: parsed(query, request.query),
        actor,
        request,
      };
      const handle = () => handler(call as unknown as Call<E>, response);
      return actor && mayAddData ? throttles.saving(actor.userId, request.bodyBytes, handle) : handle();
    }

    app.route({
      method,
      url: API_BASE_PATH + path,
      schema: {
        summary,
        ...(open && { security: [] }),
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(reply && { response: { 200: reply, "4xx": errorBody } }),
      },
      handler: (request, response) => inTurn(request, () => answer(request, response)),
    });
  }

  /** The reply holds only what the endpoint's schema lists. */
  function route<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<ReplyOf<E> | void>,
  ): void {
    rawRoute(endpoint, async (call, response) => {
      response.header("cache-control", "no-store");
      return (await handler(call)) ?? {};
    });
  }

  return { ...services, route, rawRoute };
}
