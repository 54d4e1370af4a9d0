import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { newSet, refusalOf } from "../support/client";
import {
  at,
  liveDuel,
  scores,
  statusesOf,
  testServer,
} from "../support/server";
import { watch } from "../support/socket";
import { createPostgresDatabase } from "./support/sql";

/** Some battles whose rows another program holds, and one that is free. */
async function withHeldBattles(count: number) {
  const env = await createPostgresDatabase();
  const server = await testServer(env);
  const free = await liveDuel({}, server);
  const held = [];
  while (held.length < count) {
    server.setTime(at("17:50"));
    held.push(await liveDuel({}, server));
  }

  const holder = new pg.Client(env.DATABASE_URL);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query("begin");
  await holder.query("select from battles where id <> $1 for update", [
    free.id,
  ]);
  return { server, free, held, release: () => holder.query("rollback") };
}

test("while more battles are locked than the server has connections, another carries on, and their writes follow", async () => {
  const { free, held, release } = await withHeldBattles(12);
  let answered = 0;
  const waiting = held
    .flatMap(({ ann, bo, id }) => [
      ann.tryLog(id, newSet(100, 5)),
      bo.tryLog(id, newSet(50, 5)),
      bo.tryLog(id, newSet(1, 1, { deletedAt: at("18:00") })),
    ])
    .map((request) => request.finally(() => answered++));

  const { set } = await free.ann.log(free.id, 100, 50);
  await free.ann.log(free.id, 100, 5, { replaces: set.id });
  expect(scores(await free.bo.read(free.id))).toEqual(["Ann 500", "Bo 0"]);
  expect(answered).toBe(0);

  await release();
  expect(new Set(await statusesOf(waiting))).toEqual(new Set([201]));
  for (const { ann, id } of held)
    expect(scores(await ann.read(id))).toEqual(["Ann 500", "Bo 250"]);
});

test("a locked battle can be read and watched, and its writes give up with 503", async () => {
  const { held } = await withHeldBattles(1);
  for (const { ann, id } of held) {
    expect(scores(await ann.read(id))).toEqual(["Ann 0", "Bo 0"]);
    await (await watch(ann, id)).heard("leaderboard");
    const answers = await Promise.all([
      ann.tryLog(id, newSet(100, 5)),
      ann.post(`/battles/${id}/cancel`),
    ]);
    expect(answers.map(refusalOf)).toMatchObject(
      Array(2).fill({ status: 503, code: "battle_busy" }),
    );
  }
});

test("the sweep ends the other battles at once, and a locked one when it is free", async () => {
  const { server, free, held, release } = await withHeldBattles(1);
  const sockets = await Promise.all(
    [free, ...held].map(({ ann, id }) => watch(ann, id)),
  );
  server.setTime(at("18:45"));
  for (const { heard } of sockets) {
    await heard("state", ({ battle }) => battle.state === "finished");
    await release();
  }
});
