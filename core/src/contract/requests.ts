import { z } from "zod";
import { MODES } from "../battle/kinds";
import { LIMITS } from "../limits";
import {
  battleNameSchema,
  codeSchema,
  displayNameSchema,
  durationSchema,
  exerciseIdSchema,
  idSchema,
  repsSchema,
  targetSchema,
  timeSchema,
  unitSchema,
  weightKgSchema,
} from "./fields";

const PRODUCT_IDS = ["premium_monthly", "premium_yearly"] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const googleSignInSchema = z.object({
  idToken: z.string("Send Google's ID token.").min(1),
  nonce: z.string("Send the nonce of the sign-in request.").min(1),
});
export type GoogleSignInRequest = z.infer<typeof googleSignInSchema>;

const DEVICE_KEY_RULE = "The device key must be 32 to 512 characters.";
export const localSignInSchema = z.object({
  deviceKey: z
    .string(DEVICE_KEY_RULE)
    .min(32, DEVICE_KEY_RULE)
    .max(512, DEVICE_KEY_RULE),
  displayName: displayNameSchema,
});
export type LocalSignInRequest = z.infer<typeof localSignInSchema>;

export const profileChangeSchema = z.object({
  displayName: displayNameSchema.optional(),
  unit: unitSchema.optional(),
});
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const purchaseSchema = z.object({
  productId: z.enum(PRODUCT_IDS, "That product doesn't exist."),
});

const EXERCISES_RULE = `Pick ${LIMITS.exercises.min} to ${LIMITS.exercises.max} exercises.`;
export const exerciseIdsSchema = z
  .array(exerciseIdSchema, EXERCISES_RULE)
  .min(LIMITS.exercises.min, EXERCISES_RULE)
  .max(LIMITS.exercises.max, EXERCISES_RULE)
  .refine(
    (ids) => new Set(ids).size === ids.length,
    "Pick each exercise once.",
  );

export const newBattleSchema = z
  .object({
    id: idSchema,
    name: battleNameSchema,
    mode: z.enum(MODES, `Mode must be one of ${MODES.join(", ")}.`),
    startAt: timeSchema.nullable().describe("null opens a lobby now"),
    durationMinutes: durationSchema,
    exerciseIds: exerciseIdsSchema,
    targets: z.record(exerciseIdSchema, targetSchema).optional(),
  })
  .superRefine(({ mode, exerciseIds, targets = {} }, context) => {
    const expected = mode === "first_to_finish" ? exerciseIds : [];
    const given = Object.keys(targets);
    if (
      given.length === expected.length &&
      given.every((id) => expected.includes(id))
    ) {
      return;
    }
    context.addIssue({
      code: "custom",
      path: ["targets"],
      message:
        mode === "first_to_finish"
          ? "First to finish needs one target for each exercise, and no others."
          : "Only First to finish takes targets.",
    });
  });
export type NewBattle = z.infer<typeof newBattleSchema>;

export const joinSchema = z.object({ code: codeSchema });

export const newSetSchema = z.object({
  id: idSchema,
  exerciseId: exerciseIdSchema,
  weightKg: weightKgSchema,
  reps: repsSchema,
  loggedAt: timeSchema.optional().describe("Now, if left out"),
  deletedAt: timeSchema
    .optional()
    .describe(
      "Withdraws a set that may or may not have arrived: it is deleted, or stored as deleted, so that a delayed earlier attempt cannot count",
    ),
});
export type NewSet = z.infer<typeof newSetSchema>;

export const deleteSetQuerySchema = z.object({
  deletedAt: timeSchema.optional().describe("Now, if left out"),
});

export const syncedQuerySchema = z.object({
  idle: z
    .enum(["true", "false"], "idle must be true or false.")
    .optional()
    .describe(
      "This device logged nothing in the battle. Its report is then ignored if another of the account's sessions was used since joining",
    ),
});

export const progressQuerySchema = z.object({ exerciseId: exerciseIdSchema });
