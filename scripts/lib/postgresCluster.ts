import { execFile, execFileSync, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { chown, writeFile } from "node:fs/promises";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { inTemporaryFolder } from "./files";
import { freePort } from "./freePort";

/** Debian keeps the server's programs off the PATH, in a folder per version. */
const DEBIAN_VERSIONS = "/usr/lib/postgresql";

function findPrograms(): string {
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => Number(b) - Number(a))
    : [];
  const folder = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, "bin")),
  ].find((candidate) => existsSync(join(candidate, "initdb")));
  if (folder) return folder;
  throw new Error(
    "PostgreSQL's initdb was not found. Install PostgreSQL (Debian: apt-get install postgresql), or put its bin folder on the PATH.",
  );
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner(): { uid: number; gid: number } | null {
  if (process.getuid?.() !== 0) return null;
  const idOf = (flag: string): number =>
    Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: idOf("-u"), gid: idOf("-g") };
}

/** Gives `use` the superuser URL of a new cluster, and removes the cluster afterwards. */
export async function withPostgres<Result>(
  use: (url: string) => Promise<Result>,
  settings: Record<string, string> = {},
): Promise<Result> {
  const programs = findPrograms();
  const owner = unprivilegedOwner();
  return inTemporaryFolder(async (folder) => {
    const password = randomBytes(16).toString("hex");
    const port = await freePort();
    const call = (program: string, args: string[]): Promise<unknown> =>
      promisify(execFile)(join(programs, program), ["-D", "data", ...args], {
        cwd: folder,
        ...owner,
      });
    await writeFile(join(folder, "password"), password);
    if (owner) await chown(folder, owner.uid, owner.gid);
    await call("initdb", [
      "--username=postgres",
      "--pwfile=password",
      "--auth=scram-sha-256",
      "--encoding=UTF8",
      "--no-locale",
      "--no-sync",
    ]);
    const options = Object.entries({
      listen_addresses: "127.0.0.1",
      port,
      unix_socket_directories: "",
      max_connections: 300,
      ...settings,
    }).map(([name, value]) => `-c ${name}=${value}`);
    await call("pg_ctl", ["start", "-w", "-l", "log", "-o", options.join(" ")]);

    // The cluster outlives Ctrl+C, so this process stays to stop it.
    const interrupt = new AbortController();
    const interrupted = Promise.race(
      ["SIGINT", "SIGTERM"].map(async (name): Promise<never> => {
        await once(process, name, { signal: interrupt.signal });
        throw new Error(`Stopped by ${name}.`);
      }),
    );
    try {
      const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
      return await Promise.race([use(url), interrupted]);
    } finally {
      await call("pg_ctl", ["stop", "-w", "-m", "immediate"]);
      interrupt.abort();
    }
  });
}

/** Gives `use` a URL that reaches the same database through PgBouncer in session mode. */
export function withPgBouncer<Result>(
  databaseUrl: string,
  use: (url: string) => Promise<Result>,
): Promise<Result> {
  const owner = unprivilegedOwner();
  const url = new URL(databaseUrl);
  return inTemporaryFolder(async (folder) => {
    const port = await freePort();
    const settings = [
      "[databases]",
      `* = host=${url.hostname} port=${url.port}`,
      "[pgbouncer]",
      "pool_mode = session",
      "default_pool_size = 30",
      "listen_addr = 127.0.0.1",
      `listen_port = ${port}`,
      "unix_socket_dir =",
      "auth_type = scram-sha-256",
      "auth_file = users",
    ];
    await writeFile(join(folder, "pgbouncer.ini"), settings.join("\n"));
    await writeFile(
      join(folder, "users"),
      `"${url.username}" "${url.password}"\n`,
    );
    if (owner) await chown(folder, owner.uid, owner.gid);

    const bouncer = spawn("pgbouncer", ["pgbouncer.ini"], {
      cwd: folder,
      env: { PATH: `${process.env.PATH}${delimiter}/usr/sbin` },
      ...owner,
    });
    try {
      await new Promise<void>((resolve, reject) => {
        let log = "";
        bouncer.stderr.on("data", (chunk: Buffer) => {
          log += chunk.toString();
          if (log.includes("process up")) resolve();
        });
        bouncer.on("exit", () =>
          reject(new Error(`PgBouncer stopped: ${log}`)),
        );
        bouncer.on("error", () =>
          reject(
            new Error(
              "PgBouncer was not found. Install it (Debian: apt-get install pgbouncer).",
            ),
          ),
        );
      });
      url.port = String(port);
      return await use(url.href);
    } finally {
      bouncer.kill("SIGKILL");
    }
  });
}
