import { expect, test } from "vitest";
import { isolate } from "@/format/names";

test.each(["Ann", "Zoë (2)", "李雷", "👨‍👩‍👧 Team"])(
  "%s stays as it is",
  (name) => {
    expect(isolate(name)).toBe(name);
  },
);

test.each(["محمد", "דנה 2", "Ann و Bo"])(
  "%s stays whole, isolated in a left-to-right line",
  (name) => {
    expect(isolate(name)).toBe(`\u200E\u2068${name}\u2069`);
  },
);

test("a name can neither override the direction nor end its own isolation", () => {
  expect(isolate("Ann\u202E")).toBe("Ann");
  expect(isolate("\u2069דנה")).toBe(isolate("דנה"));
});
