import { expect, test } from "vitest";
import { newSet, refusalOf } from "../support/client";
import { at, liveDuel, scores, testServer } from "../support/server";
import { watch } from "../support/socket";
import { cableTo } from "./support/cable";
import { gather } from "./support/gathering";
import { launchServer } from "./support/serverProcess";
import { createPostgresDatabase } from "./support/sql";

test.each(["cut", "stalled"] as const)(
  "with the database's link %s, requests get 503, and the same process recovers",
  async (fault) => {
    const { DATABASE_URL } = await createPostgresDatabase();
    const cable = await cableTo(DATABASE_URL);
    const server = launchServer({ DATABASE_URL: cable.url });
    const { id, host } = await gather(await server.listening, 1);
    const { heard } = await watch(host, id);
    await host.log(id, 100, 5);
    const set = newSet(50, 2);

    cable.set(fault);
    const answers = await Promise.all([
      host.tryLog(id, set),
      host.get(`/battles/${id}`),
      host.get("/health"),
      host.post("/auth/local", {
        deviceKey: host.deviceKey,
        displayName: "Ann",
      }),
    ]);
    expect(answers.map((answer) => refusalOf(answer).status)).toEqual([
      503, 503, 503, 503,
    ]);

    cable.set("working");
    await expect
      .poll(async () => (await host.tryLog(id, set)).status)
      .toBeLessThan(300);
    await heard(
      "leaderboard",
      ({ leaderboard }) => leaderboard[0]?.score === 600,
    );
    expect((await host.read(id)).sets).toHaveLength(2);
    expect(server.output()).toContain("The database is unavailable");
    expect(server.output()).not.toContain(cable.url);
  },
);

test("a battle whose end falls in an outage finishes once the database is back", async () => {
  const cable = await cableTo((await createPostgresDatabase()).DATABASE_URL);
  const { server, ann, id } = await liveDuel(
    {},
    await testServer({ DATABASE_URL: cable.url }),
  );
  const { heard } = await watch(ann, id);
  await ann.log(id, 100, 5);

  cable.set("cut");
  server.setTime(at("19:00"));
  expect((await ann.get(`/battles/${id}`)).status).toBe(503);
  cable.set("working");

  const { battle } = await heard(
    "state",
    (event) => event.battle.state === "finished",
  );
  expect(battle).toMatchObject({ endAt: at("18:45"), winnerId: ann.id });
  expect(scores(await ann.read(id))).toEqual(["Ann 500", "Bo 0"]);
});

test("a server that starts without its database says so in one line", async () => {
  const cable = await cableTo((await createPostgresDatabase()).DATABASE_URL);
  cable.set("cut");
  const server = launchServer({ DATABASE_URL: cable.url });
  await expect(server.listening).rejects.toThrow(
    /^Can't open the database at DATABASE_URL: .+\n$/,
  );
  expect(await server.exited).toBe(1);
});
