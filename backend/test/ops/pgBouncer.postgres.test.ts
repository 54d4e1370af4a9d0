import { expect, test } from "vitest";
import { withPgBouncer } from "../../../scripts/lib/postgresCluster";
import { liveDuel, scores, testServer } from "../support/server";
import { watch } from "../support/socket";
import { createPostgresDatabase, queryPostgres } from "./support/sql";

test("two servers work through PgBouncer in session mode, and listen for each other", async () => {
  const direct = (await createPostgresDatabase()).DATABASE_URL;
  await withPgBouncer(direct, async (DATABASE_URL) => {
    const [east, west] = await Promise.all([
      testServer({ DATABASE_URL }),
      testServer({ DATABASE_URL }),
    ]);
    const { ann, bo, id } = await liveDuel({}, east);
    bo.url = west.url;
    const { heard } = await watch(bo, id);
    const { version } = await ann.log(id, 100, 5);
    expect(
      scores(await heard("leaderboard", (event) => event.version === version)),
    ).toEqual(["Ann 500", "Bo 0"]);
    const listeners = `select from pg_stat_activity
      where datname = current_database() and query ~ '^(listen|select pg_notify)'`;
    expect(await queryPostgres(direct, listeners)).toBe(2);
    await Promise.all([east.close(), west.close()]);
  });
});
