import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import IONICONS from "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json";
import subsetFont from "subset-font";
import { filesAt } from "./files";
import { FRONTEND } from "./paths";

export const GLYPHS_FILE = join(FRONTEND, "src", "assets", "icons.json");
export const FONT_FILE = join(FRONTEND, "src", "assets", "icons.ttf");

/** From an icon's name to its character. */
export type Glyphs = Record<string, number>;

/** Every string of the app's source that names an Ionicon. A few are other words, which costs little. */
export async function glyphsInUse(): Promise<Glyphs> {
  const files = (await filesAt(join(FRONTEND, "src"))).filter((file) =>
    /\.tsx?$/.test(file),
  );
  const sources = await Promise.all(
    files.map((file) => readFile(file, "utf8")),
  );
  const source = sources.join("\n");
  return Object.fromEntries(
    Object.entries(IONICONS).filter(([name]) => source.includes(`"${name}"`)),
  );
}

export async function fontOf(glyphs: Glyphs): Promise<Buffer> {
  const wholeFont = createRequire(import.meta.url).resolve(
    "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf",
  );
  return subsetFont(
    await readFile(wholeFont),
    String.fromCodePoint(...Object.values(glyphs)),
  );
}
