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
 * - `total`: everything lifted, with the bar if there is one;
 * - `each`: one dumbbell, kettlebell or stack of a pair;
 * - `added`: weight added to the body, which may be none;
 * - `none`: nothing, since only reps can be compared.
 */
export const LOADS = ["total", "each", "added", "none"] as const;

export type Category = (typeof CATEGORIES)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type Muscle = (typeof MUSCLES)[number];
export type Load = (typeof LOADS)[number];
