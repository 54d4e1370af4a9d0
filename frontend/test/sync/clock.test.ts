import { MINUTE_MS, REASONS } from "@workout-battle/core";
import { expect, test } from "vitest";
import { createClock } from "@/state/clock";
import { Disk } from "./support/Disk";
import { at, liveGym, lobbyGym } from "./support/gym";
import { SAVE } from "./support/Link";

test.each([7, -7])(
  "a phone %i minutes off, tapped at a true 18:40, stores 18:40, even after a restart without signal",
  async (minutes) => {
    const { phone, id, bo, setTime } = await liveGym(
      {},
      { clockErrorMs: minutes * MINUTE_MS },
    );
    phone.link.cut();
    setTime("18:40");
    await phone.restart();
    await phone.log(id, 100, 5);
    setTime("18:42");
    await phone.regainSignal();
    expect((await bo.read(id)).sets).toMatchObject([
      { loggedAt: at("18:40"), receivedAt: at("18:42") },
    ]);
  },
);

test("a change of the device's time is corrected by the next answer", async () => {
  const { phone, id, now } = await liveGym();
  phone.clockErrorMs = 60 * MINUTE_MS;
  await phone.refresh(id);
  expect(phone.session.clock.now()).toBe(now());
});

test("a slow answer does not spoil a good measurement", () => {
  let deviceTime = 0;
  const clock = createClock({
    now: () => deviceTime,
    uptime: () => deviceTime,
    storage: new Disk().open(new AbortController().signal),
  });
  const quick = clock.measure();
  deviceTime = 20;
  quick(5010);
  const slow = clock.measure();
  deviceTime = 7000;
  slow(5030);
  expect(clock.now()).toBe(12_000);
});

test("an answer read minutes late moves the clock only as far as it proves", () => {
  let deviceTime = 0;
  const clock = createClock({
    now: () => deviceTime,
    uptime: () => deviceTime,
    storage: new Disk().open(new AbortController().signal),
  });
  const lopsided = clock.measure();
  deviceTime = 320;
  lopsided(5300);
  const beforeLocking = clock.measure();
  deviceTime += 10 * MINUTE_MS;
  beforeLocking(5340);
  expect(clock.now() - deviceTime).toBe(5020);
});

test("a set that reaches the server just before the start is retried, and counts from the start", async () => {
  const { phone, id, bo, setTime } = await lobbyGym();
  setTime("17:59:59");
  await phone.log(id, 100, 5);
  await phone.trySending();
  expect(phone.link.callsTo(SAVE)).not.toEqual([]);
  expect(phone.rows(id)).toEqual(["100x5 pending"]);

  setTime("18:00:01");
  await phone.sendAll();
  expect((await bo.read(id)).sets).toMatchObject([{ loggedAt: at("18:00") }]);
  expect(phone.messages).toEqual([]);
});

test("a set stamped over 5 s before the start is refused, and the next one is still sent", async () => {
  const { phone, id, setTime } = await lobbyGym();
  phone.link.cut();
  setTime("17:59:54.999");
  await phone.log(id, 90, 5);
  setTime("18:01");
  await phone.log(id, 100, 5);
  await phone.regainSignal();
  expect(phone.sets(id)).toMatchObject([
    { status: "refused", reason: REASONS.logged_too_early },
    { status: "saved" },
  ]);
});

test.each([7, -7])(
  "a phone %i minutes off that corrects itself without signal stamps the true time",
  async (minutes) => {
    const { phone, id, bo, setTime } = await liveGym(
      {},
      { clockErrorMs: minutes * MINUTE_MS },
    );
    phone.link.cut();
    setTime("18:02");
    phone.clockErrorMs = 0;
    setTime("18:03");
    await phone.log(id, 100, 5);
    setTime("18:20");
    await phone.regainSignal();
    expect((await bo.read(id)).sets).toMatchObject([{ loggedAt: at("18:03") }]);
  },
);

test("a fast phone that corrects itself while the app is closed loses no set", async () => {
  const { phone, id, setTime } = await liveGym(
    {},
    { clockErrorMs: 7 * MINUTE_MS },
  );
  phone.link.cut();
  phone.kill();
  setTime("18:03");
  phone.clockErrorMs = 0;
  await phone.restart();
  await phone.log(id, 100, 5);
  await phone.regainSignal();
  expect(phone.rows(id)).toEqual(["100x5 saved"]);
});

test.each([false, true])(
  "a phone that has seen the finish can't be set back to log more (restarted: %s)",
  async (isRestarted) => {
    const { phone, id, ann, setTime } = await liveGym();
    await ann.log(id, 100, 5);
    phone.link.cut();
    for (const time of ["18:44:58", "18:45:00.300"]) {
      setTime(time);
      phone.session.clock.now();
    }
    await phone.trySending();
    if (isRestarted) phone.kill();
    phone.clockErrorMs = -20 * MINUTE_MS;
    if (isRestarted) await phone.restart();
    expect(phone.session.clock.now()).toBeGreaterThan(Date.parse(at("18:45")));

    await phone.log(id, 200, 10);
    await phone.regainSignal();
    expect(phone.rows(id)).toEqual(["200x10 refused"]);
    expect(phone.battle(id).battle.winnerId).toBe(ann.id);
  },
);

test.each([false, true])(
  "a phone whose clock falls to 1970 and is then put right stamps the true time (restarted: %s)",
  async (isRestarted) => {
    const { phone, now, setTime } = await liveGym();
    phone.link.cut();
    phone.clockErrorMs = -now();
    await phone.restart();
    setTime("18:10");
    phone.clockErrorMs = 0;
    if (isRestarted) await phone.restart();
    expect(Math.abs(phone.session.clock.now() - now())).toBeLessThanOrEqual(
      5000,
    );
  },
);

test("a set made in the lobby by a clock that was set ahead is refused, and does not wait for the start", async () => {
  const { phone, id } = await lobbyGym();
  phone.link.cut();
  phone.clockErrorMs = 20 * MINUTE_MS;
  await phone.log(id, 100, 5);
  await phone.regainSignal();
  expect(phone.sets(id)).toMatchObject([
    { status: "refused", reason: REASONS.not_started },
  ]);
});
