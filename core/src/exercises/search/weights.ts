/** The search's numbers, tuned on names from lifters' logs. */

/** A signature, such as "Yates" or "sissy", belongs to one family and so implies its movement. */
export type Role =
  | "signature"
  | "movement"
  | "equipment"
  | "detail"
  | "posture"
  | "muscle"
  | "minor";

/** What a record gains by answering a word of the query. */
export const WEIGHT: Record<Role | "aside", number> = {
  signature: 1.9,
  movement: 1.5,
  equipment: 1.3,
  detail: 1.1,
  posture: 0.75,
  muscle: 0.8,
  aside: 0.6,
  minor: 0.35,
};

/** What a name loses for a word that was not asked for, which keeps the plain lift first. */
export const UNASKED: Record<Role, number> = {
  signature: 0.45,
  movement: 0.4,
  equipment: 0.08,
  detail: 0.35,
  posture: 0.35,
  muscle: 0.1,
  minor: 0.08,
};

/** How well a word describes a record, by where the record has it. */
export const FIT = {
  exact: 1,
  /** Any word, where a name starts with the typed text. */
  started: 0.9,
  name: 0.8,
  primaryMuscle: 0.7,
  loose: 0.6,
  perSide: 0.5,
  /** In an alias of another record of the family. */
  sibling: 0.4,
  secondaryMuscle: 0.25,
  /** In its family's name, as "squat" is for the wall sit. */
  family: 0.25,
};

/** How surely a typed word stands for a term. */
export const CERTAINTY = { completion: 0.95, relative: 0.8, synonym: 0.7 };

export const SCORE = {
  popularityStep: 0.11,
  wholeName: 0.55,
  /** The query names its family in two words or more, as "wrist curl" does. */
  family: 0.45,
  wordInOrder: 0.08,
  alias: -0.02,
  /** A card shows no alias, so a hit on a mere piece of one ("front" of "front pulldown") looks wrong. */
  unseenAlias: -0.3,
  opposite: -0.4,
  otherMovement: -0.6,
  /** For a query that is only a body part, these replace the rest, with the popularity added. */
  works: 10.1,
  goesOn: 10,
  namesPart: 1.5,
};

export const CUT = {
  /** A record is listed if it answers this share of what the best one answers. */
  listed: 0.65,
  /** Unless its whole name was typed, the best record must answer this share of the query. */
  leastAnswered: 0.55,
  /** A word of one family is its signature if it describes no more records than this. */
  mostSignatureUses: 8,
};
