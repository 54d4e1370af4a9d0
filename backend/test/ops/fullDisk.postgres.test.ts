import { expect, onTestFinished, test, vi } from "vitest";
import { newSet, refusalOf } from "../support/client";
import { at, liveDuel, testServer } from "../support/server";
import { createPostgresDatabase, runSql } from "./support/sql";

const TABLES = ["sessions", "battles", "sets", "disk_probe"];

test("while no write fits on PostgreSQL's disk, people can still read, even that a battle has ended", async () => {
  const log = vi.spyOn(console, "error").mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  const env = await createPostgresDatabase();
  const { server, ann, id } = await liveDuel({}, await testServer(env));
  await ann.log(id, 100, 5);
  await runSql(
    env,
    `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
     ${TABLES.map((table) => `create trigger no_room before insert or update on ${table} execute function no_room();`).join("")}`,
  );

  server.setTime(at("18:46"));
  const set = newSet(100, 5, { loggedAt: at("18:20") });
  expect(refusalOf(await ann.tryLog(id, set))).toMatchObject({
    status: 503,
    code: "disk_full",
  });
  expect((await server.nobody.get("/health")).status).toBe(503);
  expect((await ann.read(id)).battle).toMatchObject({
    state: "finished",
    winnerId: ann.id,
  });
  expect((await ann.get("/battles")).status).toBe(200);

  await runSql(env, "drop function no_room cascade");
  expect((await server.nobody.get("/health")).status).toBe(200);
  expect((await ann.tryLog(id, set)).status).toBe(201);
});
