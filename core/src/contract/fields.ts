import { z } from "zod";
import { CODE_LENGTH, CODE_PATTERN, tidyCode } from "../battle/codes";
import {
  DELETED_NAME,
  isDeletedName,
  tidyName,
  visibleLength,
} from "../battle/names";
import { LIMITS, type Range } from "../limits";
import { wholeNumberRule } from "../typedNumber";
import { UNITS, weightRule } from "../weight";

// Control characters and lone surrogates, which no database or screen takes whole.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;

function nameSchema(subject: string, { min, max }: Range) {
  const lengthRule = `${subject} must be ${min} to ${max} characters.`;
  return z
    .string(lengthRule)
    .overwrite(tidyName)
    .refine(
      (name) => visibleLength(name) >= min && visibleLength(name) <= max,
      lengthRule,
    )
    .refine(
      (name) => !UNPRINTABLE.test(name),
      `${subject} has a character that can't be shown.`,
    );
}

function wholeNumberSchema(subject: string, range: Range) {
  const rule = wholeNumberRule(subject, range);
  return z.int(rule).min(range.min, rule).max(range.max, rule);
}

export const battleNameSchema = nameSchema("Battle name", LIMITS.battleName);
export const displayNameSchema = nameSchema("Name", LIMITS.displayName).refine(
  (name) => !isDeletedName(name),
  `Pick a name other than "${DELETED_NAME}".`,
);
export const unitSchema = z.enum(UNITS, "Unit must be kg or lb.");
export const idSchema = z.guid("An id must be a UUID.").toLowerCase();
export const repsSchema = wholeNumberSchema("Reps", LIMITS.reps);

export const timeSchema = z.iso.datetime({
  offset: true,
  error: "A time must be ISO 8601, like 2027-01-31T18:00:00.000Z.",
});

const EXERCISE_ID_RULE = "An exercise id is written like bench_press.";
export const exerciseIdSchema = z
  .string(EXERCISE_ID_RULE)
  .regex(/^[a-z0-9][a-z0-9_]{0,79}$/, EXERCISE_ID_RULE);

export const weightKgSchema = z
  .number(weightRule("kg"))
  .min(0, weightRule("kg"))
  .max(LIMITS.maxWeightKg, weightRule("kg"));

const DURATION_RULE = "Duration must be from 30 minutes to 7 days.";
export const durationSchema = z
  .int(DURATION_RULE)
  .min(LIMITS.durationMinutes.min, DURATION_RULE)
  .max(LIMITS.durationMinutes.max, DURATION_RULE);

const CODE_RULE = `A code is ${CODE_LENGTH} letters and digits.`;
export const codeSchema = z
  .string(CODE_RULE)
  .overwrite(tidyCode)
  .regex(CODE_PATTERN, CODE_RULE);

export const targetSchema = z.object({
  sets: wholeNumberSchema("Sets", LIMITS.targetSets),
  minReps: wholeNumberSchema("Minimum reps", LIMITS.targetReps),
  minWeightKg: weightKgSchema
    .optional()
    .describe("A lighter set does not count"),
});
