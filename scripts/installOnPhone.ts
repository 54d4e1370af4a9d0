import { runScript, runTool } from "./lib/commands";
import { FRONTEND } from "./lib/paths";

const AS_RELEASE = {
  android: "--variant=release",
  ios: "--configuration=Release",
};

runScript(async () => {
  const [platform, kind = "release", ...rest] = process.argv.slice(2);
  if (
    (platform !== "android" && platform !== "ios") ||
    (kind !== "release" && kind !== "development") ||
    rest.length > 0
  ) {
    throw new Error(
      "Usage: npm run phone:install -- android | ios [development]",
    );
  }
  if (kind === "release" && !process.env.EXPO_PUBLIC_API_URL?.trim()) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to the server's address, such as https://battle.example.com.",
    );
  }
  const expo = (...args: string[]): Promise<void> =>
    runTool("expo", args, { cwd: FRONTEND });
  // `expo run` keeps a native project that exists, and Gradle a bundle when only core/ has changed.
  await expo("prebuild", "--clean", `--platform=${platform}`);
  await expo(
    `run:${platform}`,
    "--device",
    "--no-bundler",
    ...(kind === "release" ? [AS_RELEASE[platform]] : []),
  );
});
