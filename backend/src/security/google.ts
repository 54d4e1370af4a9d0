import {
  displayNameSchema,
  type GoogleSignInRequest,
  HASHED_NONCE_PREFIX,
  LIMITS,
  tidyName,
} from "@workout-battle/core";
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from "jose";
import { createHash } from "node:crypto";
import { z } from "zod";
import { ApiError } from "../errors";
import { GOOGLE_ISSUER, type Settings } from "../settings";

const PROVIDER_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 30;
const FALLBACK_NAME = "Lifter";

const discoverySchema = z.object({ jwks_uri: z.url() });

export interface GoogleAccount {
  subject: string;
  displayName: string;
}

export type VerifyGoogleToken = (
  request: GoogleSignInRequest,
) => Promise<GoogleAccount>;

function refused(): ApiError {
  return new ApiError("google_refused");
}

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const response = await fetch(`${issuer}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  const discovery = discoverySchema.parse(await response.json());
  return createRemoteJWKSet(new URL(discovery.jwks_uri), {
    timeoutDuration: PROVIDER_TIMEOUT_MS,
    // A rotated key works at once; the sign-in rate limit bounds the refetching.
    cooldownDuration: 0,
  });
}

/** Google's name may be missing, or longer than ours may be. */
function usableName(name: unknown): string {
  const letters = typeof name === "string" ? [...tidyName(name)] : [];
  const shortened = letters.slice(0, LIMITS.displayName.max).join("");
  return displayNameSchema.safeParse(shortened).data ?? FALLBACK_NAME;
}

/** Whoever catches a token can read its nonce, so a hashed one is answered only by its secret. */
function provesNonce(inToken: unknown, sent: string): boolean {
  if (typeof inToken !== "string") return false;
  if (!inToken.startsWith(HASHED_NONCE_PREFIX)) return inToken === sent;
  const hash = createHash("sha256").update(sent).digest("hex");
  return inToken === HASHED_NONCE_PREFIX + hash;
}

export function createGoogleVerifier(
  settings: Settings,
  clock: () => number,
): VerifyGoogleToken {
  const issuer = settings.GOOGLE_ISSUER;
  // Google spells its own name with and without the scheme.
  const spellings =
    issuer === GOOGLE_ISSUER
      ? [issuer, new URL(issuer).host]
      : [issuer, `${issuer}/`];
  let keys: JWTVerifyGetKey | undefined;

  const findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      keys ??= await discoverKeys(issuer);
      return await keys(header, token);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      )
        throw error;
      throw new ApiError("google_unreachable");
    }
  };

  return async ({ idToken, nonce }) => {
    const { payload } = await jwtVerify(idToken, findKey, {
      algorithms: ["RS256"],
      issuer: spellings,
      audience: settings.GOOGLE_CLIENT_IDS,
      requiredClaims: ["exp"],
      currentDate: new Date(clock()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      throw error instanceof ApiError ? error : refused();
    });
    if (!payload.sub || !provesNonce(payload.nonce, nonce)) throw refused();
    return { subject: payload.sub, displayName: usableName(payload.name) };
  };
}
