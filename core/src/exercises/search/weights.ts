/** The search's numbers, tuned on names from lifters' logs. */

/** A signature, such as "Yates" or "sissy", belongs to one family and so implies its movement. */
export type Role =
  | "signature"
  | "movement"
  | "equipment"
  | "gear"
  | "detail"
  | "posture"
  | "muscle"
  | "minor";

/** What a record gains by answering a word of the query. */
export const WEIGHT: Record<Role | "aside", number> = {
  signature: 2.5,
  movement: 0.9,
  equipment: 1,
  gear: 1.3,
  detail: 1.5,
  posture: 0.85,
  muscle: 1.6,
  aside: 0.7,
  minor: 0.35,
};

/** What a name loses for a word that was not asked for, which keeps the plain lift first. */
export const UNASKED: Record<Role, number> = {
  signature: 0.5,
  movement: 0.4,
  equipment: 0.16,
  gear: 0.45,
  detail: 0.6,
  posture: 0.55,
  muscle: 0.12,
  minor: 0.08,
};

/** How well a word describes a record, by where the record has it. */
export const FIT = {
  name: 0.8,
  primaryMuscle: 0.7,
  /** What goes without saying for its family. */
  implied: 0.6,
  loose: 0.6,
  similar: 0.5,
  perSide: 0.5,
  secondaryMuscle: 0.25,
  /** In its family's name, as "squat" is for the wall sit. */
  family: 0.25,
};

/** How surely a typed word stands for a term. */
export const CERTAINTY = { completion: 0.95, relative: 0.7, synonym: 0.8 };

export const SCORE = {
  popularityStep: 0.2,
  wholeName: 1,
  otherEquipment: -0.5,
  lentAlias: -0.35,
  familyNamed: 0.13,
  wordInOrder: 0.21,
  alias: -0.23,
  /** A card shows no alias, so a hit on a mere piece of one ("front" of "front pulldown") looks wrong. */
  unseen: -0.2,
  opposite: -0.4,
  otherMovement: -1.5,
  /** For a query that is only a body part, these replace the rest, with the popularity added. */
  works: 10.1,
  goesOn: 10,
  namesPart: 1.5,
};

/** How much of a query each word is, in deciding what to list. Equipment only tells variations apart. */
export const SHARE: typeof WEIGHT = {
  signature: 1.5,
  movement: 1.5,
  equipment: 0.8,
  gear: 0.8,
  detail: 1.1,
  posture: 0.7,
  muscle: 0.8,
  aside: 0.5,
  minor: 0.3,
};

export const CUT = {
  /** A record is listed if it answers this share of what the best one answers. */
  listed: 0.65,
  /** Unless its whole name was typed, the best record must answer this share of the query. */
  leastAnswered: 0.6,
};

/** A word of one family is its signature if it describes no more records than this. */
export const MOST_SIGNATURE_USES = 8;
