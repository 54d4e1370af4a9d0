import fastifyStatic from "@fastify/static";
import { type FastifyInstance } from "fastify";
import { basename, resolve } from "node:path";

/** The web app's own paths; it picks the screen from the address. */
const APP_PATHS = ["/", "/join/:code", "/app", "/app/*"];
/** Expo puts a hash of the content into the names of scripts and assets. */
const HASHED_NAME = /[0-9a-f]{32}/;

export async function addWebApp(
  app: FastifyInstance,
  webDir: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(webDir),
    index: false,
    preCompressed: true,
    cacheControl: false,
    // npm gives every file one date, so by size and date two releases' index.html look the same.
    etag: false,
    lastModified: false,
    setHeaders: (reply, path) => {
      const policy = HASHED_NAME.test(basename(path))
        ? "public, max-age=31536000, immutable"
        : "no-cache";
      void reply.header("cache-control", policy);
    },
  });
  for (const path of APP_PATHS) {
    app.get(path, { schema: { hide: true } }, (_request, reply) =>
      reply.sendFile("index.html"),
    );
  }
}
