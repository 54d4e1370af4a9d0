import { MINUTE_MS, REASONS } from "@workout-battle/core";
import { expect, test } from "vitest";
import { createClock } from "@/sync/clock";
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
  await phone.account.watcher.refresh(id);
  expect(phone.client.clock.now()).toBe(now());
});

test("a slow answer does not spoil a good measurement", () => {
  let deviceTime = 0;
  const clock = createClock({
    now: () => deviceTime,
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
    { status: "refused", reason: REASONS.loggedTooEarly },
    { status: "saved" },
  ]);
});
