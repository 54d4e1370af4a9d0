import {
  type BattleState,
  cancel,
  EMPTY_TALLY,
  type Mode,
  type Tally,
  type Target,
  type User,
} from "@workout-battle/core";
import { accepted, ApiError } from "../errors";

// Records are never changed in place: an untouched one keeps its identity, which
// is how the store knows what to write. Times are milliseconds since the epoch.

/** Why someone is no longer in a battle, as the error code that they are given. */
export type Departure = "left_battle" | "removed_from_battle";

export interface Member {
  readonly userId: string;
  readonly displayName: string;
  readonly joinedAt: number;
  readonly tally: Tally;
  /** Deleted sets included. */
  readonly setCount: number;
  /** When their latest set arrived; 0 before the first. */
  readonly lastSetAt: number;
  readonly setsAfterEnd: number;
  /** The devices that have reported while another is still awaited. */
  readonly reportedDevices: readonly string[];
  readonly synced: boolean;
  readonly departure: Departure | null;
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
  readonly repsOnly: boolean;
  readonly maxParticipants: number;
  readonly createdAt: number;
  /** When it finished or was cancelled. */
  readonly closedAt: number | null;
  /** When the clock next changes it; null once it is final. */
  readonly dueAt: number | null;
  readonly version: number;
  readonly members: readonly Member[];
  /** Those who left or were removed, kept in case they join again. */
  readonly formerMembers: readonly Member[];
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
  readonly replaces: string | null;
  /** Lists are ordered by this, then by `ordinal`. A correction keeps both. */
  readonly placedAt: number;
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
    lastSetAt: 0,
    setsAfterEnd: 0,
    reportedDevices: [],
    synced: false,
    departure: null,
  };
}

export function findMember(
  battle: BattleRecord,
  userId: string,
): Member | undefined {
  return battle.members.find((member) => member.userId === userId);
}

export function findFormerMember(
  battle: BattleRecord,
  userId: string,
): Member | undefined {
  return battle.formerMembers.find((member) => member.userId === userId);
}

export interface Seat {
  battle: BattleRecord;
  member: Member;
}

/** A stranger is told that there is no such battle; a former member is told why they are out. */
export function seatIn(battle: BattleRecord | undefined, userId: string): Seat {
  const member = battle && findMember(battle, userId);
  if (battle && member) return { battle, member };
  const former = battle && findFormerMember(battle, userId);
  throw new ApiError(former?.departure ?? "battle_not_found");
}

export function requireHost({ battle, member }: Seat): BattleRecord {
  if (battle.hostId !== member.userId) throw new ApiError("host_only");
  return battle;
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

/** An open battle without this participant. With nobody left, it is cancelled. */
export function withoutMember({ battle, member }: Seat): BattleRecord {
  const members = battle.members.filter((other) => other !== member);
  return members.length > 0
    ? { ...battle, members }
    : { ...battle, ...accepted(cancel(battle)).timeline, members };
}
