import { REASONS } from "@workout-battle/core";
import { expect, test } from "vitest";
import { dismissRefusal } from "@/state/queue/actions";
import { UNDO_MS } from "@/state/queue/entries";
import { gate } from "./support/gate";
import {
  type Gym,
  liveGym,
  scores,
  SPRINT,
  THREE_BY_FIVE,
} from "./support/gym";
import { LOSES_ANSWERS, only, SAVE } from "./support/Link";

async function withSavedSet(): Promise<Gym & { setId: string }> {
  const gym = await liveGym();
  const setId = await gym.phone.log(gym.id, 100, 5);
  await gym.phone.sendAll();
  return { ...gym, setId };
}

test("a swiped row greys at once, the score changes after the undo window, and a later set waits behind it", async () => {
  const { phone, id, bo, setId, advance } = await withSavedSet();
  await phone.swipe(id, setId);
  advance(UNDO_MS - 1);
  await phone.log(id, 60, 10);
  await phone.trySending();
  expect(phone.rows(id)).toEqual(["100x5 deleting", "60x10 pending"]);
  expect(scores(await bo.read(id))[0]).toBe("Bo 500");

  advance(1);
  await phone.sendAll();
  expect(phone.rows(id)).toEqual(["60x10 saved"]);
  expect(scores(await bo.read(id))[0]).toBe("Bo 600");
});

test("two swipes have two undo windows", async () => {
  const { phone, id, setId: first, advance } = await withSavedSet();
  const second = await phone.log(id, 60, 10);
  await phone.sendAll();
  await phone.swipe(id, first);
  advance(3000);
  await phone.swipe(id, second);
  advance(3000);
  await phone.undo(first);
  await phone.trySending();
  expect(phone.account.state.undoable).toMatchObject([{ setId: second }]);

  await phone.undo(second);
  advance(UNDO_MS);
  await phone.sendAll();
  expect(phone.rows(id)).toEqual(["60x10 saved"]);
});

test("killing the app inside the undo window still deletes", async () => {
  const { phone, id, bo, setId, advance } = await withSavedSet();
  await phone.swipe(id, setId);
  phone.kill();
  advance(60_000);
  await phone.restart();
  await phone.sendAll();
  expect((await bo.read(id)).sets).toEqual([]);
});

test("a delete swiped at 18:44:58 and sent at 18:45:03 is honoured", async () => {
  const { phone, id, bo, setId, setTime } = await withSavedSet();
  setTime("18:44:58");
  await phone.swipe(id, setId);
  setTime("18:45:03");
  await phone.sendAll();
  expect(await bo.read(id)).toMatchObject({
    sets: [],
    battle: { winnerId: null },
  });
});

test("a delete swiped after the end is refused, and the set comes back with a message", async () => {
  const { phone, id, setId, setTime } = await withSavedSet();
  setTime("18:45:00.500");
  await phone.swipe(id, setId);
  setTime("18:46");
  await phone.sendAll();
  expect(phone.rows(id)).toEqual(["100x5 saved"]);
  expect(phone.messages).toEqual([
    `Set not deleted. ${REASONS.deleted_after_end}`,
  ]);
});

test("a set swiped while still queued cannot finish a race", async () => {
  const { phone, id, bo, advance } = await liveGym(SPRINT);
  phone.link.cut();
  const setId = await phone.log(id, 100, 5);
  await phone.swipe(id, setId);
  await phone.trySending();
  advance(UNDO_MS);
  await phone.regainSignal();
  expect(await bo.read(id)).toMatchObject({
    sets: [],
    battle: { state: "live" },
  });
  expect(phone.rows(id)).toEqual([]);
});

test("undoing the swipe of a queued set sends it after all", async () => {
  const { phone, id } = await liveGym();
  phone.link.cut();
  const setId = await phone.log(id, 100, 5);
  await phone.swipe(id, setId);
  await phone.undo(setId);
  await phone.regainSignal();
  expect(phone.rows(id)).toEqual(["100x5 saved"]);
});

test("a swiped set is deleted if an earlier attempt had arrived", async () => {
  const { phone, id, bo, advance } = await liveGym();
  phone.link.weather = only(SAVE, LOSES_ANSWERS);
  const setId = await phone.log(id, 100, 5);
  await phone.trySending();
  expect((await bo.read(id)).sets).toHaveLength(1);

  await phone.swipe(id, setId);
  advance(UNDO_MS);
  await phone.regainSignal();
  expect((await bo.read(id)).sets).toEqual([]);
});

test("an earlier attempt that arrives after the swipe does not count", async () => {
  const { phone, id, bo, advance } = await liveGym();
  phone.link.cut();
  const setId = await phone.log(id, 100, 5);
  await phone.trySending();
  const [delayed] = phone.link.callsTo(SAVE);
  await phone.swipe(id, setId);
  advance(UNDO_MS);
  await phone.regainSignal();

  expect(await delayed?.forward()).toMatchObject({ status: 200 });
  expect((await bo.read(id)).sets).toEqual([]);
});

test("a set swiped while its answer is on the way is deleted", async () => {
  const { phone, id, bo, advance } = await liveGym();
  const answer = gate();
  phone.link.weather = only(SAVE, (call) =>
    call.forward().finally(answer.pass),
  );
  const setId = await phone.log(id, 100, 5);
  await answer.reached;
  await phone.swipe(id, setId);
  answer.open();
  advance(UNDO_MS);
  await phone.sendAll();
  expect((await bo.read(id)).sets).toEqual([]);
  expect(phone.rows(id)).toEqual([]);
});

test("the last set of an exercise falls back to the one before a deleted set", async () => {
  const { phone, id, advance } = await withSavedSet();
  const lastSet = (): unknown =>
    phone.account.state.preferences.lastSets.bench_press;
  advance(1000);
  const slip = await phone.log(id, 375, 5);
  await phone.sendAll();
  expect(lastSet()).toMatchObject({ weightKg: 375 });

  await phone.swipe(id, slip);
  advance(UNDO_MS);
  await phone.sendAll();
  await expect.poll(lastSet).toMatchObject({ weightKg: 100 });
});

test("a third set and a delete of the second, both made offline, leave the race going", async () => {
  const { phone, id, bo, advance } = await liveGym(THREE_BY_FIVE);
  await phone.log(id, 100, 5);
  const second = await phone.log(id, 100, 5);
  await phone.sendAll();
  phone.link.cut();
  await phone.log(id, 100, 5);
  expect(phone.expectedScore(id)).toBe(3);
  await phone.swipe(id, second);
  phone.link.mend();
  await phone.trySending();
  advance(UNDO_MS);
  await phone.regainSignal();
  const standings = await bo.read(id);
  expect([standings.battle.state, scores(standings)[0]]).toEqual([
    "live",
    "Bo 2",
  ]);
});

test("offline, the expected score leaves out a deleted set and takes in a new one", async () => {
  const { phone, id } = await liveGym();
  const slip = await phone.log(id, 100, 50);
  await phone.sendAll();
  phone.link.cut();
  await phone.swipe(id, slip);
  await phone.log(id, 100, 5);
  expect(phone.expectedScore(id)).toBe(500);
});

test("a refused delete stays listed with its reason until it is dismissed", async () => {
  const { phone, id, setId, setTime } = await withSavedSet();
  setTime("18:45:00.500");
  await phone.swipe(id, setId);
  setTime("18:46");
  await phone.sendAll();
  await phone.restart();
  expect(phone.sets(id)).toMatchObject([
    { status: "saved", reason: REASONS.deleted_after_end },
  ]);
  await dismissRefusal(phone.account, setId);
  expect(phone.sets(id).map(({ status, reason }) => [status, reason])).toEqual([
    ["saved", undefined],
  ]);
});
