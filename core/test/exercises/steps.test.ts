import { describe, expect, it } from "vitest";
import { getExercise } from "../../src/exercises/library";
import { stepsOf } from "../../src/exercises/steps";
import stepsById from "../../src/exercises/steps.json";
import { offenders } from "./offenders";

const LONGEST_STEP = 110;

const ONE_SENTENCE = /^[A-Z][^\s.]*( [^\s.]+){3,}\.$/;

/** Gym words that would send a beginner off to look them up. */
const JARGON =
  /\b(kip|lockout|lock out|hinge|supinat\w+|pronat\w+|scapula\w*|eccentric|concentric|glutes?|lats?|delts?|traps|quads|core|hip crease|rack position|landmine|smith|ez|soft (knees?|elbows)|knees soft|long arms|arms long|ribs down|brace)\b/i;

/** With a barbell, a failed rep of these leaves the lifter under the bar. */
const FAMILIES_UNDER_THE_BAR = [
  "bench_press",
  "incline_press",
  "decline_press",
  "squat",
  "front_squat",
  "sumo_squat",
];

function withAStepThat(isWrong: (step: string) => boolean): string[] {
  return offenders(({ id }) => stepsOf(id).some(isWrong));
}

describe("stepsOf", () => {
  it("gives the set-up first, then the movement", () => {
    expect(stepsOf("bench_press")).toEqual([
      expect.stringMatching(/^Lie on a flat bench/),
      expect.stringContaining("lower it"),
      expect.stringMatching(/^Press it up/),
    ]);
  });

  it.each(["from_a_newer_app", "", "constructor"])("has none for %j", (id) => {
    expect(stepsOf(id)).toEqual([]);
  });
});

describe("the steps", () => {
  it("number two or three for every exercise", () => {
    expect(offenders(({ id }) => ![2, 3].includes(stepsOf(id).length))).toEqual(
      [],
    );
  });

  it("belong only to exercises in the library", () => {
    expect(Object.keys(stepsById).filter((id) => !getExercise(id))).toEqual([]);
  });

  it("are each one short sentence", () => {
    expect(withAStepThat((step) => !ONE_SENTENCE.test(step))).toEqual([]);
    expect(withAStepThat((step) => step.length > LONGEST_STEP)).toEqual([]);
  });

  it("use no gym jargon", () => {
    expect(withAStepThat((step) => JARGON.test(step))).toEqual([]);
  });

  it("name safety bars or a partner where a failed rep could pin the lifter", () => {
    expect(
      offenders(
        ({ id, equipment, family }) =>
          equipment === "barbell" &&
          FAMILIES_UNDER_THE_BAR.includes(family) &&
          !/safety bars|partner/.test(stepsOf(id).join(" ")),
      ),
    ).toEqual([]);
  });

  it("tell every exercise from every other", () => {
    const written = new Set<string>();
    const repeatsAnother = offenders(({ id }) => {
      const text = stepsOf(id).join(" ");
      const isRepeat = written.has(text);
      written.add(text);
      return isRepeat;
    });
    expect(repeatsAnother).toEqual([]);
  });
});
