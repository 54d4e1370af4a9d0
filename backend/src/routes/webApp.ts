import fastifyStatic from "@fastify/static";
import { APP_PATHS, GOOGLE_RETURN_PATHS } from "@workout-battle/core";
import { type FastifyInstance } from "fastify";
import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { basename, join, resolve } from "node:path";

/** Expo puts a hash of the content into the names of scripts and assets. */
const HASHED_NAME = /[0-9a-f]{32}/;
const SERVICE_WORKER = "sw.js";
const NOT_IN_THE_API = { schema: { hide: true } };

/** Every start of the app asks whether this file has changed, which is how it learns of a release. */
function addServiceWorker(app: FastifyInstance, webDir: string): void {
  app.get(`/${SERVICE_WORKER}`, NOT_IN_THE_API, async (request, reply) => {
    const content = await readFile(join(webDir, SERVICE_WORKER)).catch(
      () => null,
    );
    if (!content) return reply.callNotFound();
    const etag = `W/"${createHash("sha256").update(content).digest("hex")}"`;
    void reply.header("etag", etag);
    return request.headers["if-none-match"] === etag
      ? reply.code(304).send()
      : reply.sendFile(SERVICE_WORKER);
  });
}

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
    app.get(path, NOT_IN_THE_API, (_request, reply) =>
      reply.sendFile("index.html"),
    );
  }
  app.get(GOOGLE_RETURN_PATHS.phone, NOT_IN_THE_API, (_request, reply) =>
    reply.sendFile("google-return.html"),
  );
  addServiceWorker(app, webDir);
}
