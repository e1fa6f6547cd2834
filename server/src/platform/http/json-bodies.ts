import type { FastifyInstance } from "fastify";

declare module "fastify" {
  interface FastifyRequest {
    bodyBytes: number;
  }
}

/** Reads JSON and no plain text, takes an empty body as none, and notes each body's size. */
export function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.decorateRequest("bodyBytes", 0);
  app.removeContentTypeParser("text/plain");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body: string, done) => {
    request.bodyBytes = Buffer.byteLength(body);
    return body === "" ? done(null, undefined) : parseJson(request, body, done);
  });
}
