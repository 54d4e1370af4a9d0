import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import { MINUTE_MS } from "@workout-battle/core";
import { type FastifyInstance } from "fastify";
import helmet from "helmet";
import { type Settings } from "../settings";
import { tooManyRequests } from "./failures";

/** For one address and one process: far above what a full gym behind one router sends. */
const REQUEST_RATE = { max: 12_000, timeWindow: MINUTE_MS };

function contentPolicy(settings: Settings): Record<string, string[]> {
  const provider =
    settings.GOOGLE_CLIENT_IDS.length > 0
      ? [new URL(settings.GOOGLE_ISSUER).origin]
      : [];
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
    connectSrc: ["'self'", "data:", "blob:", ...provider],
  };
}

export async function addGuards(
  app: FastifyInstance,
  settings: Settings,
): Promise<void> {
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
    strictTransportSecurity: settings.PUBLIC_URL?.startsWith("https:")
      ? { includeSubDomains: false }
      : false,
    xFrameOptions: { action: "deny" },
  });
  app.addHook("onRequest", (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  // Sessions are bearer tokens, not cookies, so another origin gains nothing by calling.
  await app.register(cors, {
    methods: ["GET", "HEAD", "POST", "PATCH", "DELETE"],
    maxAge: 7200,
  });
  if (settings.RATE_LIMITS === "off") return;
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: tooManyRequests,
  });
  // A hook on the app runs before any session look-up, and on unknown paths too.
  const limit = app.createRateLimit(REQUEST_RATE);
  app.addHook("onRequest", async (request, reply) => {
    const verdict = await limit(request);
    if (verdict.isAllowed || !verdict.isExceeded) return;
    void reply.header("retry-after", verdict.ttlInSeconds);
    throw tooManyRequests();
  });
}
