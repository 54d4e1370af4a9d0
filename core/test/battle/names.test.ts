import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  battleNameSchema,
  displayNameSchema,
  tidyName,
  withDistinctNames,
} from "../../src/rules";
import { SEEDED } from "../support";

describe("a name", () => {
  test("is tidied before it is measured", () => {
    expect(battleNameSchema.parse("  Leg \n day ")).toBe("Leg day");
    expect(battleNameSchema.safeParse(" ab ").success).toBe(false);
  });

  test("counts an emoji as one character", () => {
    expect(displayNameSchema.safeParse("💪".repeat(24)).success).toBe(true);
    expect(displayNameSchema.safeParse("💪".repeat(25)).success).toBe(false);
  });

  test.each([
    "Ann\u0000",
    "Ann\ud800",
    "\u200b\u200b\u200b",
    "\u3164\u3164",
    "\u2800\u2800",
    "A\u202e",
    "Deleted user",
    " deleted\u00a0USER\u200d",
    "Ｄｅｌｅｔｅｄ user",
  ])("%j is refused", (name) => {
    expect(displayNameSchema.safeParse(name).success).toBe(false);
  });

  test.each([
    "Ann\u202e",
    "\u2067Ann",
    "A\u200dn\u00adn",
    "Ann \u3164",
    "Ann\ufe0f\u{e0041}",
  ])("%j is kept as Ann", (name) => {
    expect(displayNameSchema.parse(name)).toBe("Ann");
  });

  test.each([
    ["Arabic", "محمد علي"],
    ["Hebrew with vowels", "שָׂרָה"],
    ["Persian with a non-joiner", "علی\u200cرضا"],
    ["Vietnamese", "Nguyễn Thị"],
    ["a joined family", "Bo 👨\u200d👩\u200d👧"],
    ["a joined lifter", "Ann 🏋\ufe0f\u200d♀\ufe0f"],
    ["a lifter with a skin tone", "Ann 🏋🏽\u200d♀\ufe0f"],
    ["a keycap", "No 1\ufe0f\u20e3"],
    [
      "Scotland's flag",
      "Ali 🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}",
    ],
  ])("in %s stays whole", (_, name) => {
    expect(displayNameSchema.parse(name)).toBe(name.normalize("NFC"));
  });

  test("can't stack accents over the line above", () => {
    expect(tidyName(`Zx${"\u0301".repeat(20)}`)).toBe("Zx\u0301\u0301");
  });

  test("never keeps a direction control, and is tidy after one tidying", () => {
    const letters = [
      ..."A é\u0301ع💪🏴\u200c\u200d\ufe0f\u202e\u2066\u200f\u3164\u{e0067}\u{e007f}",
    ];
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...letters) }), (typed) => {
        const name = tidyName(typed);
        expect(name).not.toMatch(/\p{Bidi_Control}|\u3164/u);
        expect(tidyName(name)).toBe(name);
      }),
      SEEDED,
    );
  });
});

describe("namesakes", () => {
  /** The names are in joining order; the list that they are shown in runs the other way. */
  function shown(names: string[]): string[] {
    const people = names.map((displayName, index) => ({
      userId: `user ${9 - index}`,
      displayName,
      joinedAt: `2027-03-01T18:0${index}:00.000Z`,
    }));
    return withDistinctNames(people.toReversed())
      .map(({ displayName }) => displayName)
      .toReversed();
  }

  test.each([
    [
      ["Sam", "Bo", "Sam", "Sam"],
      ["Sam", "Bo", "Sam (2)", "Sam (3)"],
    ],
    [
      ["Sam", "sam"],
      ["Sam", "sam (2)"],
    ],
    [
      ["Sam (2)", "Sam", "Sam"],
      ["Sam (2)", "Sam", "Sam (3)"],
    ],
    [
      ["Sam", "Sam\u202e"],
      ["Sam", "Sam (2)"],
    ],
  ])("%j read %j", (names, expected) => {
    expect(shown(names)).toEqual(expected);
  });
});
