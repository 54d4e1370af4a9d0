import {
  battleTime,
  finishEarly,
  isFinal,
  isOpen,
  nextDeadline,
  type Occasion,
  stateAt,
  type Timeline,
} from "@workout-battle/core";
import { type BattleRecord } from "./battle";

export function isDue(
  { dueAt }: Pick<BattleRecord, "dueAt">,
  clock: number,
): boolean {
  return dueAt !== null && dueAt <= clock;
}

/** The time to use for whatever happens in this battle now. */
export function timeIn(battle: BattleRecord, clock: number): number {
  const lastEventAt = battle.members.reduce(
    (latest, { joinedAt, lastSetAt }) => Math.max(latest, joinedAt, lastSetAt),
    0,
  );
  return battleTime(battle, lastEventAt, clock);
}

export function occasionOf(battle: BattleRecord, clock: number): Occasion {
  const { state, startAt, endAt, dueAt } = battle;
  const now = timeIn(battle, clock);
  return { state, startAt, endAt, final: dueAt === null, now, clock };
}

/** Starts, finishes or finalises the battle, if the clock or the standings call for it. */
export function settle(battle: BattleRecord, clock: number): BattleRecord {
  const { members, startAt } = battle;
  const now = timeIn(battle, clock);
  const byClock: Timeline = {
    state: stateAt(battle, now),
    startAt,
    endAt: battle.endAt,
  };
  const someoneFinished = members.some(
    ({ tally }) => tally.finishedAt !== null,
  );
  const timeline = someoneFinished ? finishEarly(byClock, now) : byClock;

  // A final result stays final, even if the clock is set back.
  const final =
    battle.dueAt === null ||
    isFinal(
      timeline,
      members.every(({ synced }) => synced),
      now,
    );
  const dueAt = final ? null : nextDeadline(timeline);
  const closedAt = isOpen(timeline.state)
    ? null
    : (battle.closedAt ?? Math.min(now, timeline.endAt));

  const unchanged =
    timeline.state === battle.state &&
    dueAt === battle.dueAt &&
    closedAt === battle.closedAt;
  return unchanged ? battle : { ...battle, ...timeline, dueAt, closedAt };
}
