import { describe, expect, it } from "vitest";
import { exercises, getExercise } from "../../src/exercises/library";
import { findExercises, hiddenBestMatch } from "../../src/exercises/search";
import { FAMILY_WORDS, THEMES } from "../../src/exercises/search/wording";
import { FILLER, SHORTHAND } from "../../src/exercises/search/phrases";
import { singularWords } from "../../src/exercises/search/words";
import { CATEGORIES, musclesOf } from "../../src/exercises/vocabulary";

function firstName(query: string): string | undefined {
  return findExercises(query)[0]?.name;
}

const FIRST_HITS: Record<string, [query: string, name: string][]> = {
  "word order, case and punctuation": [
    ["PRESS bench", "Bench press"],
    ["Bench Press (Barbell)", "Bench press"],
    ["Bench Press - Close Grip (Barbell)", "Close-grip barbell bench press"],
    ["clean & jerk", "Barbell clean and jerk"],
    ["farmer’s walk", "Dumbbell farmer's carry"],
    ["plié squat", "Dumbbell sumo squat"],
  ],
  "plurals, and joined or split words": [
    ["pullups", "Pull-up"],
    ["pull ups", "Pull-up"],
    ["crunches", "Crunch"],
    ["incline flies", "Incline dumbbell chest fly"],
    ["latpulldown", "Cable lat pulldown"],
    ["dead lift", "Barbell deadlift"],
    ["cable kick backs", "Cable glute kickback"],
    ["skullcrushers", "EZ bar skull crusher"],
  ],
  shorthand: [
    ["ohp", "Barbell overhead press"],
    ["ohs", "Barbell overhead squat"],
    ["db incline", "Incline dumbbell bench press"],
    ["db rdl", "Dumbbell Romanian deadlift"],
    ["one arm kb swing", "Single-arm kettlebell swing"],
    ["hb squat, paused", "Paused high-bar barbell squat"],
    ["paused deads", "Paused barbell deadlift"],
    ["neutral grip chins", "Neutral-grip pull-up"],
    ["hex bar dl", "Trap bar deadlift"],
    ["hammer strength row", "Iso-lateral machine row"],
    ["barbell rowing", "Bent-over barbell row"],
    ["rowing", "Rowing machine"],
  ],
  "a slip of the finger": [
    ["romainian", "Barbell Romanian deadlift"],
    ["benhc press", "Bench press"],
    ["dedlift", "Barbell deadlift"],
    ["pulups", "Pull-up"],
    ["lef press", "Leg press"],
    ["benchpres ", "Bench press"],
  ],
  "a half-typed last word": [
    ["be", "Bench press"],
    ["bench p", "Bench press"],
    ["pull u", "Pull-up"],
    ["dead l", "Barbell deadlift"],
    ["hex b", "Trap bar deadlift"],
    ["lat pull d", "Cable lat pulldown"],
    ["barbell cu", "Barbell biceps curl"],
  ],
  "a slip in a half-typed word": [
    ["romaini", "Barbell Romanian deadlift"],
    ["db romaini", "Dumbbell Romanian deadlift"],
    ["ovrehe", "Barbell overhead press"],
    ["dedlif", "Barbell deadlift"],
  ],
  "one word, which the first card shows": [
    ["bi", "Dumbbell biceps curl"],
    ["ass", "Assisted pull-up"],
    ["se", "Seated cable row"],
    ["front", "Barbell front squat"],
    ["upright", "Barbell upright row"],
    ["overhead", "Barbell overhead press"],
  ],
  "notes and unknown words": [
    ["bench singles", "Bench press"],
    ["bench 225x5", "Bench press"],
    ["squats 5x5 @ RPE 8", "Barbell back squat"],
    ["lunges (each side)", "Bodyweight lunge"],
    ["squat, no belt", "Barbell back squat"],
    ["deadlift without straps", "Barbell deadlift"],
    ["grandpa's deadlift", "Barbell deadlift"],
  ],
  "equipment and muscle words": [
    ["cable rear delt", "Cable rear delt fly"],
    ["smith squat", "Smith machine squat"],
    ["hamstrings", "Seated machine leg curl"],
    ["traps", "Dumbbell shrug"],
  ],
  "a word that implies the movement": [
    ["yates smith", "Barbell Yates row"],
    ["sissy squat kettlebell", "Sissy squat"],
    ["hip thrust with leg raise", "Barbell hip thrust"],
  ],
  "a movement of two words, whatever is typed around it": [
    ["wide grip face pull", "Cable face pull"],
    ["wide grip upright row", "Barbell upright row"],
    ["band wrist curl", "Dumbbell wrist curl"],
    ["dumbbell leg raise", "Lying leg raise"],
    ["leg press calf", "Leg press calf raise"],
    ["trap bar step up", "Dumbbell step-up"],
  ],
  "anatomy and nicknames": [
    ["shoulder abduction dumbbell", "Dumbbell lateral raise"],
    ["trx ys", "Suspension Y fly"],
    ["rhomboids", "Bent-over barbell row"],
    ["gastroc raise seated", "Seated machine calf raise"],
    ["butt", "Barbell hip thrust"],
    ["six pack", "Crunch"],
    ["love handles", "Cable twist"],
  ],
  "a body part, which asks for its everyday lifts": [
    ["chest", "Bench press"],
    ["core", "Plank"],
    ["leg day", "Leg press"],
    ["neck", "Plate neck curl"],
  ],
  "another word or a brand for the equipment": [
    ["tube row", "Seated band row"],
    ["medx row", "Seated machine row"],
    ["physio ball superman", "Superman"],
    ["nautilus lateral raise", "Machine lateral raise"],
    ["hammer high row", "Iso-lateral machine high row"],
  ],
  "another form of a word": [
    ["rope climbing", "Rope climb"],
    ["plate haloes", "Plate halo"],
  ],
  "a sibling's synonym": [["dumbbell strict press", "Dumbbell shoulder press"]],
  "an alias, which a record lends to its variations": [
    ["scott curl (cable)", "Cable preacher curl"],
    ["palms down wrist curl on the cable", "Cable reverse wrist curl"],
    ["static lunge with a barbell", "Barbell split squat"],
    ["nose breakers, dumbbell", "Dumbbell skull crusher"],
  ],
  "stated equipment, which outranks posture and pauses": [
    ["prone leg curl with a band", "Band leg curl"],
    ["paused kettlebell deadlift", "Kettlebell deadlift"],
    ["ab crunch, rope", "Cable crunch"],
    ["lever shrug", "Machine shrug"],
  ],
  "equipment that the family lacks": [
    ["kettlebell chin-up", "Chin-up"],
    ["swiss bar push press", "Barbell push press"],
  ],
  "the movement, which outranks its modifiers": [
    ["one arm side cable shrug", "Cable shrug"],
    ["prisoner sit-up", "Sit-up"],
    ["shrugs on the leg press", "Dumbbell shrug"],
  ],
  "what goes without saying for a family": [
    ["supine barbell bench press", "Bench press"],
    ["seated cable pulldown", "Cable lat pulldown"],
  ],
  "a variation named in another order, without its equipment": [
    ["rdl paused", "Paused barbell Romanian deadlift"],
    ["leg press, narrow", "Narrow-stance leg press"],
    ["pec deck one arm", "Single-arm machine chest fly"],
  ],
  "a note that looks like a variation": [
    ["power clean, heavy single", "Barbell power clean"],
    ["seated row back up", "Seated cable row"],
    ["squat with belt", "Barbell back squat"],
    ["sat: deadlift", "Barbell deadlift"],
    ["dips w/ chalk", "Triceps dip"],
  ],
  "a word that only looks like a slip or a start": [
    ["pipe dislocates", "Band shoulder dislocate"],
    ["butt kicks", "Butt kicks"],
    ["face pull", "Cable face pull"],
    ["one arm face pull", "Single-arm cable face pull"],
  ],
  "one family's word among unknown ones": [
    ["wobbly pistols", "Pistol squat"],
    ["wobbly nordics", "Nordic hamstring curl"],
  ],
  "the unit": [
    ["row 500m", "Rowing machine for distance"],
    ["2k row", "Rowing machine for distance"],
    ["row 20 cal", "Rowing machine"],
    ["5k", "Running"],
  ],
  "direction and position": [
    ["woodchop low to high", "Low-to-high cable woodchop"],
    ["cable twist (down to up)", "Low-to-high cable woodchop"],
    ["leg curl standing", "Standing machine leg curl"],
  ],
  "a slip in a short or plural word": [
    ["rwo", "Bent-over barbell row"],
    ["rwos", "Bent-over barbell row"],
    ["burpies", "Burpee"],
    ["peck dec", "Machine chest fly"],
  ],
  "a last word that repeats an earlier one": [
    ["leg extension single leg", "Single-leg machine leg extension"],
    ["seated leg curl one leg", "Single-leg seated machine leg curl"],
  ],
  "a variation's own name, before an alias that is lent to another": [
    ["cable seated crunch", "Seated cable crunch"],
  ],
  "shorthand that must not swallow its neighbour": [
    ["smith rack pull", "Smith machine rack pull"],
    ["db rear lunge", "Dumbbell reverse lunge"],
    ["ring mus strict", "Ring muscle-up"],
    ["t2b or easier", "Toes-to-bar"],
  ],
  "stated equipment that only a kindred family has": [
    ["bent over cable row wide grip", "Bent-over cable row"],
    ["band incline chest press", "Band chest press"],
  ],
  "half of a name": [
    ["push ", "Push-up"],
    ["pull ", "Pull-up"],
    ["dumbbell rd", "Dumbbell Romanian deadlift"],
  ],
  "the plain lift, unless a variation is named": [
    ["squat", "Barbell back squat"],
    ["deadlift", "Barbell deadlift"],
    ["paused squat", "Paused barbell squat"],
    ["cable fly high to low", "High-to-low cable chest fly"],
    ["cable fly low to high", "Low-to-high cable chest fly"],
  ],
};

describe.each(Object.entries(FIRST_HITS))("%s", (_kind, cases) => {
  it.each(cases)("%j finds %s", (query, name) => {
    expect(firstName(query)).toBe(name);
  });
});

describe("every exercise", () => {
  it("is the first hit for its name", () => {
    const names = exercises.map(({ name }) => name);
    expect(names.filter((name) => firstName(name) !== name)).toEqual([]);
  });

  it("is among the first three hits for each of its aliases", () => {
    const lost = exercises.flatMap((exercise) =>
      exercise.aliases.filter(
        (alias) => !findExercises(alias).slice(0, 3).includes(exercise),
      ),
    );
    expect(lost).toEqual([]);
  });
});

describe("words for a kind of workout", () => {
  const idsFor = (query: string): string[] =>
    findExercises(query).map(({ id }) => id);

  it.each(["big 3", "SBD"])("%j is the three powerlifts", (query) => {
    expect(idsFor(query).sort()).toEqual(["bench_press", "deadlift", "squat"]);
  });

  it.each([
    ["push day", "bench_press", "sled_push"],
    ["pull day", "barbell_row", "sled_pull"],
    ["no equipment", "push_up", "pull_up"],
    ["beginner", "machine_chest_press", "barbell_snatch"],
    ["beginner legs", "leg_press", "push_up"],
  ])("%j lists %s and not %s", (query, wanted, unwanted) => {
    expect(idsFor(query)).toContain(wanted);
    expect(idsFor(query)).not.toContain(unwanted);
  });

  it("list only ids that exist", () => {
    const ids = Object.values(THEMES).flatMap((theme) => theme.split(/\s+/));
    expect(ids.filter((id) => !getExercise(id))).toEqual([]);
  });
});

describe("an exercise that the library lacks", () => {
  it.each([
    "calf stretch",
    "triceps stretch",
    "hamstring foam roll",
    "trap bar hold",
    "tennis",
  ])("%j finds nothing, rather than another exercise", (query) => {
    expect(findExercises(query)).toEqual([]);
  });
});

describe("a muscle that starts a name", () => {
  it.each([
    ["ham", "Dumbbell hammer curl"],
    ["lat", "Dumbbell lateral raise"],
    ["trap", "Trap bar deadlift"],
    ["back", "Barbell back squat"],
  ])("%j keeps %s in the top five", (query, name) => {
    expect(
      findExercises(query)
        .slice(0, 5)
        .map((it) => it.name),
    ).toContain(name);
  });
});

describe("the shorthand table", () => {
  it("gives each phrase one meaning", () => {
    const phrases = [...Object.values(SHORTHAND), FILLER]
      .flatMap((others) => others.split(","))
      .map((it) => singularWords(it).join(" "));
    expect(phrases.filter((it, at) => phrases.indexOf(it) !== at)).toEqual([]);
  });
});

describe("the words that go without saying", () => {
  it("are for families that exist", () => {
    const families = new Set(exercises.map(({ family }) => family));
    expect(Object.keys(FAMILY_WORDS).filter((it) => !families.has(it))).toEqual(
      [],
    );
  });
});

describe("nonsense", () => {
  it.each([
    "asdf",
    "zzzz qqq",
    "hello world",
    "banana bread",
    "pizza",
    "?!",
    "💪",
    "constructor",
    "x".repeat(1000),
  ])("finds nothing (case %#)", (query) => {
    expect(findExercises(query)).toEqual([]);
  });
});

describe("a blank query", () => {
  it("lists everything, common lifts first", () => {
    const popularities = findExercises("  ").map((it) => it.popularity);
    expect(popularities).toHaveLength(exercises.length);
    expect(popularities).toEqual([...popularities].sort((a, b) => b - a));
  });

  it("opens on the lifts that everyone does, one from each category", () => {
    const opening = findExercises("").slice(0, CATEGORIES.length);
    expect(opening.map(({ category }) => category)).toEqual(CATEGORIES);
    expect(opening.slice(0, 4).map(({ id }) => id)).toEqual([
      "bench_press",
      "deadlift",
      "squat",
      "overhead_press",
    ]);
  });

  it("gives each caller a list of its own", () => {
    findExercises("").reverse();
    expect(firstName("")).toBe("Bench press");
  });
});

describe("filters", () => {
  it("combine with each other and the query", () => {
    const [first] = findExercises("press", {
      category: "chest",
      equipment: "dumbbell",
    });
    expect(first?.name).toBe("Dumbbell bench press");
  });

  it("hide a match rather than offer a weaker one", () => {
    expect(findExercises("bench press", { category: "legs" })).toEqual([]);
  });

  it("narrow a category to the exercises that mainly work a muscle", () => {
    const names = findExercises("", {
      category: "legs",
      muscle: "hamstrings",
    }).map(({ name }) => name);
    expect(names).toContain("Barbell Romanian deadlift");
    expect(names).not.toContain("Leg press");
  });

  it("offer no muscle with fewer than three exercises", () => {
    const thin = CATEGORIES.flatMap((category) =>
      musclesOf(category).filter(
        (muscle) => findExercises("", { category, muscle }).length < 3,
      ),
    );
    expect(thin).toEqual([]);
  });

  it("name the best match that they hide, and no other", () => {
    expect(hiddenBestMatch("deadlift", { category: "legs" })?.id).toBe(
      "deadlift",
    );
    expect(hiddenBestMatch("deadlift", { category: "back" })).toBeUndefined();
    expect(hiddenBestMatch("deadlift", {})).toBeUndefined();
    expect(hiddenBestMatch(" ", { category: "legs" })).toBeUndefined();
    expect(hiddenBestMatch("pizza", { category: "legs" })).toBeUndefined();
  });
});
