import { LIMITS } from "@workout-battle/core";
import { describe, expect, test } from "vitest";
import { chooseUnit, refreshUser } from "@/state/preferences";
import { joinBattle } from "@/state/battles/actions";
import { loadMoreBattles } from "@/state/battles/list";
import { ownSets } from "@/state/battles/sets";
import { UNDO_MS } from "@/state/queue/entries";
import { gate } from "./support/gate";
import { at, liveGym, lobbyGym, scores } from "./support/gym";
import {
  FETCH,
  LOSES_ANSWERS,
  NEVER_ANSWERS,
  NO_SIGNAL,
  only,
  SAVE,
} from "./support/Link";
import { type Phone } from "./support/Phone";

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

      expect(phone.session.state.user?.displayName).toBe("Bo");
      expect(phone.list).toMatchObject([{ id, rank: 1, score: 500 }]);
      expect(scores(phone.battle(id))).toEqual(["Bo 500", "Ann 0"]);
      expect(phone.rows(id)).toEqual(["100x5 saved", "100x6 pending"]);
    },
  );

  test("opens a battle that the phone has only seen in its list", async () => {
    const { phone, bo } = await lobbyGym();
    const { id } = (await bo.create()).battle;
    await phone.refreshList();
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
    chooseUnit(phone.account, "lb");
    await refreshUser(phone.account);
    await phone.restart();
    expect(phone.session.state.user?.unit).toBe("lb");

    await phone.regainSignal();
    await expect
      .poll(async () => (await bo.get("/me")).body)
      .toMatchObject({ unit: "lb" });
    expect(phone.session.state.user?.unit).toBe("lb");
  });
});

/** Starts a fetch whose answer is made now and arrives when told. Later fetches fail. */
async function holdFetch(phone: Phone, id: string) {
  const answer = gate();
  phone.link.weather = only(FETCH, (call) => {
    phone.link.weather = only(FETCH, NO_SIGNAL);
    return call.forward().finally(answer.pass);
  });
  const fetched = phone.refresh(id);
  await answer.reached;
  return { arrive: () => (answer.open(), fetched) };
}

describe("answers out of order", () => {
  test("a stale fetch neither drops a newer set nor revives a deleted one", async () => {
    const { phone, id, ann, advance } = await liveGym();
    const deleted = await phone.log(id, 100, 5);
    await phone.sendAll();
    await ann.log(id, 20, 5);
    const stale = await holdFetch(phone, id);
    await phone.swipe(id, deleted);
    advance(UNDO_MS);
    await phone.log(id, 60, 10);
    await phone.sendAll();

    await stale.arrive();
    expect(phone.rows(id)).toEqual(["60x10 saved"]);
    expect(scores(phone.battle(id))).toEqual(["Bo 600", "Ann 100"]);
  });

  test("a fetch that the socket has overtaken still brings its sets", async () => {
    const { phone, id, ann, bo } = await liveGym();
    await bo.log(id, 100, 5);
    const overtaken = await holdFetch(phone, id);
    phone.watch(id);
    await ann.log(id, 100, 10);
    await expect.poll(() => scores(phone.battle(id))[0]).toBe("Ann 1000");

    await overtaken.arrive();
    expect(phone.rows(id)).toEqual(["100x5 saved"]);
    expect(scores(phone.battle(id))).toEqual(["Ann 1000", "Bo 500"]);
  });

  test("a stale list neither drops a new battle nor undoes a newer score", async () => {
    const { phone, id, ann, bo } = await liveGym();
    const answer = gate();
    phone.link.weather = only(/^GET \/battles$/, (call) =>
      call.forward().finally(answer.pass),
    );
    const refreshed = phone.refreshList();
    await answer.reached;
    await ann.buyPremium();
    const joined = await joinBattle(
      phone.account,
      (await ann.create()).battle.code,
    );
    await bo.log(id, 100, 5);
    await phone.refresh(id);
    answer.open();
    await refreshed;
    expect(phone.list).toMatchObject([{ id, score: 500 }, { id: joined }]);
  });
});

describe("a watched battle", () => {
  test("follows rivals, reads offline while cut off, and catches up unprompted", async () => {
    const { phone, id, ann } = await liveGym();
    const isOffline = (): unknown => phone.battle(id).isOffline;
    phone.watch(id);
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
    phone.watch(id);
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
  test("a set whose answer is lost while the socket is up counts once, and reads as saved", async () => {
    const { phone, id } = await liveGym();
    phone.watch(id);
    phone.link.weather = only(SAVE, LOSES_ANSWERS);
    await phone.log(id, 100, 5);
    await expect.poll(() => phone.rows(id)).toEqual(["100x5 saved"]);
    expect([scores(phone.battle(id))[0], phone.expectedScore(id)]).toEqual([
      "Bo 500",
      500,
    ]);
  });

  test("lobbies are listed by their start, after live battles", async () => {
    const { phone, id, bo } = await liveGym();
    await bo.buyPremium();
    const ids = [];
    for (const days of [1, 3, 2])
      ids.push((await bo.create({ startAt: at("18:00", days) })).battle.id);
    await phone.refreshList();
    expect(phone.list.map((row) => row.id)).toEqual([
      id,
      ids[0],
      ids[2],
      ids[1],
    ]);
  });

  test("a set is on screen at every moment from the tap to its confirmation", async () => {
    const { phone, id } = await liveGym();
    const seen = new Set<string>();
    const look = (): void => void seen.add(phone.rows(id).join());
    const logged = phone.log(id, 100, 5);
    look();
    phone.account.store.subscribe(look);
    await logged;
    await phone.sendAll();
    expect([...seen]).toEqual(["100x5 pending", "100x5 saved"]);
  });

  test("a rival's set and another exercise's set leave the battle and a card's rows identical", async () => {
    const { phone, id, ann } = await liveGym({
      exerciseIds: ["bench_press", "deadlift"],
    });
    const benchRows = () => ownSets(phone.account.state, id, "bench_press");
    await phone.log(id, 100, 5);
    await phone.sendAll();
    const { battle } = phone.battle(id);
    const rows = benchRows();

    await ann.log(id, 100, 5);
    await phone.log(id, 140, 3, "deadlift");
    await phone.sendAll();
    await phone.refresh(id);
    expect(phone.battle(id).sets).toHaveLength(2);
    expect(phone.battle(id).battle).toBe(battle);
    expect(benchRows()).toHaveLength(1);
    expect(benchRows()).toBe(rows);
  });

  test("the list keeps its later pages when it is refreshed", async () => {
    const { phone, bo } = await lobbyGym();
    for (let made = 0; made < LIMITS.battlesPerPage; made++)
      await bo.act((await bo.create()).battle.id, "cancel");
    await phone.refreshList();
    expect(phone.account.state.listCursor).toBeTruthy();
    await loadMoreBattles(phone.account);
    await phone.refreshList();
    expect(phone.list).toHaveLength(LIMITS.battlesPerPage + 1);
    expect(phone.account.state.listCursor).toBeNull();
  });
});
