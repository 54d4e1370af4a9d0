import {
  configSchema,
  googleSignInSchema,
  healthSchema,
  localSignInSchema,
  MINUTE_MS,
  type ServerConfig,
  sessionSchema,
} from "@workout-battle/core";
import { pingDatabase } from "../db/connect";
import { ApiError } from "../errors";
import { isoTime } from "../model/views";
import { createGoogleVerifier } from "../security/google";
import { hashSecret } from "../security/sessions";
import { signIn } from "../services/accounts";
import { type Context } from "../services/context";
import { type Settings } from "../settings";
import { type Api, refusals } from "./api";

const SIGN_IN_RATE = { max: 600, timeWindow: MINUTE_MS };

function configOf(settings: Settings): ServerConfig {
  const publicUrl = settings.PUBLIC_URL ?? null;
  const [webClientId] = settings.GOOGLE_CLIENT_IDS;
  if (!webClientId) return { signIn: "local", publicUrl };
  return {
    signIn: "google",
    publicUrl,
    google: { issuer: settings.GOOGLE_ISSUER, webClientId },
  };
}

/** The routes that need no session. */
export function addSignInRoutes(api: Api, context: Context): void {
  const config = configOf(context.settings);
  const verifyGoogleToken = createGoogleVerifier(
    context.settings,
    context.clock,
  );

  api.get(
    "/health",
    {
      schema: {
        summary: "The server's time; 503 while its database is down",
        security: [],
        response: { 200: healthSchema, ...refusals },
      },
    },
    async () => {
      await pingDatabase(context.db);
      return { now: isoTime(context.clock()) };
    },
  );

  api.get(
    "/config",
    {
      schema: {
        summary: "How to sign in, and where invite links lead",
        security: [],
        response: { 200: configSchema, ...refusals },
      },
    },
    () => config,
  );

  api.post(
    "/auth/google",
    {
      config: { rateLimit: SIGN_IN_RATE },
      schema: {
        summary: "Sign in with a Google ID token",
        security: [],
        body: googleSignInSchema,
        response: { 200: sessionSchema, ...refusals },
      },
    },
    async ({ body }) => {
      if (config.signIn !== "google")
        throw new ApiError(403, "This server doesn't use Google sign-in.");
      const { subject, displayName } = await verifyGoogleToken(body);
      return signIn(context, `google:${subject}`, displayName);
    },
  );

  api.post(
    "/auth/local",
    {
      config: { rateLimit: SIGN_IN_RATE },
      schema: {
        summary: "Sign in with a device's secret key",
        security: [],
        body: localSignInSchema,
        response: { 200: sessionSchema, ...refusals },
      },
    },
    async ({ body }) => {
      if (config.signIn !== "local")
        throw new ApiError(403, "This server uses Google sign-in.");
      return signIn(
        context,
        `local:${hashSecret(body.deviceKey)}`,
        body.displayName,
      );
    },
  );
}
