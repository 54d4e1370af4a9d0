import {
  type GoogleSignInRequest,
  type ServerConfig,
} from "@workout-battle/core/rules";
import {
  AuthRequest,
  type DiscoveryDocument,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  Prompt,
  TokenError,
} from "expo-auth-session";
import { googleClient } from "./client";

export { maybeCompleteAuthSession } from "expo-web-browser";

export type GoogleSettings = NonNullable<ServerConfig["google"]>;
export type GoogleAnswer =
  | { type: "token"; proof: GoogleSignInRequest }
  | { type: "cancelled" }
  | { type: "failed"; message: string };

const REFUSED: GoogleAnswer = {
  type: "failed",
  message: "Google didn't sign you in. Try again.",
};
const NOT_SET_UP: GoogleAnswer = {
  type: "failed",
  message: "This build of the app isn't set up for Google sign-in.",
};
const BLOCKED: GoogleAnswer = {
  type: "failed",
  message: "Allow pop-ups for this site, then try again.",
};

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

/** Kept, because a browser opens a popup only straight after the tap. */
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

async function redeem(
  request: AuthRequest,
  code: string,
  discovery: DiscoveryDocument,
): Promise<string | undefined> {
  const { clientId, redirectUri, codeVerifier = "" } = request;
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code,
      extraParams: { code_verifier: codeVerifier },
    },
    discovery,
  );
  return idToken;
}

function isPopupBlocked(failure: unknown): boolean {
  return (
    failure instanceof Error &&
    "code" in failure &&
    failure.code === "ERR_WEB_BROWSER_BLOCKED"
  );
}

/** Shows Google's account chooser. Throws if the network fails. */
export async function askGoogle(
  { issuer, webClientId }: GoogleSettings,
  nonce: string,
): Promise<GoogleAnswer> {
  const client = googleClient(webClientId);
  if (!client) return NOT_SET_UP;
  const discovery = await discover(issuer);
  const request = new AuthRequest({
    ...client,
    scopes: ["openid", "profile"],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  try {
    const result = await request.promptAsync(discovery);
    if (result.type === "error" && result.params.error !== "access_denied")
      return REFUSED;
    if (result.type !== "success") return { type: "cancelled" };
    const { code, id_token: given } = result.params;
    const idToken = code
      ? await inTime(redeem(request, code, discovery))
      : given;
    return idToken ? { type: "token", proof: { idToken, nonce } } : REFUSED;
  } catch (failure) {
    if (failure instanceof TokenError) return REFUSED;
    if (isPopupBlocked(failure)) return BLOCKED;
    throw failure;
  }
}
