import { expect, test } from "vitest";
import { hashSecret } from "../../src/security/sessions";
import { Client, newSet } from "../support/client";
import { createDatabase } from "../support/database";
import { watch } from "../support/socket";
import { gather } from "./support/gathering";
import { launchServer } from "./support/serverProcess";
import { runSql } from "./support/sql";

test("no token or device key reaches the log, even when requests fail", async () => {
  const env = await createDatabase();
  const server = launchServer(env);
  const { id, host } = await gather(await server.listening, 1);
  const { url, token = "", deviceKey } = host;
  const signInAgain = { deviceKey, displayName: "Ann" };

  await watch(host, id, { asBrowser: true });
  await host.get(`/nowhere/${token}?token=${token}`);
  await host.post("/auth/local", { deviceKey, displayName: "" });
  await host.post("/auth/google", { idToken: token, nonce: deviceKey });
  await new Client(url, `${token}x`).get("/me");
  await fetch(`${url}/auth/local`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(signInAgain).slice(0, -1),
  });
  // A missing table makes real failures, in the very queries that handle the secrets.
  await runSql(env, "alter table sessions rename to mislaid");
  expect((await host.post("/auth/local", signInAgain)).status).toBe(500);
  expect((await host.tryLog(id, newSet(100, 5))).status).toBe(500);
  await expect(watch(host, id, { asBrowser: true })).rejects.toThrow("500");
  server.child.kill("SIGTERM");
  await server.exited;

  expect(server.output()).toContain("POST /auth/local failed");
  for (const secret of [token, deviceKey]) {
    expect(server.output()).not.toContain(secret);
    expect(server.output()).not.toContain(hashSecret(secret));
  }
});
