import { readFile } from "node:fs/promises";

/** The statements that rebuild a database as that release left it. */
export function storedRelease(version: string): Promise<string> {
  return readFile(
    new URL(`../../fixtures/release-${version}.sql`, import.meta.url),
    "utf8",
  );
}
