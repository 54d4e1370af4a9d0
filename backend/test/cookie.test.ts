import { sessionSchema } from "@workout-battle/core";
import { describe, expect, test } from "vitest";
import { type Answer, bodyOf, refusalOf } from "./support/client";
import { testServer } from "./support/server";

const REMEMBERED = "/auth/local/remembered";

function setCookieOf({ headers }: Answer): string {
  return headers.get("set-cookie") ?? "";
}

/** Ann's account from before the cookie, and a browser on the server's own page that has since been given it. */
async function rememberedAnn() {
  const server = await testServer();
  const ann = await server.signIn(
    "Ann",
    "a key; with = awkward, é letters in it",
  );
  const origin = server.url;
  const first = await server.nobody.send(
    "POST",
    REMEMBERED,
    { deviceKey: ann.deviceKey },
    { origin },
  );
  const [cookie = ""] = setCookieOf(first).split(";");
  const post = (
    path: string,
    body?: object,
    headers?: Record<string, string>,
  ): Promise<Answer> =>
    server.nobody.send("POST", path, body, { origin, cookie, ...headers });
  return { server, ann, first, cookie, post };
}

describe("the key cookie", () => {
  test("is hidden from scripts and other sites, and sent only to local sign-in", async () => {
    const { first, post } = await rememberedAnn();
    expect(first.body).toEqual({ displayName: "Ann" });
    expect(setCookieOf(first).split("; ").slice(1).sort()).toEqual([
      "HttpOnly",
      "Max-Age=34560000",
      "Path=/auth/local",
      "SameSite=Strict",
    ]);
    const overHttps = {
      origin: "https://battle.example",
      "sec-fetch-site": "same-origin",
    };
    expect(setCookieOf(await post(REMEMBERED, {}, overHttps))).toContain(
      "; Secure",
    );
  });

  test("names and opens the account after the browser's storage is erased, and is renewed each time", async () => {
    const { ann, first, post } = await rememberedAnn();
    const asked = await post(REMEMBERED);
    expect(asked.body).toEqual({ displayName: "Ann" });
    const signedIn = await post("/auth/local", { displayName: "Ann" });
    expect(bodyOf(signedIn, sessionSchema).user).toEqual(ann.user);
    expect([asked, signedIn].map(setCookieOf)).toEqual(
      [first, first].map(setCookieOf),
    );
  });

  test("is not a session", async () => {
    const { server, cookie } = await rememberedAnn();
    expect(
      (await server.nobody.send("GET", "/me", undefined, { cookie })).status,
    ).toBe(401);
  });

  test.each<Record<string, string>>([
    { origin: "http://127.0.0.1:1" },
    { origin: "null" },
    { "sec-fetch-site": "same-site" },
  ])("is neither read nor set for a request with %j", async (headers) => {
    const { post } = await rememberedAnn();
    expect(refusalOf(await post(REMEMBERED, {}, headers))).toMatchObject({
      status: 403,
      code: "foreign_origin",
    });
    expect(
      refusalOf(await post("/auth/local", { displayName: "Ann" }, headers)),
    ).toMatchObject({
      status: 400,
      field: "deviceKey",
    });
    const withKey = await post(
      "/auth/local",
      { displayName: "Bo", deviceKey: "k".repeat(32) },
      headers,
    );
    expect([withKey.status, setCookieOf(withKey)]).toEqual([200, ""]);
  });

  test("is not replaced by a key that opens nothing", async () => {
    const { post } = await rememberedAnn();
    const answer = await post(REMEMBERED, { deviceKey: "k".repeat(32) });
    expect([answer.body, setCookieOf(answer)]).toEqual([
      { displayName: null },
      "",
    ]);
  });

  test.each(["", "device_key=short", "device_key=%"])(
    "counts as missing when it is %j",
    async (cookie) => {
      const { post } = await rememberedAnn();
      expect((await post(REMEMBERED, {}, { cookie })).body).toEqual({
        displayName: null,
      });
      expect(
        (await post("/auth/local", { displayName: "Ann" }, { cookie })).status,
      ).toBe(400);
    },
  );

  test("outlives a sign-out, and goes with the account", async () => {
    const { server, ann, post } = await rememberedAnn();
    expect(setCookieOf(await ann.post("/auth/sign-out"))).toBe("");
    const again = await server.signIn("Ann", ann.deviceKey);
    expect(setCookieOf(await again.delete("/me"))).toMatch(
      /^device_key=; Max-Age=0; Path=\/auth\/local;/,
    );
    expect((await post(REMEMBERED)).body).toEqual({ displayName: null });
  });

  test("has no use on a server with Google sign-in", async () => {
    const { nobody } = await testServer({ GOOGLE_CLIENT_IDS: "web" });
    expect(refusalOf(await nobody.post(REMEMBERED)).code).toBe("wrong_sign_in");
  });
});
