import { expect, test } from "vitest";
import { Client } from "./support/client";
import { at, liveDuel, lobbyDuel, scores, testServer } from "./support/server";
import { watch } from "./support/socket";

test.each([false, true])(
  "a socket opens with the standings (as a browser: %s)",
  async (asBrowser) => {
    const { ann, id } = await liveDuel();
    const { version, battle, leaderboard } = await ann.log(id, 100, 5);
    const { socket, heard } = await watch(ann, id, { asBrowser });
    expect(socket.protocol).toBe(asBrowser ? "bearer" : "");
    expect(await heard("leaderboard")).toEqual({
      type: "leaderboard",
      version,
      leaderboard,
    });
    expect(await heard("state")).toEqual({ type: "state", version, battle });
  },
);

test("anyone but a participant is refused at the upgrade", async () => {
  const { server, id } = await liveDuel();
  await expect(watch(await server.signIn("Cy"), id)).rejects.toThrow("404");
  await expect(watch(server.nobody, id)).rejects.toThrow("401");
  await expect(
    watch(new Client(server.url, "expired"), id, { asBrowser: true }),
  ).rejects.toThrow("401");
});

test("a join's events share its version", async () => {
  const { server, ann, id, code } = await lobbyDuel();
  const { heard } = await watch(ann, id);
  const cy = await server.signIn("Cy");
  const { version, leaderboard } = await cy.join(code);
  expect(await heard("participant_joined")).toMatchObject({
    version,
    participant: { userId: cy.id },
  });
  expect(
    await heard("leaderboard", (event) => event.version === version),
  ).toMatchObject({ leaderboard });
});

test("a rival hears a set and its delete, and no state for either", async () => {
  const { ann, bo, id } = await liveDuel();
  const { heard, events } = await watch(bo, id);
  const logged = await ann.log(id, 100, 5);
  expect(
    scores(
      await heard("leaderboard", ({ version }) => version === logged.version),
    ),
  ).toContain("Ann 500");
  const removed = await ann.remove(logged.set.id);
  expect(
    scores(
      await heard("leaderboard", ({ version }) => version === removed.version),
    ),
  ).toContain("Ann 0");
  expect(events.filter(({ type }) => type === "state")).toHaveLength(1);
});

test("a battle that nobody asks about starts, ends and becomes final", async () => {
  const { server, bo, id } = await lobbyDuel();
  const { heard, events } = await watch(bo, id);
  server.setTime(at("18:05"));
  await heard("state", ({ battle }) => battle.state === "live");
  server.setTime(at("18:50"));
  await heard("state", ({ battle }) => battle.state === "finished");
  server.setTime(at("18:50", 1));
  await heard("state", ({ battle }) => battle.final);
  expect(events.filter(({ type }) => type === "state")).toHaveLength(4);
});

test("a raised cap and a changed winner are heard", async () => {
  const { server, ann, bo, id } = await liveDuel();
  const { heard } = await watch(ann, id);
  await ann.buyPremium();
  await heard("state", ({ battle }) => battle.maxParticipants === 20);
  server.setTime(at("19:00"));
  const { version } = await bo.log(id, 100, 5, { loggedAt: at("18:20") });
  expect(
    await heard("state", ({ battle }) => battle.winnerId === bo.id),
  ).toMatchObject({ version });
});

test("a deleted account's stand-in is not announced as a join", async () => {
  const { ann, bo, id } = await liveDuel();
  await ann.act(id, "cancel");
  const { heard, events } = await watch(bo, id);
  await ann.delete("/me");
  await heard("leaderboard", (event) =>
    scores(event).includes("Deleted user 0"),
  );
  expect(events.map(({ type }) => type)).not.toContain("participant_joined");
});

test("in a burst, versions only rise and every socket ends on the last standings", async () => {
  const { ann, bo, id } = await liveDuel();
  const watches = await Promise.all(
    Array.from({ length: 40 }, (_, index) => watch(index % 2 ? ann : bo, id)),
  );
  for (let count = 0; count < 100; count++) await ann.log(id, 1, 1);
  for (const { heard, events } of watches) {
    await heard("leaderboard", (event) => scores(event).includes("Ann 100"));
    const versions = events.flatMap((event) =>
      event.type === "leaderboard" ? [event.version] : [],
    );
    expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
  }
});

test("a quiet socket gets heartbeats with the server's time", async () => {
  const { ann, id } = await liveDuel(
    {},
    await testServer({}, { heartbeatMs: 200 }),
  );
  const { heard } = await watch(ann, id);
  expect(await heard("heartbeat")).toEqual({
    type: "heartbeat",
    now: at("18:00"),
  });
});
