import { runScript } from "./lib/commands";
import { exportApp } from "./lib/expo";
import { inTemporaryFolder } from "./lib/files";

// A phone export catches imports that only the web accepts.
runScript(async () => {
  for (const platform of ["ios", "android"] as const) {
    console.log(`Exporting the ${platform} bundle. This takes about a minute.`);
    await inTemporaryFolder((folder) => exportApp(platform, folder));
  }
});
