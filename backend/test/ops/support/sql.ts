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

/** Makes the database fail a write, such as "insert on sets", whose row `new` meets the condition. */
export function refuseRows(
  env: Record<string, string>,
  write: string,
  condition: string,
): Promise<void> {
  const trigger = `create trigger refuse before ${write} for each row when (${condition})`;
  return runSql(
    env,
    env.DATABASE_URL
      ? `create function refuse() returns trigger language plpgsql as 'begin raise exception ''refused''; end';
         ${trigger} execute function refuse()`
      : `${trigger} begin select raise(abort, 'refused'); end`,
  );
}

export async function countRows(
  { DATABASE_URL, DATA_DIR = "" }: Record<string, string>,
  table: string,
): Promise<number | null> {
  const query = `select 1 from ${table}`;
  if (DATABASE_URL) return queryPostgres(DATABASE_URL, query);
  const sqlite = openSqlite(DATA_DIR);
  const { length } = sqlite.prepare(query).all();
  sqlite.close();
  return length;
}
