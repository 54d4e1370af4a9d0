import { inChunks } from "../batching";
import { type BattleRow, type Db, type ParticipantRow } from "../db/tables";
import { limitLockWaits, locking, type LockMode } from "../db/transactions";
import { type BattleRecord, type Member } from "../model/battle";
import {
  fromBattleRow,
  fromParticipantRow,
  listPosition,
  toBattleRow,
  toParticipantRow,
} from "./battleRows";

export interface BattleVersion {
  id: string;
  version: number;
}

export interface BattleChange {
  /** Undefined for a new battle. */
  before: BattleRecord | undefined;
  after: BattleRecord;
}

/** How long one turn at waiting for a lock may take. */
const LOCK_WAIT_MS = 200;

export async function findVersions(
  db: Db,
  ids: readonly string[],
  lock?: LockMode,
): Promise<BattleVersion[]> {
  const versions: BattleVersion[] = [];
  for (const chunk of inChunks([...new Set(ids)].sort())) {
    const query = db
      .selectFrom("battles")
      .select(["id", "version"])
      .where("id", "in", chunk);
    versions.push(
      ...(await (
        lock ? locking(db, query.orderBy("id"), lock) : query
      ).execute()),
    );
  }
  return versions;
}

/** Locks the battles that no other transaction holds, and names the rest. */
export async function lockFreeBattles(
  trx: Db,
  ids: readonly string[],
): Promise<{ versions: BattleVersion[]; busyIds: string[] }> {
  const versions = await findVersions(trx, ids, "skip");
  const lockedIds = new Set(versions.map(({ id }) => id));
  // What was left out is either held or unknown.
  const busy = await findVersions(
    trx,
    ids.filter((id) => !lockedIds.has(id)),
  );
  return { versions, busyIds: busy.map(({ id }) => id) };
}

/**
 * Waits a short while for the battles' locks. Call it first in a transaction:
 * it takes them in id order while holding nothing else, so it can't deadlock.
 */
export async function waitForBattles(
  trx: Db,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await limitLockWaits(trx, LOCK_WAIT_MS);
  await findVersions(trx, ids, "wait");
}

/** One statement reads a battle with its participants, so both are of the same version. */
export async function loadBattles(
  db: Db,
  ids: readonly string[],
): Promise<BattleRecord[]> {
  const battles = new Map<string, { row: BattleRow; everyone: Member[] }>();
  for (const chunk of inChunks(ids)) {
    const rows = await db
      .selectFrom("battles")
      .leftJoin("participants", "participants.battle_id", "battles.id")
      .selectAll()
      .where("battles.id", "in", chunk)
      .execute();
    for (const row of rows) {
      const battle = battles.get(row.id) ?? { row, everyone: [] };
      battles.set(row.id, battle);
      // A battle with no participants left comes as one row whose participant columns are null.
      if (row.user_id !== null)
        battle.everyone.push(fromParticipantRow(row as ParticipantRow));
    }
  }
  return [...battles.values()].map(({ row, everyone }) =>
    fromBattleRow(row, everyone),
  );
}

export async function findBattleIdByCode(
  db: Db,
  code: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom("battles")
    .select("id")
    .where("code", "=", code)
    .executeTakeFirst();
  return row?.id;
}

export async function findDueBattleIds(db: Db, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom("battles")
    .select("id")
    .where("due_at", "<=", now)
    .orderBy("due_at")
    .execute();
  return rows.map(({ id }) => id);
}

const OUTSIDE_THE_ROW: (keyof BattleRecord)[] = [
  "members",
  "formerMembers",
  "version",
];

function changesOnlyMembers({ before, after }: BattleChange): boolean {
  const keys = Object.keys(after) as (keyof BattleRecord)[];
  return keys.every(
    (key) => OUTSIDE_THE_ROW.includes(key) || before?.[key] === after[key],
  );
}

function everyoneIn(battle: BattleRecord | undefined): Member[] {
  return battle ? [...battle.members, ...battle.formerMembers] : [];
}

function changedParticipantRows({
  before,
  after,
}: BattleChange): ParticipantRow[] {
  // Each row holds the battle's place in its user's list, so a new place changes them all.
  const hasMoved = !before || listPosition(before) !== listPosition(after);
  const kept = hasMoved ? [] : everyoneIn(before);
  return everyoneIn(after)
    .filter((member) => !kept.includes(member))
    .map((member) => toParticipantRow(after, member));
}

async function saveBattleRow(
  trx: Db,
  { before, after }: BattleChange,
): Promise<void> {
  const row = toBattleRow(after);
  if (before)
    await trx
      .updateTable("battles")
      .set(row)
      .where("id", "=", row.id)
      .execute();
  else await trx.insertInto("battles").values(row).execute();
}

async function removeDeletedAccounts(
  trx: Db,
  { before, after }: BattleChange,
): Promise<void> {
  const remaining = new Set(everyoneIn(after).map(({ userId }) => userId));
  for (const member of everyoneIn(before)) {
    if (remaining.has(member.userId)) continue;
    await trx
      .deleteFrom("participants")
      .where("battle_id", "=", after.id)
      .where("user_id", "=", member.userId)
      .execute();
  }
}

/** Writes only what has changed. Any number of new scores take two statements.*/
export async function saveBattles(
  trx: Db,
  changes: readonly BattleChange[],
): Promise<void> {
  const onlyRaised: string[] = [];
  for (const change of changes) {
    if (changesOnlyMembers(change)) onlyRaised.push(change.after.id);
    else await saveBattleRow(trx, change);
    await removeDeletedAccounts(trx, change);
  }
  for (const ids of inChunks(onlyRaised)) {
    await trx
      .updateTable("battles")
      .set((eb) => ({ version: eb("version", "+", 1) }))
      .where("id", "in", ids)
      .execute();
  }
  for (const rows of inChunks(changes.flatMap(changedParticipantRows))) {
    await trx
      .insertInto("participants")
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(["battle_id", "user_id"]).doUpdateSet((eb) => ({
          display_name: eb.ref("excluded.display_name"),
          tally: eb.ref("excluded.tally"),
          set_count: eb.ref("excluded.set_count"),
          last_set_at: eb.ref("excluded.last_set_at"),
          sets_after_end: eb.ref("excluded.sets_after_end"),
          reported_devices: eb.ref("excluded.reported_devices"),
          synced: eb.ref("excluded.synced"),
          departure: eb.ref("excluded.departure"),
          list_position: eb.ref("excluded.list_position"),
        })),
      )
      .execute();
  }
}
