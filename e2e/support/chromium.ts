import type { LaunchOptions } from "@playwright/test";
import { findProgram } from "./programs";

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ||
    findProgram(
      ["chromium", "chromium-browser", "google-chrome"],
      "Install it (on Debian: apt-get install chromium) or set CHROMIUM_PATH to its executable.",
    )
  );
}

/** No outside name resolves, so a stray request is reported without being sent. */
export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
    ],
  };
}
