import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test, vi } from "vitest";
import { type Answer, newSet, refusalOf } from "../support/client";
import { temporaryFolder } from "../support/database";
import { liveDuel, scores, testServer } from "../support/server";

test("on a full disk writes get 503, the log and the health check say why, and reads go on", async () => {
  const log = vi.spyOn(console, "error").mockImplementation(() => undefined);
  // SQLite fails at its page limit as it does on a full disk. The limit belongs to the server's own connection.
  const pragma = vi.spyOn(Sqlite.prototype as Sqlite.Database, "pragma");
  onTestFinished(() => void vi.restoreAllMocks());
  const { server, ann, id } = await liveDuel(
    {},
    await testServer({ DATA_DIR: await temporaryFolder() }),
  );
  const connection = pragma.mock.contexts[0] as Sqlite.Database;
  connection.pragma("max_page_count = 1");

  let saved = -1;
  let answer: Answer;
  do {
    saved++;
    answer = await ann.tryLog(id, newSet(1, 1));
  } while (answer.status === 201);
  expect(refusalOf(answer)).toMatchObject({ status: 503, code: "disk_full" });
  expect(log.mock.calls).toEqual([
    [expect.stringMatching(/can't write to its disk.*disk is full/)],
  ]);
  expect(refusalOf(await server.nobody.get("/health")).code).toBe("disk_full");
  const detail = await ann.read(id);
  expect([scores(detail)[0], detail.sets.length]).toEqual([
    `Ann ${saved}`,
    saved,
  ]);

  connection.pragma("max_page_count = 100000");
  expect((await server.nobody.get("/health")).status).toBe(200);
  expect(scores(await ann.log(id, 1, 1))[0]).toBe(`Ann ${saved + 1}`);
});
