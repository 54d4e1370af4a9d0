import {
  type Battle,
  exerciseScores,
  type Participant,
  rank,
  type SavedSet,
  scoreOf,
  type SetEntry,
  type Standings,
  syncUntil,
  winnerOf,
} from "@workout-battle/core";
import { type BattleRecord, type Member, type SetRecord } from "./battle";
import { jsonOf, withJson } from "./json";

export function isoTime(time: number): string {
  return new Date(time).toISOString();
}

function isoTimeOrNull(time: number | null): string | null {
  return time === null ? null : isoTime(time);
}

export type Board = Omit<Standings, "now">;

// Records never change, so each is converted to the API's shape only once.
const boards = new WeakMap<BattleRecord, Board>();
const participants = new WeakMap<Member, Participant>();

function participantOf(
  battle: BattleRecord,
  member: Member,
  place: number,
): Participant {
  const known = participants.get(member);
  if (known?.rank === place) return known;
  const participant: Participant = withJson({
    battleId: battle.id,
    userId: member.userId,
    displayName: member.displayName,
    joinedAt: known?.joinedAt ?? isoTime(member.joinedAt),
    score: scoreOf(battle.mode, member.tally.points),
    finishedAt: isoTimeOrNull(member.tally.finishedAt),
    rank: place,
    reps: member.tally.reps,
    byExercise: known?.byExercise ?? exerciseScores(battle.mode, member.tally),
    setsAfterEnd: member.setsAfterEnd,
    synced: member.synced,
  });
  participants.set(member, participant);
  return participant;
}

function battleOf(record: BattleRecord, ranked: Member[]): Battle {
  return {
    id: record.id,
    code: record.code,
    hostId: record.hostId,
    name: record.name,
    mode: record.mode,
    state: record.state,
    startAt: isoTime(record.startAt),
    endAt: isoTime(record.endAt),
    endedAt: isoTimeOrNull(record.closedAt),
    durationMinutes: record.durationMinutes,
    exerciseIds: record.exerciseIds,
    targets: record.targets,
    repsOnly: record.repsOnly,
    maxParticipants: record.maxParticipants,
    winnerId: winnerOf(record.state, ranked),
    createdAt: isoTime(record.createdAt),
    final: record.dueAt === null,
    syncUntil: isoTimeOrNull(syncUntil(record)),
  };
}

export function boardOf(record: BattleRecord): Board {
  const known = boards.get(record);
  if (known) return known;
  const ranked = rank(record.members);
  const leaderboard = ranked.map((member, index) =>
    participantOf(record, member, index + 1),
  );
  const board: Board = {
    version: record.version,
    battle: withJson(battleOf(record, ranked)),
    leaderboard: withJson(
      leaderboard,
      `[${leaderboard.map(jsonOf).join(",")}]`,
    ),
  };
  boards.set(record, board);
  return board;
}

export function standingsOf(record: BattleRecord, now: number): Standings {
  return { now: isoTime(now), ...boardOf(record) };
}

export function setEntryOf(set: SetRecord): SetEntry {
  const loggedAt = isoTime(set.loggedAt);
  return {
    id: set.id,
    battleId: set.battleId,
    userId: set.userId,
    exerciseId: set.exerciseId,
    weightKg: set.weightKg,
    reps: set.reps,
    loggedAt,
    receivedAt: isoTime(set.receivedAt),
    replaces: set.replaces,
    placedAt: set.placedAt === set.loggedAt ? loggedAt : isoTime(set.placedAt),
    deleted: set.deleted,
  };
}

export function savedSetOf(
  record: BattleRecord,
  set: SetRecord,
  now: number,
): SavedSet {
  return { ...standingsOf(record, now), set: setEntryOf(set) };
}
