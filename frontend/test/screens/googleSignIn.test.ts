import { createHash } from "node:crypto";
import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser";
import { askGoogle } from "@/platform/google/signIn";
import { serverUrl } from "@/platform/serverUrl";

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
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest("hex"),
  };
});

const ISSUER = "https://provider.test";
const SETTINGS = { issuer: ISSUER, webClientId: "web-client" };
const browser = jest.mocked(openAuthSessionAsync);

function askedOfProvider(): Record<string, string> {
  return Object.fromEntries(
    new URL(browser.mock.lastCall?.[0] ?? "").searchParams,
  );
}

/** The browser comes back through the server's page, with Google's answer in the fragment. */
function returnWith(answer: Record<string, string>): void {
  browser.mockImplementation(async (_url, returnUrl) => {
    const { state = "" } = askedOfProvider();
    const fragment = new URLSearchParams({ state, ...answer });
    return { type: "success", url: `${returnUrl}#${fragment}` };
  });
}

beforeEach(() => {
  browser.mockReset();
  globalThis.fetch = async () =>
    ({
      headers: new Map([["content-type", "application/json"]]),
      json: async () => ({ authorization_endpoint: `${ISSUER}/authorize` }),
    }) as unknown as Response;
});

test("a phone asks with the server's client, and returns through the server's page", async () => {
  returnWith({ id_token: "id-token" });
  expect(await askGoogle(SETTINGS)).toMatchObject({
    type: "token",
    proof: { idToken: "id-token" },
  });
  expect(askedOfProvider()).toMatchObject({
    client_id: "web-client",
    response_type: "id_token",
    redirect_uri: `${serverUrl}/auth/google/return`,
  });
  expect(browser.mock.lastCall?.[1]).toBe("workoutbattle://google");
});

test("the browser sees only the hash of a secret that is new each time", async () => {
  returnWith({ id_token: "id-token" });
  const secrets = new Set<string>();
  for (let attempt = 0; attempt < 2; attempt++) {
    const answer = await askGoogle(SETTINGS);
    const secret = answer.type === "token" ? answer.proof.nonce : "";
    const hash = createHash("sha256").update(secret).digest("hex");
    expect(askedOfProvider().nonce).toBe(`sha256.${hash}`);
    expect(browser.mock.lastCall?.[0]).not.toContain(secret);
    secrets.add(secret);
  }
  expect(secrets.size).toBe(2);
});

test("closing the browser cancels", async () => {
  browser.mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  expect(await askGoogle(SETTINGS)).toEqual({ type: "cancelled" });
});

test.each<[string, Record<string, string>, string]>([
  ["declining", { error: "access_denied" }, "cancelled"],
  ["Google's error", { error: "server_error" }, "refused"],
  ["an answer without a token", {}, "refused"],
  ["another attempt's answer", { id_token: "id", state: "other" }, "refused"],
])("%s signs nobody in", async (_case, answer, type) => {
  returnWith(answer);
  expect(await askGoogle(SETTINGS)).toEqual({ type });
});

test("a provider that never answers is given up on", async () => {
  globalThis.fetch = () => new Promise(() => undefined);
  const outcome = expect(
    askGoogle({ ...SETTINGS, issuer: "https://silent.test" }),
  ).rejects.toThrow("no answer");
  await jest.advanceTimersByTimeAsync(10_000);
  await outcome;
  expect(browser).not.toHaveBeenCalled();
});
