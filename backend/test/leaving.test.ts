import { describe, expect, test } from "vitest";
import { newSet, refusalOf } from "./support/client";
import { at, liveDuel, lobbyDuel, scores } from "./support/server";
import { watch } from "./support/socket";

describe.each([
  ["leaving", "left_battle"],
  ["being removed", "removed_from_battle"],
])("%s", (way, departure) => {
  async function departed() {
    const duel = await liveDuel();
    const { ann, bo, id } = duel;
    const { set } = await bo.log(id, 100, 5);
    // The host can remove only someone whose sets are all deleted.
    if (way === "being removed") await bo.remove(set.id);
    const [hostSocket, ownSocket] = [await watch(ann, id), await watch(bo, id)];
    const closeReason = new Promise((resolve) =>
      ownSocket.socket.on("close", (code, reason) =>
        resolve(`${code} ${String(reason)}`),
      ),
    );
    expect(
      (await (way === "leaving" ? bo : ann).tryFreeSeat(id, bo.id)).status,
    ).toBe(204);
    return { ...duel, set, hostSocket, closeReason };
  }

  test("takes the person off the board and their list, and ends their socket", async () => {
    const { ann, bo, id, hostSocket, closeReason } = await departed();
    expect(await closeReason).toBe(`1008 ${departure}`);
    await hostSocket.heard(
      "leaderboard",
      ({ leaderboard }) => leaderboard.length === 1,
    );
    expect(scores(await ann.read(id))).toEqual(["Ann 0"]);
    expect((await bo.get("/battles")).body).toEqual({
      battles: [],
      cursor: null,
    });
    expect((await ann.get(`/battles/${id}/sets?userId=${bo.id}`)).status).toBe(
      404,
    );
  });

  test("is what every route of the battle then tells them", async () => {
    const { bo, id, set } = await departed();
    const answers = await Promise.all([
      bo.get(`/battles/${id}`),
      bo.get(`/battles/${id}/sets`),
      bo.get(`/ws?battleId=${id}`),
      bo.post(`/battles/${id}/synced`),
      bo.tryLog(id, newSet(100, 5)),
      bo.tryLog(id, newSet(100, 5, { replaces: set.id })),
      bo.tryRemove(set.id),
      bo.tryFreeSeat(id),
    ]);
    expect(answers.map(refusalOf)).toMatchObject(
      answers.map(() => ({ status: 404, code: departure })),
    );
  });

  test("frees exactly one seat", async () => {
    const { server, ann, bo, id, code } = await departed();
    expect((await ann.tryFreeSeat(id, bo.id)).status).toBe(204);
    for (const name of ["Cy", "Di", "Ed"])
      await (await server.signIn(name)).join(code);
    expect(refusalOf(await bo.post("/battles/join", { code })).code).toBe(
      "battle_full",
    );
  });

  test("means that the result does not wait for them, and they can't come back to it", async () => {
    const { server, ann, bo, id, code } = await departed();
    server.setTime(at("18:46"));
    expect((await ann.act(id, "synced")).battle).toMatchObject({
      final: true,
      winnerId: null,
    });
    expect(refusalOf(await bo.post("/battles/join", { code })).code).toBe(
      "battle_finished",
    );
  });

  test("does not stand in the way of renaming or deleting the account", async () => {
    const { ann, bo, id } = await departed();
    expect((await bo.send("PATCH", "/me", { displayName: "Bob" })).status).toBe(
      200,
    );
    expect((await bo.delete("/me")).status).toBe(204);
    expect(scores(await ann.read(id))).toEqual(["Ann 0"]);
  });
});

test("joining again brings back the sets and the first joining time, under the present name", async () => {
  const { server, ann, bo, id, code } = await liveDuel();
  const { set } = await bo.log(id, 100, 5);
  await bo.tryFreeSeat(id);
  await bo.send("PATCH", "/me", { displayName: "Bob" });
  const { heard } = await watch(ann, id);
  server.setTime(at("18:30"));

  await bo.join(code);
  expect((await heard("participant_joined")).participant).toMatchObject({
    displayName: "Bob",
    joinedAt: at("17:51"),
    score: 500,
  });
  expect((await bo.read(id)).sets).toEqual([set]);
  expect(scores(await bo.log(id, 100, 5, { loggedAt: at("18:10") }))).toContain(
    "Bob 1000",
  );
  expect((await bo.get("/battles")).body).toMatchObject({ battles: [{ id }] });
  await (await watch(bo, id)).heard("leaderboard");
});

test("a guest can leave a lobby", async () => {
  const { ann, bo, id } = await lobbyDuel();
  expect((await bo.tryFreeSeat(id)).status).toBe(204);
  expect(scores(await ann.read(id))).toEqual(["Ann 0"]);
});

test("when the last person leaves a battle whose host is gone, it is cancelled", async () => {
  const { server, ann, bo, id, code } = await liveDuel();
  await ann.delete("/me");
  await bo.tryFreeSeat(id);
  expect((await server.nobody.get(`/invites/${code}`)).body).toMatchObject({
    state: "cancelled",
    hostName: "Deleted user",
    participantCount: 0,
  });
});

test("the host can't leave, a guest can't remove, and someone with sets can't be removed", async () => {
  const { server, ann, bo, id } = await liveDuel();
  await bo.log(id, 0, 1);
  const answers = [
    await ann.tryFreeSeat(id),
    await bo.tryFreeSeat(id, ann.id),
    await ann.tryFreeSeat(id, bo.id),
    await ann.tryFreeSeat(id, (await server.signIn("Cy")).id),
  ];
  expect(answers.map(refusalOf)).toMatchObject([
    { status: 409, code: "host_cannot_leave" },
    { status: 403, code: "host_only" },
    { status: 409, code: "participant_has_sets" },
    { status: 404, code: "participant_not_found" },
  ]);
  expect((await ann.read(id)).leaderboard).toHaveLength(2);
});

test.each(["finished", "cancelled"])(
  "nobody leaves a %s battle",
  async (state) => {
    const { server, ann, bo, id } = await liveDuel();
    if (state === "cancelled") await ann.act(id, "cancel");
    else server.setTime(at("18:45"));
    for (const caller of [ann, bo]) {
      expect(refusalOf(await caller.tryFreeSeat(id, bo.id))).toMatchObject({
        status: 409,
        code: `battle_${state}`,
      });
    }
  },
);
