import { REASONS } from "@workout-battle/core";
import { expect, test } from "vitest";
import { UNDO_MS } from "@/state/queue/entries";
import { gate } from "./support/gate";
import {
  at,
  liveGym,
  lobbyGym,
  scores,
  SPRINT,
  THREE_BY_FIVE,
} from "./support/gym";
import { LOSES_ANSWERS, only, SAVE } from "./support/Link";

test("a correction made offline keeps its place, survives a restart and counts once", async () => {
  const { phone, id, bo, setTime } = await liveGym();
  const ids = [];
  for (const [time, kg, reps] of [
    ["18:05", 100, 5],
    ["18:10", 90, 88],
    ["18:15", 90, 6],
  ] as const) {
    setTime(time);
    ids.push(await phone.log(id, kg, reps));
  }
  await phone.sendAll();
  phone.link.cut();
  setTime("18:20");
  await phone.correct(id, ids[1]!, 90, 8);
  await phone.restart();
  expect(phone.rows(id)).toEqual(["100x5 saved", "90x8 pending", "90x6 saved"]);
  expect(phone.expectedScore(id)).toBe(1760);

  await phone.regainSignal();
  await phone.restart();
  expect(phone.rows(id)).toEqual(["100x5 saved", "90x8 saved", "90x6 saved"]);
  expect(phone.sets(id).map(({ isEdited }) => isEdited)).toEqual([
    false,
    true,
    false,
  ]);
  expect(scores(await bo.read(id))[0]).toBe("Bo 1760");
});

test("a typo that is corrected twice while queued never finishes a race, even if its attempts arrive late", async () => {
  const { phone, id, bo, setTime } = await liveGym(SPRINT);
  phone.link.cut();
  let setId = await phone.log(id, 100, 44);
  await phone.trySending();
  for (const reps of [43, 4]) {
    setTime(`18:0${reps % 10}`);
    setId = await phone.correct(id, setId, 100, reps);
    await phone.trySending();
  }
  const delayed = phone.link.callsTo(SAVE);
  expect(phone.unsent).toBe(1);
  await phone.regainSignal();
  for (const call of delayed) await call.forward();

  expect(await bo.read(id)).toMatchObject({
    battle: { state: "live" },
    sets: [{ reps: 4, placedAt: at("18:00"), loggedAt: at("18:04") }],
  });
  expect(phone.rows(id)).toEqual(["100x4 saved"]);
  expect(phone.disk.queueKeys).toEqual([]);
});

test("corrections whose answers were lost each replace the one before", async () => {
  const { phone, id, bo } = await liveGym();
  phone.link.weather = only(SAVE, LOSES_ANSWERS);
  let setId = await phone.log(id, 100, 55);
  for (const reps of [15, 5]) {
    await phone.trySending();
    setId = await phone.correct(id, setId, 100, reps);
  }
  await phone.regainSignal();
  expect(scores(await bo.read(id))[0]).toBe("Bo 500");
  expect(phone.rows(id)).toEqual(["100x5 saved"]);
});

test("swiping a queued correction deletes the set that it corrected", async () => {
  const { phone, id, bo, advance } = await liveGym();
  const setId = await phone.log(id, 100, 55);
  await phone.sendAll();
  phone.link.cut();
  await phone.swipe(id, await phone.correct(id, setId, 100, 5));
  advance(UNDO_MS);
  await phone.regainSignal();
  expect([(await bo.read(id)).sets, phone.rows(id)]).toEqual([[], []]);
});

test("a correction that misses the target goes before a third set", async () => {
  const { phone, id, bo } = await liveGym(THREE_BY_FIVE);
  await phone.log(id, 100, 5);
  const second = await phone.log(id, 100, 5);
  await phone.sendAll();
  phone.link.cut();
  await phone.log(id, 100, 5);
  await phone.correct(id, second, 100, 4);
  await phone.regainSignal();
  expect((await bo.read(id)).battle.state).toBe("live");
});

test("a correction of a set that is then refused is judged by its own time", async () => {
  const { phone, id, setTime } = await lobbyGym();
  const answer = gate();
  phone.link.weather = only(SAVE, (call) => answer.pass().then(call.forward));
  const tooEarly = await phone.log(id, 100, 50);
  await answer.reached;
  setTime("18:01");
  await phone.correct(id, tooEarly, 100, 5);
  answer.open();
  await phone.sendAll();
  expect(phone.rows(id)).toEqual(["100x5 saved"]);
});

test("a correction made after an unseen finish is refused, and the queued set counts as first logged", async () => {
  const { phone, id, ann, setTime } = await liveGym(SPRINT);
  phone.link.cut();
  const setId = await phone.log(id, 100, 3);
  setTime("18:20");
  await ann.log(id, 100, 5);
  setTime("18:22");
  await phone.correct(id, setId, 100, 5);
  await phone.regainSignal();
  expect(phone.rows(id).sort()).toEqual(["100x3 saved", "100x5 refused"]);
  expect(phone.messages).toEqual([
    `Correction not counted. ${REASONS.logged_after_end}`,
  ]);
});
