import Sqlite from "better-sqlite3";
import { join } from "node:path";
import pg from "pg";
import { createDatabase } from "../../support/database";

export function openSqlite(dataDir: string): Sqlite.Database {
  return new Sqlite(join(dataDir, "workout-battle.db"));
}

export async function createPostgresDatabase(): Promise<{
  DATABASE_URL: string;
}> {
  const { DATABASE_URL } = await createDatabase();
  if (!DATABASE_URL)
    throw new Error("Run this test with npm run test:postgres.");
  return { DATABASE_URL };
}

/** Gives the number of rows that the statement found or changed. */
export async function queryPostgres(
  url: string,
  statement: string,
): Promise<number | null> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rowCount;
  } finally {
    await client.end();
  }
}

/** Runs statements behind the server's back, on either database. */
export async function runSql(
  { DATABASE_URL, DATA_DIR }: Record<string, string>,
  statements: string,
): Promise<void> {
  if (DATABASE_URL) await queryPostgres(DATABASE_URL, statements);
  else if (DATA_DIR) openSqlite(DATA_DIR).exec(statements).close();
  else throw new Error("These settings name no database.");
}
