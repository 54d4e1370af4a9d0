import { describe, expect, test } from "vitest";
import { newSet, refusalOf } from "./support/client";
import { createDatabase } from "./support/database";
import { at, liveDuel, lobbyDuel, scores, testServer } from "./support/server";

const ONE_SET = {
  mode: "first_to_finish",
  targets: { bench_press: { sets: 1, minReps: 5 } },
} as const;

test("a result that became final while the clock was two days ahead stays as it is", async () => {
  const { server, ann, bo, id } = await liveDuel();
  const { set } = await ann.log(id, 100, 5);
  server.setTime(at("18:10", 2));
  const result = await ann.read(id);
  expect(result.battle).toMatchObject({ final: true, winnerId: ann.id });

  server.setTime(at("18:11"));
  const inTime = { loggedAt: at("18:10") };
  const answers = [
    await bo.tryLog(id, newSet(200, 5, inTime)),
    await bo.tryLog(id, newSet(200, 5)),
    await ann.tryLog(id, newSet(1, 1, { ...inTime, replaces: set.id })),
    await ann.tryRemove(set.id, at("18:10")),
  ];
  expect(answers.map(({ status }) => status)).toEqual([409, 409, 409, 409]);
  expect(await ann.read(id)).toEqual({ ...result, now: at("18:11") });
});

describe("when the clock steps back a minute after the start", () => {
  test.each([
    ["by a phone that still has the earlier time", at("18:00:10")],
    ["by a phone that has followed the clock", at("17:59:08")],
    ["by the server", undefined],
  ])("a set stamped %s counts from the start", async (_, loggedAt) => {
    const { server, ann, id } = await liveDuel();
    server.setTime(at("17:59:10"));
    expect((await ann.log(id, 100, 5, { loggedAt })).set.loggedAt).toBe(
      at("18:00"),
    );
  });

  test("a set from long before is still refused", async () => {
    const { server, ann, id } = await liveDuel();
    server.setTime(at("17:59:10"));
    const answer = await ann.tryLog(
      id,
      newSet(100, 5, { loggedAt: at("17:55") }),
    );
    expect(refusalOf(answer).code).toBe("logged_too_early");
  });

  test("a race does not end before it starts", async () => {
    const { server, ann, id } = await liveDuel(ONE_SET);
    server.setTime(at("17:59:10"));
    expect((await ann.log(id, 100, 5)).battle).toMatchObject({
      state: "finished",
      startAt: at("18:00"),
      endAt: at("18:00"),
    });
  });
});

test("a set made after the finish is refused, though the clock has stepped back to before it", async () => {
  const { server, ann, bo, id } = await liveDuel(ONE_SET);
  server.setTime(at("18:20"));
  await ann.log(id, 100, 5);
  server.setTime(at("18:19"));
  expect(refusalOf(await bo.tryLog(id, newSet(100, 5))).code).toBe(
    "logged_after_end",
  );
});

test("a battle does not start before its last guest joined", async () => {
  const { server, ann, bo, id } = await lobbyDuel();
  server.setTime(at("17:50:30"));
  expect((await ann.act(id, "start")).battle.startAt).toBe(at("17:51"));
  expect(scores(await bo.log(id, 100, 5))).toContain("Bo 500");
});

test("with two servers 3 s apart, no counted set lies after the end", async () => {
  const database = await createDatabase();
  const {
    server: ahead,
    ann,
    bo,
    id,
  } = await liveDuel(ONE_SET, await testServer(database));
  const behind = await testServer(database);
  bo.url = behind.url;
  ahead.setTime(at("18:20:03"));
  behind.setTime(at("18:20:00"));
  await ann.log(id, 100, 4);
  expect(await bo.log(id, 100, 5)).toMatchObject({
    battle: { state: "finished", endAt: at("18:20:03") },
    leaderboard: [{ setsAfterEnd: 0 }, { setsAfterEnd: 0 }],
  });
});
