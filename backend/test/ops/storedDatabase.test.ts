import { battlePageSchema, progressSchema } from "@workout-battle/core";
import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { bodyOf } from "../support/client";
import { createDatabase } from "../support/database";
import { scores, testServer } from "../support/server";
import { runSql } from "./support/sql";

const STORED = new URL("../fixtures/release-0.1.0.sql", import.meta.url);

async function openStored() {
  const env = await createDatabase();
  await runSql(env, await readFile(STORED, "utf8"));
  const server = await testServer(env);
  const signIn = (name: string) =>
    server.signIn("Unused", `the device key of ${name} in the stored database`);
  const [ann, bo] = [await signIn("Ann"), await signIn("Bo")];
  const { battles } = bodyOf(await ann.get("/battles"), battlePageSchema);
  const idOf = (name: string): string =>
    battles.find((battle) => battle.name === name)?.id ?? "";
  return { ann, bo, battles, idOf };
}

test("a database of release 0.1.0 keeps its accounts, results and progress", async () => {
  const { ann, bo, battles, idOf } = await openStored();
  expect(ann.user).toMatchObject({
    displayName: "Ann",
    unit: "kg",
    isPremium: true,
  });
  expect(bo.user).toMatchObject({
    displayName: "Bo",
    unit: "lb",
    isPremium: false,
  });
  expect(battles.map(({ name, state }) => `${name}: ${state}`)).toEqual([
    "Live race: live",
    "Evening lobby: lobby",
    "Cancelled lift: cancelled",
    "Finished volume: finished",
  ]);

  const result = await ann.read(idOf("Finished volume"));
  expect(scores(result)).toEqual([
    "Bo 612.3496995",
    "Ann 500",
    "Deleted user 200",
  ]);
  expect(result.battle).toMatchObject({ winnerId: bo.id, final: true });
  expect(result.sets).toMatchObject([{ weightKg: 100, reps: 5 }]);
  expect(
    bodyOf(await ann.get("/progress?exerciseId=bench_press"), progressSchema),
  ).toMatchObject({
    bestWeightKg: 120,
    battles: [{ volumeKg: 120 }, { volumeKg: 500 }],
  });
});

test("a race left live by release 0.1.0 can be finished", async () => {
  const { bo, idOf } = await openStored();
  const standings = await bo.log(idOf("Live race"), 60, 5);
  expect(scores(standings)).toEqual(["Bo 2", "Ann 0"]);
  expect(standings.battle).toMatchObject({
    state: "finished",
    winnerId: bo.id,
  });
});
