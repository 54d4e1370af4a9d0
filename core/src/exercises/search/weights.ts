/** The search's numbers, fitted to model-labelled names from lifters' logs and then rounded. */

/**
 * A signature, such as "Yates" or "sissy", belongs to one family and so implies its movement.
 * Gear is the equipment that nobody means without saying so, such as a band.
 */
export type Role =
  | "signature"
  | "movement"
  | "equipment"
  | "gear"
  | "detail"
  | "posture"
  | "muscle"
  | "minor";

/** What a record gains by answering a word. `SCORE` adds more for the movement and the equipment. */
export const WEIGHT: Record<Role | "aside", number> = {
  signature: 2.7,
  movement: 1,
  equipment: 0.6,
  gear: 1.3,
  detail: 1.4,
  posture: 0.75,
  muscle: 1.5,
  aside: 0.7,
  minor: 0.3,
};

/** What a name loses for a word that was not asked for, which keeps the plain lift first. */
export const UNASKED: Record<Role, number> = {
  signature: 0.5,
  movement: 0.45,
  equipment: 0.25,
  gear: 0.45,
  detail: 0.6,
  posture: 0.55,
  muscle: 0.3,
  minor: 0.1,
};

/** How well a word describes a record, by where the record has it. Its equipment and themes have 1. */
export const FIT = {
  name: 0.8,
  primaryMuscle: 0.7,
  /** In an alias of the record that it is a variation of. */
  lent: 0.7,
  /** What goes without saying for its family, its category and its unit. */
  implied: 0.6,
  similarEquipment: 0.5,
  perSide: 0.5,
  secondaryMuscle: 0.25,
  /** In its family's name, as "squat" is for the wall sit. */
  family: 0.25,
};

/** How surely a typed word stands for a term. */
export const CERTAINTY = { completion: 0.95, relative: 0.7, longerWord: 0.7 };

export const SCORE = {
  popularityStep: 0.17,
  /** The query is the name, or the name without its equipment or muscle. */
  wholeName: 1,
  bareName: 0.4,
  /** For each word in the longest name of its family that the query holds. */
  familyNamed: 0.2,
  wordInOrder: 0.2,
  alias: -0.3,
  lentAlias: -0.7,
  /** A card shows no alias, so a hit on a mere piece of one ("front" of "front pulldown") looks wrong. */
  unseen: -0.2,
  opposite: -0.4,
  /** Only where a record of its family, or one named for the same muscle, has the stated equipment. */
  otherEquipment: -1.1,
  otherMovement: -2.5,
  /** For a query that is only a body part, these replace the rest, with the popularity added. */
  works: 10.1,
  goesOn: 10,
  namesPart: 1.5,
};

/** How much of the query a word is, in deciding what to list. */
export const SHARE: typeof WEIGHT = {
  signature: 2,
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
  /** A record has the stated equipment if it fits this well. */
  equipped: 0.55,
  /** Unless a whole name of its family was typed, the best record must answer this share of the query. */
  leastAnswered: 0.6,
};

/** A word of one family is its signature if it describes no more records than this. */
export const MOST_SIGNATURE_USES = 8;
