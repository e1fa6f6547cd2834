import { endpoints, LIMITS, notFound } from "@flag-league/domain";
import fastifyCompress from "@fastify/compress";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { serializerCompiler } from "fastify-type-provider-zod";
import { createAccessTokens } from "./platform/http/access-tokens";
import { photoRoutes } from "./features/photo/routes";
import { accountRoutes } from "./features/account/routes";
import { awardRoutes } from "./features/awards/routes";
import type { Store } from "./platform/database/store";
import { feedRoutes } from "./features/feed/routes";
import { recordingRoutes } from "./features/recording/routes";
import { identityRoutes } from "./features/identity/routes";
import { homeRoutes } from "./features/home/routes";
import { answerError } from "./platform/http/errors";
import { readJsonBodies } from "./platform/http/json-bodies";
import { createRouter } from "./platform/http/router";
import { createThrottles } from "./platform/http/throttles";
import { serveWebApp } from "./platform/http/web-app";
import { inviteRoutes } from "./features/invite/routes";
import { leagueRoutes } from "./features/league/routes";
import { liveRoutes } from "./platform/live/routes";
import { rosterRoutes } from "./features/roster/routes";
import { scheduleRoutes } from "./features/schedule/routes";
import { seasonRoutes } from "./features/season/routes";
import type { Settings } from "./platform/settings";
import { standingsRoutes } from "./features/standings/routes";
import { erasureRoutes } from "./features/erasure/routes";
import { playerRoutes } from "./features/player/routes";
import { refereeRoutes } from "./features/referee/routes";
import { registrationRoutes } from "./features/registration/routes";
import { statsRoutes } from "./features/stats/routes";
import { teamRoutes } from "./features/team/routes";

const FEATURES = [
  accountRoutes,
  homeRoutes,
  identityRoutes,
  leagueRoutes,
  seasonRoutes,
  rosterRoutes,
  inviteRoutes,
  scheduleRoutes,
  recordingRoutes,
  erasureRoutes,
  playerRoutes,
  refereeRoutes,
  registrationRoutes,
  statsRoutes,
  teamRoutes,
  awardRoutes,
  standingsRoutes,
  feedRoutes,
];

// An access token grows with its roles.
const HEADER_BYTES = 64 * 1024;

export type AppOptions = {
  webRoot?: string;
  /** Runs before any route is added, for a plugin or hook that has to see them all. */
  prepare?: (app: FastifyInstance) => unknown;
};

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
    http: { maxHeaderSize: HEADER_BYTES },
    // So that an id which is too long gets its schema's answer, and no 404.
    routerOptions: { maxParamLength: HEADER_BYTES },
    frameworkErrors: answerError,
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((_request, reply) => reply.status(404).send(notFound("address").toBody()));
  readJsonBodies(app);
  if (settings.logLevel === "debug") {
    app.addHook("onResponse", async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
      log.debug({ method, route: routeOptions.url, statusCode, elapsedTime }, "request"),
    );
  }
  await app.register(fastifyCompress, { encodings: ["br", "gzip"], globalDecompression: false });
  await options.prepare?.(app);

  const tokens = await createAccessTokens(store);
  const throttles = createThrottles(settings.rateLimitScale);
  const router = createRouter(app, { store, tokens, throttles, settings });
  router.route(endpoints.health, async () => {
    // A transaction, since a read alone would not notice that the file has gone.
    await store.write(({ db }) => db.selectFrom("server").select("id").execute());
    return { status: "ok" as const };
  });
  for (const addRoutes of FEATURES) addRoutes(router);
  await photoRoutes(app, router);
  liveRoutes(app, router);

  const { webRoot } = options;
  if (webRoot) await app.register((scope) => serveWebApp(scope, webRoot));
  return app;
}
