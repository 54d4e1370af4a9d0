// Plain JavaScript, because it runs before any dependency is there.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const WANTED = "package-lock.json";
/** npm writes this last, so an interrupted install leaves none. */
const INSTALLED = "node_modules/.package-lock.json";

/**
 * @param {string} lockFile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockFile) {
  return JSON.parse(readFileSync(lockFile, "utf8")).packages;
}

/** @returns {boolean} */
function matchesLockFile() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(WANTED)).every(
    ([path, { version, optional }]) =>
      !path.includes("node_modules/") ||
      (path in installed ? installed[path]?.version === version : optional),
  );
}

/** @param {"ci" | "install"} command */
function install(command) {
  console.log(
    "Installing dependencies. The first time takes a few minutes, most of it for SQLite if it has to be compiled.",
  );
  const { status } = spawnSync(
    `npm ${command} --include=dev --no-audit --no-fund --loglevel=error`,
    { stdio: "inherit", shell: true },
  );
  if (status !== 0) {
    console.error("The install failed; npm's reason is above.");
    process.exit(1);
  }
}

const { engines } = JSON.parse(readFileSync("package.json", "utf8"));
const oldestNode = engines.node.replace(">=", "");
if (
  process.versions.node.localeCompare(oldestNode, "en", { numeric: true }) < 0
) {
  console.error(
    `Workout Battle needs Node ${oldestNode} or newer; this is ${process.version}.`,
  );
  process.exit(1);
}

if (!existsSync(INSTALLED)) install("ci");
else if (!matchesLockFile()) install("install");
