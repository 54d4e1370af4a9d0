/** The closed lists that exercise records draw on, each in display order. */

export const CATEGORIES = [
  "chest",
  "back",
  "legs",
  "shoulders",
  "arms",
  "core",
  "full_body",
  "cardio",
] as const;

export const EQUIPMENT = [
  "barbell",
  "dumbbell",
  "cable",
  "machine",
  "bodyweight",
  "smith machine",
  "kettlebell",
  "band",
  "ez bar",
  "trap bar",
  "landmine",
  "plate",
  "medicine ball",
  "stability ball",
  "rings",
  "suspension",
  "sled",
  "strongman",
  "cardio machine",
  "other",
] as const;

export const MUSCLES = [
  "chest",
  "front delts",
  "side delts",
  "rear delts",
  "rotator cuff",
  "lats",
  "traps",
  "upper back",
  "lower back",
  "biceps",
  "triceps",
  "forearms",
  "abs",
  "obliques",
  "quads",
  "hamstrings",
  "glutes",
  "adductors",
  "abductors",
  "hip flexors",
  "calves",
  "tibialis",
  "neck",
] as const;

/**
 * What goes in the weight field:
 * - `total`: everything lifted, with the bar unless the record excludes it;
 * - `each`: one dumbbell, kettlebell or stack of a pair;
 * - `added`: weight added to the body, which may be none;
 * - `none`: nothing, since only reps can be compared.
 */
export const LOADS = ["total", "each", "added", "none"] as const;

/** What moves with the weight but is left out of it, since nobody knows what it weighs. */
export const EXCLUSIONS = [
  "bar",
  "sled",
  "bands",
  "chains",
  "harness",
  "roller",
] as const;

/** What a rep is made of in a hold, a carry or cardio. */
export const MEASURES = [
  "seconds",
  "metres",
  "feet",
  "calories",
  "floors",
  "steps",
  "turns",
  "lengths",
  "beats",
  "curls",
] as const;

export type Category = (typeof CATEGORIES)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type Muscle = (typeof MUSCLES)[number];
export type Load = (typeof LOADS)[number];
export type Measure = (typeof MEASURES)[number];

const MUSCLES_BY_CATEGORY: Record<Category, readonly Muscle[]> = {
  chest: [],
  back: ["lats", "upper back", "traps", "lower back"],
  legs: [
    "quads",
    "hamstrings",
    "glutes",
    "calves",
    "adductors",
    "abductors",
    "hip flexors",
    "tibialis",
  ],
  shoulders: [
    "front delts",
    "side delts",
    "rear delts",
    "traps",
    "rotator cuff",
    "neck",
  ],
  arms: ["biceps", "triceps", "forearms"],
  core: ["abs", "obliques", "hip flexors"],
  full_body: [],
  cardio: [],
};

/** The muscles that divide a category. None where it has one muscle, or works them all. */
export function musclesOf(category: Category): readonly Muscle[] {
  return MUSCLES_BY_CATEGORY[category];
}
