import { describe, expect, it } from "vitest";
import { exercises } from "../../src/exercises/library";
import { exerciseSchema, type Exercise } from "../../src/exercises/schema";
import {
  CATEGORIES,
  EQUIPMENT,
  MUSCLES,
  type Equipment,
} from "../../src/exercises/vocabulary";
import permanentIds from "./permanentIds.json";

/** The ids of the records that break a rule, so that a failure names them. */
function offenders(breaksRule: (exercise: Exercise) => boolean): string[] {
  return exercises.filter(breaksRule).map(({ id }) => id);
}

function repeats(values: readonly string[]): string[] {
  return values.filter((value, at) => values.indexOf(value) !== at);
}

describe("the library", () => {
  it("matches the schema", () => {
    expect(offenders((it) => !exerciseSchema.safeParse(it).success)).toEqual(
      [],
    );
  });

  it("holds at least 800 exercises, and 30 in each category", () => {
    expect(exercises.length).toBeGreaterThanOrEqual(800);
    for (const category of CATEGORIES) {
      const members = exercises.filter((it) => it.category === category);
      expect(members.length, category).toBeGreaterThanOrEqual(30);
    }
  });

  it("uses every kind of equipment and every muscle", () => {
    expect(new Set(exercises.map((it) => it.equipment))).toEqual(
      new Set(EQUIPMENT),
    );
    expect(new Set(exercises.flatMap((it) => it.primaryMuscles))).toEqual(
      new Set(MUSCLES),
    );
  });

  it("has the bench press as specified", () => {
    expect(exercises.find(({ id }) => id === "bench_press")).toMatchObject({
      id: "bench_press",
      name: "Bench press",
      category: "chest",
      equipment: "barbell",
      tutorialQuery: "bench press",
    });
  });
});

describe("ids", () => {
  const ids = exercises.map(({ id }) => id);

  it("are unique", () => {
    expect(repeats(ids)).toEqual([]);
  });

  it("never disappear, since battles and progress refer to them", () => {
    expect(permanentIds.filter((id) => !ids.includes(id))).toEqual([]);
  });

  it("are all listed in permanentIds.json", () => {
    expect(ids.filter((id) => !permanentIds.includes(id))).toEqual([]);
  });
});

describe("names", () => {
  const PROPER_NOUNS = new Set(
    `Anderson Arnold Bradford Bulgarian Cuban Hatfield Helms Jefferson Kas Kelso Kroc Ladder
    Larsen Lu Meadows Nordic Pallof Pendlay Romanian Russian Smith Sots Spanish Spoto Svend
    Tate Turkish Viking Yates Zercher Zottman`.split(/\s+/),
  );
  const NAMED_EQUIPMENT: Partial<Record<Equipment, RegExp>> = {
    barbell: /barbell|(swiss|safety) bar|^bench press$/i,
    dumbbell: /dumbbell/i,
    kettlebell: /kettlebell/i,
    cable: /cable/i,
    machine: /machine|leg press|^assisted|^ab coaster$/i,
    "smith machine": /Smith machine/,
    band: /band/i,
    "ez bar": /EZ bar/,
    "trap bar": /trap bar/i,
    landmine: /landmine/i,
    "stability ball": /stability ball/i,
    rings: /ring/i,
    suspension: /suspension/i,
    sled: /sled/i,
  };

  it("are in sentence case", () => {
    const isMiscased = ({ name }: Exercise): boolean =>
      !/^[A-Z]/.test(name) ||
      (name.match(/(?<=[ -])[A-Z][a-z]+/g) ?? []).some(
        (word) => !PROPER_NOUNS.has(word),
      );
    expect(offenders(isMiscased)).toEqual([]);
  });

  it("say the equipment", () => {
    expect(
      offenders(
        ({ name, equipment }) =>
          NAMED_EQUIPMENT[equipment]?.test(name) === false,
      ),
    ).toEqual([]);
  });

  it("and aliases each belong to one exercise", () => {
    const spellings = exercises
      .flatMap(({ name, aliases }) => [name, ...aliases])
      .map((text) => text.toLowerCase().replace(/[^a-z0-9]/g, ""));
    expect(repeats(spellings)).toEqual([]);
  });
});

describe("counting", () => {
  it("lists no muscle twice in a record", () => {
    expect(
      offenders(
        (it) =>
          repeats([...it.primaryMuscles, ...it.secondaryMuscles]).length > 0,
      ),
    ).toEqual([]);
  });

  it("takes no weight for bands, cardio machines or assistance", () => {
    const isUnweighable = ({ name, equipment }: Exercise): boolean =>
      equipment === "band" ||
      equipment === "cardio machine" ||
      /assisted/i.test(name);
    expect(offenders((it) => isUnweighable(it) && it.load !== "none")).toEqual(
      [],
    );
  });

  it("never requires a weight for a bodyweight exercise", () => {
    expect(
      offenders(
        ({ equipment, load }) =>
          equipment === "bodyweight" && (load === "total" || load === "each"),
      ),
    ).toEqual([]);
  });

  it("asks for one of a pair only where there can be a pair", () => {
    const paired: Equipment[] = [
      "dumbbell",
      "kettlebell",
      "cable",
      "machine",
      "strongman",
    ];
    expect(
      offenders((it) => it.load === "each" && !paired.includes(it.equipment)),
    ).toEqual([]);
  });

  it("counts one-sided exercises per side", () => {
    const oneSided = /single-(arm|leg)|alternating|lunge|split squat|step-up/i;
    expect(offenders((it) => oneSided.test(it.name) && !it.perSide)).toEqual(
      [],
    );
  });

  it("gives the unit of holds, carries and cardio machines", () => {
    const needsUnit = ({ name, equipment }: Exercise): boolean =>
      (/\b(hold|carry|plank|hang)$/i.test(name) &&
        !/up-down|spiderman/i.test(name)) ||
      equipment === "cardio machine";
    expect(offenders((it) => needsUnit(it) && !it.unit)).toEqual([]);
  });

  it("states each rule in one sentence", () => {
    expect(
      offenders(({ repRule }) => !/^[A-Z1][^.]+\.$/.test(repRule)),
    ).toEqual([]);
  });
});
