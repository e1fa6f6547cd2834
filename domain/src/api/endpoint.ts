import type * as z from "zod";
import type { Topic } from "./topics";

export const API_BASE_PATH = "/api/v1";

/** One call of the API. The server validates with it, the app is typed by it, and the reference lists it. */
export type Endpoint = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  /** Answered without an access token. */
  open?: true;
  /** What a read shows, or a write changes. */
  topics?: readonly Topic[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
};

type InputPart = "params" | "query" | "body";

/** What a caller sends. */
export type InputOf<E extends Endpoint> = { [Part in keyof E & InputPart]: z.input<E[Part]> };

/** What a handler receives, once cleaned. */
export type ParsedInputOf<E extends Endpoint> = { [Part in keyof E & InputPart]: z.output<E[Part]> };

export type ReplyOf<E extends Endpoint> = z.output<E["reply"]>;

export type EndpointTable = Record<string, Endpoint>;

/** The path and query string of one call, below the API's base path. */
export function pathOf(endpoint: Endpoint, input: { params?: unknown; query?: unknown } = {}): string {
  const params = input.params as Record<string, string>;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return query.length > 0 ? `${path}?${query.join("&")}` : path;
}
