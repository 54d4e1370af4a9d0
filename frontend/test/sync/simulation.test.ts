import {
  type BattleDetail,
  MINUTE_MS,
  type NewBattle,
  REASONS,
} from "@workout-battle/core";
import {
  setImmediate as nextTurn,
  setTimeout as delay,
} from "node:timers/promises";
import { expect, test } from "vitest";
import { type Player } from "../../../backend/test/support/client";
import { liveGym } from "./support/gym";
import {
  actAtRandom,
  comeBack,
  type Lifter,
  type World,
} from "./support/lifter";
import { type Phone } from "./support/Phone";
import { Dice, Storm } from "./support/Storm";

const RUNS = Number(process.env.SIMULATION_RUNS ?? 12);
const STEPS = 160;
const LIFTS = ["bench_press", "deadlift"];

const BATTLES: Partial<NewBattle>[] = [
  { mode: "max_volume", exerciseIds: LIFTS },
  { mode: "heaviest_lift", exerciseIds: LIFTS },
  { mode: "max_volume", exerciseIds: ["pull_up", "push_up"], repsOnly: true },
  {
    mode: "first_to_finish",
    exerciseIds: LIFTS,
    targets: {
      bench_press: { sets: 3, minReps: 4, minWeightKg: 40 },
      deadlift: { sets: 4, minReps: 4 },
    },
  },
];

/** Ann has a phone and a tablet, Bo a browser with two tabs, and Cy a phone. */
async function arrive({ gym, dice, storm }: World): Promise<Lifter[]> {
  const { ann, bo } = gym;
  const cy = await gym.server.signIn("Cy");
  await cy.join(gym.code);
  const devices: [Player, Phone][] = [
    [ann, await gym.newPhone(ann, { clockErrorMs: 7 * MINUTE_MS })],
    [ann, await gym.newPhone(ann)],
    [bo, gym.phone],
    [cy, await gym.newPhone(cy, { clockErrorMs: -3 * MINUTE_MS })],
  ];
  const bosTab = await gym.newPhone(bo, { disk: gym.phone.disk });
  bosTab.link.weather = storm.weather;
  // The test's own sessions are no devices for the result to wait for.
  for (const player of [ann, bo, cy])
    await player.post("/auth/sign-out", { idle: true });
  return devices.map(([player, phone]) => {
    phone.link.weather = storm.weather;
    // Slow storage lets a restart fall between any two writes.
    phone.disk.pause = () => (dice.below(3) === 0 ? nextTurn() : undefined);
    phone.watch(gym.id);
    return {
      player,
      phone,
      otherTab: player === bo ? bosTab : undefined,
      deeds: new Map(),
    };
  });
}

function expectEverySetAccountedFor(
  { phone, otherTab, deeds }: Lifter,
  { battle, sets }: BattleDetail,
  restoredAt: number,
): void {
  const messages = [...phone.messages, ...(otherTab?.messages ?? [])];
  const inTime = (time = Infinity): boolean => time <= Date.parse(battle.endAt);
  const counted = new Map(
    sets.map((set) => [set.id, Date.parse(set.loggedAt)]),
  );
  const reasons = new Map(
    phone.sets(battle.id).map(({ id, reason }) => [id, reason]),
  );

  // A set and its corrections, oldest first.
  const chains = new Map<string, string[]>();
  for (const [id, { replaces }] of deeds) {
    const chain = chains.get(replaces ?? "") ?? [];
    chain.push(id);
    chains.set(id, chain);
  }

  for (const chain of new Set(chains.values())) {
    const versions = chain.map((id) => ({ id, ...deeds.get(id)! }));
    const standing = chain.filter((id) => counted.has(id));
    expect(standing.length).toBeLessThanOrEqual(1);
    // A restore takes back what the server had confirmed since the backup.
    if (versions[0]!.loggedAt <= restoredAt) continue;
    const newest = versions.findLast(({ loggedAt }) => inTime(loggedAt));
    const refusals = chain.flatMap((id) => reasons.get(id) ?? []);
    for (const reason of refusals) {
      expect([
        REASONS.logged_after_end,
        REASONS.deleted_after_end,
        REASONS.race_needs_finisher,
      ]).toContain(reason);
      expect(messages.join()).toContain(reason);
    }
    if (refusals.includes(REASONS.race_needs_finisher)) {
      expect(standing).toHaveLength(1);
    } else if (!newest) {
      expect(standing).toEqual([]);
      if (versions.at(-1)!.deletedAt === undefined)
        expect(refusals).not.toEqual([]);
    } else if (inTime(newest.deletedAt)) {
      expect(standing).toEqual([]);
    } else if (
      standing.length > 0 ||
      versions.every(({ deletedAt }) => deletedAt === undefined)
    ) {
      expect([standing, counted.get(newest.id)]).toEqual([
        [newest.id],
        newest.loggedAt,
      ]);
      if (newest.deletedAt !== undefined)
        expect(refusals).toContain(REASONS.deleted_after_end);
    }
  }
}

test.each(Array.from({ length: RUNS }, (_, index) => index + 1))(
  "seed %i: each set is counted once, deleted, or refused with a message, and every phone ends on the server's ranking",
  async (seed) => {
    const isRestorable = seed % 3 === 0;
    const gym = await liveGym(BATTLES[seed % BATTLES.length], { isRestorable });
    const dice = new Dice(seed);
    const world = { gym, dice, storm: new Storm(new Dice(seed + 1000)) };
    const lifters = await arrive({ ...world, dice: new Dice(seed + 2000) });
    let restore;
    let restoredAt = 0;

    // The steps average 18 s, so the last of them fall after the battle's 45 minutes.
    for (let step = 0; step < STEPS; step++) {
      if (isRestorable && step === 20) restore = await gym.backUp();
      if (restore && step === 60) {
        await restore();
        restoredAt = gym.now();
      }
      gym.advance(1 + dice.below(36_000));
      await actAtRandom(dice.pick(lifters)!, world);
      await delay(dice.below(8));
    }

    gym.advance(60 * MINUTE_MS);
    for (const { phone, otherTab } of lifters) {
      otherTab?.kill();
      await comeBack(phone, gym.id);
      await phone.refreshList();
      await comeBack(phone, gym.id);
      await phone.regainSignal();
    }
    const read = ({ phone }: Lifter): Promise<BattleDetail> =>
      phone.session.api.battles.get(gym.id);
    await expect
      .poll(async () => (await read(lifters[0]!)).battle.final)
      .toBe(true);
    await world.storm.deliverStragglers();

    for (const lifter of lifters) {
      const { player, phone, deeds } = lifter;
      const detail = await read(lifter);
      const { battle, leaderboard, sets } = detail;
      expect(deeds.size).toBeGreaterThan(0);
      const ownDevices = lifters.filter((other) => other.player === player);
      expect(
        sets.filter(
          ({ id }) => !ownDevices.some((device) => device.deeds.has(id)),
        ),
      ).toEqual([]);
      expect(leaderboard.find(({ userId }) => userId === player.id)?.reps).toBe(
        sets.reduce((sum, { reps }) => sum + reps, 0),
      );
      await expect
        .poll(() => phone.battle(gym.id))
        .toMatchObject({ battle, leaderboard });
      await expect
        .poll(() =>
          phone
            .sets(gym.id)
            .filter(({ status }) => status !== "refused")
            .map(({ id, status }) => [id, status]),
        )
        .toEqual(sets.map(({ id }) => [id, "saved"]));
      expectEverySetAccountedFor(lifter, detail, restoredAt);
    }
  },
);
