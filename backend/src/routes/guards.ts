import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import { MINUTE_MS } from "@workout-battle/core";
import { type FastifyInstance } from "fastify";
import helmet from "helmet";
import { type Socket } from "node:net";
import { ApiError } from "../errors";
import { networkOf } from "../security/addresses";
import { type Settings } from "../settings";

/** For one address and one process: far above what a full gym behind one router sends. */
const REQUEST_RATE = { max: 12_000, timeWindow: MINUTE_MS };

/** Requests that one connection may have sent without taking their answers. */
const MAX_PIPELINED = 16;

function contentPolicy(settings: Settings): Record<string, string[]> {
  // Allowed even with Google off: browsers keep the page with this header for offline use, and it may be turned on later.
  const provider = new URL(settings.GOOGLE_ISSUER).origin;
  // No upgrade-insecure-requests: friends on a local network use plain http.
  return {
    defaultSrc: ["'self'"],
    baseUri: ["'self'"],
    objectSrc: ["'none'"],
    frameAncestors: ["'none'"],
    formAction: ["'self'"],
    // The QR decoder is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", "blob:"],
    // React Native for Web writes its styles inline.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:", "blob:"],
    mediaSrc: ["'self'", "blob:"],
    fontSrc: ["'self'", "data:"],
    // The victory card is fetched from a data: address to become a file.
    connectSrc: ["'self'", "data:", "blob:", provider],
  };
}

/**
 * A client can send hundreds of requests down one connection and read none of the
 * answers, which would all pile up in memory. Such a connection is dropped.
 */
function limitPipelining(app: FastifyInstance): void {
  const unanswered = new WeakMap<Socket, { count: number }>();
  app.addHook("onRequest", ({ socket }, reply, done) => {
    const open = unanswered.get(socket) ?? { count: 0 };
    unanswered.set(socket, open);
    if (++open.count > MAX_PIPELINED) socket.destroy();
    if (socket.destroyed) reply.hijack();
    else reply.raw.once("finish", () => open.count--);
    done();
  });
}

export async function addGuards(
  app: FastifyInstance,
  settings: Settings,
): Promise<void> {
  limitPipelining(app);
  // Built once: Fastify's helmet plugin would parse the policy again for each request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: contentPolicy(settings),
    },
    // Any opener policy cuts the sign-in popup off from the app when it returns here.
    crossOriginOpenerPolicy: false,
    // Browsers log a warning for this one over plain http.
    originAgentCluster: false,
    // With no referrer at all, some browsers hide the Origin that the key cookie is checked by.
    referrerPolicy: { policy: "same-origin" },
    strictTransportSecurity: settings.PUBLIC_URL?.startsWith("https:")
      ? { includeSubDomains: false }
      : false,
    xFrameOptions: { action: "deny" },
  });
  app.addHook("onRequest", (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  // Any origin may call, without cookies: sessions are bearer tokens, which it does not have.
  await app.register(cors, {
    methods: ["GET", "HEAD", "POST", "PATCH", "DELETE"],
    maxAge: 7200,
  });
  if (settings.RATE_LIMITS === "off") return;
  await app.register(rateLimit, {
    global: false,
    keyGenerator: ({ ip }) => networkOf(ip),
    errorResponseBuilder: () => new ApiError("too_many_requests"),
  });
  // A hook on the app runs before any session look-up, and on unknown paths too.
  const limit = app.createRateLimit(REQUEST_RATE);
  app.addHook("onRequest", async (request, reply) => {
    const verdict = await limit(request);
    if (verdict.isAllowed || !verdict.isExceeded) return;
    void reply.header("retry-after", verdict.ttlInSeconds);
    throw new ApiError("too_many_requests");
  });
}
