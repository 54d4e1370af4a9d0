import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { beforeAll, onTestFinished } from "vitest";
import { buildServer } from "../../../../scripts/lib/buildServer";
import { ROOT } from "../../../../scripts/lib/paths";
import { launch, type Launched } from "./launch";

// Under node_modules, where it finds the SQLite driver.
const BUILD = join(
  ROOT,
  "node_modules",
  ".cache",
  `server-${randomUUID()}.mjs`,
);

// A build starts several times faster than the sources, and is what people run.
beforeAll(async () => {
  await buildServer(BUILD);
  return () => rm(BUILD);
});

/** Runs the real command in a process of its own, which is killed when the test ends. */
export function launchServer(env: Record<string, string>): Launched {
  const server = launch([BUILD], env);
  onTestFinished(server.kill);
  return server;
}
