import { type ConfigContext, type ExpoConfig } from "expo/config";

/**
 * Adds to app.json what depends on the server's address. The address travels in the config, which
 * every native build writes anew, since Gradle reuses a bundle whose variables have changed.
 */
export default function withServer({
  config,
}: Pick<ConfigContext, "config">): Partial<ExpoConfig> {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, "");
  if (
    serverUrl &&
    !(/^https?:\/\//.test(serverUrl) && URL.canParse(serverUrl))
  ) {
    throw new Error(
      "EXPO_PUBLIC_API_URL must be an http:// or https:// address.",
    );
  }
  const buildProperties = {
    ios: { enableSceneSupport: true },
    // An Android release refuses plain http, which is all that a server on the local network has.
    android: { usesCleartextTraffic: serverUrl?.startsWith("http:") ?? false },
  };
  return {
    ...config,
    extra: { serverUrl },
    plugins: [
      ...(config.plugins ?? []),
      ["expo-build-properties", buildProperties],
    ],
  };
}
