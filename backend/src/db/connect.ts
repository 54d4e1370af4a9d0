import { Kysely, type SelectQueryBuilder, SqliteAdapter, sql } from "kysely";
import { mkdirSync } from "node:fs";
import { join, resolve } from "node:path";
import { messageOf, StartupError } from "../errors";
import { type Settings } from "../settings";
import { isLostRace } from "./failures";
import { migrate } from "./migrate";
import { postgresDialect } from "./postgres";
import { sqliteDialect } from "./sqlite";
import { type Db, type Tables } from "./tables";

const SQLITE_FILE = "workout-battle.db";
const IN_MEMORY = ":memory:";
const MAX_ATTEMPTS = 4;

export function postgresUrl({ DATABASE_URL }: Settings): string | undefined {
  return DATABASE_URL === IN_MEMORY ? undefined : DATABASE_URL;
}

function sqliteFile({ DATABASE_URL, DATA_DIR }: Settings): string {
  if (DATABASE_URL === IN_MEMORY) return IN_MEMORY;
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return join(DATA_DIR, SQLITE_FILE);
}

export async function openDatabase(settings: Settings): Promise<Db> {
  const url = postgresUrl(settings);
  let db: Db | undefined;
  try {
    const dialect = url
      ? postgresDialect(url)
      : sqliteDialect(sqliteFile(settings));
    db = new Kysely<Tables>({ dialect });
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof StartupError) throw error;
    const place = url
      ? "at DATABASE_URL"
      : `in DATA_DIR (${resolve(settings.DATA_DIR)})`;
    throw new StartupError(
      `Can't open the database ${place}: ${messageOf(error)}`,
    );
  }
}

export async function pingDatabase(db: Db): Promise<void> {
  await sql`select 1`.execute(db);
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
      if (attempt === MAX_ATTEMPTS || !isLostRace(error)) throw error;
    }
  }
}

/** Holds the selected rows until the commit. A SQLite transaction already holds them all. */
export function locking<Table extends keyof Tables, Row>(
  trx: Db,
  query: SelectQueryBuilder<Tables, Table, Row>,
): SelectQueryBuilder<Tables, Table, Row> {
  return trx.getExecutor().adapter instanceof SqliteAdapter
    ? query
    : query.forUpdate();
}
