import { MINUTE_MS } from "@workout-battle/core";
import { setTimeout as delay } from "node:timers/promises";
import { willCount } from "@/state/battles/sets";
import { UNDO_MS, undoTimeLeft } from "@/state/queue/entries";
import { type Player } from "../../../../backend/test/support/client";
import { type Gym } from "./gym";
import { type Phone } from "./Phone";
import { type Dice, type Storm } from "./Storm";

/** What became of a set, by the test's own count. */
export interface Deed {
  loggedAt: number;
  /** The set that this one corrects. */
  replaces?: string;
  deletedAt?: number;
}

/** A person at one of their devices. They change only the sets that they logged there. */
export interface Lifter {
  player: Player;
  phone: Phone;
  /** Shares the phone's storage, and sends from it over a link of its own. */
  otherTab?: Phone;
  deeds: Map<string, Deed>;
}

export interface World {
  gym: Gym;
  dice: Dice;
  storm: Storm;
}

type Action = (lifter: Lifter, world: World) => Promise<unknown> | void;

function pickLift({ phone }: Lifter, { gym, dice }: World): [number, number] {
  const { repsOnly } = phone.battle(gym.id).battle;
  return [repsOnly ? 0 : 20 + 2.5 * dice.below(40), 1 + dice.below(10)];
}

function pickRow({ phone, deeds }: Lifter, { gym, dice }: World) {
  return dice.pick(
    phone
      .sets(gym.id)
      .filter((set) => willCount(set) && deeds.has(set.id) && !set.reason)
      .slice(-3),
  );
}

const log: Action = async (lifter, world) => {
  const { gym, dice } = world;
  const exerciseId = dice.pick(lifter.phone.battle(gym.id).battle.exerciseIds);
  const setId = await lifter.phone.log(
    gym.id,
    ...pickLift(lifter, world),
    exerciseId,
  );
  lifter.deeds.set(setId, { loggedAt: gym.now() });
};

const correct: Action = async (lifter, world) => {
  const row = pickRow(lifter, world);
  const [weightKg, reps] = pickLift(lifter, world);
  if (!row || row.reps === reps) return;
  const setId = await lifter.phone.correct(
    world.gym.id,
    row.id,
    weightKg,
    reps,
  );
  lifter.deeds.set(setId, { loggedAt: world.gym.now(), replaces: row.id });
};

const swipe: Action = async (lifter, world) => {
  const row = pickRow(lifter, world);
  if (!row) return;
  await lifter.phone.swipe(world.gym.id, row.id);
  lifter.deeds.get(row.id)!.deletedAt = world.gym.now();
};

const swipeAndUndo: Action = async (lifter, world) => {
  const { gym, dice } = world;
  await swipe(lifter, world);
  gym.advance(dice.below(UNDO_MS + 1000));
  const entry = lifter.phone.session.state.account?.state.undoable.at(-1);
  if (!entry || undoTimeLeft(entry, gym.now()) === 0) return;
  await lifter.phone.undo(entry.setId);
  delete lifter.deeds.get(entry.setId)!.deletedAt;
};

const restart: Action = async ({ phone }, { gym }) => {
  await phone.restart();
  if (phone.session.state.account) phone.watch(gym.id);
};

const setClockBack: Action = async ({ phone, otherTab }, { dice }) => {
  if (otherTab) return;
  phone.clockErrorMs -= (1 + dice.below(10)) * MINUTE_MS;
  // The countdown reads the clock four times a second.
  phone.session.clock.now();
  await delay(5);
};

const signOut: Action = ({ phone, otherTab }) =>
  otherTab ? undefined : phone.session.signOut();

/** Signs in again if need be, which takes a moment of good signal. */
export async function comeBack(phone: Phone, battleId: string): Promise<void> {
  phone.link.mend();
  if (phone.session.state.account) return;
  await phone.signInAgain();
  phone.watch(battleId);
}

const regainSignal: Action = async ({ phone }, { gym, storm }) => {
  await comeBack(phone, gym.id);
  phone.link.mend(storm.weather);
  phone.session.wake();
};

const ACTIONS: Action[] = [
  ...Array.from({ length: 9 }, () => log),
  correct,
  correct,
  correct,
  swipe,
  swipe,
  swipeAndUndo,
  restart,
  setClockBack,
  signOut,
  regainSignal,
  regainSignal,
  ({ phone }) => phone.link.cut(),
  ({ otherTab }) => otherTab?.session.wake(),
  (_lifter, { storm }) => storm.deliverStragglers(),
];

export async function actAtRandom(lifter: Lifter, world: World): Promise<void> {
  const { dice } = world;
  if (lifter.phone.session.state.account)
    await dice.pick(ACTIONS)?.(lifter, world);
  else if (dice.below(2) === 0) await regainSignal(lifter, world);
}
