import { LIMITS } from "@workout-battle/core";
import { describe, expect, test } from "vitest";
import { selectOwnSets } from "@/sync/ownSets";
import { UNDO_MS } from "@/sync/queueEntries";
import { gate } from "./support/gate";
import { liveGym, lobbyGym, scores } from "./support/gym";
import { FETCH, NEVER_ANSWERS, NO_SIGNAL, only } from "./support/Link";

describe("a cold start", () => {
  test.each([
    ["no signal", NO_SIGNAL],
    ["a server that never answers", NEVER_ANSWERS],
  ])(
    "with %s has the user, the list and the battle, and takes sets",
    async (_name, weather) => {
      const { phone, id } = await liveGym();
      await phone.log(id, 100, 5);
      await phone.sendAll();
      phone.link.weather = weather;
      await phone.restart();
      await phone.log(id, 100, 6);

      expect(phone.client.store.getState().user?.displayName).toBe("Bo");
      expect(phone.account.list.battles).toMatchObject([
        { id, rank: 1, score: 500 },
      ]);
      expect(scores(phone.battle(id))).toEqual(["Bo 500", "Ann 0"]);
      expect(phone.rows(id)).toEqual(["100x5 saved", "100x6 pending"]);
    },
  );

  test("opens a battle that the phone has only seen in its list", async () => {
    const { phone, bo } = await lobbyGym();
    const { id } = (await bo.create()).battle;
    await phone.account.list.refresh();
    await expect
      .poll(() => phone.disk.values.has(`user/${bo.id}/standings/${id}`))
      .toBe(true);
    phone.link.cut();
    await phone.restart();
    expect(phone.battle(id).battle.state).toBe("lobby");
  });

  test("keeps a unit chosen without signal, and tells the server later", async () => {
    const { phone, bo } = await liveGym();
    phone.link.cut();
    phone.account.profile.chooseUnit("lb");
    await phone.account.profile.refresh();
    await phone.restart();
    expect(phone.client.store.getState().user?.unit).toBe("lb");

    await phone.regainSignal();
    await expect
      .poll(async () => (await bo.get("/me")).body)
      .toMatchObject({ unit: "lb" });
    expect(phone.client.store.getState().user?.unit).toBe("lb");
  });
});

describe("answers out of order", () => {
  test("a stale fetch neither drops a newer set nor revives a deleted one", async () => {
    const { phone, id, ann, advance } = await liveGym();
    const deleted = await phone.log(id, 100, 5);
    await phone.sendAll();
    await ann.log(id, 20, 5);
    const stale = await phone.account.api.battles.get(id);
    await phone.swipe(id, deleted);
    advance(UNDO_MS);
    await phone.log(id, 60, 10);
    await phone.sendAll();

    await phone.account.cache.takeDetail(stale);
    expect(phone.rows(id)).toEqual(["60x10 saved"]);
    expect(scores(phone.battle(id))).toEqual(["Bo 600", "Ann 100"]);
  });

  test("a fetch that the socket has overtaken still brings its sets", async () => {
    const { phone, id, ann, bo } = await liveGym();
    await bo.log(id, 100, 5);
    const overtaken = await phone.account.api.battles.get(id);
    const { version, leaderboard } = await ann.log(id, 100, 10);
    phone.account.cache.takeEvent(id, {
      type: "leaderboard",
      version,
      leaderboard,
    });

    await phone.account.cache.takeDetail(overtaken);
    expect(phone.rows(id)).toEqual(["100x5 saved"]);
    expect(scores(phone.battle(id))).toEqual(["Ann 1000", "Bo 500"]);
  });

  test("a stale list neither drops a new battle nor undoes a newer score", async () => {
    const { phone, id, ann, bo } = await liveGym();
    const answer = gate();
    phone.link.weather = only(/^GET \/battles$/, (call) =>
      call.forward().finally(answer.pass),
    );
    const refreshed = phone.account.list.refresh();
    await answer.reached;
    await ann.buyPremium();
    const joined = await phone.account.joinBattle(
      (await ann.create()).battle.code,
    );
    await bo.log(id, 100, 5);
    await phone.account.watcher.refresh(id);
    answer.open();
    await refreshed;
    expect(phone.account.list.battles).toMatchObject([
      { id, score: 500 },
      { id: joined },
    ]);
  });
});

describe("a watched battle", () => {
  test("follows rivals, reads offline while cut off, and catches up unprompted", async () => {
    const { phone, id, ann } = await liveGym();
    const isOffline = (): unknown =>
      phone.account.cache.store.getState().offline[id];
    phone.account.watchBattle(id);
    await ann.log(id, 100, 5);
    await expect.poll(() => scores(phone.battle(id))[0]).toBe("Ann 500");
    expect(isOffline()).toBeFalsy();

    phone.link.cut();
    await expect.poll(isOffline).toBe(true);
    await ann.log(id, 100, 5);
    phone.link.mend();
    await expect.poll(isOffline).toBe(false);
    expect(scores(phone.battle(id))[0]).toBe("Ann 1000");
  });

  test("shows the sets that the user logs and deletes on another device", async () => {
    const { phone, id, bo } = await liveGym();
    const fetchesBefore = phone.link.callsTo(FETCH).length;
    phone.account.watchBattle(id);
    await expect
      .poll(() => phone.link.callsTo(FETCH).length)
      .toBeGreaterThanOrEqual(fetchesBefore + 2);
    const { set } = await bo.log(id, 100, 5);
    await expect.poll(() => phone.rows(id)).toEqual(["100x5 saved"]);
    await bo.remove(set.id);
    await expect.poll(() => phone.rows(id)).toEqual([]);
  });
});

describe("what screens draw from", () => {
  test("a set is on screen at every moment from the tap to its confirmation", async () => {
    const { phone, id } = await liveGym();
    const seen = new Set<string>();
    const look = (): void => void seen.add(phone.rows(id).join());
    phone.account.queue.store.subscribe(look);
    const logged = phone.log(id, 100, 5);
    phone.account.cache.store.subscribe(look);
    await logged;
    await phone.sendAll();
    expect([...seen]).toEqual(["100x5 pending", "100x5 saved"]);
  });

  test("a rival's set and another exercise's set leave the battle and a card's rows identical", async () => {
    const { phone, id, ann } = await liveGym({
      exerciseIds: ["bench_press", "deadlift"],
    });
    const select = selectOwnSets(id, "bench_press");
    const benchRows = (): unknown =>
      select(phone.battle(id).sets, phone.account.queue.entries);
    await phone.log(id, 100, 5);
    await phone.sendAll();
    const { battle } = phone.battle(id);
    const rows = benchRows();

    await ann.log(id, 100, 5);
    await phone.log(id, 140, 3, "deadlift");
    await phone.sendAll();
    await phone.account.watcher.refresh(id);
    expect(phone.battle(id).sets).toHaveLength(2);
    expect(phone.battle(id).battle).toBe(battle);
    expect(benchRows()).toBe(rows);
  });

  test("the list keeps its later pages when it is refreshed", async () => {
    const { phone, bo } = await lobbyGym();
    for (let made = 0; made < LIMITS.battlesPerPage; made++)
      await bo.act((await bo.create()).battle.id, "cancel");
    const { list } = phone.account;
    await list.refresh();
    expect(list.store.getState().hasMore).toBe(true);
    await list.loadMore();
    await list.refresh();
    expect(list.battles).toHaveLength(LIMITS.battlesPerPage + 1);
    expect(list.store.getState().hasMore).toBe(false);
  });
});
