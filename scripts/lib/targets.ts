import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, rm, writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { buildServer } from "./buildServer";
import { buildWeb } from "./buildWeb";
import { filesAt } from "./files";
import { ROOT, SERVER_FILE, WEB_DIR } from "./paths";

export interface Target {
  notice: string;
  inputs: readonly string[];
  output: string;
  build(): Promise<void>;
}

const SHARED_INPUTS = ["package.json", "package-lock.json", "core/src"];

export const SERVER: Target = {
  notice: "Building the server.",
  inputs: [...SHARED_INPUTS, "backend/src", "scripts/lib/buildServer.ts"],
  output: SERVER_FILE,
  build: buildServer,
};

export const WEB: Target = {
  notice: "Building the web app. This takes a minute or two.",
  inputs: [
    ...SHARED_INPUTS,
    "frontend/src",
    "frontend/assets",
    "frontend/public",
    "frontend/worker",
    "frontend/index.ts",
    "frontend/app.json",
    "frontend/app.config.ts",
    "frontend/tsconfig.json",
    "frontend/babel.config.js",
    "frontend/metro.config.js",
    "scripts/lib/buildWeb.ts",
    "scripts/lib/buildWorker.ts",
    "scripts/lib/expo.ts",
  ],
  output: WEB_DIR,
  build: buildWeb,
};

/** By content, since a checkout or a copy changes file times. */
async function fingerprint(inputs: readonly string[]): Promise<string> {
  const hash = createHash("sha256");
  const paths = inputs.map((input) => join(ROOT, input)).filter(existsSync);
  for (const file of (await Promise.all(paths.map(filesAt))).flat()) {
    hash.update(relative(ROOT, file)).update(await readFile(file));
  }
  return hash.digest("hex");
}

export async function buildIfStale(target: Target): Promise<void> {
  const stampFile = `${target.output}.stamp`;
  const wanted = await fingerprint(target.inputs);
  const built = await readFile(stampFile, "utf8").catch(() => null);
  if (built === wanted && existsSync(target.output)) return;
  console.log(target.notice);
  await rm(stampFile, { force: true });
  await target.build();
  await writeFile(stampFile, wanted);
}
