import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement,
} from "kysely";
import { LRUCache } from "lru-cache";

/** Takes the write lock at the start, which stands in for PostgreSQL's row locks. */
class LockingDriver extends SqliteDriver {
  constructor(
    database: SqliteDatabase,
    private readonly isInTransaction: () => boolean,
  ) {
    super({ database });
  }

  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }

  /** On a full disk SQLite rolls back by itself. A second rollback would throw, and hide the cause. */
  override async rollbackTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    if (this.isInTransaction()) await super.rollbackTransaction(connection);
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
  // Overwrites what is deleted, so that a deleted account's name can't be read from the file.
  sqlite.pragma("secure_delete = ON");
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
    createDriver: () => new LockingDriver(database, () => sqlite.inTransaction),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
