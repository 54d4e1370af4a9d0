import { type Dialect, Kysely, sql } from "kysely";
import { mkdirSync } from "node:fs";
import { join, resolve } from "node:path";
import { logFailure, messageOf, StartupError } from "../errors";
import { type Settings } from "../settings";
import { migrate } from "./migrate";
import { postgresDialect } from "./postgres";
import { sqliteDialect } from "./sqlite";
import { type Db, type Tables } from "./tables";
import { isSqlite } from "./transactions";

const SQLITE_FILE = "workout-battle.db";
const IN_MEMORY = ":memory:";

export function postgresUrl({ DATABASE_URL }: Settings): string | undefined {
  return DATABASE_URL === IN_MEMORY ? undefined : DATABASE_URL;
}

function sqliteFile({ DATABASE_URL, DATA_DIR }: Settings): string {
  if (DATABASE_URL === IN_MEMORY) return IN_MEMORY;
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return join(DATA_DIR, SQLITE_FILE);
}

function connect(dialect: Dialect): Db {
  return new Kysely<Tables>({ dialect });
}

async function openPostgres(url: string): Promise<Db> {
  // Migrating a large database, or waiting while another process does, outlasts a request's time limits.
  const patient = connect(postgresDialect(url, { timeLimits: false }));
  await migrate(patient).finally(() => patient.destroy());
  return connect(postgresDialect(url, { timeLimits: true }));
}

async function openSqlite(file: string): Promise<Db> {
  const db = connect(sqliteDialect(file));
  try {
    // Release 0.1.0 left deleted names in the file's free space. Rewriting the file drops them.
    if (await migrate(db)) {
      await sql`vacuum`
        .execute(db)
        .catch((error: unknown) =>
          logFailure("Compacting the database", error),
        );
      await eraseDeletedRows(db);
    }
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function openDatabase(settings: Settings): Promise<Db> {
  const url = postgresUrl(settings);
  try {
    return await (url ? openPostgres(url) : openSqlite(sqliteFile(settings)));
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const place = url
      ? "at DATABASE_URL"
      : `in DATA_DIR (${resolve(settings.DATA_DIR)})`;
    throw new StartupError(
      `Can't open the database ${place}: ${messageOf(error)}`,
    );
  }
}

/** SQLite overwrites a deleted row, but keeps older copies of its page in the log until that is emptied. */
export async function eraseDeletedRows(db: Db): Promise<void> {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
