import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import glyphs from "../../../frontend/src/assets/icons.json";
import { FONT_FILE, fontOf } from "../../lib/icons";

// The names are the type of the icon's `name`, so tsc finds an icon that they lack.
test("the icon font draws exactly the names in icons.json; `npm run icons` writes both", async () => {
  expect((await fontOf(glyphs)).equals(await readFile(FONT_FILE))).toBe(true);
});
