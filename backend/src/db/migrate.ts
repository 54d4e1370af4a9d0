import { type Migration, Migrator } from "kysely";
import { messageOf, StartupError } from "../errors";
import { firstRelease } from "./migrations/001-first-release";
import { secondRelease } from "./migrations/002-second-release";
import { type Db } from "./tables";

/** Append only: a released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  "001-first-release": firstRelease,
  "002-second-release": secondRelease,
};

/** Kysely's words for a database that has run a migration which this list lacks. */
const UNKNOWN_MIGRATION = /previously executed migration .* is missing/;

/**
 * Runs in one transaction and under a lock, so processes that start together
 * migrate once. True if it upgraded an earlier release's database.
 */
export async function migrate(db: Db): Promise<boolean> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error, results = [] } = await new Migrator({
    db,
    provider,
  }).migrateToLatest();
  if (error === undefined)
    return (
      results.length > 0 && results.length < Object.keys(MIGRATIONS).length
    );
  if (!UNKNOWN_MIGRATION.test(messageOf(error))) throw error;
  throw new StartupError(
    "This database is from a newer release of Workout Battle. Upgrade the server, or restore a backup.",
  );
}
