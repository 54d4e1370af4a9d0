import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { StartupError } from "../src/errors";
import { refusalOf } from "./support/client";
import { temporaryFolder } from "./support/database";
import { at, liveDuel, testServer, type TestServer } from "./support/server";

describe("settings", () => {
  test.each([
    ["PORT", "eighty"],
    ["PORT", "70000"],
    ["DATABASE_URL", "mysql://ann:secret@localhost/db"],
    ["PUBLIC_URL", "battle.example"],
    ["GOOGLE_ISSUER", "google"],
    ["BILLING", "yes"],
    ["TRUST_PROXY", "everyone"],
    ["RATE_LIMITS", "0"],
  ])(
    "%s=%s stops the server with one line that names it",
    async (name, value) => {
      const starting = testServer({ [name]: value });
      await expect(starting).rejects.toThrow(StartupError);
      await expect(starting).rejects.toThrow(
        new RegExp(`^${name} must [^\\n]+$`),
      );
    },
  );

  test("a taken port and an unusable folder say so", async () => {
    const { port } = new URL((await testServer()).url);
    await expect(testServer({ PORT: port })).rejects.toThrow(
      `Port ${port} is already in use.`,
    );
    const file = join(await temporaryFolder(), "file");
    await writeFile(file, "");
    await expect(testServer({ DATA_DIR: file })).rejects.toThrow(
      "Can't open the database in DATA_DIR",
    );
  });

  test("blank ones count as unset, and the public address loses its last slash", async () => {
    const { nobody } = await testServer({
      GOOGLE_CLIENT_IDS: " ",
      BILLING: "",
      PUBLIC_URL: "https://battle.example/",
    });
    expect((await nobody.get("/config")).body).toEqual({
      signIn: "local",
      publicUrl: "https://battle.example",
    });
  });
});

describe("the API", () => {
  test("tells the time, uncached", async () => {
    const { nobody } = await testServer();
    const { body, headers } = await nobody.get("/health");
    expect(body).toEqual({ now: at("17:50") });
    expect(headers.get("cache-control")).toBe("no-store");
    expect((await nobody.send("HEAD", "/health")).status).toBe(200);
  });

  test("takes an action whose JSON body is empty", async () => {
    const { server, ann, id } = await liveDuel();
    const headers = {
      authorization: `Bearer ${ann.token}`,
      "content-type": "application/json",
    };
    expect(
      (
        await fetch(`${server.url}/battles/${id}/cancel`, {
          method: "POST",
          headers,
        })
      ).status,
    ).toBe(200);
  });

  test("lets a page on another origin delete and patch", async () => {
    const { url } = await testServer();
    const asking = {
      origin: "http://localhost:8081",
      "access-control-request-method": "PATCH",
      "access-control-request-headers": "authorization",
    };
    const { headers } = await fetch(`${url}/me`, {
      method: "OPTIONS",
      headers: asking,
    });
    expect(headers.get("access-control-allow-methods")).toContain(
      "PATCH, DELETE",
    );
    expect(headers.get("access-control-allow-headers")).toBe("authorization");
  });
});

describe("the web build", () => {
  const PAGE = "<!doctype html><title>Workout Battle</title>";
  const SCRIPT = "console.log('app')";
  const SCRIPT_NAME = `index-${"0123456789abcdef".repeat(2)}.js`;

  async function webServer(worker = "release one"): Promise<TestServer> {
    const webDir = await temporaryFolder();
    await writeFile(join(webDir, "sw.js"), worker);
    await writeFile(join(webDir, "index.html"), PAGE);
    await writeFile(join(webDir, SCRIPT_NAME), SCRIPT);
    await writeFile(
      join(webDir, `${SCRIPT_NAME}.br`),
      brotliCompressSync(SCRIPT),
    );
    return testServer({}, { webDir });
  }

  test.each([
    "/",
    "/join",
    "/join/",
    "/join/a/b",
    `/join/${"A".repeat(200)}`,
    "/join/K7M2QX",
    "/join/K7M2QX/",
    "/app/battle/1?tab=sets",
  ])("%s is the app's page, never from a cache", async (path) => {
    const response = await fetch((await webServer()).url + path);
    expect(await response.text()).toBe(PAGE);
    expect(response.headers.get("content-type")).toContain("text/html");
    expect(response.headers.get("cache-control")).toBe("no-cache");
    expect(response.headers.get("etag")).toBeNull();
  });

  test.each([
    ["br", "br"],
    ["identity", null],
  ])(
    "a hashed file is immutable, and encoded for %s",
    async (accepted, encoding) => {
      const response = await fetch(
        `${(await webServer()).url}/${SCRIPT_NAME}`,
        { headers: { "accept-encoding": accepted } },
      );
      expect(await response.text()).toBe(SCRIPT);
      expect(response.headers.get("content-encoding")).toBe(encoding);
      expect(response.headers.get("vary")).toMatch(/accept-encoding/i);
      expect(response.headers.get("cache-control")).toContain("immutable");
    },
  );

  test("the service worker is sent again only when a release has changed it", async () => {
    const { url } = await webServer();
    const first = await fetch(`${url}/sw.js`);
    expect(await first.text()).toBe("release one");
    expect(first.headers.get("cache-control")).toBe("no-cache");
    const headers = { "if-none-match": first.headers.get("etag") ?? "" };
    expect((await fetch(`${url}/sw.js`, { headers })).status).toBe(304);

    const upgraded = await webServer("release two");
    const second = await fetch(`${upgraded.url}/sw.js`, { headers });
    expect(await second.text()).toBe("release two");
  });

  test("any other path is the API's 404", async () => {
    const { nobody } = await webServer();
    expect(refusalOf(await nobody.get("/missing.js"))).toEqual({
      status: 404,
      code: "not_found",
      reason: "Not found",
    });
  });

  test("the page's policy allows plain http, WebAssembly and a sign-in popup", async () => {
    const { headers } = await fetch((await webServer()).url);
    expect(headers.get("content-security-policy")).toContain(
      "script-src 'self' 'wasm-unsafe-eval';",
    );
    expect(headers.get("content-security-policy")).not.toContain(
      "upgrade-insecure-requests",
    );
    expect(headers.get("cross-origin-opener-policy")).toBeNull();
  });
});
