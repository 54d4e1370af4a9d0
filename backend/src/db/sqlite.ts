import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement,
} from "kysely";
import { LRUCache } from "lru-cache";

/** Takes the write lock at the start, which stands in for PostgreSQL's row locks. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** Makes Kysely migrate in a transaction, so that a failed migration leaves nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file, { timeout: 2000 });
  sqlite.pragma("journal_mode = WAL");
  // WAL's default syncs only at checkpoints, and an acknowledged set must survive a power cut.
  sqlite.pragma("synchronous = FULL");
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const database = {
    prepare: (text: string) => statements.memo(text),
    close: () => void sqlite.close(),
  };
  return {
    createAdapter: () => new TransactionalAdapter(),
    createDriver: () => new LockingDriver({ database }),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
