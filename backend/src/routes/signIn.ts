import {
  configSchema,
  DEVICE_KEY_RULE,
  googleSignInSchema,
  healthSchema,
  localSignInSchema,
  MINUTE_MS,
  rememberedSchema,
  rememberSchema,
  type ServerConfig,
  sessionSchema,
} from "@workout-battle/core";
import { checkDatabase } from "../db/transactions";
import { ApiError, invalidField } from "../errors";
import { isoTime } from "../model/views";
import { findUser } from "../repositories/users";
import { createGoogleVerifier } from "../security/google";
import { hashSecret } from "../security/sessions";
import { signIn } from "../services/accounts";
import { type Context } from "../services/context";
import { type Settings } from "../settings";
import { type Api, refusals } from "./api";
import { isOwnOrigin, keepKeyInCookie, keyInCookie } from "./keyCookie";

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

function localIdentity(deviceKey: string): string {
  return `local:${hashSecret(deviceKey)}`;
}

/** The routes that an app calls before it has a session. */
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
        summary:
          "The server's time; 503 while its database is down or its disk is full",
        security: [],
        response: { 200: healthSchema, ...refusals },
      },
    },
    async () => {
      await checkDatabase(context.db);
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
        throw new ApiError("wrong_sign_in", {
          reason: "This server doesn't use Google sign-in.",
        });
      const { subject, displayName } = await verifyGoogleToken(body);
      return signIn(context, `google:${subject}`, displayName, body.deviceId);
    },
  );

  function requireLocalSignIn(): void {
    if (config.signIn !== "local")
      throw new ApiError("wrong_sign_in", {
        reason: "This server uses Google sign-in.",
      });
  }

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
    async (request, reply) => {
      requireLocalSignIn();
      const { displayName, deviceId } = request.body;
      const mayUseCookie = isOwnOrigin(request, context.settings);
      const deviceKey =
        request.body.deviceKey ??
        (mayUseCookie ? keyInCookie(request) : undefined);
      if (!deviceKey) throw invalidField("deviceKey", DEVICE_KEY_RULE);
      const session = await signIn(
        context,
        localIdentity(deviceKey),
        displayName,
        deviceId,
      );
      if (mayUseCookie) keepKeyInCookie(reply, deviceKey);
      return session;
    },
  );

  api.post(
    "/auth/local/remembered",
    {
      config: { rateLimit: SIGN_IN_RATE },
      schema: {
        summary:
          "Whose account a key or the cookie opens; sets or renews the cookie",
        security: [],
        body: rememberSchema.nullish(),
        response: { 200: rememberedSchema, ...refusals },
      },
    },
    async (request, reply) => {
      requireLocalSignIn();
      if (!isOwnOrigin(request, context.settings))
        throw new ApiError("foreign_origin");
      const deviceKey = request.body?.deviceKey ?? keyInCookie(request);
      if (!deviceKey) return { displayName: null };
      const user = await findUser(context.db, {
        identity: localIdentity(deviceKey),
      });
      // A key that opens nothing must not replace one that does.
      if (user) keepKeyInCookie(reply, deviceKey);
      return { displayName: user?.displayName ?? null };
    },
  );
}
