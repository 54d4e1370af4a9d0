import { inChunks } from "../batching";
import { locking } from "../db/connect";
import { type Db, type ParticipantRow } from "../db/tables";
import { type BattleRecord, findMember, type Member } from "../model/battle";
import {
  fromBattleRow,
  fromParticipantRow,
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

/** With `lock`, battles are taken in id order, so that two transactions cannot deadlock. */
export async function findVersions(
  db: Db,
  ids: readonly string[],
  { lock = false } = {},
): Promise<BattleVersion[]> {
  const versions: BattleVersion[] = [];
  for (const chunk of inChunks([...new Set(ids)].sort())) {
    const query = db
      .selectFrom("battles")
      .select(["id", "version"])
      .where("id", "in", chunk);
    versions.push(
      ...(await (lock ? locking(db, query.orderBy("id")) : query).execute()),
    );
  }
  return versions;
}

/** One statement reads a battle with its participants, so both are of the same version. */
export async function loadBattles(
  db: Db,
  ids: readonly string[],
): Promise<BattleRecord[]> {
  const battles: BattleRecord[] = [];
  for (const chunk of inChunks(ids)) {
    const rows = await db
      .selectFrom("battles")
      .leftJoin("participants", "participants.battle_id", "battles.id")
      .selectAll()
      .where("battles.id", "in", chunk)
      .orderBy("battles.id")
      .execute();
    let members: Member[] = [];
    for (const row of rows) {
      if (battles.at(-1)?.id !== row.id) {
        members = [];
        battles.push(fromBattleRow(row, members));
      }
      // A battle whose every participant has left joins to one row of nulls.
      if (row.user_id !== null)
        members.push(fromParticipantRow(row as ParticipantRow));
    }
  }
  return battles;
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

export async function findDueBattleIds(
  db: Db,
  now: number,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom("battles")
    .select("id")
    .where("due_at", "<=", now)
    .orderBy("due_at")
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}

function changesOnlyMembers({ before, after }: BattleChange): boolean {
  const keys = Object.keys(after) as (keyof BattleRecord)[];
  return keys.every(
    (key) =>
      key === "members" || key === "version" || before?.[key] === after[key],
  );
}

function changedParticipantRows({
  before,
  after,
}: BattleChange): ParticipantRow[] {
  // A new state moves the battle in everyone's list.
  const kept = before?.state === after.state ? before.members : [];
  return after.members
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

async function removeLeavers(
  trx: Db,
  { before, after }: BattleChange,
): Promise<void> {
  for (const member of before?.members ?? []) {
    if (after.members.includes(member) || findMember(after, member.userId))
      continue;
    await trx
      .deleteFrom("participants")
      .where("battle_id", "=", after.id)
      .where("user_id", "=", member.userId)
      .execute();
  }
}

/** Writes the differences alone. Any number of score changes take two statements. */
export async function saveBattles(
  trx: Db,
  changes: readonly BattleChange[],
): Promise<void> {
  const onlyRaised: string[] = [];
  for (const change of changes) {
    if (changesOnlyMembers(change)) onlyRaised.push(change.after.id);
    else await saveBattleRow(trx, change);
    await removeLeavers(trx, change);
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
          synced: eb.ref("excluded.synced"),
          list_position: eb.ref("excluded.list_position"),
        })),
      )
      .execute();
  }
}
