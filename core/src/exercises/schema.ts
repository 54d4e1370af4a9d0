import { z } from "zod";
import { LIMITS, type Range } from "../limits";
import {
  CATEGORIES,
  EQUIPMENT,
  EXCLUSIONS,
  LOADS,
  MEASURES,
  MUSCLES,
} from "./vocabulary";

const snakeCase = z.string().regex(/^[a-z0-9]+(_[a-z0-9]+)*$/);
const phrase = z.string().regex(/^\S+( \S+)*$/);
const within = ({ min, max }: Range): z.ZodInt => z.int().min(min).max(max);

/** Tests check the bundled records against this, so that the app need not at launch. */
export const exerciseSchema = z.strictObject({
  id: snakeCase,
  name: phrase.max(60),
  category: z.enum(CATEGORIES),
  equipment: z.enum(EQUIPMENT),
  tutorialQuery: phrase,
  /** Other real names. Word-level shorthand belongs to the search instead. */
  aliases: z.array(phrase),
  primaryMuscles: z.array(z.enum(MUSCLES)).min(1),
  secondaryMuscles: z.array(z.enum(MUSCLES)),
  /** The movement that ties variations together. */
  family: snakeCase,
  /** From 1, a speciality, to 5, which everyone does. */
  popularity: z.literal([1, 2, 3, 4, 5]),
  load: z.enum(LOADS),
  excludes: z.enum(EXCLUSIONS).optional(),
  /** Whether reps are counted for one side, the other side doing as many. */
  perSide: z.boolean(),
  /** What one rep stands for, where it is no plain repetition. */
  unit: z
    .strictObject({ amount: z.int().positive(), measure: z.enum(MEASURES) })
    .optional(),
  /** Where a race's usual starting target would be absurd. */
  target: z
    .strictObject({
      sets: within(LIMITS.targetSets),
      minReps: within(LIMITS.targetReps),
    })
    .optional(),
  /** One sentence on what makes a rep count. */
  repRule: phrase.max(140).endsWith("."),
});

export type Exercise = z.infer<typeof exerciseSchema>;
