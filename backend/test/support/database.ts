import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { onTestFinished } from "vitest";

/** A superuser URL of a throw-away cluster. When set, the suite runs on PostgreSQL. */
export const CLUSTER_URL = process.env.TEST_DATABASE_URL || undefined;

async function administer(cluster: string, statement: string): Promise<void> {
  const client = new pg.Client(cluster);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A folder that is removed when the test ends. */
export async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "workout-battle-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an empty database that outlives a server, and is removed when the test ends. */
export async function createDatabase(): Promise<Record<string, string>> {
  const cluster = CLUSTER_URL;
  if (!cluster) return { DATA_DIR: await temporaryFolder() };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(cluster, `create database ${name}`);
  onTestFinished(() =>
    administer(cluster, `drop database ${name} with (force)`),
  );
  const url = new URL(cluster);
  url.pathname = name;
  return { DATABASE_URL: url.href };
}
