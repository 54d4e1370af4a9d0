import { assert, describe, expect, it } from "vitest";
import {
  defaultTargetOf,
  realAmount,
  unitInWords,
} from "../../src/exercises/amounts";
import { getExercise } from "../../src/exercises/library";
import type { Exercise } from "../../src/exercises/schema";

function exercise(id: string): Exercise {
  const found = getExercise(id);
  assert(found, id);
  return found;
}

describe("realAmount", () => {
  it.each([
    ["plank", 6, "60 s"],
    ["plank", 11, "110 s"],
    ["plank", 12, "2 min"],
    ["plank", 21, "3 min 30 s"],
    ["running", 20, `${(2000).toLocaleString()} m`],
    ["rowing_machine", 20, "20 cal"],
    ["stair_climber", 1, "1 floor"],
    ["jump_rope", 5, "50 turns"],
    ["bench_press", 5, null],
  ])("reads %s for %i reps as %j", (id, reps, amount) => {
    expect(realAmount(exercise(id), reps)).toBe(amount);
  });
});

describe("unitInWords", () => {
  it.each([
    ["plank", "10 seconds"],
    ["rowing_machine", "1 calorie"],
    ["pull_up", null],
  ])("spells a rep of %s as %j", (id, words) => {
    expect(unitInWords(exercise(id))).toBe(words);
  });
});

describe("defaultTargetOf", () => {
  it.each([
    ["bench_press", 3, 5],
    ["plank", 3, 6],
    ["rowing_machine", 3, 20],
    ["rope_climb", 3, 1],
  ])("starts %s at %i sets of %i", (id, sets, minReps) => {
    expect(defaultTargetOf(exercise(id))).toEqual({ sets, minReps });
  });
});
