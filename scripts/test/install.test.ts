import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { type ExpectStatic, test } from "vitest";
import manifest from "../../package.json";
import { inTemporaryFolder } from "../lib/files";
import { ROOT } from "../lib/paths";

const DEVELOPMENT_ONLY =
  /expo|react|metro|jest|vitest|playwright|eslint|typescript|esbuild/;

/** A user's shell: nothing of the checkout on the PATH, and none of the test runner's settings. */
const USER_ENV: NodeJS.ProcessEnv = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(NODE_ENV|NODE_PATH|DATA_DIR|DATABASE_URL|INIT_CWD|npm_config_local_prefix)$/.test(
          name,
        ),
    ),
  ),
  // Where SQLite has to be compiled, optimising it takes most of the time.
  CFLAGS: "-O0",
  CXXFLAGS: "-O0",
  PATH: process.env.PATH?.split(":")
    .filter((folder) => !folder.startsWith(ROOT))
    .join(":"),
};

async function output(
  cwd: string,
  program: string,
  ...args: string[]
): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd,
    env: USER_ENV,
    maxBuffer: Infinity,
  });
  return stdout.trim();
}

async function pack(folder: string): Promise<string> {
  await output(ROOT, "npm", "pack", "--pack-destination", folder);
  return `./${manifest.name}-${manifest.version}.tgz`;
}

async function expectWebApp(
  expect: ExpectStatic,
  url: string,
  webDir: string,
): Promise<void> {
  const page = await fetch(`${url}/join/K7M2QX`);
  expect(page.headers.get("cache-control")).toMatch(/no-cache|max-age=0/);
  const [, script] = /<script[^>]+src="([^"]+)"/.exec(await page.text()) ?? [];
  for (const encoding of ["br", "gzip"]) {
    const answer = await fetch(`${url}${script}`, {
      headers: { "accept-encoding": encoding },
    });
    expect(answer.headers.get("content-encoding")).toBe(encoding);
    expect(answer.headers.get("cache-control")).toContain("immutable");
    expect(await answer.text()).toBe(
      await readFile(`${webDir}${script}`, "utf8"),
    );
  }
  const decoder = await fetch(`${url}/zxing_reader.wasm`);
  expect(WebAssembly.validate(await decoder.arrayBuffer())).toBe(true);
}

async function expectServer(
  expect: ExpectStatic,
  command: string,
  folder: string,
): Promise<void> {
  const server = spawn(command, {
    cwd: folder,
    env: { ...USER_ENV, PORT: "0", HOST: "127.0.0.1" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(server, "exit");
  try {
    let printed = "";
    server.stdout.on("data", (chunk: Buffer) => (printed += chunk));
    await expect.poll(() => printed).toMatch(/http:\S+\n/);
    const [url = ""] = /http:\S+/.exec(printed) ?? [];
    const signIn = await fetch(`${url}/auth/local`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ deviceKey: "k".repeat(32), displayName: "Ann" }),
    });
    expect(await signIn.json()).toMatchObject({ user: { displayName: "Ann" } });
    expect(await readdir(join(folder, "data"))).toContain("workout-battle.db");
    await expectWebApp(
      expect,
      url,
      join(folder, "node_modules/workout-battle/dist/web"),
    );
  } finally {
    server.kill("SIGTERM");
  }
  expect(await exit).toEqual([0, null]);
}

test.concurrent.for([
  { source: "npm pack", locate: pack },
  { source: "a git URL", locate: async () => `git+${pathToFileURL(ROOT)}` },
])(
  "installed from $source, the command serves the API and the web app",
  ({ locate }, { expect }) =>
    inTemporaryFolder(async (folder) => {
      await writeFile(join(folder, "package.json"), "{}");
      await output(
        folder,
        "npm",
        "install",
        "--no-audit",
        await locate(folder),
      );

      const { packages } = JSON.parse(
        await readFile(join(folder, "package-lock.json"), "utf8"),
      );
      expect(packages).toHaveProperty(["node_modules/better-sqlite3"]);
      expect(
        Object.keys(packages).filter((name) => DEVELOPMENT_ONLY.test(name)),
      ).toEqual([]);

      const command = join(folder, "node_modules", ".bin", "workout-battle");
      expect(await output(folder, command, "--version")).toBe(manifest.version);
      expect(await output(folder, command, "--help")).toContain("DATABASE_URL");
      await expectServer(expect, command, folder);
    }),
);
