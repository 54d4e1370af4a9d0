import { assert, describe, expect, it } from "vitest";
import {
  getExercise,
  tutorialUrl,
  variationsOf,
} from "../../src/exercises/library";

describe("getExercise", () => {
  it.each([
    ["bench_press", "total"],
    ["dumbbell_bench_press", "each"],
    ["pull_up", "added"],
    ["assisted_pull_up", "none"],
    ["burpee", "none"],
  ])("finds %s, whose load is %s", (id, load) => {
    expect(getExercise(id)).toMatchObject({ id, load });
  });

  it.each(["from_a_newer_app", "", "constructor"])("knows no %j", (id) => {
    expect(getExercise(id)).toBeUndefined();
  });
});

describe("variationsOf", () => {
  it("lists the rest of the family, common ones first", () => {
    const benchPress = getExercise("bench_press");
    assert(benchPress);
    const variations = variationsOf(benchPress);
    const popularities = variations.map(({ popularity }) => popularity);

    expect(variations[0]?.id).toBe("dumbbell_bench_press");
    expect(variations).not.toContain(benchPress);
    expect(new Set(variations.map(({ family }) => family))).toEqual(
      new Set([benchPress.family]),
    );
    expect(popularities).toEqual([...popularities].sort((a, b) => b - a));
  });
});

describe("tutorialUrl", () => {
  it("keeps an ampersand inside the query", () => {
    const cleanAndJerk = getExercise("barbell_clean_and_jerk");
    assert(cleanAndJerk);
    expect(tutorialUrl(cleanAndJerk)).toBe(
      "https://www.youtube.com/results?search_query=clean%20%26%20jerk",
    );
  });
});
