import { runTool } from "./commands";
import { FRONTEND } from "./paths";

export type Platform = "web" | "ios" | "android";

export function runExpo(
  args: readonly string[],
  env: NodeJS.ProcessEnv,
  cwd = FRONTEND,
): Promise<void> {
  return runTool("expo", args, {
    cwd,
    // Offline turns off Expo's version checks and telemetry.
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", ...env },
  });
}

export function exportApp(
  platform: Platform,
  outputDir: string,
  env: NodeJS.ProcessEnv = {},
): Promise<void> {
  // Hermes ships its compiler for x64 Linux only.
  const lacksCompiler = process.platform === "linux" && process.arch !== "x64";
  return runExpo(
    [
      "export",
      `--platform=${platform}`,
      `--output-dir=${outputDir}`,
      ...(lacksCompiler ? ["--no-bytecode"] : []),
    ],
    env,
  );
}
