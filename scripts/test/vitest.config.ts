import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    dir: import.meta.dirname,
    include: ["*.test.ts"],
    // An install from git builds the app, and may compile SQLite twice.
    testTimeout: 30 * 60_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
