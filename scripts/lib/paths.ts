import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "..", "..");
export const FRONTEND = join(ROOT, "frontend");
const DIST = join(ROOT, "dist");
export const SERVER_FILE = join(DIST, "server.js");
export const WEB_DIR = join(DIST, "web");
