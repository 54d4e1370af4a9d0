import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The browser to drive: `CHROMIUM_PATH`, or else the first one on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : NAMES.flatMap((name) =>
        PATH.split(delimiter).map((folder) => join(folder, name)),
      );
  const found = candidates.find((path) => existsSync(path));
  if (found) return found;
  throw new Error(
    "Chromium is needed. Install it (on Debian: apt-get install chromium) or set CHROMIUM_PATH to its executable.",
  );
}
