import { REASONS } from "@workout-battle/core";
import { describe, expect, test } from "vitest";
import { newSet, refusalOf } from "./support/client";
import { at, liveDuel, lobbyDuel, scores } from "./support/server";

describe("a set's stamp, received at 18:40", () => {
  test.each([
    ["18:20", "18:20"],
    ["18:44", "18:40"],
    ["17:59:55", "18:00"],
  ])("%s is stored as %s", async (sent, stored) => {
    const { server, ann, id } = await liveDuel();
    server.setTime(at("18:40"));
    const { set } = await ann.log(id, 100, 5, { loggedAt: at(sent) });
    expect(set).toMatchObject({
      loggedAt: at(stored),
      receivedAt: at("18:40"),
    });
  });

  test.each([
    ["18:47", "logged_after_end"],
    ["17:59:54.999", "logged_too_early"],
  ] as const)("%s is refused", async (sent, code) => {
    const { server, ann, id } = await liveDuel();
    server.setTime(at("18:40"));
    expect(
      refusalOf(await ann.tryLog(id, newSet(100, 5, { loggedAt: at(sent) }))),
    ).toEqual({ status: 409, reason: REASONS[code], code });
  });

  test("can't be from before a late joiner joined", async () => {
    const { server, id, code } = await liveDuel();
    server.setTime(at("18:40"));
    const cy = await server.signIn("Cy");
    await cy.join(code);
    expect(
      (await cy.tryLog(id, newSet(100, 5, { loggedAt: at("18:30") }))).status,
    ).toBe(409);
    expect(
      (await cy.log(id, 100, 5, { loggedAt: at("18:39:57") })).set.loggedAt,
    ).toBe(at("18:40"));
  });
});

describe("after the finish", () => {
  test("sets made in time count and can change the winner", async () => {
    const { server, ann, bo, id } = await liveDuel();
    await ann.log(id, 130, 10);
    server.setTime(at("22:00"));
    expect(
      (await bo.log(id, 100, 10, { loggedAt: at("18:20") })).battle.winnerId,
    ).toBe(ann.id);
    await bo.log(id, 100, 5, { loggedAt: at("18:44:59") });
    const tooLate = await bo.tryLog(
      id,
      newSet(100, 5, { loggedAt: at("18:45:01") }),
    );
    expect(refusalOf(tooLate)).toEqual({
      status: 409,
      reason: REASONS.logged_after_end,
      code: "logged_after_end",
    });

    const result = await ann.read(id);
    expect(scores(result)).toEqual(["Bo 1500", "Ann 1300"]);
    expect(result.leaderboard.map(({ setsAfterEnd }) => setsAfterEnd)).toEqual([
      2, 0,
    ]);
    expect(result.battle).toMatchObject({
      state: "finished",
      winnerId: bo.id,
      endAt: at("18:45"),
    });
  });

  test.each([
    [at("18:45:00.000"), 201],
    [at("18:45:00.001"), 409],
    [undefined, 409],
  ])("a set stamped %s gets %i", async (loggedAt, status) => {
    const { server, bo, id } = await liveDuel();
    server.setTime(at("18:46"));
    expect((await bo.tryLog(id, newSet(100, 5, { loggedAt }))).status).toBe(
      status,
    );
  });

  test("the result stands once 24 hours have passed", async () => {
    const { server, ann, bo, id } = await liveDuel();
    await ann.log(id, 130, 10);
    server.setTime(at("18:46", 1));
    const answer = await bo.tryLog(
      id,
      newSet(200, 10, { loggedAt: at("18:20") }),
    );
    expect(refusalOf(answer)).toEqual({
      status: 409,
      reason: REASONS.sync_window_closed,
      code: "sync_window_closed",
    });
    expect((await bo.read(id)).battle).toMatchObject({
      final: true,
      winnerId: ann.id,
    });
  });

  test("reporting closes that participant's writes, and the last report makes it final", async () => {
    const { server, ann, bo, id } = await liveDuel();
    server.setTime(at("18:46"));
    const reported = await ann.act(id, "synced");
    expect(reported).toMatchObject({
      battle: { final: false },
      leaderboard: [{ synced: true }, { synced: false }],
    });
    expect(await ann.act(id, "synced")).toEqual(reported);

    const inTime = { loggedAt: at("18:20") };
    expect(refusalOf(await ann.tryLog(id, newSet(100, 5, inTime)))).toEqual({
      status: 409,
      reason: REASONS.already_reported,
      code: "already_reported",
    });
    await bo.log(id, 100, 5, inTime);
    expect((await bo.act(id, "synced")).battle).toMatchObject({
      final: true,
      winnerId: bo.id,
    });
  });

  test("a late set that is deleted no longer counts as having arrived after the end", async () => {
    const { server, ann, id } = await liveDuel();
    await ann.log(id, 100, 5);
    server.setTime(at("19:00"));
    await ann.log(id, 100, 5, { loggedAt: at("18:10") });
    const { set } = await ann.log(id, 100, 5, { loggedAt: at("18:20") });
    expect(
      (await ann.remove(set.id, at("18:21"))).leaderboard[0],
    ).toMatchObject({ score: 1000, setsAfterEnd: 1 });
  });

  test("a delete is judged by its swipe", async () => {
    const { server, ann, id } = await liveDuel();
    const { set } = await ann.log(id, 100, 5);
    server.setTime(at("18:45:03"));
    const refusal = {
      status: 409,
      reason: REASONS.deleted_after_end,
      code: "deleted_after_end",
    };
    expect(refusalOf(await ann.tryRemove(set.id))).toEqual(refusal);
    expect(refusalOf(await ann.tryRemove(set.id, at("18:45:01")))).toEqual(
      refusal,
    );
    expect(scores(await ann.remove(set.id, at("18:44:58")))).toContain("Ann 0");
  });
});

test("nobody can report before the end", async () => {
  const { ann, id } = await lobbyDuel();
  expect((await ann.post(`/battles/${id}/synced`)).status).toBe(409);
  await ann.act(id, "start");
  expect((await ann.post(`/battles/${id}/synced`)).status).toBe(409);
});
