import { build } from "esbuild";
import { ROOT, SERVER_FILE } from "./paths";

// Bundled CommonJS packages still call `require` for Node's own modules.
const REQUIRE_SHIM = `import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`;

/** One file that holds every dependency but the native SQLite driver. */
export async function buildServer(outfile = SERVER_FILE): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ["backend/src/main.ts"],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: ["better-sqlite3"],
    banner: { js: REQUIRE_SHIM },
    logLevel: "warning",
  });
}
