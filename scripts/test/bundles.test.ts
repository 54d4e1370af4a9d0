import { cp, readFile, symlink } from "node:fs/promises";
import { join } from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import withServer from "../../frontend/app.config";
import { expo as app } from "../../frontend/app.json";
import { exportApp, runExpo } from "../lib/expo";
import { filesAt, inTemporaryFolder } from "../lib/files";
import { FRONTEND, ROOT } from "../lib/paths";

const { Manifest, Scheme } = AndroidConfig;

const PREBUILD_INPUTS = ["app.json", "app.config.ts", "package.json", "assets"];
/** Expo's development client adds this one. */
const DEVELOPMENT_SCHEME = `exp+${app.slug}`;

interface NativeProjects {
  android: AndroidConfig.Manifest.AndroidManifest;
  ios: { CFBundleURLTypes: { CFBundleURLSchemes: string[] }[] };
}

/** Works on a copy, so that a developer's own native projects stay as they are. */
function prebuild(serverUrl: string): Promise<NativeProjects> {
  return inTemporaryFolder(async (folder) => {
    for (const input of PREBUILD_INPUTS)
      await cp(join(FRONTEND, input), join(folder, input), { recursive: true });
    await symlink(
      join(ROOT, "node_modules"),
      join(folder, "node_modules"),
      "junction",
    );
    await runExpo(
      ["prebuild", "--no-install"],
      { EXPO_PUBLIC_API_URL: serverUrl },
      folder,
    );
    return {
      android: await Manifest.readAndroidManifestAsync(
        join(folder, "android/app/src/main/AndroidManifest.xml"),
      ),
      ios: plist.parse(
        await readFile(join(folder, "ios/WorkoutBattle/Info.plist"), "utf8"),
      ),
    };
  });
}

function allowsPlainHttp({ android }: NativeProjects): boolean {
  const { $: attributes } = Manifest.getMainApplicationOrThrow(android);
  return attributes["android:usesCleartextTraffic"] === "true";
}

// An export catches imports that only the web accepts.
test.each(["ios", "android"] as const)("the %s bundle exports", (platform) =>
  inTemporaryFolder(async (folder) => {
    await exportApp(platform, folder);
    expect(
      await filesAt(join(folder, "_expo/static/js", platform)),
    ).toHaveLength(1);
  }),
);

describe("the native projects", async () => {
  const projects = await prebuild("https://battle.example.com");
  const { android, ios } = projects;

  test("ask only for what the app uses", () => {
    const permissions = (android.manifest["uses-permission"] ?? [])
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(permissions).toEqual(["CAMERA", "INTERNET", "VIBRATE"]);
    expect(
      Object.keys(ios).filter((key) => key.endsWith("UsageDescription")),
    ).toEqual([
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
    ]);
  });

  test("open the app's scheme, which Google's return page leads to", async () => {
    expect(Scheme.getSchemesFromManifest(android)).toEqual([
      app.scheme,
      DEVELOPMENT_SCHEME,
    ]);
    expect(
      ios.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes),
    ).toEqual([app.scheme, app.ios.bundleIdentifier, DEVELOPMENT_SCHEME]);
    expect(
      await readFile(join(FRONTEND, "public/google-return.html"), "utf8"),
    ).toContain(`href="${app.scheme}://google"`);
  });

  test("allow plain http on Android only for an http server, and on iOS only locally", async () => {
    expect(allowsPlainHttp(projects)).toBe(false);
    const local = await prebuild("http://192.168.1.20:8080");
    expect(allowsPlainHttp(local)).toBe(true);
    for (const project of [ios, local.ios]) {
      expect(project).toHaveProperty("NSAppTransportSecurity", {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      });
    }
  });
});

test("a server's address without its scheme stops the build", () => {
  vi.stubEnv("EXPO_PUBLIC_API_URL", "battle.example.com");
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(() => withServer({ config: {} })).toThrow(
    "EXPO_PUBLIC_API_URL must be",
  );
});
