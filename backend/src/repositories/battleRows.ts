import { type Subtotal, type Tally, type Target } from "@workout-battle/core";
import { type BattleRow, flag, type ParticipantRow } from "../db/tables";
import { type BattleRecord, type Member } from "../model/battle";

/** Above every time, so that open battles are listed before all ended ones. */
export const OPEN_POSITIONS_FROM = 2 ** 52;
const LIVE_POSITIONS_FROM = OPEN_POSITIONS_FROM + 2 ** 51;

type StoredSubtotal = Omit<Subtotal, "points"> & { points: string };
type StoredTally = Omit<Tally, "points" | "byExercise"> & {
  points: string;
  byExercise: Record<string, StoredSubtotal>;
};

function mapValues<From, To>(
  record: Readonly<Record<string, From>>,
  convert: (value: From) => To,
): Record<string, To> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value)]),
  );
}

export function writeTally(tally: Tally): string {
  const stored: StoredTally = {
    ...tally,
    points: String(tally.points),
    byExercise: mapValues(tally.byExercise, ({ points, reps }) => ({
      points: String(points),
      reps,
    })),
  };
  return JSON.stringify(stored);
}

function readTally(json: string): Tally {
  const stored = JSON.parse(json) as StoredTally;
  return {
    ...stored,
    points: BigInt(stored.points),
    byExercise: mapValues(stored.byExercise, ({ points, reps }) => ({
      points: BigInt(points),
      reps,
    })),
  };
}

export function toBattleRow(battle: BattleRecord): BattleRow {
  return {
    id: battle.id,
    code: battle.code,
    host_id: battle.hostId,
    name: battle.name,
    mode: battle.mode,
    state: battle.state,
    start_at: battle.startAt,
    end_at: battle.endAt,
    duration_minutes: battle.durationMinutes,
    exercise_ids: JSON.stringify(battle.exerciseIds),
    targets: JSON.stringify(battle.targets),
    reps_only: flag(battle.repsOnly),
    max_participants: battle.maxParticipants,
    created_at: battle.createdAt,
    closed_at: battle.closedAt,
    due_at: battle.dueAt,
    version: battle.version,
  };
}

export function fromBattleRow(
  row: BattleRow,
  everyone: Member[],
): BattleRecord {
  return {
    id: row.id,
    code: row.code,
    hostId: row.host_id,
    name: row.name,
    mode: row.mode,
    state: row.state,
    startAt: row.start_at,
    endAt: row.end_at,
    durationMinutes: row.duration_minutes,
    exerciseIds: JSON.parse(row.exercise_ids) as string[],
    targets: JSON.parse(row.targets) as Record<string, Target>,
    repsOnly: row.reps_only === 1,
    maxParticipants: row.max_participants,
    createdAt: row.created_at,
    closedAt: row.closed_at,
    dueAt: row.due_at,
    version: row.version,
    members: everyone.filter(({ departure }) => departure === null),
    formerMembers: everyone.filter(({ departure }) => departure !== null),
  };
}

/** Lists run from the highest position down: live battles, lobbies by start, then ended ones. */
export function listPosition(battle: BattleRecord): number {
  if (battle.closedAt !== null) return battle.closedAt;
  return battle.state === "live"
    ? LIVE_POSITIONS_FROM + battle.createdAt
    : LIVE_POSITIONS_FROM - battle.startAt;
}

export function toParticipantRow(
  battle: BattleRecord,
  member: Member,
): ParticipantRow {
  return {
    battle_id: battle.id,
    user_id: member.userId,
    display_name: member.displayName,
    joined_at: member.joinedAt,
    tally: writeTally(member.tally),
    set_count: member.setCount,
    last_set_at: member.lastSetAt,
    sets_after_end: member.setsAfterEnd,
    reported_devices: JSON.stringify(member.reportedDevices),
    synced: flag(member.synced),
    departure: member.departure,
    list_position: listPosition(battle),
  };
}

export function fromParticipantRow(row: ParticipantRow): Member {
  return {
    userId: row.user_id,
    displayName: row.display_name,
    joinedAt: row.joined_at,
    tally: readTally(row.tally),
    setCount: row.set_count,
    lastSetAt: row.last_set_at,
    setsAfterEnd: row.sets_after_end,
    reportedDevices: JSON.parse(row.reported_devices) as string[],
    synced: row.synced === 1,
    departure: row.departure,
  };
}
