import { writeFile } from "node:fs/promises";
import { runScript } from "./lib/commands";
import { FONT_FILE, fontOf, GLYPHS_FILE, glyphsInUse } from "./lib/icons";

// The whole font would be a third of the web app's download.
runScript(async () => {
  const glyphs = await glyphsInUse();
  await writeFile(GLYPHS_FILE, `${JSON.stringify(glyphs, null, 2)}\n`);
  await writeFile(FONT_FILE, await fontOf(glyphs));
  console.log(`The app's font holds ${Object.keys(glyphs).length} icons.`);
});
