import { expect, test } from "vitest";
import { newSet, refusalOf } from "../support/client";
import { temporaryFolder } from "../support/database";
import { liveDuel, scores, testServer } from "../support/server";
import { openSqlite } from "./support/sql";

test("while another program holds the SQLite file, a set gets 503, and is taken afterwards", async () => {
  const DATA_DIR = await temporaryFolder();
  const { ann, id } = await liveDuel({}, await testServer({ DATA_DIR }));
  const set = newSet(100, 5);

  const other = openSqlite(DATA_DIR).exec("begin immediate");
  expect(refusalOf(await ann.tryLog(id, set)).status).toBe(503);
  other.close();

  expect((await ann.tryLog(id, set)).status).toBe(201);
  expect(scores(await ann.read(id))).toEqual(["Ann 500", "Bo 0"]);
});
