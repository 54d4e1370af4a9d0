import { REASONS } from "@workout-battle/core";
import { describe, expect, test } from "vitest";
import {
  dismissRefusal,
  holdFinishReport,
  logSet,
} from "@/state/queue/actions";
import { LAST_TAP_GRACE_MS } from "@/state/queue/reportFinish";
import { gate } from "./support/gate";
import { type Gym, liveGym, scores, SPRINT } from "./support/gym";
import { NO_SIGNAL, only, REPORT, SAVE } from "./support/Link";

async function hasBoReported({ ann, bo, id }: Gym): Promise<boolean> {
  // The test's own session is one of his devices too.
  await bo.post(`/battles/${id}/synced`);
  const { leaderboard } = await ann.read(id);
  return leaderboard.some(({ userId, synced }) => userId === bo.id && synced);
}

/** Bo is signed in on his phone and nowhere else. */
async function onePhoneGym(): Promise<Gym> {
  const gym = await liveGym();
  await gym.bo.post("/auth/sign-out", { idle: true });
  return gym;
}

async function annLeadsAndBoLogsOffline(): Promise<Gym> {
  const gym = await liveGym();
  const { ann, phone, id, setTime } = gym;
  await ann.log(id, 130, 10);
  phone.link.cut();
  for (const [time, reps] of [
    ["18:20", 10],
    ["18:44:59", 5],
    ["18:45:01", 5],
  ] as const) {
    setTime(time);
    await phone.log(id, 100, reps);
  }
  phone.kill();
  phone.link.mend();
  return gym;
}

describe("sets that arrive after the finish", () => {
  test("count if they were made in time, and the user is told of the one that was not", async () => {
    const gym = await annLeadsAndBoLogsOffline();
    const { phone, id, bo } = gym;
    gym.setTime("22:00");
    await phone.restart();
    await phone.sendAll();

    expect(scores(phone.battle(id))).toEqual(["Bo 1500", "Ann 1300"]);
    expect(phone.battle(id).battle.winnerId).toBe(bo.id);
    expect(phone.rows(id)).toEqual([
      "100x10 saved",
      "100x5 saved",
      "100x5 refused",
    ]);
    expect(phone.messages).toEqual([
      `Set not counted. ${REASONS.logged_after_end}`,
    ]);
    await expect.poll(() => hasBoReported(gym)).toBe(true);
  });

  test("count although the user's idle laptop saw the finish first", async () => {
    const gym = await annLeadsAndBoLogsOffline();
    const { phone, id, bo } = gym;
    gym.setTime("18:46");
    const laptop = await gym.newPhone(bo);
    await laptop.trySending();
    await laptop.trySending();
    expect(laptop.link.callsTo(REPORT)).toHaveLength(1);
    expect(await hasBoReported(gym)).toBe(false);

    await phone.restart();
    await phone.sendAll();
    expect(phone.battle(id).battle.winnerId).toBe(bo.id);
    await expect.poll(() => hasBoReported(gym)).toBe(true);
  });

  test("are refused after 24 hours, and stay visible with the reason until dismissed", async () => {
    const { phone, id, ann, setTime } = await annLeadsAndBoLogsOffline();
    setTime("18:46", 1);
    await phone.restart();
    await phone.sendAll();
    await phone.restart();

    expect(scores(await ann.read(id))).toEqual(["Ann 1300", "Bo 0"]);
    expect(phone.sets(id).map(({ reason }) => reason)).toEqual([
      REASONS.sync_window_closed,
      REASONS.sync_window_closed,
      REASONS.logged_after_end,
    ]);
    for (const set of phone.sets(id))
      await dismissRefusal(phone.account, set.id);
    expect(phone.disk.queueKeys).toEqual([]);
  });

  test("count at 18:45:00.000 and not at 18:45:00.001", async () => {
    const { phone, id, setTime } = await liveGym();
    phone.link.cut();
    setTime("18:45:00.000");
    await phone.log(id, 100, 5);
    setTime("18:45:00.001");
    await phone.log(id, 100, 6);
    await phone.regainSignal();
    expect(phone.rows(id)).toEqual(["100x5 saved", "100x6 refused"]);
  });

  test("win a race for someone who finished first without signal", async () => {
    const { phone, id, ann, bo, setTime } = await liveGym(SPRINT);
    phone.link.cut();
    setTime("18:18");
    await phone.log(id, 100, 5);
    setTime("18:20");
    expect((await ann.log(id, 100, 5)).battle.winnerId).toBe(ann.id);
    setTime("18:25");
    await phone.regainSignal();
    expect(phone.battle(id).battle.winnerId).toBe(bo.id);
  });
});

describe("the report that nothing more is coming", () => {
  test("is made when the time is up, with no screen watching the battle", async () => {
    const gym = await onePhoneGym();
    gym.setTime("18:45:02");
    await gym.phone.trySending();
    await expect.poll(() => hasBoReported(gym)).toBe(true);
  });

  test("is made for a finished battle that the phone knows only from its list", async () => {
    const gym = await onePhoneGym();
    gym.phone.kill();
    gym.setTime("20:00");
    for (const key of gym.phone.disk.values.keys()) {
      if (key.startsWith("user/")) gym.phone.disk.values.delete(key);
    }
    await gym.phone.restart();
    await expect.poll(() => hasBoReported(gym)).toBe(true);
  });

  test("counts from the phone that logged, after a restart too", async () => {
    const gym = await liveGym();
    await gym.phone.log(gym.id, 100, 5);
    await gym.phone.sendAll();
    gym.phone.kill();
    gym.setTime("20:00");
    await gym.phone.restart();
    await expect.poll(() => hasBoReported(gym)).toBe(true);
  });

  test("waits while a set is unsent, even one that only another tab knows of", async () => {
    const gym = await liveGym();
    const { phone, id, bo } = gym;
    const otherTab = await gym.newPhone(bo, { disk: phone.disk });
    phone.link.weather = only(SAVE, NO_SIGNAL);
    otherTab.link.cut();
    await otherTab.log(id, 100, 5);
    otherTab.kill();
    gym.setTime("18:50");
    await phone.refresh(id);
    await phone.trySending();
    expect(phone.link.callsTo(REPORT)).toEqual([]);

    await phone.regainSignal();
    await expect.poll(() => hasBoReported(gym)).toBe(true);
    expect(scores(await bo.read(id))[0]).toBe("Bo 500");
  });

  test("waits while a tap could still be stamped in time", async () => {
    const gym = await liveGym(SPRINT);
    const { phone, id, ann } = gym;
    gym.setTime("18:20");
    await ann.log(id, 100, 5);
    await phone.refresh(id);
    await phone.trySending();
    expect(phone.link.callsTo(REPORT)).toEqual([]);

    await phone.log(id, 100, 3);
    gym.advance(LAST_TAP_GRACE_MS);
    await phone.sendAll();
    expect(phone.rows(id)).toEqual(["100x3 saved"]);
    await expect.poll(() => hasBoReported(gym)).toBe(true);
  });

  test("waits for a set whose write to the device is slow", async () => {
    const gym = await liveGym();
    const { phone, id } = gym;
    const write = gate();
    phone.disk.pause = (operation, key) =>
      operation === "write" && key.includes("/queue/")
        ? write.pass()
        : undefined;
    gym.setTime("18:44:59");
    const logged = phone.log(id, 100, 5);
    await write.reached;
    gym.setTime("18:46");
    await phone.refresh(id);
    write.open();
    await logged;

    await expect.poll(() => hasBoReported(gym)).toBe(true);
    expect(phone.rows(id)).toEqual(["100x5 saved"]);
  });

  test("waits for a set behind an open question, which then counts from its tap", async () => {
    const { phone, id, now, setTime } = await liveGym();
    setTime("18:44:59");
    const set = {
      battleId: id,
      exerciseId: "bench_press",
      weightKg: 400,
      reps: 1,
      loggedAt: now(),
    };
    const release = holdFinishReport(phone.account, id);
    setTime("18:46");
    await phone.refresh(id);
    await phone.trySending();
    expect(phone.link.callsTo(REPORT)).toEqual([]);

    void logSet(phone.account, set);
    release();
    await expect.poll(() => phone.account.state.reported[id]).toBe(true);
    expect(phone.rows(id)).toEqual(["400x1 saved"]);
  });

  test("is made as soon as an answer puts a slow clock right", async () => {
    const gym = await onePhoneGym();
    const { phone, id } = gym;
    phone.link.weather = only(REPORT, NO_SIGNAL);
    gym.setTime("18:46");
    await phone.refresh(id);
    phone.kill();
    phone.disk.values.delete("clock");
    phone.clockErrorMs = -3_600_000;
    phone.link.mend();
    await phone.restart();
    await expect.poll(() => hasBoReported(gym)).toBe(true);
  });

  test("is not made because the device's time jumped ahead", async () => {
    const { phone, now } = await liveGym();
    phone.clockErrorMs = 3_600_000;
    await phone.trySending();
    expect(phone.link.callsTo(REPORT)).toEqual([]);
    expect(phone.session.clock.now()).toBe(now());
  });
});
