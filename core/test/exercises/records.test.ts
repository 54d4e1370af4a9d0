import { describe, expect, it } from "vitest";
import { exercises, variationsOf } from "../../src/exercises/library";
import { exerciseSchema, type Exercise } from "../../src/exercises/schema";
import {
  CATEGORIES,
  EQUIPMENT,
  MUSCLES,
  musclesOf,
  type Equipment,
  type Muscle,
} from "../../src/exercises/vocabulary";
import { offenders } from "./offenders";
import permanentIds from "./permanentIds.json";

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
    `Anderson Arnold Bradford Bulgarian California Cuban Hatfield Helms Jefferson Kang Kas Keenan
    Kelso Kirk Kroc Ladder Larsen Lu Meadows Nordic Pallof Pendlay Poliquin Romanian Russian Smith Sots
    Spanish Spoto Svend Tate Turkish Viking Yates Zercher Zottman`.split(/\s+/),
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

describe("aliases", () => {
  /** Words that make another exercise of a name. */
  const DISTINCTIONS = [
    /iso-lateral|hammer strength/i,
    /\badvanced\b/i,
    /\bATG\b|knees-over-toes/i,
    /jump-over/i,
    /\bmarch/i,
    /snatch/i,
    /sandbag/i,
    /\bring\b/i,
    /kettlebell/i,
    /smith/i,
  ];
  /** Here the name says the same in other words. */
  const SAME_ANYWAY = [
    "wide_grip_bent_over_barbell_row",
    "leg_press",
    "single_leg_machine_leg_extension",
    "kneeling_machine_leg_curl",
    "barbell_panda_pull",
    "rucking",
  ];

  it("add no word that makes another exercise", () => {
    const strays = offenders(({ name, aliases }) =>
      DISTINCTIONS.some(
        (word) => !word.test(name) && aliases.some((alias) => word.test(alias)),
      ),
    );
    expect(strays.sort()).toEqual(SAME_ANYWAY.sort());
  });
});

describe("grouping", () => {
  it("puts a record in a category that it mainly works", () => {
    const ALSO: Record<string, Muscle[]> = {
      chest: ["chest"],
      core: ["lower back"],
    };
    expect(
      offenders(({ category, primaryMuscles }) => {
        const muscles = [...musclesOf(category), ...(ALSO[category] ?? [])];
        return (
          muscles.length > 0 &&
          !primaryMuscles.some((it) => muscles.includes(it))
        );
      }),
    ).toEqual([]);
  });

  it("leaves no record alone in its family", () => {
    expect(offenders((it) => variationsOf(it).length === 0)).toEqual([]);
  });

  it.each([
    ["erg", /rowing|ski erg/i],
    ["thruster", /thruster|cluster|complex|wall ball/i],
    ["hollow_body", /hollow|v-sit|hundred/i],
    ["tibialis_raise", /tib|heel walk/i],
    ["y_raise", /raise|fly|slide|angel/i],
  ])("keeps the %s family to its movement", (family, movement) => {
    expect(
      offenders((it) => it.family === family && !movement.test(it.name)),
    ).toEqual([]);
  });

  it("counts the biceps as a main muscle of every arm curl", () => {
    const ARM_CURLS = ["curl", "hammer_curl", "preacher_curl", "reverse_curl"];
    expect(
      offenders(
        (it) =>
          ARM_CURLS.includes(it.family) &&
          !it.primaryMuscles.includes("biceps"),
      ),
    ).toEqual([]);
  });

  it("searches tutorials for more than a cardio machine's name, which finds shops", () => {
    expect(
      offenders(
        (it) =>
          it.equipment === "cardio machine" &&
          it.tutorialQuery === it.name.toLowerCase(),
      ),
    ).toEqual([]);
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

  it("starts every race over a unit or a climb from a target of its own", () => {
    expect(
      offenders((it) => (!!it.unit || it.family === "climb") && !it.target),
    ).toEqual([]);
  });

  it("leaves the sled and the landmine's bar out of the weight", () => {
    const hasSled = ({ name, equipment }: Exercise): boolean =>
      equipment === "sled" ||
      (equipment === "machine" &&
        /leg press|(hack |pendulum |V-)squat/i.test(name));
    expect(offenders((it) => hasSled(it) !== (it.excludes === "sled"))).toEqual(
      [],
    );
    expect(
      offenders((it) => it.equipment === "landmine" && it.excludes !== "bar"),
    ).toEqual([]);
  });

  it("leaves bands and chains on a bar out of the weight", () => {
    expect(
      offenders(
        (it) =>
          it.equipment === "barbell" &&
          /\b(band|chain)/i.test(it.name) &&
          !it.excludes,
      ),
    ).toEqual([]);
  });

  it("asks for one side on iso-lateral machines, and on no other", () => {
    expect(
      offenders(
        ({ equipment, name, load }) =>
          equipment === "machine" &&
          name.startsWith("Iso-lateral") !== (load === "each"),
      ),
    ).toEqual([]);
  });

  it("takes the same weight on straps as on rings", () => {
    const loadOf = new Map(exercises.map(({ id, load }) => [id, load]));
    expect(
      offenders(
        ({ id, load }) =>
          (loadOf.get(id.replace(/^suspension_/, "ring_")) ?? load) !== load,
      ),
    ).toEqual([]);
  });

  it("lets a hang or a hanging raise take added weight", () => {
    const isHang =
      /(dead|active|arm|towel|hangboard) hang$|^hanging .*raise|-to-(bar|elbows)$/i;
    expect(
      offenders((it) => isHang.test(it.name) && it.load !== "added"),
    ).toEqual([]);
  });

  it("states each rule in one sentence", () => {
    expect(
      offenders(({ repRule }) => !/^[A-Z][^.=]+\.$/.test(repRule)),
    ).toEqual([]);
  });
});
