import { networkInterfaces } from "node:os";
import { run, runScript, runTool } from "./lib/commands";
import { FRONTEND, SERVER_FILE } from "./lib/paths";

const HOME_NETWORK = /^(192\.168|10)\./;

/** Prefers the usual Wi-Fi ranges to those of container bridges and VPNs. */
function localAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  const address = addresses.find((a) => HOME_NETWORK.test(a)) ?? addresses[0];
  if (address) return address;
  throw new Error(
    "This computer is on no network. Join the phone's Wi-Fi, or set EXPO_PUBLIC_API_URL.",
  );
}

runScript(async () => {
  const port = process.env.PORT ?? "8080";
  const apiUrl =
    process.env.EXPO_PUBLIC_API_URL ?? `http://${localAddress()}:${port}`;
  console.log(`Starting the server, and Expo pointed at ${apiUrl}.`);
  const stop = new AbortController();
  const server = run(process.execPath, [SERVER_FILE], {
    env: { HOST: "0.0.0.0", ...process.env, PORT: port },
    stdio: ["ignore", "inherit", "inherit"],
    signal: stop.signal,
  });
  const expo = runTool("expo", ["start", ...process.argv.slice(2)], {
    cwd: FRONTEND,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    signal: stop.signal,
  });
  // Either is useless without the other.
  await Promise.race([server, expo]).finally(() => stop.abort());
});
