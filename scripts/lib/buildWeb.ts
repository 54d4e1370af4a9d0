import { copyFile, readFile, rename, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { buildWorker } from "./buildWorker";
import { exportApp } from "./expo";
import { filesAt } from "./files";
import { FRONTEND, WEB_DIR } from "./paths";

const COMPRESSIBLE = /\.(html|js|css|json|svg|ico|ttf|wasm)$/;

/** The decoder must be the very release that barcode-detector was built against. */
function qrDecoderFile(): string {
  const detector = createRequire(join(FRONTEND, "package.json")).resolve(
    "barcode-detector",
  );
  return createRequire(detector).resolve("zxing-wasm/reader/zxing_reader.wasm");
}

async function compressBeside(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

/** Builds beside the last build, which stays whole until the new one is. */
export async function buildWeb(): Promise<void> {
  const staging = `${WEB_DIR}.next`;
  // This build talks to the server that serves it, whatever a phone build is set to.
  await exportApp("web", staging, {
    EXPO_PUBLIC_API_URL: undefined,
    EXPO_NO_DOTENV: "1",
  });
  await copyFile(qrDecoderFile(), join(staging, "zxing_reader.wasm"));
  await buildWorker(staging);
  const files = await filesAt(staging);
  await Promise.all(
    files.filter((file) => COMPRESSIBLE.test(file)).map(compressBeside),
  );
  await rm(WEB_DIR, { recursive: true, force: true });
  await rename(staging, WEB_DIR);
}
