#!/usr/bin/env node
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { fileURLToPath } from "node:url";
import { version } from "../../package.json";
import { logFailure, StartupError } from "./errors";
import { LOOPBACK_FOR, startServer } from "./server";

const STOP_DEADLINE_MS = 15_000;

const HELP = `Usage: workout-battle [--help | --version]

Serves the Workout Battle API and web app on one port.
Settings are environment variables:

  PORT               Port to listen on; 0 picks a free one (8080)
  HOST               Address to listen on; 0.0.0.0 lets in friends on your network (127.0.0.1)
  DATA_DIR           Folder of the SQLite file (./data)
  DATABASE_URL       A postgres:// URL to use instead, or :memory: to keep nothing
  PUBLIC_URL         Start of invite links (the address that the app uses)
  GOOGLE_CLIENT_IDS  The OAuth client id for every platform (unset: local sign-in)
  GOOGLE_ISSUER      An OpenID provider to use instead of Google
  BILLING            local, or off to refuse purchases (local)
  TRUST_PROXY        Comma-separated proxies whose forwarded address is believed
  RATE_LIMITS        on or off (on)`;

function networkUrls(port: string): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `http://${address}:${port || 80}`);
}

function fail(error: unknown): void {
  if (error instanceof StartupError) console.error(error.message);
  else logFailure("The server", error);
  process.exitCode = 1;
}

async function serve(): Promise<void> {
  const webDir = fileURLToPath(new URL("web", import.meta.url));
  const server = await startServer(process.env, {
    webDir: existsSync(webDir) ? webDir : undefined,
  });
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      // A stalled database connection must not keep the process alive.
      setTimeout(() => process.exit(1), STOP_DEADLINE_MS).unref();
      server.close().catch(fail);
    });
  }
  console.log(`Workout Battle is running at ${server.url}`);
  if (!LOOPBACK_FOR[process.env.HOST?.trim() ?? ""]) return;
  for (const url of networkUrls(new URL(server.url).port)) {
    console.log(`Friends on the same network open ${url}`);
  }
}

async function run([argument]: string[]): Promise<void> {
  if (argument === undefined) return serve();
  if (argument === "--help" || argument === "-h") return console.log(HELP);
  if (argument === "--version" || argument === "-v")
    return console.log(version);
  throw new StartupError(
    `Unknown option ${argument}. Try workout-battle --help.`,
  );
}

run(process.argv.slice(2)).catch(fail);
