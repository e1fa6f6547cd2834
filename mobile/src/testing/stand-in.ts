import {
  actionEndpoints,
  API_BASE_PATH,
  conflict,
  endpoints,
  forbidden,
  notFound,
  Refusal,
  refusalOfIssue,
  VERSION_CONFLICT,
  type Action,
  type ActionKind,
  type Actor,
  type Category,
  type Endpoint,
  type Gender,
  type ParsedInputOf,
  type ReplyOf,
  type Session,
} from "@flag-league/domain";
import { createStandInAwards } from "./stand-in-awards";
import { createStandInGames } from "./stand-in-games";

export type Fault = "timeout" | "offline" | 401 | 403 | 409;

const REFUSALS = {
  401: () => new Refusal(401, "signed_out", "Sign in to continue."),
  403: () => forbidden("That is not allowed."),
  409: () => conflict(VERSION_CONFLICT, "This game has changed since you loaded it."),
};

type Handler<E extends Endpoint> = (input: ParsedInputOf<E>, actor: Actor) => ReplyOf<E>;

function parseInput(endpoint: Endpoint, sent: Record<"params" | "query" | "body", unknown>): never {
  const parts = (["params", "query", "body"] as const).map((part) => {
    const { data, error } = endpoint[part]?.safeParse(sent[part]) ?? {};
    if (error?.issues[0]) throw refusalOfIssue(error.issues[0]);
    return [part, data];
  });
  return Object.fromEntries(parts) as never;
}

/** The API in memory, behind a `fetch`. It keeps games, plays and awards; a test supplies any other reply with `on`. */
export function createStandIn({
  now = () => new Date().toISOString(),
  leagueCategory = "mixed" as Category,
} = {}) {
  const users = new Map<string, Actor & { gender?: Gender }>();
  const games = createStandInGames(now);
  const awards = createStandInAwards({
    games,
    leagueCategory,
    now,
    genderOf: (userId) => users.get(userId)?.gender ?? "other",
  });
  const handlers = new Map<Endpoint, Handler<never>>();
  let faults: { fault: Fault; times: number; only?: Endpoint }[] = [];

  const on = <E extends Endpoint>(endpoint: E, handler: Handler<E>): void =>
    void handlers.set(endpoint, handler as Handler<never>);

  /** A user's tokens are their id. */
  function sessionOf(userId: string): Session {
    const user = users.get(userId);
    if (!user) throw REFUSALS[401]();
    return { userId, roles: user.roles, accessToken: userId, refreshToken: userId, hasProfile: true };
  }

  on(endpoints.refresh, ({ body }) => sessionOf(body.refreshToken));
  on(endpoints.game, ({ params }, actor) => games.read(actor, params.id));
  on(endpoints.gameReceipts, ({ params, query }, actor) => ({
    changed: games.copyFor(actor, params.id, query.unless),
  }));
  on(endpoints.gameHistory, ({ params }, actor) => ({ actions: games.history(actor, params.id) }));
  on(endpoints.assignedGames, (_, actor) => ({ games: games.assignedTo(actor), sheets: [] }));
  on(endpoints.assignedStamps, (_, actor) => games.stampsFor(actor));
  on(endpoints.assignedSheets, ({ query }, actor) => ({
    sheets: games.sheetsFor(actor, query.ids.split(",")),
  }));
  on(endpoints.gameActions, ({ params, body }, actor) => games.record(actor, params.id, body));
  for (const kind of Object.keys(actionEndpoints) as ActionKind[]) {
    on(actionEndpoints[kind], ({ params, body }, actor) =>
      games.act(actor, params.id, { ...body, kind } as Action & { version: number }),
    );
  }
  on(endpoints.candidates, ({ query }, actor) => awards.list(actor, { matchDayId: null, ...query }));
  on(endpoints.giveAward, ({ body }, actor) => awards.give(actor, body));
  on(endpoints.revokeAward, ({ params, body }, actor) => awards.revoke(actor, params.id, body.reason));
  on(endpoints.awards, ({ query }) => ({ awards: awards.history(query.seasonId) }));

  function route(method: string, pathname: string) {
    for (const [endpoint, handler] of handlers) {
      const match = new RegExp(`^${API_BASE_PATH}${endpoint.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(
        pathname,
      );
      if (match && endpoint.method === method) return { endpoint, handler, params: { ...match.groups } };
    }
    return undefined;
  }

  function takeFault(endpoint?: Endpoint): Fault | undefined {
    const due = faults.find(({ times, only = endpoint }) => times > 0 && only === endpoint);
    if (due) due.times -= 1;
    return due?.fault;
  }

  async function fetch(
    address: string,
    { method = "GET", headers, body, signal }: RequestInit = {},
  ): Promise<Response> {
    const url = new URL(address);
    const found = route(method, url.pathname);
    const fault = takeFault(found?.endpoint);
    if (fault === "offline") throw new TypeError("Network request failed");
    if (fault === "timeout")
      return new Promise((_, reject) =>
        signal?.addEventListener("abort", () => reject(new Error("Aborted"))),
      );
    try {
      if (fault) throw REFUSALS[fault]();
      if (!found) throw notFound("address");
      const { endpoint, handler, params } = found;
      const actor = endpoint.open
        ? undefined
        : sessionOf(new Headers(headers).get("authorization")?.replace("Bearer ", "") ?? "");
      const sent = {
        params,
        query: Object.fromEntries(url.searchParams),
        body: typeof body === "string" ? JSON.parse(body) : undefined,
      };
      return new Response(
        JSON.stringify(endpoint.reply.parse(handler(parseInput(endpoint, sent), actor as Actor))),
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return new Response(JSON.stringify(error.toBody()), { status: error.status });
    }
  }

  return {
    fetch,
    games,
    on,
    sessionOf,
    addUser: (user: Actor & { gender?: Gender }): void => void users.set(user.userId, user),
    /** Fails the next request, or the next `times`, or only those to one endpoint. */
    fail: (fault: Fault, { times = 1, only }: { times?: number; only?: Endpoint } = {}): void =>
      void faults.push({ fault, times, only }),
    recover: (): void => void (faults = []),
  };
}
