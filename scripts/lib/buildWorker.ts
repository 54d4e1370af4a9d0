import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { build } from "esbuild";
import { filesAt } from "./files";
import { FRONTEND } from "./paths";

const PAGE_FILE = /^\/(index\.html|manifest\.json|favicon\.ico|icon-\d+\.png)$/;
const FONT = /\.ttf$/;
const SCRIPT = /^\/_expo\/.*\.js$/;
/** The page loads this script right after its first screen. */
const LIBRARY_SCREENS = /\/libraryScreens-\w+\.js$/;

/** Writes the service worker for the web build in `webDir`. */
export async function buildWorker(webDir: string): Promise<void> {
  const urls = (await filesAt(webDir)).map(
    (file) => `/${relative(webDir, file).replaceAll(sep, "/")}`,
  );
  const page = await readFile(join(webDir, "index.html"), "utf8");
  const isEssential = (url: string): boolean =>
    page.includes(`src="${url}"`) ||
    [PAGE_FILE, FONT, LIBRARY_SCREENS].some((kind) => kind.test(url));

  const essentials = await Promise.all(
    urls.filter(isEssential).map(async (url) => {
      const content = await readFile(join(webDir, url));
      const hash = createHash("sha256").update(content).digest("base64");
      return {
        url,
        // The others have a hash in their name, so the browser's own cache can supply them.
        revision: PAGE_FILE.test(url) ? hash : null,
        // Refuses a Wi-Fi's login page, and the page of a process that still runs the last release.
        integrity: `sha256-${hash}`,
      };
    }),
  );
  const extras = urls.filter((url) => SCRIPT.test(url) && !isEssential(url));

  await build({
    entryPoints: [join(FRONTEND, "worker", "serviceWorker.ts")],
    outfile: join(webDir, "sw.js"),
    bundle: true,
    minify: true,
    target: "es2020",
    define: {
      "process.env.NODE_ENV": '"production"',
      ESSENTIALS: JSON.stringify(essentials),
      EXTRAS: JSON.stringify(extras),
    },
    logLevel: "warning",
  });
}
