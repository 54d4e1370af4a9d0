import { runScript, runTool } from "./lib/commands";
import { FRONTEND } from "./lib/paths";

const TYPESCRIPT_PROJECTS = [
  "core",
  "backend",
  "frontend",
  "frontend/test/screens",
  "frontend/worker",
  ".",
];

async function checkTypes(): Promise<void> {
  for (const project of TYPESCRIPT_PROJECTS) {
    await runTool("typescript", ["--project", project]);
  }
}

const CHECKS: Record<string, () => Promise<void>> = {
  "Format (Prettier)": () => runTool("prettier", ["--check", "."]),
  "Lint (ESLint)": () => runTool("eslint", ["--max-warnings=0", "."]),
  "Types (tsc)": checkTypes,
  "Rules, server and sync (Vitest)": () => runTool("vitest", ["run"]),
  "Screens on iOS and Android (Jest)": () =>
    runTool("jest", [], {
      cwd: FRONTEND,
      // Figures and times follow the locale.
      env: { ...process.env, LC_ALL: "en_US.UTF-8" },
    }),
};

runScript(async () => {
  const failed: string[] = [];
  for (const [name, check] of Object.entries(CHECKS)) {
    console.log(`\n== ${name}`);
    await check().catch((error: Error) =>
      failed.push(`${name}: ${error.message}`),
    );
  }
  if (failed.length > 0) throw new Error(`\nFailed:\n${failed.join("\n")}`);
  console.log("\nEvery check passed.");
});
