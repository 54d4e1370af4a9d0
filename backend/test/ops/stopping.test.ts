import { once } from "node:events";
import { type IncomingMessage, request } from "node:http";
import { expect, test } from "vitest";
import { newSet } from "../support/client";
import { createDatabase } from "../support/database";
import { watch } from "../support/socket";
import { gather } from "./support/gathering";
import { launchServer } from "./support/serverProcess";

const GOING_AWAY = 1001;

test("SIGTERM closes sockets, finishes a request under way and exits with 0", async () => {
  const env = await createDatabase();
  const server = launchServer(env);
  const { id, host } = await gather(await server.listening, 1);
  const { heard, closed } = await watch(host, id);
  await heard("leaderboard");

  // "100 Continue" shows that the server has begun the request; its body follows the signal.
  const underWay = request(`${host.url}/battles/${id}/sets`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${host.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(underWay, "continue");
  server.child.kill("SIGTERM");
  expect(await closed).toBe(GOING_AWAY);
  const set = newSet(100, 5);
  underWay.end(JSON.stringify(set));
  const [response] = (await once(underWay, "response")) as [IncomingMessage];

  expect(response.resume().statusCode).toBe(201);
  expect(await server.exited).toBe(0);
  expect(server.output().trim().split("\n")).toHaveLength(1);
  host.url = await launchServer(env).listening;
  expect((await host.read(id)).sets).toMatchObject([set]);
});

test("SIGTERM does not wait for ever on a socket that never answers", async () => {
  const server = launchServer(await createDatabase());
  const { id, host } = await gather(await server.listening, 1);
  const { socket, heard } = await watch(host, id);
  await heard("leaderboard");
  socket.pause();
  server.child.kill("SIGTERM");
  expect(await server.exited).toBe(0);
});
