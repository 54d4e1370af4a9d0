import { type Dialect, PostgresDialect, type PostgresPoolClient } from "kysely";
import pg from "pg";
import { messageOf } from "../errors";
import { ConnectionLost } from "./failures";

/** Connection failures, exhausted resources, shutdowns, a standby and a timed-out transaction. */
const OUTAGE_CODES = /^(08|53|57|58|25006|25P03)/;

// A frozen process must not hold its battles' locks for ever. This is a statement
// because PgBouncer refuses it as a start-up parameter.
const LIMIT_IDLE_TRANSACTIONS =
  "set idle_in_transaction_session_timeout = 10000";

export function connectionOptions(url: string): pg.ClientConfig {
  const types = new pg.TypeOverrides();
  // Every bigint here is a time or a count, well under 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return {
    connectionString: url,
    application_name: "workout-battle",
    types,
    keepAlive: true,
    connectionTimeoutMillis: 5000,
    query_timeout: 5000,
  };
}

function isAboutTheQuery(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && !OUTAGE_CODES.test(error.code ?? "")
  );
}

/** A connection that fails is thrown away, since it may still be inside a transaction. */
async function borrow(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new ConnectionLost(messageOf(error), { cause: error });
  });
  let lost: ConnectionLost | undefined;

  async function query(
    text: string,
    values: unknown[],
  ): Promise<pg.QueryResult> {
    if (lost) throw lost;
    try {
      return await client.query(text, values);
    } catch (error) {
      if (isAboutTheQuery(error)) throw error;
      lost = new ConnectionLost(messageOf(error), { cause: error });
      throw lost;
    }
  }

  return {
    // Kysely's other overload is for cursors, which nothing here uses.
    query: query as unknown as PostgresPoolClient["query"],
    release: () => client.release(lost),
  };
}

export function postgresDialect(
  url: string,
  { timeLimits }: { timeLimits: boolean },
): Dialect {
  const pool = new pg.Pool({
    ...connectionOptions(url),
    ...(timeLimits
      ? { onConnect: (client) => client.query(LIMIT_IDLE_TRANSACTIONS) }
      : { query_timeout: 0 }),
  });
  // An error event with no listener would end the process. The next query reports the broken connection.
  const leaveToNextQuery = (): void => undefined;
  pool.on("error", leaveToNextQuery);
  pool.on("connect", (client) => client.on("error", leaveToNextQuery));
  return new PostgresDialect({
    pool: { connect: () => borrow(pool), end: () => pool.end() },
  });
}
