import { networkInterfaces } from "node:os";
import { run, runScript, runTool } from "./lib/commands";
import { localAddress } from "./lib/localAddress";
import { FRONTEND, SERVER_FILE } from "./lib/paths";

runScript(async () => {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
    localAddress(networkInterfaces());
  if (!host) {
    throw new Error(
      "This computer is on no local network. Join the phone's Wi-Fi, or set REACT_NATIVE_PACKAGER_HOSTNAME to the address at which the phone reaches it.",
    );
  }
  const port = process.env.PORT || "8080";
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${host}:${port}`;
  console.log(`Starting the server, and Expo pointed at ${apiUrl}.`);
  const stop = new AbortController();
  const server = run(process.execPath, [SERVER_FILE], {
    env: { HOST: "0.0.0.0", ...process.env, PORT: port },
    stdio: ["ignore", "inherit", "inherit"],
    signal: stop.signal,
  });
  const expo = runTool("expo", ["start", ...process.argv.slice(2)], {
    cwd: FRONTEND,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      // Left alone, Expo puts the default route's address in its QR code, which a VPN takes over.
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    signal: stop.signal,
  });
  // Either is useless without the other.
  await Promise.race([server, expo]).finally(() => stop.abort());
});
