import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, dirname, join } from "node:path";
import { FRONTEND, ROOT } from "./paths";

/** Runs a program on this terminal, and rejects unless it succeeds. */
export async function run(
  program: string,
  args: readonly string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: "inherit",
    ...options,
  });
  const [code, signal] = await once(child, "exit");
  if (code === 0 || options.signal?.aborted) return;
  const name = basename(program === process.execPath ? `${args[0]}` : program);
  throw new Error(`${name} ended with ${signal ?? `status ${code}`}.`);
}

/** Runs a package's command with this Node, so that no shell is involved. */
export function runTool(
  packageName: string,
  args: readonly string[],
  options?: SpawnOptions,
): Promise<void> {
  const manifest = createRequire(join(FRONTEND, "package.json")).resolve(
    `${packageName}/package.json`,
  );
  const { bin }: { bin: string | Record<string, string> } = JSON.parse(
    readFileSync(manifest, "utf8"),
  );
  const [entry = ""] = typeof bin === "string" ? [bin] : Object.values(bin);
  const file = join(dirname(manifest), entry);
  return run(process.execPath, [file, ...args], options);
}

/** Runs a script's body, and ends a failure with one line instead of a stack. */
export function runScript(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
