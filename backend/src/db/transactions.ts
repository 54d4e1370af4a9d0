import { type SelectQueryBuilder, SqliteAdapter, sql } from "kysely";
import { randomBytes } from "node:crypto";
import { isDiskFailure, isLostRace } from "./failures";
import { type Db, type Tables } from "./tables";

const MAX_ATTEMPTS = 4;
/** More than a set's commit needs, and random, so that it can't be compressed. */
const PROBE_BYTES = 64 * 1024;

/** Databases whose disk has refused a write, until a trial write gets through. */
const failingDisks = new WeakSet<Db>();

export function isSqlite(db: Db): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/** `action` runs again if it loses a race, so it must change nothing but the database. */
export async function inTransaction<Result>(
  db: Db,
  action: (trx: Db) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(action);
    } catch (error) {
      if (isDiskFailure(error)) failingDisks.add(db);
      if (attempt === MAX_ATTEMPTS || !isLostRace(error)) throw error;
    }
  }
}

/** Throws if the database can't be reached, or its disk has refused a write and still does. */
export async function checkDatabase(db: Db): Promise<void> {
  await sql`select 1`.execute(db);
  if (!failingDisks.has(db)) return;
  const filler = randomBytes(PROBE_BYTES).toString("base64");
  await db.insertInto("disk_probe").values({ filler }).execute();
  await db.deleteFrom("disk_probe").execute();
  failingDisks.delete(db);
}

/** `wait` queues behind whoever holds a row; `skip` leaves that row out of the result. */
export type LockMode = "wait" | "skip";

/** Holds the selected rows until the commit. A SQLite transaction already holds them all. */
export function locking<Table extends keyof Tables, Row>(
  trx: Db,
  query: SelectQueryBuilder<Tables, Table, Row>,
  mode: LockMode = "wait",
): SelectQueryBuilder<Tables, Table, Row> {
  if (isSqlite(trx)) return query;
  return mode === "skip" ? query.forUpdate().skipLocked() : query.forUpdate();
}

/** For the rest of this PostgreSQL transaction, a longer wait for a lock fails. */
export async function limitLockWaits(trx: Db, ms: number): Promise<void> {
  await sql`set local lock_timeout = ${sql.lit(ms)}`.execute(trx);
}
