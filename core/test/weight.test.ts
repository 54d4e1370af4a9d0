import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  decimalsToTellApart,
  readWeight,
  refuse,
  showWeight,
  toQuanta,
  typableAtLeast,
  typedUnitOf,
  UNITS,
} from "../src/rules";
import { SEEDED, typedKg } from "./support";

const MAX_HUNDREDTHS = { kg: 50_000, lb: 110_231 };

describe("reading a weight", () => {
  test("pounds are converted without rounding", () => {
    expect(typedKg("225", "lb")).toBe(102.05828325);
    expect(typedKg("1", "lb")).toBe(0.45359237);
  });

  test.each([
    ["82,5", 82.5],
    ["82.5", 82.5],
    [" 82.50 ", 82.5],
    [".5", 0.5],
    ["80.", 80],
    ["0", 0],
    ["500", 500],
    ["８２．５", 82.5],
    ["٨٢٫٥", 82.5],
  ])("%j is %d kg", (text, weightKg) => {
    expect(readWeight(text, "kg")).toEqual({ ok: true, weightKg });
  });

  test.each([
    "",
    " ",
    ".",
    "1,000",
    "1 000",
    "1e2",
    "0x10",
    "-5",
    "+5",
    "8.2.5",
    "Infinity",
    "80kg",
    "10²",
    "½",
    "9".repeat(400),
  ])("%j is refused", (text) => {
    expect(readWeight(text, "kg")).toEqual({
      ok: false,
      message: expect.stringMatching(/weight/i),
    });
  });

  test("the limit is stated in the lifter's unit", () => {
    expect(readWeight("500.01", "kg")).toEqual(
      refuse("Weight must be from 0 to 500 kg."),
    );
    expect(readWeight("1102.31", "lb").ok).toBe(true);
    expect(readWeight("1102.32", "lb")).toEqual(
      refuse("Weight must be from 0 to 1102.31 lb."),
    );
  });
});

describe("showing a weight", () => {
  test.each(UNITS)(
    "every weight in %s reads back as typed, and scores exactly",
    (unit) => {
      const quantaPerHundredth = { kg: 1e8, lb: 45_359_237 }[unit];
      const wrong: string[] = [];
      for (
        let hundredths = 0;
        hundredths <= MAX_HUNDREDTHS[unit];
        hundredths++
      ) {
        const text = String(hundredths / 100);
        const weightKg = typedKg(text, unit);
        if (
          showWeight(weightKg, unit) !== text ||
          toQuanta(weightKg) !== hundredths * quantaPerHundredth
        )
          wrong.push(text);
      }
      expect(wrong).toEqual([]);
    },
  );

  test("each viewer gets their own unit", () => {
    expect(showWeight(100, "lb")).toBe("220.46");
    expect(showWeight(typedKg("225", "lb"), "kg")).toBe("102.06");
  });

  test("equal scores need no further decimals", () => {
    expect(decimalsToTellApart([500, 500, 82.5], "kg")).toBe(0);
  });

  test.each(UNITS)("every weight typed in %s is known to have been", (unit) => {
    const unknown = Array.from({ length: MAX_HUNDREDTHS[unit] }, (_, index) =>
      String((index + 1) / 100),
    ).filter((text) => typedUnitOf(typedKg(text, unit)) !== unit);
    expect(unknown).toEqual([]);
    expect(typedUnitOf(0)).toBeUndefined();
  });

  test("a minimum in the other unit rounds up, so that typing it reaches it", () => {
    expect(showWeight(40, "lb")).toBe("88.18");
    expect(typableAtLeast(40, "lb")).toBe(typedKg("88.19", "lb"));
    expect(typableAtLeast(40, "kg")).toBe(40);
    expect(typableAtLeast(typedKg("95", "lb"), "kg")).toBe(43.1);
  });

  test("a weight in pounds and its nearest in kilos never look equal", () => {
    const pounds = fc.integer({ min: 1, max: MAX_HUNDREDTHS.lb });
    fc.assert(
      fc.property(pounds, fc.constantFrom(...UNITS), (hundredths, unit) => {
        const exact = typedKg(String(hundredths / 100), "lb");
        const near = typedKg(showWeight(exact, "kg"));
        const decimals = decimalsToTellApart([exact, near], unit);
        expect(showWeight(exact, unit, decimals)).not.toBe(
          showWeight(near, unit, decimals),
        );
      }),
      SEEDED,
    );
  });
});
