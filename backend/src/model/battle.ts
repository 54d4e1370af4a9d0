import {
  type BattleState,
  EMPTY_TALLY,
  finishEarly,
  isFinal,
  isOpen,
  type Mode,
  nextDeadline,
  stateAt,
  type Tally,
  type Target,
  type Timeline,
  type User,
} from "@workout-battle/core";
import { ApiError } from "../errors";

// Records are never changed in place: an untouched one keeps its identity, which
// is how the store knows what to write. Times are milliseconds since the epoch.

export interface Member {
  readonly userId: string;
  readonly displayName: string;
  readonly joinedAt: number;
  readonly tally: Tally;
  /** Deleted sets included. */
  readonly setCount: number;
  readonly synced: boolean;
}

export interface BattleRecord {
  readonly id: string;
  readonly code: string;
  readonly hostId: string;
  readonly name: string;
  readonly mode: Mode;
  readonly state: BattleState;
  readonly startAt: number;
  readonly endAt: number;
  readonly durationMinutes: number;
  readonly exerciseIds: string[];
  readonly targets: Record<string, Target>;
  readonly maxParticipants: number;
  readonly createdAt: number;
  /** When it finished or was cancelled. */
  readonly closedAt: number | null;
  /** When the clock next changes it; null once it is final. */
  readonly dueAt: number | null;
  readonly version: number;
  readonly members: readonly Member[];
}

export interface SetRecord {
  readonly id: string;
  readonly battleId: string;
  readonly userId: string;
  readonly exerciseId: string;
  readonly weightKg: number;
  readonly reps: number;
  readonly loggedAt: number;
  readonly receivedAt: number;
  readonly ordinal: number;
  readonly deleted: boolean;
}

export function newMember(user: User, now: number): Member {
  return {
    userId: user.id,
    displayName: user.displayName,
    joinedAt: now,
    tally: EMPTY_TALLY,
    setCount: 0,
    synced: false,
  };
}

export function findMember(
  battle: BattleRecord,
  userId: string,
): Member | undefined {
  return battle.members.find((member) => member.userId === userId);
}

export interface Seat {
  battle: BattleRecord;
  member: Member;
}

/** To anyone outside it, a battle looks the same as none. */
export function seatIn(battle: BattleRecord | undefined, userId: string): Seat {
  const member = battle && findMember(battle, userId);
  if (!battle || !member) throw new ApiError(404, "Battle not found");
  return { battle, member };
}

export function changeMember(
  { battle, member }: Seat,
  change: Partial<Member>,
): BattleRecord {
  const members = battle.members.map((other) =>
    other === member ? { ...member, ...change } : other,
  );
  return { ...battle, members };
}

export function isDue(
  { dueAt }: Pick<BattleRecord, "dueAt">,
  now: number,
): boolean {
  return dueAt !== null && dueAt <= now;
}

/** Applies what follows by itself from the clock and the standings: start, finish, finality. */
export function settle(battle: BattleRecord, now: number): BattleRecord {
  const { members, startAt } = battle;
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
