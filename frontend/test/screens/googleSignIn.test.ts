import { createHash } from "node:crypto";
import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser";
import { Platform } from "react-native";
import { expo as appConfig } from "../../app.json";
import { askGoogle } from "@/platform/google/signIn";

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual<object>("expo-web-browser"),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  __esModule: true,
  ExecutionEnvironment: {},
  default: {
    expoConfig: jest.requireActual<{ expo: object }>("../../app.json").expo,
  },
}));
jest.mock("expo-crypto", () => {
  const crypto =
    jest.requireActual<typeof import("node:crypto")>("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest("base64"),
  };
});

const ISSUER = "https://provider.test";
const SETTINGS = { issuer: ISSUER, webClientId: "web-client" };
const ENDPOINTS = {
  authorization_endpoint: `${ISSUER}/authorize`,
  token_endpoint: `${ISSUER}/token`,
};

const exchange = jest.fn<object, [URLSearchParams]>();
const browser = jest.mocked(openAuthSessionAsync);

function askedOfProvider(): Record<string, string> {
  return Object.fromEntries(
    new URL(browser.mock.lastCall?.[0] ?? "").searchParams,
  );
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = "ios-client";
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = "android-client";
  exchange
    .mockReset()
    .mockReturnValue({ access_token: "access", id_token: "id-token" });
  browser.mockReset().mockImplementation(async (_url, redirect) => ({
    type: "success",
    url: `${redirect}?code=one-time&state=${askedOfProvider().state}`,
  }));
  globalThis.fetch = async (url, request) => {
    const body =
      url === ENDPOINTS.token_endpoint
        ? exchange(new URLSearchParams(String(request?.body)))
        : ENDPOINTS;
    return {
      headers: new Map([["content-type", "application/json"]]),
      json: async () => body,
    } as unknown as Response;
  };
});

test("a phone redeems the code with its own client id and the PKCE verifier", async () => {
  expect(await askGoogle(SETTINGS, "nonce")).toEqual({
    type: "token",
    proof: { idToken: "id-token", nonce: "nonce" },
  });

  const scheme =
    Platform.OS === "ios"
      ? appConfig.ios.bundleIdentifier
      : appConfig.android.scheme;
  const client = {
    client_id: `${Platform.OS}-client`,
    redirect_uri: `${scheme}:/oauthredirect`,
  };
  const redeemed = Object.fromEntries(exchange.mock.lastCall?.[0] ?? []);
  expect(redeemed).toMatchObject({ ...client, code: "one-time" });
  expect(askedOfProvider()).toMatchObject({
    ...client,
    response_type: "code",
    nonce: "nonce",
    code_challenge: createHash("sha256")
      .update(String(redeemed.code_verifier))
      .digest("base64url"),
  });
});

test("closing the browser cancels", async () => {
  browser.mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  expect(await askGoogle(SETTINGS, "nonce")).toEqual({ type: "cancelled" });
});

test("a redirect from another attempt is not redeemed", async () => {
  browser.mockResolvedValue({
    type: "success",
    url: "app.workoutbattle:/oauthredirect?code=one-time&state=other",
  });
  expect(await askGoogle(SETTINGS, "nonce")).toMatchObject({ type: "failed" });
  expect(exchange).not.toHaveBeenCalled();
});

test("a refused code is a failure with a message", async () => {
  exchange.mockReturnValue({ error: "invalid_grant" });
  expect(await askGoogle(SETTINGS, "nonce")).toEqual({
    type: "failed",
    message: "Google didn't sign you in. Try again.",
  });
});

test("a provider that never answers is given up on", async () => {
  globalThis.fetch = () => new Promise(() => undefined);
  const outcome = expect(askGoogle(SETTINGS, "nonce")).rejects.toThrow(
    "no answer",
  );
  await jest.advanceTimersByTimeAsync(10_000);
  await outcome;
});

test("a build without a client id says so", async () => {
  delete process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  delete process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  expect(await askGoogle(SETTINGS, "nonce")).toEqual({
    type: "failed",
    message: expect.stringContaining("isn't set up"),
  });
  expect(browser).not.toHaveBeenCalled();
});
