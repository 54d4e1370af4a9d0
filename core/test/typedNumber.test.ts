import * as fc from "fast-check";
import { expect, test } from "vitest";
import { LIMITS, readWeight, readWholeNumber, refuse } from "../src/rules";
import { SEEDED } from "./support";

// Chinese numerals are words on a keyboard, not keys of a number pad.
const DIGIT_SCRIPTS = Intl.supportedValuesOf("numberingSystem").filter(
  (system) => system !== "hanidec",
);

const numberPads: fc.Arbitrary<Intl.NumberFormat> = fc
  .tuple(
    fc.constantFrom(
      "en",
      "de",
      "fr",
      "de-CH",
      "pt-BR",
      "ru",
      "ar-EG",
      "fa",
      "he",
      "hi",
      "bn",
      "my",
      "th",
      "ja",
    ),
    fc.option(fc.constantFrom(...DIGIT_SCRIPTS), { nil: undefined, freq: 2 }),
  )
  .map(
    ([locale, numberingSystem]) =>
      new Intl.NumberFormat(locale, { numberingSystem, useGrouping: false }),
  );

function readReps(text: string): unknown {
  return readWholeNumber(text, "Reps", LIMITS.reps);
}

test("a weight means the same in every locale and script", () => {
  fc.assert(
    fc.property(
      numberPads,
      fc.integer({ min: 0, max: 50_000 }),
      (pad, hundredths) => {
        const weightKg = hundredths / 100;
        expect(readWeight(pad.format(weightKg), "kg")).toEqual({
          ok: true,
          weightKg,
        });
      },
    ),
    SEEDED,
  );
});

test("reps mean the same in every locale and script", () => {
  fc.assert(
    fc.property(numberPads, fc.integer(LIMITS.reps), (pad, value) => {
      expect(readReps(pad.format(value))).toEqual({ ok: true, value });
    }),
    SEEDED,
  );
});

test("any text is a weight within the limits, or is refused with a sentence", () => {
  const texts = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.stringMatching(/^[-+0-9.,e ]{0,8}$/),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const read = readWeight(text, "kg");
      if (read.ok)
        expect(read.weightKg >= 0 && read.weightKg <= 500).toBe(true);
      else expect(read.message).toMatch(/^[A-Z].+\.$/);
    }),
    SEEDED,
  );
});

test.each(["1", "200"])("%s reps are accepted", (text) => {
  expect(readReps(text)).toEqual({ ok: true, value: Number(text) });
});

test.each(["", "0", "5.5", "201", "1,000", "1e2", "0x10", "-5"])(
  "%j reps are refused",
  (text) => {
    expect(readReps(text)).toEqual(
      refuse("Reps must be a whole number from 1 to 200."),
    );
  },
);
