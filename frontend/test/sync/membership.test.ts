import { REASONS } from "@workout-battle/core";
import { expect, test } from "vitest";
import { forgetBattle, joinBattle, leaveBattle } from "@/state/battles/actions";
import { UNDO_MS } from "@/state/queue/entries";
import { at, type Gym, liveGym, lobbyGym, scores } from "./support/gym";
import { LOSES_ANSWERS, only } from "./support/Link";

async function removedWithASetWaiting(): Promise<Gym> {
  const gym = await liveGym();
  const { phone, id, ann, bo } = gym;
  phone.link.cut();
  await phone.log(id, 100, 5);
  await ann.send("DELETE", `/battles/${id}/participants/${bo.id}`);
  phone.link.mend();
  await phone.trySending();
  return gym;
}

test("someone removed while offline is told, and their waiting set counts when they join again", async () => {
  const { phone, id, code, ann } = await removedWithASetWaiting();
  expect(phone.messages).toEqual([
    expect.stringMatching(/^The host removed you from /),
  ]);
  await phone.restart();
  await phone.refreshList();
  expect(phone.list).toMatchObject([
    { id, removal: REASONS.removed_from_battle },
  ]);
  expect(phone.sets(id)).toMatchObject([
    { status: "refused", reason: REASONS.removed_from_battle },
  ]);

  await joinBattle(phone.account, code);
  await phone.sendAll();
  expect(scores(await ann.read(id))[0]).toBe("Bo 500");
  expect(phone.battle(id).removal).toBeUndefined();
});

test("a battle that the user was removed from can be dismissed", async () => {
  const { phone, id } = await removedWithASetWaiting();
  await forgetBattle(phone.account, id);
  await phone.refreshList();
  await phone.restart();
  expect([phone.list, phone.disk.queueKeys]).toEqual([[], []]);
});

test("someone removed while watching learns of it unprompted", async () => {
  const { phone, id, ann, bo } = await lobbyGym();
  phone.watch(id);
  await expect
    .poll(() => phone.account.feeds.get(id)?.feed.isConnected())
    .toBe(true);
  await ann.send("DELETE", `/battles/${id}/participants/${bo.id}`);
  await expect
    .poll(() => phone.battle(id).removal)
    .toBe(REASONS.removed_from_battle);
});

test("leaving sends waiting sets first, survives a lost answer, and joining again brings them back", async () => {
  const { phone, id, code } = await liveGym();
  phone.link.cut();
  await phone.log(id, 100, 5);
  phone.link.mend(only(/^DELETE/, LOSES_ANSWERS));
  await expect(leaveBattle(phone.account, id)).rejects.toThrow();
  phone.link.mend();
  await leaveBattle(phone.account, id);
  expect(phone.list).toEqual([]);

  await joinBattle(phone.account, code);
  await phone.refresh(id);
  expect(phone.rows(id)).toEqual(["100x5 saved"]);
});

test.each([
  ["a later start", { startAt: at("18:00", 2) }, /moved the start/],
  [
    "another exercise",
    { exerciseIds: ["deadlift"] },
    /isn't part of this battle/,
  ],
])(
  "a phone that missed a change to %s learns it, and says why its set does not count",
  async (_name, change, reason) => {
    const { phone, id, ann, setTime } = await lobbyGym();
    phone.link.cut();
    const { name, mode, startAt, durationMinutes, exerciseIds } =
      phone.battle(id).battle;
    await ann.send("PATCH", `/battles/${id}`, {
      name,
      mode,
      startAt,
      durationMinutes,
      exerciseIds,
      ...change,
    });
    setTime("18:05");
    await phone.log(id, 100, 5);
    await phone.regainSignal();
    expect(phone.battle(id).battle).toMatchObject(change);
    expect(phone.sets(id)).toMatchObject([
      { status: "refused", reason: expect.stringMatching(reason) },
    ]);
  },
);

test("leaving inside an undo window still deletes the set", async () => {
  const { phone, id, code, advance } = await liveGym();
  const setId = await phone.log(id, 100, 5);
  await phone.sendAll();
  await phone.swipe(id, setId);
  advance(UNDO_MS - 200);
  const left = leaveBattle(phone.account, id);
  advance(200);
  await left;

  await joinBattle(phone.account, code);
  await phone.refresh(id);
  expect(phone.rows(id)).toEqual([]);
});

test("the socket follows a battle again when the user is back in it", async () => {
  const { phone, id, code, ann } = await removedWithASetWaiting();
  phone.watch(id);
  await phone.refresh(id);
  await joinBattle(phone.account, code);
  await ann.log(id, 100, 10);
  await expect.poll(() => scores(phone.battle(id))[0]).toBe("Ann 1000");
  await expect
    .poll(() => phone.account.feeds.get(id)?.feed.isConnected())
    .toBe(true);
});
