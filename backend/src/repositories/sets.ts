import { type Db, flag, type SetRow } from "../db/tables";
import { type SetRecord } from "../model/battle";

/** All of a user's sets of one exercise at one weight in one battle. */
export interface WeightGroup {
  battleId: string;
  name: string;
  startAt: number;
  weightKg: number;
  totalReps: number;
  bestReps: number;
}

function fromRow(row: SetRow): SetRecord {
  return {
    id: row.id,
    battleId: row.battle_id,
    userId: row.user_id,
    exerciseId: row.exercise_id,
    weightKg: row.weight_kg,
    reps: row.reps,
    loggedAt: row.logged_at,
    receivedAt: row.received_at,
    ordinal: row.ordinal,
    deleted: row.deleted === 1,
  };
}

function toRow(set: SetRecord): SetRow {
  return {
    id: set.id,
    battle_id: set.battleId,
    user_id: set.userId,
    exercise_id: set.exerciseId,
    weight_kg: set.weightKg,
    reps: set.reps,
    logged_at: set.loggedAt,
    received_at: set.receivedAt,
    ordinal: set.ordinal,
    deleted: flag(set.deleted),
  };
}

export async function findSets(
  db: Db,
  ids: readonly string[],
): Promise<SetRecord[]> {
  const rows = await db
    .selectFrom("sets")
    .selectAll()
    .where("id", "in", ids)
    .execute();
  return rows.map(fromRow);
}

export async function insertSets(
  trx: Db,
  sets: readonly SetRecord[],
): Promise<void> {
  if (sets.length > 0)
    await trx.insertInto("sets").values(sets.map(toRow)).execute();
}

export async function markSetDeleted(trx: Db, id: string): Promise<void> {
  await trx
    .updateTable("sets")
    .set({ deleted: 1 })
    .where("id", "=", id)
    .execute();
}

export async function removeSetsOf(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom("sets").where("user_id", "=", userId).execute();
}

/** Oldest first. */
export async function findSurvivingSets(
  db: Db,
  battleId: string,
  userId: string,
): Promise<SetRecord[]> {
  const rows = await db
    .selectFrom("sets")
    .selectAll()
    .where("battle_id", "=", battleId)
    .where("user_id", "=", userId)
    .where("deleted", "=", 0)
    .orderBy("logged_at")
    .orderBy("ordinal")
    .execute();
  return rows.map(fromRow);
}

export async function findLastSet(
  db: Db,
  userId: string,
  exerciseId: string,
): Promise<SetRecord | undefined> {
  const row = await db
    .selectFrom("sets")
    .selectAll()
    .where("user_id", "=", userId)
    .where("exercise_id", "=", exerciseId)
    .where("deleted", "=", 0)
    .orderBy("logged_at", "desc")
    .orderBy("ordinal", "desc")
    .limit(1)
    .executeTakeFirst();
  return row && fromRow(row);
}

/** The newest surviving set of each exercise, newest first. */
export async function findLastSets(
  db: Db,
  userId: string,
): Promise<SetRecord[]> {
  const numbered = db
    .selectFrom("sets")
    .selectAll()
    .select((eb) =>
      eb.fn
        .agg<number>("row_number")
        .over((over) =>
          over
            .partitionBy("exercise_id")
            .orderBy("logged_at", "desc")
            .orderBy("ordinal", "desc"),
        )
        .as("recency"),
    )
    .where("user_id", "=", userId)
    .where("deleted", "=", 0);
  const rows = await db
    .selectFrom(numbered.as("numbered"))
    .selectAll()
    .where("recency", "=", 1)
    .orderBy("logged_at", "desc")
    .orderBy("ordinal", "desc")
    .execute();
  return rows.map(fromRow);
}

/** Newest battle first, and within a battle the heaviest weight first. */
export function findWeightGroups(
  db: Db,
  userId: string,
  exerciseId: string,
): Promise<WeightGroup[]> {
  return db
    .selectFrom("sets")
    .innerJoin("battles", "battles.id", "sets.battle_id")
    .select(({ fn }) => [
      "battles.id as battleId",
      "name",
      "start_at as startAt",
      "weight_kg as weightKg",
      fn.sum<number>("reps").as("totalReps"),
      fn.max("reps").as("bestReps"),
    ])
    .where("user_id", "=", userId)
    .where("exercise_id", "=", exerciseId)
    .where("deleted", "=", 0)
    .groupBy(["battles.id", "weight_kg"])
    .orderBy("start_at", "desc")
    .orderBy("battles.id")
    .orderBy("weight_kg", "desc")
    .execute();
}
