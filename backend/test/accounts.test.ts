import { describe, expect, test } from "vitest";
import { newSet, refusalOf } from "./support/client";
import { at, liveDuel, lobbyDuel, scores, testServer } from "./support/server";
import { watch } from "./support/socket";

describe("local sign-in", () => {
  test("the key, never the name, identifies the account", async () => {
    const server = await testServer();
    const ann = await server.signIn("Ann");
    expect(ann.user).toMatchObject({
      displayName: "Ann",
      unit: "kg",
      isPremium: false,
      createdAt: at("17:50"),
    });
    expect((await server.signIn("Other", ann.deviceKey)).user).toEqual(
      ann.user,
    );
    expect((await server.signIn("Ann")).id).not.toBe(ann.id);
  });

  test("two first sign-ins at once make one account", async () => {
    const server = await testServer();
    const key = "k".repeat(32);
    const [first, second] = await Promise.all([
      server.signIn("Ann", key),
      server.signIn("Ann", key),
    ]);
    expect(first.id).toBe(second.id);
  });

  test("a short key is refused, and so is Google's sign-in", async () => {
    const { nobody } = await testServer();
    expect((await nobody.get("/config")).body).toEqual({
      signIn: "local",
      publicUrl: null,
    });
    const short = await nobody.post("/auth/local", {
      deviceKey: "k".repeat(31),
      displayName: "Ann",
    });
    expect(refusalOf(short)).toMatchObject({ status: 400, field: "deviceKey" });
    expect(
      (await nobody.post("/auth/google", { idToken: "a.b.c", nonce: "n" }))
        .status,
    ).toBe(403);
  });
});

describe("a session", () => {
  test("lasts 30 days from its last use", async () => {
    const server = await testServer();
    const ann = await server.signIn("Ann");
    for (const [day, status] of [
      [29, 200],
      [58, 200],
      [89, 401],
    ]) {
      server.setTime(at("17:50", day));
      expect((await ann.get("/me")).status).toBe(status);
    }
  });

  test("ends at sign-out with its sockets, leaving other devices signed in", async () => {
    const { server, ann, id } = await liveDuel();
    const tablet = await server.signIn("Ann", ann.deviceKey);
    const [onPhone, onTablet] = await Promise.all([
      watch(ann, id),
      watch(tablet, id),
    ]);
    expect((await ann.post("/auth/sign-out")).status).toBe(204);
    expect((await ann.get("/me")).status).toBe(401);
    expect(await onPhone.closed).toBe(1008);
    const { version } = await tablet.log(id, 100, 5);
    await onTablet.heard("leaderboard", (event) => event.version === version);
  });
});

describe("the profile", () => {
  test("changes one field at a time, and a new name reaches open battles", async () => {
    const { ann, bo, id } = await liveDuel();
    await ann.send("PATCH", "/me", { unit: "lb" });
    await ann.send("PATCH", "/me", { displayName: "  Ann   Lee " });
    expect((await ann.get("/me")).body).toEqual({
      ...ann.user,
      unit: "lb",
      displayName: "Ann Lee",
    });
    expect(scores(await bo.read(id))).toEqual(["Ann Lee 0", "Bo 0"]);
    expect(
      refusalOf(await ann.send("PATCH", "/me", { displayName: "A" })),
    ).toMatchObject({ status: 400, field: "displayName" });
  });

  test("a new name reaches a final result too, and changes nothing else in it", async () => {
    const { server, ann, bo, id } = await liveDuel();
    await ann.log(id, 100, 5);
    server.setTime(at("18:00", 3));
    const before = await bo.read(id);
    await ann.send("PATCH", "/me", { displayName: "Annie" });
    const after = await bo.read(id);
    expect(scores(after)).toEqual(["Annie 500", "Bo 0"]);
    expect(after.battle).toEqual(before.battle);
    expect(after.version).toBeGreaterThan(before.version);
  });

  test("a name loses its direction overrides, and can't be blank or a deleted user's", async () => {
    const ann = await (await testServer()).signIn("Ann\u202e");
    expect(ann.user.displayName).toBe("Ann");
    for (const displayName of ["\u3164\u3164", "deleted  USER"]) {
      expect(
        refusalOf(await ann.send("PATCH", "/me", { displayName })),
      ).toMatchObject({ status: 400, field: "displayName" });
    }
  });

  test("premium outlives the session that bought it", async () => {
    const server = await testServer();
    const ann = await server.signIn("Ann");
    expect((await ann.buyPremium()).body).toMatchObject({ isPremium: true });
    expect((await server.signIn("Ann", ann.deviceKey)).user.isPremium).toBe(
      true,
    );
  });

  test("with billing off, a purchase is refused and changes nothing", async () => {
    const ann = await (await testServer({ BILLING: "off" })).signIn("Ann");
    expect((await ann.buyPremium()).status).toBe(403);
    expect((await ann.get("/me")).body).toEqual(ann.user);
  });
});

describe("deleting an account", () => {
  test("ends its sessions and sockets, and the same key then makes a new user", async () => {
    const { server, bo, id } = await liveDuel();
    const { closed } = await watch(bo, id);
    expect((await bo.delete("/me")).status).toBe(204);
    expect(await closed).toBe(1008);
    expect((await bo.get("/me")).status).toBe(401);
    const again = await server.signIn("Bo", bo.deviceKey);
    expect(again.id).not.toBe(bo.id);
    expect((await again.get("/battles")).body).toEqual({
      battles: [],
      cursor: null,
    });
  });

  test("keeps its finished score, nameless and reported, through a recount", async () => {
    const { server, ann, bo, id } = await liveDuel();
    await ann.log(id, 130, 10);
    server.setTime(at("19:00"));
    await ann.delete("/me");
    await bo.remove(
      (await bo.log(id, 200, 10, { loggedAt: at("18:20") })).set.id,
      at("18:21"),
    );

    const result = await bo.act(id, "synced");
    expect(scores(result)).toEqual(["Deleted user 1300", "Bo 0"]);
    expect(result.battle).toMatchObject({
      final: true,
      winnerId: result.leaderboard[0]?.userId,
    });
    expect(JSON.stringify(result)).not.toContain(ann.id);
    expect(
      (await bo.get(`/battles/${id}/sets?userId=${result.battle.winnerId}`))
        .body,
    ).toEqual({ sets: [] });
  });

  test("cancels its own lobby", async () => {
    const { ann, bo, id } = await lobbyDuel();
    await ann.delete("/me");
    expect(await bo.read(id)).toMatchObject({
      battle: { state: "cancelled" },
      leaderboard: [{ userId: bo.id }],
    });
  });

  test("leaves its live battle running for the others, until nobody is left", async () => {
    const { server, ann, bo, id, code } = await liveDuel();
    await ann.log(id, 100, 5);
    await ann.delete("/me");
    const standings = await bo.log(id, 50, 5);
    expect(standings.battle.state).toBe("live");
    expect(scores(standings)).toEqual(["Bo 250"]);
    await bo.delete("/me");
    expect(
      (await (await server.signIn("Cy")).post("/battles/join", { code }))
        .status,
    ).toBe(409);
  });

  test("removes its sets, even those that race the deletion", async () => {
    const { ann, bo, id } = await liveDuel();
    const sets = Array.from({ length: 10 }, () => newSet(10, 1));
    await Promise.all([
      ...sets.map((set) => ann.tryLog(id, set)),
      ann.delete("/me"),
    ]);
    // A stored set would make its id a conflict for anyone else.
    for (const set of sets) expect((await bo.tryLog(id, set)).status).toBe(201);
    expect(scores(await bo.read(id))).toEqual(["Bo 100"]);
  });
});
