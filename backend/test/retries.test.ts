import { REASONS, savedSetSchema } from "@workout-battle/core";
import { describe, expect, test } from "vitest";
import { bodyOf, newBattle, newSet, refusalOf } from "./support/client";
import {
  at,
  liveDuel,
  lobbyDuel,
  scores,
  statusesOf,
  testServer,
} from "./support/server";

describe("a repeated request", () => {
  test("makes one battle, even once its start has passed", async () => {
    const server = await testServer();
    const ann = await server.signIn("Ann");
    const battle = newBattle({ startAt: at("18:00") });
    expect(
      await statusesOf([
        ann.post("/battles", battle),
        ann.post("/battles", battle),
      ]),
    ).toEqual([200, 201]);
    server.setTime(at("20:00"));
    expect(await ann.post("/battles", battle)).toMatchObject({
      status: 200,
      body: { battle: { id: battle.id, state: "finished" } },
    });
  });

  test("saves one set, while two real ones both count", async () => {
    const { ann, id } = await liveDuel();
    const set = newSet(100, 5);
    expect(
      await statusesOf([
        ann.tryLog(id, set),
        ann.tryLog(id, set),
        ann.tryLog(id, set),
      ]),
    ).toEqual([200, 200, 201]);
    expect(scores(await ann.log(id, 100, 5))).toContain("Ann 1000");
  });

  test("gets the stored set after the battle is final, and changes nothing", async () => {
    const { server, ann, id } = await liveDuel();
    const { set } = await ann.log(id, 100, 5);
    server.setTime(at("18:00", 3));
    const { version } = await ann.read(id);
    expect(await ann.tryLog(id, newSet(200, 9, { id: set.id }))).toMatchObject({
      status: 200,
      body: { set, version },
    });
  });

  test("leaves a deleted set deleted", async () => {
    const { ann, id } = await liveDuel();
    const { set } = await ann.log(id, 100, 5);
    const [first, second] = await Promise.all([
      ann.remove(set.id),
      ann.remove(set.id),
    ]);
    expect(second).toEqual(first);
    const replayed = await ann.log(id, 100, 5, { id: set.id });
    expect(replayed.set.deleted).toBe(true);
    expect(scores(replayed)).toContain("Ann 0");
  });
});

describe("an id that is taken", () => {
  test("by another user or battle is a conflict", async () => {
    const { ann, bo, id } = await liveDuel();
    const other = (await bo.create()).battle;
    await ann.join(other.code);
    await bo.act(other.id, "start");
    const set = newSet(100, 5);
    await ann.tryLog(id, set);
    expect(
      await statusesOf([
        bo.tryLog(id, set),
        ann.tryLog(other.id, set),
        bo.post("/battles", newBattle({ id })),
      ]),
    ).toEqual([409, 409, 409]);
  });

  test("in a race goes to one of the two", async () => {
    const server = await testServer();
    const players = await Promise.all([
      server.signIn("Ann"),
      server.signIn("Bo"),
    ]);
    const battle = newBattle();
    expect(
      await statusesOf(
        players.map((player) => player.post("/battles", battle)),
      ),
    ).toEqual([201, 409]);
  });

  test("a refused set does not spoil those sent with it", async () => {
    const { ann, bo, id } = await liveDuel();
    const stray = newSet(100, 5, { exerciseId: "squat" });
    expect(
      await statusesOf([
        ann.tryLog(id, newSet(100, 5)),
        ann.tryLog(id, stray),
        bo.tryLog(id, newSet(50, 5)),
      ]),
    ).toEqual([201, 201, 400]);
    expect(scores(await ann.read(id))).toEqual(["Ann 500", "Bo 250"]);
  });
});

describe("withdrawing a set", () => {
  const deletedAt = at("18:00");

  test("that never arrived cannot finish a race, nor can its delayed first attempt", async () => {
    const { ann, id } = await liveDuel({
      mode: "first_to_finish",
      targets: { bench_press: { sets: 1, minReps: 5 } },
    });
    const set = newSet(100, 5);
    expect((await ann.tryLog(id, { ...set, deletedAt })).status).toBe(201);
    const delayed = bodyOf(await ann.tryLog(id, set), savedSetSchema);
    expect(delayed).toMatchObject({
      set: { deleted: true },
      battle: { state: "live" },
    });
    expect(scores(delayed)).toContain("Ann 0");
  });

  test("that did arrive deletes it", async () => {
    const { ann, id } = await liveDuel();
    const { set } = await ann.log(id, 100, 5);
    const withdrawn = await ann.log(id, 100, 5, { id: set.id, deletedAt });
    expect(withdrawn.set).toEqual({ ...set, deleted: true });
    expect(scores(withdrawn)).toContain("Ann 0");
  });

  test("racing its first attempt leaves it deleted", async () => {
    const { ann, id } = await liveDuel();
    const set = newSet(100, 5);
    expect(
      await statusesOf([
        ann.tryLog(id, set),
        ann.tryLog(id, { ...set, deletedAt }),
      ]),
    ).toEqual([200, 201]);
    expect(await ann.read(id)).toMatchObject({
      sets: [],
      leaderboard: [{ score: 0 }, { score: 0 }],
    });
  });

  test("that would have been refused finds nothing", async () => {
    const { server, ann, id } = await lobbyDuel();
    const set = newSet(100, 5, { deletedAt });
    expect(refusalOf(await ann.tryLog(id, set))).toEqual({
      status: 409,
      reason: REASONS.not_started,
      code: "not_started",
    });
    server.setTime(at("20:00"));
    expect((await ann.tryLog(id, set)).status).toBe(404);
  });
});
