import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** The first of `names` that is on `PATH`. `remedy` says what to install if none is. */
export function findProgram(names: readonly string[], remedy: string): string {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const found = names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
  if (found) return found;
  throw new Error(`${names[0]} is needed. ${remedy}`);
}
