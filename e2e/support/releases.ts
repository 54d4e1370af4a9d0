import { cp, readdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { buildWorker } from "../../scripts/lib/buildWorker";
import { WEB_DIR } from "./backend";

export const NEXT_RELEASE = "next";

const SCRIPTS = "/_expo/static/js/web";
const SCRIPT_HASH = /[0-9a-f]{8}(?=[0-9a-f]{24}\.js)/g;

/** The addresses of a web build's scripts. */
export async function scriptsOf(webDir = WEB_DIR): Promise<string[]> {
  return (await readdir(join(webDir, SCRIPTS)))
    .filter((name) => name.endsWith(".js"))
    .map((name) => `${SCRIPTS}/${name}`);
}

function renamed(text: string): string {
  return text.replace(SCRIPT_HASH, "00000000");
}

/**
 * Copies the web build as a later release would have it: every script has a new name, and the page
 * says so. `withLastPage` is an upgrade half done, where one process still serves the old page.
 */
export async function writeNextRelease(
  folder: string,
  { withLastPage = false } = {},
): Promise<void> {
  await cp(WEB_DIR, folder, {
    recursive: true,
    filter: (path) => !/\.(br|gz)$/.test(path),
  });
  for (const script of await scriptsOf(folder)) {
    const file = join(folder, script);
    await writeFile(file, renamed(await readFile(file, "utf8")));
    await rename(file, join(folder, renamed(script)));
  }
  const pageFile = join(folder, "index.html");
  const lastPage = await readFile(pageFile, "utf8");
  await writeFile(
    pageFile,
    renamed(lastPage).replace("<html", `<html data-release="${NEXT_RELEASE}"`),
  );
  await buildWorker(folder);
  if (withLastPage) await writeFile(pageFile, lastPage);
}
