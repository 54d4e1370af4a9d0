import { runScript } from "./lib/commands";
import { buildIfStale, SERVER, WEB } from "./lib/targets";

runScript(async () => {
  const [only] = process.argv.slice(2);
  if (only !== undefined && only !== "server" && only !== "web") {
    throw new Error("Usage: npm run build [-- server | web]");
  }
  if (only !== "web") await buildIfStale(SERVER);
  if (only !== "server") await buildIfStale(WEB);
});
