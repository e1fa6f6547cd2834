import fastifyHelmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the exported single-page app: its files, and its one page for any other path outside the API. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyHelmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The QR scanner is WebAssembly, and react-native-web writes its styles at run time.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Whether the host and its subdomains are HTTPS-only is for the operator's proxy to say.
    strictTransportSecurity: false,
  });
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    index: false,
    globIgnore: ["**/*.br", "**/*.gz"],
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        "cache-control",
        HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
      ),
  });
  app.get("/*", { schema: { hide: true } }, (request, reply) => {
    const isPage = !/^\/api\/|^[^?]*\.\w+(\?|$)/.test(request.url);
    return isPage ? reply.sendFile("index.html") : reply.callNotFound();
  });
}
