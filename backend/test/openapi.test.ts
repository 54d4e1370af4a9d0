import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { describeApi, OPENAPI_FILE } from "../scripts/describeApi";

test("docs/openapi.json describes the routes as they are", async () => {
  const published: unknown = JSON.parse(await readFile(OPENAPI_FILE, "utf8"));
  expect(published, "Run: npm run openapi -w backend").toEqual(
    await describeApi(),
  );
});
