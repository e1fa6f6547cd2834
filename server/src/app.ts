import { endpoints, LIMITS, notFound } from "@flag-league/domain";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { createAccessTokens } from "./account/access-tokens";
import { photoRoutes } from "./account/photos";
import { accountRoutes } from "./account/routes";
import { awardRoutes } from "./awards/routes";
import type { Store } from "./database/store";
import { feedRoutes } from "./feed/routes";
import { gameRoutes } from "./game/routes";
import { homeRoutes } from "./home/routes";
import { answerError } from "./http/errors";
import { createRouter } from "./http/router";
import { createThrottles } from "./http/throttles";
import { serveWebApp } from "./http/web-app";
import { inviteRoutes } from "./invite/routes";
import { leagueRoutes } from "./league/routes";
import { liveRoutes } from "./live/routes";
import { rosterRoutes } from "./roster/routes";
import { scheduleRoutes } from "./schedule/routes";
import { seasonRoutes } from "./season/routes";
import type { Settings } from "./settings";
import { standingsRoutes } from "./standings/routes";
import { statsRoutes } from "./stats/routes";

const FEATURES = [
  accountRoutes,
  homeRoutes,
  leagueRoutes,
  seasonRoutes,
  rosterRoutes,
  inviteRoutes,
  scheduleRoutes,
  gameRoutes,
  statsRoutes,
  awardRoutes,
  standingsRoutes,
  feedRoutes,
];

export type AppOptions = {
  webRoot?: string;
  /** Runs before any route is added, for a plugin or hook that has to see them all. */
  prepare?: (app: FastifyInstance) => unknown;
};

function acceptEmptyJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body: string, done) =>
    body === "" ? done(null, undefined) : parseJson(request, body, done),
  );
}

export async function buildApp(
  store: Store,
  settings: Settings,
  options: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    // A URL can hold an invite code or a reset token, so logs name only the route's pattern.
    logger: { level: settings.logLevel, serializers: { req: ({ method }) => ({ method }) } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 120_000,
    // An access token grows with its roles.
    http: { maxHeaderSize: 64 * 1024 },
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((_request, reply) => reply.status(404).send(notFound("address").toBody()));
  acceptEmptyJsonBodies(app);
  if (settings.logLevel === "debug") {
    app.addHook("onResponse", async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
      log.debug({ method, route: routeOptions.url, statusCode, elapsedTime }, "request"),
    );
  }
  await options.prepare?.(app);

  const tokens = await createAccessTokens(store);
  const router = createRouter(app, { store, tokens, throttles: createThrottles(settings.rateLimitScale) });
  router.route(endpoints.health, async () => {
    // A transaction, since a read alone would not notice that the file has gone.
    await store.writeUnlocked(({ db }) => db.selectFrom("server").select("id").execute());
    return { status: "ok" as const };
  });
  for (const addRoutes of FEATURES) addRoutes(router);
  await photoRoutes(app, router);
  liveRoutes(app, router);

  const { webRoot } = options;
  if (webRoot) await app.register((scope) => serveWebApp(scope, webRoot));
  return app;
}
