import { type Db } from "../db/tables";

export async function countCodeMisses(
  db: Db,
  userId: string,
  since: number,
): Promise<number> {
  const { count } = await db
    .selectFrom("code_misses")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("user_id", "=", userId)
    .where("missed_at", ">", since)
    .executeTakeFirstOrThrow();
  return count;
}

export async function recordCodeMiss(
  trx: Db,
  userId: string,
  now: number,
): Promise<void> {
  await trx
    .insertInto("code_misses")
    .values({ user_id: userId, missed_at: now })
    .execute();
}

export async function removeCodeMissesBefore(
  db: Db,
  time: number,
): Promise<void> {
  await db.deleteFrom("code_misses").where("missed_at", "<", time).execute();
}
