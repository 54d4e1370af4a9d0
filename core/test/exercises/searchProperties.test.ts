import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { exercises } from "../../src/exercises/library";
import { findExercises } from "../../src/exercises/search";
import { CATEGORIES, EQUIPMENT } from "../../src/exercises/vocabulary";

const RUNS = { seed: 1, numRuns: 300 };

const anyExercise = fc.constantFrom(...exercises);
const anyText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ maxLength: 1000, size: "max" }),
  fc
    .tuple(anyExercise, fc.nat(30))
    .map(([{ name }, length]) => name.slice(0, length)),
);

describe("findExercises", () => {
  it("takes any text, and lists no exercise twice", () => {
    fc.assert(
      fc.property(anyText, (query) => {
        const hits = findExercises(query);
        expect(new Set(hits).size).toBe(hits.length);
      }),
      RUNS,
    );
  });

  it("filters without changing the order", () => {
    fc.assert(
      fc.property(
        anyText,
        fc.constantFrom(...CATEGORIES),
        fc.constantFrom(...EQUIPMENT),
        (query, category, equipment) => {
          expect(findExercises(query, { category, equipment })).toEqual(
            findExercises(query).filter(
              (hit) => hit.category === category && hit.equipment === equipment,
            ),
          );
        },
      ),
      RUNS,
    );
  });

  it("ignores case, accents and hyphens", () => {
    fc.assert(
      fc.property(anyExercise, ({ name }) => {
        const restyled = name
          .toUpperCase()
          .replace(/E/g, "É")
          .replace(/ /g, " - ");
        expect(findExercises(restyled)).toEqual(findExercises(name));
      }),
      RUNS,
    );
  });

  it("keeps an exercise in the top five with its equipment in brackets", () => {
    fc.assert(
      fc.property(anyExercise, (exercise) => {
        const hits = findExercises(`${exercise.name} (${exercise.equipment})`);
        expect(hits.slice(0, 5)).toContain(exercise);
      }),
      RUNS,
    );
  });

  it("keeps an exercise in the top five when two letters of a long word swap", () => {
    fc.assert(
      fc.property(anyExercise, fc.nat(4), (exercise, at) => {
        const slipped = exercise.name.replace(
          /[a-z]{6,}/i,
          (word) =>
            word.slice(0, at) +
            word.charAt(at + 1) +
            word.charAt(at) +
            word.slice(at + 2),
        );
        expect(findExercises(slipped).slice(0, 5)).toContain(exercise);
      }),
      RUNS,
    );
  });
});
