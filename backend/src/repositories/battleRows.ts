import { type Tally, type Target } from "@workout-battle/core";
import { type BattleRow, flag, type ParticipantRow } from "../db/tables";
import { type BattleRecord, type Member } from "../model/battle";

/** Above every time, so that open battles are listed before all ended ones. */
export const OPEN_POSITIONS_FROM = 2 ** 52;
const LIVE_POSITIONS_FROM = OPEN_POSITIONS_FROM + 2 ** 51;

type StoredTally = Omit<Tally, "points"> & { points: string };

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
    max_participants: battle.maxParticipants,
    created_at: battle.createdAt,
    closed_at: battle.closedAt,
    due_at: battle.dueAt,
    version: battle.version,
  };
}

export function fromBattleRow(row: BattleRow, members: Member[]): BattleRecord {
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
    maxParticipants: row.max_participants,
    createdAt: row.created_at,
    closedAt: row.closed_at,
    dueAt: row.due_at,
    version: row.version,
    members,
  };
}

function listPosition({ state, createdAt, closedAt }: BattleRecord): number {
  const base = state === "live" ? LIVE_POSITIONS_FROM : OPEN_POSITIONS_FROM;
  return closedAt ?? base + createdAt;
}

export function toParticipantRow(
  battle: BattleRecord,
  member: Member,
): ParticipantRow {
  const tally: StoredTally = {
    ...member.tally,
    points: member.tally.points.toString(),
  };
  return {
    battle_id: battle.id,
    user_id: member.userId,
    display_name: member.displayName,
    joined_at: member.joinedAt,
    tally: JSON.stringify(tally),
    set_count: member.setCount,
    synced: flag(member.synced),
    list_position: listPosition(battle),
  };
}

export function fromParticipantRow(row: ParticipantRow): Member {
  const tally = JSON.parse(row.tally) as StoredTally;
  return {
    userId: row.user_id,
    displayName: row.display_name,
    joinedAt: row.joined_at,
    tally: { ...tally, points: BigInt(tally.points) },
    setCount: row.set_count,
    synced: row.synced === 1,
  };
}
