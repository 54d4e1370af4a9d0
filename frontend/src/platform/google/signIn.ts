import {
  type GoogleSignInRequest,
  HASHED_NONCE_PREFIX,
  type ServerConfig,
} from "@workout-battle/core/rules";
import {
  AuthRequest,
  type DiscoveryDocument,
  fetchDiscoveryAsync,
  Prompt,
  ResponseType,
} from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { newSecret } from "@/platform/ids";
import { wayBack } from "./wayBack";

export { maybeCompleteAuthSession } from "expo-web-browser";

export type GoogleSettings = NonNullable<ServerConfig["google"]>;
export type GoogleAnswer =
  | { type: "token"; proof: GoogleSignInRequest }
  | { type: "cancelled" | "refused" | "blocked" };

const TIMEOUT_MS = 8000;

/** The library's requests take no time-out, and Android's client has none of its own. */
function inTime<Answer>(request: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error("Google gave no answer.")),
      TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

const discovered = new Map<string, DiscoveryDocument>();

/** Kept, because a browser opens a popup only soon after the tap. */
export async function discover(issuer: string): Promise<DiscoveryDocument> {
  const known = discovered.get(issuer);
  if (known) return known;
  const discovery = await inTime(
    fetchDiscoveryAsync(issuer.replace(/\/$/, "")),
  );
  if (!discovery.authorizationEndpoint)
    throw new Error(`${issuer} gave no sign-in address.`);
  discovered.set(issuer, discovery);
  return discovery;
}

function isPopupBlocked(failure: unknown): boolean {
  return (
    failure instanceof Error &&
    "code" in failure &&
    failure.code === "ERR_WEB_BROWSER_BLOCKED"
  );
}

/**
 * Shows Google's account chooser. Throws if the network fails.
 *
 * Any app can claim our scheme and so catch the ID token on its way back. Google is therefore
 * given only the hash of a secret, and our server takes the token only with the secret itself.
 */
export async function askGoogle({
  issuer,
  webClientId,
}: GoogleSettings): Promise<GoogleAnswer> {
  const discovery = await discover(issuer);
  const secret = newSecret();
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
  const { redirectUri, returnUrl } = wayBack();
  const request = new AuthRequest({
    clientId: webClientId,
    redirectUri,
    // An app can keep no client secret to redeem a code with.
    responseType: ResponseType.IdToken,
    usePKCE: false,
    scopes: ["openid", "profile"],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: HASHED_NONCE_PREFIX + hash },
  });
  try {
    const url = await request.makeAuthUrlAsync(discovery);
    const visit = await openAuthSessionAsync(url, returnUrl);
    if (visit.type !== "success") return { type: "cancelled" };
    const result = request.parseReturnUrl(visit.url);
    if (result.type === "error" && result.params.error === "access_denied")
      return { type: "cancelled" };
    const idToken = result.type === "success" && result.params.id_token;
    if (!idToken) return { type: "refused" };
    return { type: "token", proof: { idToken, nonce: secret } };
  } catch (failure) {
    if (isPopupBlocked(failure)) return { type: "blocked" };
    throw failure;
  }
}
