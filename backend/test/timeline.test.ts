import { REASONS } from "@workout-battle/core";
import { describe, expect, test } from "vitest";
import { newBattle, newSet, refusalOf } from "./support/client";
import { createDatabase } from "./support/database";
import { at, liveDuel, lobbyDuel, scores, testServer } from "./support/server";

describe("starting", () => {
  test("a battle for now is a lobby that starts by itself in 15 minutes", async () => {
    const { server, ann, id } = await lobbyDuel();
    const times = { startAt: at("18:05"), endAt: at("18:50") };
    server.setTime(at("18:04:59.999"));
    expect((await ann.read(id)).battle).toMatchObject({
      state: "lobby",
      hostId: ann.id,
      ...times,
    });
    server.setTime(at("18:05"));
    expect((await ann.read(id)).battle).toMatchObject({
      state: "live",
      ...times,
    });
  });

  test("Start now keeps the duration, and a second tap changes nothing", async () => {
    const { server, ann, id } = await lobbyDuel();
    server.setTime(at("18:00"));
    const first = await ann.act(id, "start");
    expect(first.battle).toMatchObject({
      state: "live",
      startAt: at("18:00"),
      endAt: at("18:45"),
    });
    server.setTime(at("18:01"));
    expect(await ann.act(id, "start")).toEqual({ ...first, now: at("18:01") });
  });

  test("only the host starts or cancels", async () => {
    const { bo, id } = await lobbyDuel();
    expect((await bo.post(`/battles/${id}/start`)).status).toBe(403);
    expect((await bo.post(`/battles/${id}/cancel`)).status).toBe(403);
  });

  test("a lobby takes no sets", async () => {
    const { ann, id } = await lobbyDuel();
    expect(refusalOf(await ann.tryLog(id, newSet(100, 5)))).toEqual({
      status: 409,
      reason: REASONS.not_started,
      code: "not_started",
    });
  });
});

describe("planning", () => {
  test.each([
    { durationMinutes: 30 },
    { durationMinutes: 168 * 60 },
    { startAt: at("17:50", 30) },
    { startAt: "2027-03-01T19:00:00+01:00" },
  ])("accepts %j", async (changes) => {
    const ann = await (await testServer()).signIn("Ann");
    expect((await ann.post("/battles", newBattle(changes))).status).toBe(201);
  });

  test.each([
    [{ durationMinutes: 29 }, "durationMinutes"],
    [{ durationMinutes: 168 * 60 + 1 }, "durationMinutes"],
    [{ startAt: at("17:49") }, "startAt"],
    [{ startAt: at("17:51", 30) }, "startAt"],
    [{ name: "ab" }, "name"],
    [{ exerciseIds: [] }, "exerciseIds"],
    [{ exerciseIds: ["no_such_lift"] }, "exerciseIds"],
    [{ mode: "first_to_finish" }, "targets"],
    [{ repsOnly: true }, "repsOnly"],
    [{ repsOnly: true, exerciseIds: ["pull_up", "squat"] }, "repsOnly"],
    [
      { repsOnly: true, exerciseIds: ["pull_up"], mode: "heaviest_lift" },
      "repsOnly",
    ],
    [
      {
        mode: "first_to_finish",
        exerciseIds: ["burpee"],
        targets: { burpee: { sets: 3, minReps: 5, minWeightKg: 10 } },
      },
      "targets",
    ],
    [
      {
        mode: "first_to_finish",
        targets: { bench_press: { sets: 3, minReps: 5, minWeightKg: 501 } },
      },
      "targets",
    ],
    [{ targets: { bench_press: { sets: 3, minReps: 5 } } }, "targets"],
  ])("refuses %j", async (changes, field) => {
    const ann = await (await testServer()).signIn("Ann");
    expect(
      refusalOf(await ann.post("/battles", { ...newBattle(), ...changes })),
    ).toMatchObject({ status: 400, field });
  });

  test("seven days are 168 hours across a change of the clocks", async () => {
    const ann = await (await testServer()).signIn("Ann");
    const { battle } = await ann.create({
      startAt: "2027-03-10T23:00:00.000Z",
      durationMinutes: 168 * 60,
    });
    expect(battle.endAt).toBe("2027-03-17T23:00:00.000Z");
  });
});

describe("ending", () => {
  test("the clock ends a battle, which then can't be started or cancelled", async () => {
    const { server, ann, bo, id } = await liveDuel();
    await bo.log(id, 100, 5);
    server.setTime(at("18:44:59.999"));
    expect((await ann.read(id)).battle).toMatchObject({
      state: "live",
      winnerId: null,
    });
    server.setTime(at("18:45"));
    expect((await ann.read(id)).battle).toMatchObject({
      state: "finished",
      winnerId: bo.id,
      final: false,
      syncUntil: at("18:45", 1),
    });
    for (const action of ["start", "cancel"]) {
      expect(refusalOf(await ann.post(`/battles/${id}/${action}`))).toEqual({
        status: 409,
        reason: REASONS.battle_finished,
        code: "battle_finished",
      });
    }
  });

  test("a server that was down for the whole battle answers finished, with the planned end", async () => {
    const database = await createDatabase();
    const { server, ann, id } = await lobbyDuel({}, await testServer(database));
    await server.close();
    ann.url = (
      await testServer(database, { now: () => Date.parse(at("21:00")) })
    ).url;
    expect((await ann.read(id)).battle).toMatchObject({
      state: "finished",
      endAt: at("18:50"),
      winnerId: null,
    });
  });

  test("a live battle survives a restart and scores on", async () => {
    const database = await createDatabase();
    const { server, ann, id } = await liveDuel({}, await testServer(database));
    await ann.log(id, 100, 5);
    await server.close();
    ann.url = (
      await testServer(database, { now: () => Date.parse(at("18:10")) })
    ).url;
    expect(scores(await ann.log(id, 80, 10))).toEqual(["Ann 1300", "Bo 0"]);
  });

  test("cancelling keeps the standings and sets, names no winner and takes no more writes", async () => {
    const { ann, id } = await liveDuel();
    const { set } = await ann.log(id, 100, 5);
    const cancelled = await ann.act(id, "cancel");
    expect(cancelled.battle).toMatchObject({
      state: "cancelled",
      endedAt: at("18:00"),
      winnerId: null,
      final: true,
    });
    expect(scores(cancelled)).toEqual(["Ann 500", "Bo 0"]);
    expect(await ann.act(id, "cancel")).toEqual(cancelled);

    const refusal = {
      status: 409,
      reason: REASONS.battle_cancelled,
      code: "battle_cancelled",
    };
    expect(refusalOf(await ann.tryLog(id, newSet(80, 10)))).toEqual(refusal);
    expect(refusalOf(await ann.tryRemove(set.id))).toEqual(refusal);
    expect(refusalOf(await ann.post(`/battles/${id}/start`))).toEqual(refusal);
    expect((await ann.read(id)).sets).toEqual([set]);
  });
});
