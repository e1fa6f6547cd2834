import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fastifySwagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { version } from "../../package.json";
import { buildApp } from "./app";
import { openStore } from "./platform/database/store";
import { readSettings } from "./platform/settings";

/** The OpenAPI document of the routes that the server really registers. */
export async function apiReference(): Promise<object> {
  const settings = readSettings({
    DATA_DIR: mkdtempSync(join(tmpdir(), "flag-league-docs-")),
    LOG_LEVEL: "silent",
  });
  const store = await openStore(settings);
  const app = await buildApp(store, settings, {
    prepare: (bare) =>
      bare.register(fastifySwagger, {
        transform: jsonSchemaTransform,
        openapi: {
          info: { title: "Flag League", version },
          components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
          security: [{ accessToken: [] }],
        },
      }),
  });
  await app.ready();
  const reference = app.swagger();
  await app.close();
  await store.close();
  rmSync(settings.dataDir, { recursive: true });
  return reference;
}
