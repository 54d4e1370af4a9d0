import { HOUR_MS } from "@workout-battle/core";
import { expect, test } from "vitest";
import { liveDuel, testServer } from "../support/server";
import { watch } from "../support/socket";
import { gather } from "./support/gathering";

const CUT_OFF = 1006;
/** Some 25 MB of leaderboards: several times what the kernel buffers for a socket. */
const MAX_SETS = 4000;

test("a socket that stops answering pings is dropped", async () => {
  const { ann, id } = await liveDuel(
    {},
    await testServer({}, { heartbeatMs: 100 }),
  );
  const { closed } = await watch(ann, id, { autoPong: false });
  expect(await closed).toBe(CUT_OFF);
});

test("a socket that stops reading is dropped, and the others hear on", async () => {
  // With no heartbeat, only its backlog can give it away.
  const server = await testServer(
    { RATE_LIMITS: "off" },
    { heartbeatMs: HOUR_MS },
  );
  const { id, host, players } = await gather(server.url, 20, "💪".repeat(24));
  const healthy = await watch(host, id);
  const { socket: stalled } = await watch(host, id);
  stalled.pause();

  for (
    let sent = 0;
    sent < MAX_SETS && stalled.readyState === stalled.OPEN;
    sent += players.length
  ) {
    for (const player of players) await player.log(id, 100, 5);
    // A client that reads nothing learns of the drop only when a write fails.
    stalled.ping();
  }

  expect(stalled.readyState).not.toBe(stalled.OPEN);
  const { version } = await host.log(id, 100, 5);
  await healthy.heard("leaderboard", (event) => event.version === version);
}, 180_000);
