import {
  MINUTE_MS,
  MODES,
  type NewBattle,
  REASONS,
} from "@workout-battle/core";
import {
  setImmediate as nextTurn,
  setTimeout as delay,
} from "node:timers/promises";
import { expect, test } from "vitest";
import { type Player } from "../../../backend/test/support/client";
import { UNDO_MS, undoTimeLeft } from "@/sync/queueEntries";
import { type Gym, liveGym } from "./support/gym";
import { type Phone } from "./support/Phone";
import { Dice, Storm } from "./support/Storm";

const RUNS = Number(process.env.SIMULATION_RUNS ?? 12);
const STEPS = 160;
const EXERCISES = ["bench_press", "deadlift"];

/** A person, and what they did by the test's own count. */
interface Lifter {
  player: Player;
  phone: Phone;
  /** Shares the phone's storage, and sends from it over a link of its own. */
  otherTab?: Phone;
  loggedAt: Map<string, number>;
  deletedAt: Map<string, number>;
}

interface World {
  gym: Gym;
  dice: Dice;
  storm: Storm;
}

type Action = (lifter: Lifter, world: World) => Promise<unknown> | void;

const log: Action = async ({ phone, loggedAt }, { gym, dice }) => {
  const setId = await phone.log(
    gym.id,
    20 + 2.5 * dice.below(40),
    1 + dice.below(10),
    dice.pick(EXERCISES),
  );
  loggedAt.set(setId, gym.now());
};

const swipe: Action = async ({ phone, deletedAt }, { gym, dice }) => {
  const rows = phone
    .sets(gym.id)
    .filter(({ status }) => status === "saved" || status === "pending");
  const row = dice.pick(rows.slice(-3));
  if (!row) return;
  await phone.swipe(gym.id, row.id);
  deletedAt.set(row.id, gym.now());
};

const undo: Action = async ({ phone, deletedAt }, { gym }) => {
  const entry = phone.account.queue.store.getState().undoable.at(-1);
  if (!entry || undoTimeLeft(entry, gym.now() + phone.clockErrorMs) === 0)
    return;
  await phone.account.sets.undoDelete(entry.setId);
  deletedAt.delete(entry.setId);
};

const swipeAndUndo: Action = async (lifter, world) => {
  await swipe(lifter, world);
  world.gym.advance(world.dice.below(UNDO_MS + 1000));
  await undo(lifter, world);
};

const restart: Action = async ({ phone }, { gym }) => {
  await phone.restart();
  phone.account.watchBattle(gym.id);
};

const regainSignal: Action = ({ phone }, { storm }) => {
  phone.link.mend(storm.weather);
  phone.client.wake();
};

const ACTIONS: Action[] = [
  ...Array.from({ length: 8 }, () => log),
  swipe,
  swipe,
  swipeAndUndo,
  restart,
  regainSignal,
  regainSignal,
  ({ phone }) => phone.link.cut(),
  ({ otherTab }) => otherTab?.client.wake(),
  (_lifter, { storm }) => storm.deliverStragglers(),
];

function battleFor(seed: number): Partial<NewBattle> {
  const mode = MODES[seed % MODES.length];
  const targets = Object.fromEntries(
    EXERCISES.map((id) => [id, { sets: 4, minReps: 4 }]),
  );
  return {
    mode,
    exerciseIds: EXERCISES,
    ...(mode === "first_to_finish" && { targets }),
  };
}

async function arrive({ gym, dice, storm }: World): Promise<Lifter[]> {
  const cy = await gym.server.signIn("Cy");
  await cy.join(gym.code);
  const pairs: [Player, Phone][] = [
    [gym.ann, await gym.newPhone(gym.ann, { clockErrorMs: 7 * MINUTE_MS })],
    [gym.bo, gym.phone],
    [cy, await gym.newPhone(cy, { clockErrorMs: -3 * MINUTE_MS })],
  ];
  const bosTab = await gym.newPhone(gym.bo, { disk: gym.phone.disk });
  bosTab.link.weather = storm.weather;
  return pairs.map(([player, phone]) => {
    phone.link.weather = storm.weather;
    // Slow storage lets a restart fall between any two writes.
    phone.disk.pause = () => (dice.below(3) === 0 ? nextTurn() : undefined);
    phone.account.watchBattle(gym.id);
    const otherTab = player === gym.bo ? bosTab : undefined;
    return {
      player,
      phone,
      otherTab,
      loggedAt: new Map(),
      deletedAt: new Map(),
    };
  });
}

async function expectEverySetAccountedFor(
  { player, phone, otherTab, loggedAt, deletedAt }: Lifter,
  battleId: string,
): Promise<void> {
  const { battle, sets, leaderboard } = await player.read(battleId);
  const messages = [...phone.messages, ...(otherTab?.messages ?? [])];
  const endAt = Date.parse(battle.endAt);
  const inTime = (time = Infinity): boolean => time <= endAt;
  const counted = new Map(
    sets.map((set) => [set.id, Date.parse(set.loggedAt)]),
  );
  const refused = new Map(
    phone
      .sets(battleId)
      .flatMap(({ id, reason }) => (reason ? [[id, reason]] : [])),
  );

  for (const [setId, time] of loggedAt) {
    const fate = counted.has(setId)
      ? "counted"
      : (refused.get(setId) ?? "deleted");
    if (!inTime(time)) {
      expect([
        REASONS.loggedAfterEnd,
        deletedAt.has(setId) && "deleted",
      ]).toContain(fate);
    } else if (!deletedAt.has(setId)) {
      expect([fate, counted.get(setId)]).toEqual(["counted", time]);
    } else if (inTime(deletedAt.get(setId))) {
      expect(fate).toBe("deleted");
    } else if (fate !== "deleted") {
      expect(fate).toBe("counted");
      expect(messages).toContain(`Set not deleted. ${REASONS.deletedAfterEnd}`);
    }
  }
  expect(sets.filter(({ id }) => !loggedAt.has(id))).toEqual([]);
  expect(leaderboard.find(({ userId }) => userId === player.id)?.reps).toBe(
    sets.reduce((sum, { reps }) => sum + reps, 0),
  );
  if (refused.size > 0)
    expect(messages).toContain(`Set not counted. ${REASONS.loggedAfterEnd}`);

  await expect
    .poll(() => phone.battle(battleId))
    .toMatchObject({ battle, leaderboard, sets });
  expect(phone.rows(battleId)).toHaveLength(counted.size + refused.size);
}

test.each(Array.from({ length: RUNS }, (_, index) => index + 1))(
  "seed %i: each set is counted once, deleted, or refused with a message, and every phone ends on the server's ranking",
  async (seed) => {
    const gym = await liveGym(battleFor(seed));
    const dice = new Dice(seed);
    const world = { gym, dice, storm: new Storm(new Dice(seed + 1000)) };
    const lifters = await arrive({ ...world, dice: new Dice(seed + 2000) });

    // The steps average 18 s, so the last of them fall after the battle's 45 minutes.
    for (let step = 0; step < STEPS; step++) {
      gym.advance(1 + dice.below(36_000));
      const lifter = dice.pick(lifters);
      if (lifter) await dice.pick(ACTIONS)?.(lifter, world);
      await delay(dice.below(8));
    }

    gym.advance(60 * MINUTE_MS);
    for (const { otherTab } of lifters) otherTab?.kill();
    await Promise.all(lifters.map(({ phone }) => phone.regainSignal()));
    await expect
      .poll(async () => (await gym.ann.read(gym.id)).battle.final)
      .toBe(true);
    await world.storm.deliverStragglers();
    for (const lifter of lifters) {
      expect(lifter.loggedAt.size).toBeGreaterThan(0);
      await expectEverySetAccountedFor(lifter, gym.id);
    }
  },
);
