// npm runs `prepare` both after an install in the checkout, which needs no
// build, and when another project installs this one from git, which does.
import { spawnSync } from "node:child_process";
import { realpathSync } from "node:fs";
import { sep } from "node:path";

const startedIn = realpathSync(process.env.INIT_CWD ?? ".") + sep;
if (!startedIn.startsWith(realpathSync(".") + sep)) {
  const { status } = spawnSync("npm run build", {
    stdio: "inherit",
    shell: true,
  });
  process.exit(status ?? 1);
}
