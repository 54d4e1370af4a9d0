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

const deviceIdSchema = idSchema
  .optional()
  .describe("One per install. Without it, the session is a device of its own");

export const googleSignInSchema = z.object({
  idToken: z.string("Send Google's ID token.").min(1),
  nonce: z.string("Send the nonce of the sign-in request.").min(1),
  deviceId: deviceIdSchema,
});
export type GoogleSignInRequest = z.infer<typeof googleSignInSchema>;

export const DEVICE_KEY_RULE = "The device key must be 32 to 512 characters.";
const deviceKeySchema = z
  .string(DEVICE_KEY_RULE)
  .min(32, DEVICE_KEY_RULE)
  .max(512, DEVICE_KEY_RULE)
  .optional()
  .describe("The key in the cookie, if left out");

export const localSignInSchema = z.object({
  deviceKey: deviceKeySchema,
  displayName: displayNameSchema,
  deviceId: deviceIdSchema,
});
export type LocalSignInRequest = z.infer<typeof localSignInSchema>;

export const rememberSchema = z.object({ deviceKey: deviceKeySchema });

export const signOutSchema = z.object({
  idle: z
    .boolean("idle must be true or false.")
    .optional()
    .describe("No sets wait on this device, so no result waits for it"),
  deviceId: idSchema
    .optional()
    .describe("The id under which this device will sign in again"),
});
export type SignOutRequest = z.infer<typeof signOutSchema>;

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

export const battlePlanSchema = z
  .object({
    name: battleNameSchema,
    mode: z.enum(MODES, `Mode must be one of ${MODES.join(", ")}.`),
    startAt: timeSchema.nullable().describe("null is 15 minutes from now"),
    durationMinutes: durationSchema,
    exerciseIds: exerciseIdsSchema,
    targets: z.record(exerciseIdSchema, targetSchema).optional(),
    repsOnly: z
      .boolean("repsOnly must be true or false.")
      .optional()
      .describe("For Max volume of bodyweight exercises only"),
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
export type BattlePlan = z.infer<typeof battlePlanSchema>;

export const newBattleSchema = battlePlanSchema.safeExtend({ id: idSchema });
export type NewBattle = z.infer<typeof newBattleSchema>;

export const joinSchema = z.object({ code: codeSchema });

export const newSetSchema = z
  .object({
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
    replaces: idSchema
      .optional()
      .describe("The caller's set of this exercise that this one corrects"),
    replacesLoggedAt: timeSchema
      .optional()
      .describe(
        "When the replaced set was logged, if it may not have arrived. An unknown one is then stored as deleted",
      ),
  })
  .refine(({ id, replaces }) => id !== replaces, {
    path: ["replaces"],
    message: "A correction needs an id of its own.",
  });
export type NewSet = z.infer<typeof newSetSchema>;

export const deleteSetQuerySchema = z.object({
  deletedAt: timeSchema.optional().describe("Now, if left out"),
});

export const progressQuerySchema = z.object({ exerciseId: exerciseIdSchema });
