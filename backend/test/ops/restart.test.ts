import { expect, test } from "vitest";
import { createDatabase } from "../support/database";
import { at, liveDuel, lobbyDuel, scores, testServer } from "../support/server";
import { watch } from "../support/socket";
import { launchServer } from "./support/serverProcess";
import { runSql } from "./support/sql";

test("a live battle carries on after a restart, with its sessions, sets and version", async () => {
  const env = await createDatabase();
  const { server, ann, bo, id } = await liveDuel({}, await testServer(env));
  await ann.log(id, 100, 5);
  await ann.remove((await ann.log(id, 375, 5)).set.id);
  const before = await ann.read(id);
  await server.close();

  const restarted = await testServer(env);
  restarted.setTime(at("18:10"));
  ann.url = bo.url = restarted.url;
  expect(await ann.read(id)).toEqual({ ...before, now: at("18:10") });

  const { heard } = await watch(ann, id);
  await bo.log(id, 60, 10);
  const event = await heard(
    "leaderboard",
    ({ version }) => version > before.version,
  );
  expect(scores(event)).toEqual(["Bo 600", "Ann 500"]);
  restarted.setTime(at("18:45"));
  const { battle } = await heard(
    "state",
    (state) => state.battle.state === "finished",
  );
  expect(battle.winnerId).toBe(bo.id);
});

test("a battle that came and went while the server was down is finished at its own end", async () => {
  const env = await createDatabase();
  const { server, ann, id } = await lobbyDuel(
    { startAt: at("18:00") },
    await testServer(env),
  );
  await server.close();

  const restarted = await testServer(env);
  restarted.setTime(at("22:00"));
  ann.url = restarted.url;
  expect((await ann.read(id)).battle).toMatchObject({
    state: "finished",
    startAt: at("18:00"),
    endAt: at("18:45"),
  });
});

test("a database from a newer release is refused in one line and left as it was", async () => {
  const env = await createDatabase();
  const { server, ann, id } = await liveDuel({}, await testServer(env));
  await ann.log(id, 100, 5);
  await server.close();
  await runSql(
    env,
    "insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')",
  );

  const refusing = launchServer(env);
  await expect(refusing.listening).rejects.toThrow(
    /^This database is from a newer release.*\n$/,
  );
  expect(await refusing.exited).toBe(1);

  await runSql(env, "delete from kysely_migration where name = '999-later'");
  ann.url = (await testServer(env)).url;
  expect(scores(await ann.read(id))).toEqual(["Ann 500", "Bo 0"]);
});
