import { type BattleState } from "@workout-battle/core";
import { sql } from "kysely";
import { type Db, flag, type SetRow } from "../db/tables";
import { type SetRecord } from "../model/battle";

/** All of a user's sets of one exercise at one weight in one battle. */
export interface WeightGroup {
  battleId: string;
  name: string;
  state: BattleState;
  startAt: number;
  /** For a cancelled battle, when it was cancelled. */
  endAt: number;
  weightKg: number;
  totalReps: number;
  bestReps: number;
}

const PLACE = sql<number>`coalesce(placed_at, logged_at)`;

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
    replaces: row.replaces,
    placedAt: row.placed_at ?? row.logged_at,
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
    replaces: set.replaces,
    placed_at: set.replaces === null ? null : set.placedAt,
    ordinal: set.ordinal,
    deleted: flag(set.deleted),
  };
}

export async function findSets(
  db: Db,
  ids: readonly string[],
): Promise<SetRecord[]> {
  if (ids.length === 0) return [];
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

/** Oldest first, with each correction in the place of the set that it replaced. */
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
    .orderBy(PLACE)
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
    .orderBy(PLACE, "desc")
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
            .orderBy(PLACE, "desc")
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
    .orderBy(PLACE, "desc")
    .orderBy("ordinal", "desc")
    .execute();
  return rows.map(fromRow);
}

/** The battle that ends last comes first, and within a battle the heaviest weight first. */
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
      "state",
      "start_at as startAt",
      fn.coalesce("closed_at", "end_at").as("endAt"),
      "weight_kg as weightKg",
      fn.sum<number>("reps").as("totalReps"),
      fn.max("reps").as("bestReps"),
    ])
    .where("user_id", "=", userId)
    .where("exercise_id", "=", exerciseId)
    .where("deleted", "=", 0)
    .groupBy(["battles.id", "weight_kg"])
    .orderBy("endAt", "desc")
    .orderBy("start_at", "desc")
    .orderBy("battles.id")
    .orderBy("weight_kg", "desc")
    .execute();
}
