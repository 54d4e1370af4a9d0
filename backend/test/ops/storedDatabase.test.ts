import { battlePageSchema, progressSchema } from "@workout-battle/core";
import { expect, test } from "vitest";
import { hashSecret } from "../../src/security/sessions";
import { bodyOf, Player } from "../support/client";
import { createDatabase } from "../support/database";
import { at, scores, testServer } from "../support/server";
import { storedRelease } from "./support/releases";
import { runSql } from "./support/sql";

const ANN = "c848aef8-89c5-4c6f-9fd1-4a6ad1f1c284";
const BO = "06f83786-f8b5-473e-ba9a-a2abaa08c7a7";

/** `more` is SQL that adds to the stored database before the server opens it. */
async function openStored(version = "0.1.0", more = "") {
  const env = await createDatabase();
  await runSql(env, (await storedRelease(version)) + more);
  const server = await testServer(env);
  const signIn = (name: string) =>
    server.signIn("Unused", `the device key of ${name} in the stored database`);
  const [ann, bo] = [await signIn("Ann"), await signIn("Bo")];
  const { battles } = bodyOf(await ann.get("/battles"), battlePageSchema);
  const idOf = (name: string): string =>
    battles.find((battle) => battle.name === name)?.id ?? "";
  return { server, signIn, ann, bo, battles, idOf };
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

test("the battles of release 0.1.0 gain their figures by exercise", async () => {
  // Ann's squats, 60x10, arrived a minute after the end.
  const { ann, idOf } = await openStored(
    "0.1.0",
    `update battles set exercise_ids = '["bench_press","squat"]' where name in ('Finished volume', 'Cancelled lift');
     insert into sets select 'squats', id, '${ANN}', 'squat', 60, 10, start_at, end_at + 60000, 2, 0
       from battles where name = 'Finished volume';
     update participants set tally = replace(tally, '"5000000000000","reps":5', '"11000000000000","reps":15');`,
  );
  const figures = async (name: string): Promise<unknown[]> =>
    (await ann.read(idOf(name))).leaderboard.map(
      ({ byExercise, setsAfterEnd }) => [byExercise, setsAfterEnd],
    );
  expect(await figures("Finished volume")).toEqual([
    [
      { bench_press: { score: 500, reps: 5 }, squat: { score: 600, reps: 10 } },
      1,
    ],
    [{ bench_press: { score: 612.3496995, reps: 6 } }, 0],
    // The deleted account's sets are gone, so its score can't be split.
    [{}, 0],
  ]);
  expect(await figures("Cancelled lift")).toEqual([
    [{ bench_press: { score: 120, reps: 1 } }, 0],
    [{}, 0],
  ]);
  expect(await figures("Live race")).toEqual([
    [{ bench_press: { score: 1, reps: 5 } }, 0],
    [{}, 0],
  ]);
});

test("with one exercise, even a deleted account's old score is that exercise's", async () => {
  const { ann, idOf } = await openStored();
  expect(
    (await ann.read(idOf("Finished volume"))).leaderboard.at(-1)?.byExercise,
  ).toEqual({
    bench_press: { score: 200, reps: 5 },
  });
});

test("names stored by release 0.1.0 become harmless, and the present name shows in old results", async () => {
  const { ann, bo, battles, idOf } = await openStored(
    "0.1.0",
    `update users set display_name = 'Annie\u202e' where id = '${ANN}';
     update users set display_name = '\u3164\u3164' where id = '${BO}';
     update battles set name = name || '\u202e';`,
  );
  expect([ann.user.displayName, bo.user.displayName]).toEqual([
    "Annie",
    "Lifter",
  ]);
  expect(battles[0]?.name).toBe("Live race");
  expect(scores(await ann.read(idOf("Finished volume")))).toEqual([
    "Lifter 612.3496995",
    "Annie 500",
    "Deleted user 200",
  ]);
});

test("a lobby of release 0.1.0 is listed by its start among new ones", async () => {
  const { ann } = await openStored();
  await ann.create({ name: "Sooner", startAt: at("19:00") });
  await ann.create({ name: "Later", startAt: at("21:00") });
  const { battles } = bodyOf(await ann.get("/battles"), battlePageSchema);
  expect(battles.slice(1, 4).map(({ name }) => name)).toEqual([
    "Sooner",
    "Evening lobby",
    "Later",
  ]);
});

test("a session of release 0.1.0 still works, and its waiting set outlives a sign-out and another device's report", async () => {
  const {
    server,
    bo: laptop,
    idOf,
  } = await openStored(
    "0.1.0",
    `update sessions set token_hash = '${hashSecret("old-token")}' where user_id = '${BO}';`,
  );
  const id = idOf("Live race");
  const phone = new Player(
    server.url,
    "old-token",
    laptop.user,
    laptop.deviceKey,
  );
  expect((await phone.post("/auth/sign-out")).status).toBe(204);
  server.setTime(at("18:26"));
  await laptop.act(id, "synced");
  const returned = await server.signIn("Bo", laptop.deviceKey);
  expect(
    scores(await returned.log(id, 60, 5, { loggedAt: at("17:50") })),
  ).toContain("Bo 2");
});

test("a database of release 0.2.0 keeps its accounts, results and corrections", async () => {
  const { ann, bo, battles, idOf } = await openStored("0.2.0");
  expect([ann.user.isPremium, bo.user.unit]).toEqual([true, "lb"]);
  expect(battles.map(({ name, state }) => `${name}: ${state}`)).toEqual([
    "Live race: live",
    "Evening lobby: lobby",
    "Provisional reps: finished",
    "Finished volume: finished",
  ]);
  const result = await ann.read(idOf("Finished volume"));
  expect(scores(result)).toEqual([
    "Bo 1224.699399",
    "Ann 1100",
    "Deleted user 200",
  ]);
  expect(result).toMatchObject({
    battle: { winnerId: bo.id, final: true },
    leaderboard: [
      { setsAfterEnd: 1 },
      {
        byExercise: {
          bench_press: { score: 500, reps: 5 },
          squat: { score: 600, reps: 10 },
        },
      },
      { byExercise: { bench_press: { score: 200, reps: 5 } } },
    ],
    sets: [
      {
        reps: 5,
        placedAt: at("16:05"),
        loggedAt: at("16:15"),
        replaces: expect.any(String),
      },
      { reps: 10, replaces: null },
    ],
  });
});

test("a result of release 0.2.0 still waits for the device that signed out", async () => {
  const { server, bo, idOf } = await openStored("0.2.0");
  const id = idOf("Provisional reps");
  expect((await bo.act(id, "synced")).battle).toMatchObject({
    repsOnly: true,
    final: false,
  });
  const phone = await server.signIn(
    "Bo",
    bo.deviceKey,
    "00000000-0000-4000-8000-000000000002",
  );
  await phone.log(id, 0, 10, { exerciseId: "pull_up", loggedAt: at("17:30") });
  expect((await phone.act(id, "synced")).battle).toMatchObject({
    final: true,
    winnerId: bo.id,
  });
});

test("someone who left a race under release 0.2.0 can come back and finish it", async () => {
  const { ann, signIn, idOf } = await openStored("0.2.0");
  const { id, code } = (await ann.read(idOf("Live race"))).battle;
  const cy = await signIn("Cy");
  expect(scores(await cy.join(code))).toEqual(["Cy 1", "Ann 0"]);
  expect(scores(await cy.log(id, 39, 5))).toContain("Cy 1");
  expect((await cy.log(id, 40, 5)).battle.winnerId).toBe(cy.id);
});
