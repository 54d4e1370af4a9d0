import { REASONS } from "@workout-battle/core";
import { expect, test } from "vitest";
import { encode } from "@/state/storage";
// What a released app left on a phone. It is never edited: a new format adds a file beside it.
import device010 from "./fixtures/device-0.1.0.json";
import device020 from "./fixtures/device-0.2.0.json";
import queueV1 from "./fixtures/queue-v1.json";
import { Disk } from "./support/Disk";
import { at, liveGym, scores } from "./support/gym";
import { Link } from "./support/Link";
import { Phone } from "./support/Phone";

const FIXTURE_BATTLE = "6f1c2b9e-3a54-4d7b-9c10-5e8f7a2d4b01";
const FIXTURE_SAVED_SET = "0b7e4c52-91d3-4f68-a2c7-3d5e6f80a102";

async function openWithoutSignal(
  stored: Record<string, string>,
): Promise<Phone> {
  const link = await Link.to("http://127.0.0.1");
  link.cut();
  const phone = new Phone({
    link,
    disk: new Disk(stored),
    trueTime: () => Date.parse(at("18:30")),
  });
  await phone.session.start();
  return phone;
}

test("everything that release 0.1.0 stored opens without signal", async () => {
  const phone = await openWithoutSignal(device010);
  expect(phone.session.state).toMatchObject({
    user: { displayName: "Bo", unit: "lb" },
    rememberedName: "Bo",
  });
  expect(phone.list).toMatchObject([
    { name: "Friday bench", rank: 1 },
    { name: "Called off" },
  ]);
  expect(scores(phone.battle(FIXTURE_BATTLE))).toEqual(["Bo 920", "Ann 600"]);
  expect(phone.rows(FIXTURE_BATTLE)).toEqual([
    "100x5 saved",
    "140x3 saved",
    "90x8 pending",
  ]);
  expect(phone.account.state.preferences).toMatchObject({
    exerciseUnits: { deadlift: "kg" },
    recentPicks: ["deadlift"],
    lastSets: { bench_press: { weightKg: 100, reps: 5 } },
  });
});

test("everything that release 0.2.0 stored opens without signal", async () => {
  const phone = await openWithoutSignal(device020);
  expect(phone.session.state.user).toMatchObject({
    displayName: "Bo",
    unit: "lb",
  });
  expect(phone.list).toMatchObject([
    { name: "Friday bench" },
    {
      name: "Wrong room",
      repsOnly: true,
      removal: REASONS.removed_from_battle,
    },
    { name: "Called off" },
  ]);
  expect(scores(phone.battle(FIXTURE_BATTLE))).toEqual(["Bo 920", "Ann 600"]);
  expect(phone.rows(FIXTURE_BATTLE)).toEqual([
    "100x5 saved",
    "145x3 pending",
    "90x8 pending",
  ]);
  expect(phone.sets(FIXTURE_BATTLE).map(({ isEdited }) => isEdited)).toEqual([
    true,
    true,
    false,
  ]);
});

test("a queue stored in format 1 opens and syncs", async () => {
  const { phone, id, bo, setTime } = await liveGym({ id: FIXTURE_BATTLE });
  await bo.log(id, 80, 8, { id: FIXTURE_SAVED_SET });
  await phone.refresh(id);
  phone.kill();
  phone.link.cut();
  for (const [key, value] of Object.entries(queueV1))
    phone.disk.values.set(key.replace("USER_ID", bo.id), value);
  setTime("18:30");
  await phone.restart();
  expect(phone.rows(id)).toEqual([
    "40x12 refused",
    "80x8 deleting",
    "102.05828325x5 pending",
    "375x5 deleting",
    "37.5x8 pending",
  ]);

  await phone.regainSignal();
  expect((await bo.read(id)).sets).toMatchObject([
    { weightKg: 102.05828325, reps: 5, loggedAt: at("18:05") },
    { weightKg: 37.5, reps: 8, loggedAt: at("18:11") },
  ]);
  expect(phone.sets(id)[0]?.reason).toBe(REASONS.logged_too_early);
});

test("an entry that is damaged or from a later release is left alone, and the rest are sent", async () => {
  const { phone, id, bo } = await liveGym();
  const unreadable = {
    [`user/${bo.id}/queue/damaged`]: '{"v":1,"da',
    [`user/${bo.id}/queue/later`]: '{"v":2,"data":{}}',
  };
  for (const [key, value] of Object.entries(unreadable))
    phone.disk.values.set(key, value);
  await phone.restart();
  await phone.log(id, 100, 5);
  await phone.sendAll();
  expect(phone.rows(id)).toEqual(["100x5 saved"]);
  expect(Object.fromEntries(phone.disk.values)).toMatchObject(unreadable);
});

test("damaged caches are fetched again", async () => {
  const { phone, id, bo } = await liveGym();
  await bo.log(id, 100, 5);
  phone.kill();
  for (const key of phone.disk.values.keys()) {
    if (key.startsWith("user/")) phone.disk.values.set(key, encode("nonsense"));
  }
  await phone.restart();
  await expect.poll(() => phone.rows(id)).toEqual(["100x5 saved"]);
});

test("a battle that an older app stored at the server's present version is fetched again", async () => {
  const { phone, id, bo } = await liveGym({
    exerciseIds: ["pull_up"],
    repsOnly: true,
  });
  phone.kill();
  const key = `user/${bo.id}/standings/${id}`;
  phone.disk.values.set(
    key,
    phone.disk.values.get(key)!.replace('"repsOnly":true,', ""),
  );
  phone.link.cut();
  await phone.restart();
  expect(phone.battle(id).battle.repsOnly).toBe(false);
  await phone.regainSignal();
  await expect.poll(() => phone.battle(id).battle.repsOnly).toBe(true);
});
