import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { tsImport } from "tsx/esm/api";
import type * as Server from "../../backend/src/server";

export type Settings = Record<string, string>;

export interface Backend {
  url: string;
  now(): number;
  /** Moves the server's clock, which keeps ticking. */
  advance(ms: number): void;
  /** Stops the server and starts it again on the same port and database, with another web build if one is given. */
  restart(webDir?: string): Promise<void>;
  close(): Promise<void>;
}

export const WEB_DIR = resolve(
  process.env.WEB_DIR ?? join(import.meta.dirname, "../../dist/web"),
);

// Playwright's own loader refuses the JSON import of the exercise library.
let serverModule: Promise<typeof Server> | undefined;

/** The real server in this process, on a free port and a database file of its own. */
export async function startBackend(settings: Settings): Promise<Backend> {
  if (!existsSync(join(WEB_DIR, "index.html"))) {
    throw new Error(`No web build in ${WEB_DIR}. Run "npm run build" first.`);
  }
  serverModule ??= tsImport("../../backend/src/server.ts", import.meta.url);
  const { startServer } = await serverModule;
  const dataDir = await mkdtemp(join(tmpdir(), "workout-battle-"));
  let offset = 0;
  const now = (): number => Date.now() + offset;
  const start = (
    port: string,
    webDir = WEB_DIR,
  ): ReturnType<typeof startServer> =>
    startServer(
      { DATA_DIR: dataDir, PORT: port, ...settings },
      { now, webDir },
    );

  let server = await start("0");
  return {
    url: server.url,
    now,
    advance(ms) {
      offset += ms;
    },
    async restart(webDir) {
      await server.close();
      server = await start(new URL(server.url).port, webDir);
    },
    async close() {
      await server.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
