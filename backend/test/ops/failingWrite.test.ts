import { expect, onTestFinished, test, vi } from "vitest";
import { newSet } from "../support/client";
import { createDatabase } from "../support/database";
import { at, liveDuel, scores, testServer } from "../support/server";
import { watch } from "../support/socket";
import { refuseRows } from "./support/sql";

async function twoBattles() {
  const log = vi.spyOn(console, "error").mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  const env = await createDatabase();
  const server = await testServer(env);
  return {
    env,
    server,
    first: await liveDuel({}, server),
    second: await liveDuel({}, server),
  };
}

test("a set that the database refuses fails alone, among 80 sent with it", async () => {
  const { env, first, second } = await twoBattles();
  await refuseRows(env, "insert on sets", "new.reps = 13");
  const answers = await Promise.all(
    Array.from({ length: 81 }, (_, index) => {
      const { ann, id } = index % 2 === 0 ? first : second;
      return ann.tryLog(id, newSet(10, index === 40 ? 13 : 1));
    }),
  );
  expect(answers.map(({ status }) => status)).toEqual(
    Array<number>(81).fill(201).with(40, 500),
  );
  for (const { ann, id } of [first, second]) {
    const detail = await ann.read(id);
    expect([scores(detail)[0], detail.sets.length]).toEqual(["Ann 400", 40]);
  }
});

test("a battle that can't be saved does not keep the sweep from ending another", async () => {
  const { env, server, first, second } = await twoBattles();
  await refuseRows(env, "update on battles", `new.id = '${first.id}'`);
  const { heard } = await watch(second.ann, second.id);
  server.setTime(at("18:45"));
  const { battle } = await heard(
    "state",
    (event) => event.battle.state !== "live",
  );
  expect(battle.state).toBe("finished");
});
