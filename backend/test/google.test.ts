import { type Session, sessionSchema } from "@workout-battle/core";
import { UnsecuredJWT } from "jose";
import { createHash } from "node:crypto";
import { OAuth2Issuer, OAuth2Server } from "oauth2-mock-server";
import { expect, onTestFinished, test } from "vitest";
import { type Answer, bodyOf, Client, refusalOf } from "./support/client";
import { testServer } from "./support/server";

const NONCE = "nonce-of-this-attempt";
const ANN = { sub: "1001", aud: "web-client", nonce: NONCE, name: "Ann Lee" };

interface GoogleSetUp {
  provider: OAuth2Server;
  nobody: Client;
  present(idToken: string): Promise<Answer>;
  signIn(claims?: object): Promise<Session>;
}

function idToken(
  issuer: OAuth2Issuer,
  claims: object = {},
  kid?: string,
): Promise<string> {
  return issuer.buildToken({
    kid,
    scopesOrTransform: (_header, payload) =>
      Object.assign(payload, ANN, claims),
  });
}

async function googleServer(): Promise<GoogleSetUp> {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate("RS256");
  await provider.start(0, "127.0.0.1");
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  onTestFinished(() => (provider.listening ? provider.stop() : undefined));
  const env = {
    GOOGLE_CLIENT_IDS: "web-client, other-client",
    GOOGLE_ISSUER: provider.issuer.url,
  };
  const { nobody } = await testServer(env, { now: Date.now });
  const present = (token: string): Promise<Answer> =>
    nobody.post("/auth/google", { idToken: token, nonce: NONCE });
  return {
    provider,
    nobody,
    present,
    signIn: async (claims) =>
      bodyOf(
        await present(await idToken(provider.issuer, claims)),
        sessionSchema,
      ),
  };
}

test("a Google server says so, lets the page reach the provider, and refuses local sign-in", async () => {
  const { provider, nobody } = await googleServer();
  const { body, headers } = await nobody.get("/config");
  expect(body).toEqual({
    signIn: "google",
    publicUrl: null,
    google: { issuer: provider.issuer.url, webClientId: "web-client" },
  });
  expect(headers.get("content-security-policy")).toContain(provider.issuer.url);
  expect(
    (
      await nobody.post("/auth/local", {
        deviceKey: "k".repeat(32),
        displayName: "Ann",
      })
    ).status,
  ).toBe(403);
});

test("the subject identifies the account, from any listed client", async () => {
  const { nobody, signIn } = await googleServer();
  const { token, user } = await signIn();
  expect((await new Client(nobody.url, token).get("/me")).body).toMatchObject({
    id: user.id,
    displayName: "Ann Lee",
  });
  expect((await signIn({ aud: "other-client", name: "Renamed" })).user).toEqual(
    user,
  );
  expect((await signIn({ sub: "1002" })).user.id).not.toBe(user.id);
});

test.each([
  [undefined, "Lifter"],
  ["A", "Lifter"],
  ["Annabelle Featherstonehaugh-Smythe", "Annabelle Featherstoneha"],
])("the name %s becomes %s", async (name, displayName) => {
  const { signIn } = await googleServer();
  expect((await signIn({ name })).user.displayName).toBe(displayName);
});

test.each([
  ["another audience", { aud: "another-app" }],
  ["another issuer", { iss: "https://issuer.invalid" }],
  ["a past expiry", { exp: Math.floor(Date.now() / 1000) - 600 }],
  ["no expiry", { exp: undefined }],
  ["another nonce", { nonce: "an-older-attempt" }],
  ["no nonce", { nonce: undefined }],
  ["no subject", { sub: undefined }],
])("a token with %s is refused", async (_flaw, claims) => {
  const { provider, present } = await googleServer();
  expect(
    refusalOf(await present(await idToken(provider.issuer, claims))).status,
  ).toBe(401);
});

test("an unsigned token, one from an unknown key, a forged one and plain text are refused", async () => {
  const { provider, present } = await googleServer();
  const other = new OAuth2Issuer();
  other.url = provider.issuer.url;
  const unknownKey = await other.keys.generate("RS256");
  const namesake = await other.keys.generate("RS256", {
    kid: provider.issuer.keys.get()?.kid,
  });
  const tokens = [
    new UnsecuredJWT({ ...ANN, iss: other.url })
      .setExpirationTime("1h")
      .encode(),
    await idToken(other, {}, unknownKey.kid),
    await idToken(other, {}, namesake.kid),
    "not a token",
  ];
  for (const token of tokens) expect((await present(token)).status).toBe(401);
});

test("a token with a hashed nonce is useless without the secret", async () => {
  const { provider, nobody } = await googleServer();
  const secret = "kept-in-the-app";
  const hash = createHash("sha256").update(secret).digest("hex");
  const token = await idToken(provider.issuer, { nonce: `sha256.${hash}` });
  const statusWith = async (nonce: string): Promise<number> =>
    (await nobody.post("/auth/google", { idToken: token, nonce })).status;

  expect(await statusWith(`sha256.${hash}`)).toBe(401);
  expect(await statusWith(hash)).toBe(401);
  expect(await statusWith(secret)).toBe(200);
});

test("a rotated key works at once", async () => {
  const { provider, present, signIn } = await googleServer();
  await signIn();
  const { kid } = await provider.issuer.keys.generate("RS256");
  expect((await present(await idToken(provider.issuer, {}, kid))).status).toBe(
    200,
  );
});

test("an unreachable provider is a 503, not a refusal, and sign-in recovers with it", async () => {
  const { provider, present } = await googleServer();
  const token = await idToken(provider.issuer);
  const { url } = provider.issuer;
  const { port } = provider.address();
  await provider.stop();
  expect(refusalOf(await present(token)).status).toBe(503);
  provider.issuer.url = url;
  await provider.start(port, "127.0.0.1");
  expect((await present(token)).status).toBe(200);
});
