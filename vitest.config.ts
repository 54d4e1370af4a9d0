import { join } from "node:path";
import { defineConfig } from "vitest/config";

const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);
const BACKEND = "backend/test/**/*.test.ts";

// Figures and times follow the locale, which the workers inherit.
process.env.LC_ALL = "en_US.UTF-8";

export default defineConfig({
  resolve: { alias: { "@": join(import.meta.dirname, "frontend/src") } },
  test: {
    include: ON_POSTGRES
      ? [BACKEND]
      : [
          "core/test/**/*.test.ts",
          BACKEND,
          "frontend/test/{sync,format}/**/*.test.ts",
          "scripts/test/lib/*.test.ts",
        ],
    exclude: ON_POSTGRES ? [] : ["**/*.postgres.test.ts"],
    // Generous, so that a busy machine slows a test down without failing it.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
