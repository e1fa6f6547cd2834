import { resolve } from "node:path";
import { endpoints } from "@flag-league/domain";
import * as z from "zod";

const emailList = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(endpoints.signIn.body.shape.email));

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3333),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "expected a postgres:// address" }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: "expected an http(s):// address" }).optional(),
  TRUST_PROXY: z.string().optional(),
  LEAGUE_CREATORS: emailList.optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.entries(variables).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join("\n"));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: (data.PUBLIC_URL ?? `http://localhost:${data.PORT}`).replace(/\/+$/, ""),
    trustProxy: data.TRUST_PROXY ?? false,
    mayCreateLeagues: (email: string): boolean => data.LEAGUE_CREATORS?.includes(email) ?? true,
    rateLimitScale: data.RATE_LIMIT_SCALE,
    logLevel: data.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
