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

function startsOf(name: string): string[] {
  return Array.from(name, (_, at) => name.slice(0, at + 1));
}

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

  it("lists an exercise after every key of its name or alias", () => {
    fc.assert(
      fc.property(anyExercise, fc.nat(), (exercise, pick) => {
        const names = [exercise.name, ...exercise.aliases];
        const starts = startsOf(names[pick % names.length] ?? "");
        expect(
          starts.filter((start) => !findExercises(start).includes(exercise)),
        ).toEqual([]);
      }),
      { ...RUNS, numRuns: 150 },
    );
  });

  it("keeps an everyday lift on the screen once its name has brought it to the top", () => {
    const falls = exercises
      .filter(({ popularity }) => popularity === 5)
      .flatMap((exercise) => {
        const starts = startsOf(exercise.name);
        const places = starts.map((start) =>
          findExercises(start).indexOf(exercise),
        );
        const arrival = places.findIndex((place) => place < 3);
        return starts.filter((_, at) => at > arrival && (places[at] ?? 0) >= 8);
      });
    expect(falls).toEqual([]);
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
