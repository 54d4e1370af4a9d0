import { runScript, runTool } from "./lib/commands";
import { withPostgres } from "./lib/postgresCluster";

runScript(async () => {
  console.log("Starting a throw-away PostgreSQL cluster.");
  await withPostgres(
    (url) =>
      runTool("vitest", ["run", ...process.argv.slice(2)], {
        env: { ...process.env, TEST_DATABASE_URL: url },
      }),
    // The tests kill our server, never the machine, and each creates a database.
    { fsync: "off" },
  );
});
