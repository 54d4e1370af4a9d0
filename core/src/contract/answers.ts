import { z } from "zod";
import { MODES, STATES } from "../battle/kinds";
import { targetSchema, unitSchema } from "./fields";

const time = z.string().meta({ format: "date-time" });

export const errorSchema = z.object({
  reason: z.string(),
  // Any string, so that an older app can read a newer server's codes.
  code: z.string(),
  field: z.string().optional(),
});
export type ErrorAnswer = z.infer<typeof errorSchema>;

export const healthSchema = z.object({ now: time });

export const configSchema = z.object({
  signIn: z.enum(["google", "local"]),
  publicUrl: z.string().nullable(),
  google: z.object({ issuer: z.string(), webClientId: z.string() }).optional(),
});
export type ServerConfig = z.infer<typeof configSchema>;

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  unit: unitSchema,
  createdAt: time,
  isPremium: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const rememberedSchema = z.object({
  displayName: z.string().nullable(),
});

export const battleSchema = z.object({
  id: z.string(),
  code: z.string(),
  hostId: z.string(),
  name: z.string(),
  mode: z.enum(MODES),
  state: z.enum(STATES),
  startAt: time,
  endAt: time,
  endedAt: time.nullable().describe("When it finished or was cancelled"),
  durationMinutes: z.number(),
  exerciseIds: z.array(z.string()),
  targets: z.record(z.string(), targetSchema),
  repsOnly: z.boolean().describe("Counted in reps; every score is 0"),
  maxParticipants: z.number(),
  winnerId: z.string().nullable(),
  createdAt: time,
  final: z.boolean(),
  syncUntil: time.nullable(),
});
export type Battle = z.infer<typeof battleSchema>;

export const inviteSchema = battleSchema
  .pick({
    name: true,
    mode: true,
    state: true,
    startAt: true,
    maxParticipants: true,
  })
  .extend({ hostName: z.string(), participantCount: z.number() });
export type Invite = z.infer<typeof inviteSchema>;

export const participantSchema = z.object({
  battleId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  joinedAt: time,
  score: z.number(),
  finishedAt: time.nullable(),
  rank: z.number(),
  reps: z.number(),
  byExercise: z
    .record(z.string(), z.object({ score: z.number(), reps: z.number() }))
    .describe("The exercises that have sets"),
  setsAfterEnd: z.number().describe("Counted sets that arrived after endAt"),
  synced: z.boolean().describe("All their devices have reported"),
});
export type Participant = z.infer<typeof participantSchema>;

export const setEntrySchema = z.object({
  id: z.string(),
  battleId: z.string(),
  userId: z.string(),
  exerciseId: z.string(),
  weightKg: z.number(),
  reps: z.number(),
  loggedAt: time,
  receivedAt: time,
  replaces: z.string().nullable().describe("The set that this one corrects"),
  placedAt: time.describe(
    "Its place in lists: the loggedAt of the set as first logged",
  ),
  deleted: z.boolean(),
});
export type SetEntry = z.infer<typeof setEntrySchema>;

export const standingsSchema = z.object({
  now: time,
  version: z.number(),
  battle: battleSchema,
  leaderboard: z.array(participantSchema),
});
export type Standings = z.infer<typeof standingsSchema>;

export const setListSchema = z.object({ sets: z.array(setEntrySchema) });

export const battleDetailSchema = standingsSchema.extend(setListSchema.shape);
export type BattleDetail = z.infer<typeof battleDetailSchema>;

export const savedSetSchema = standingsSchema.extend({ set: setEntrySchema });
export type SavedSet = z.infer<typeof savedSetSchema>;

export const battleSummarySchema = battleSchema.extend({
  ...participantSchema.pick({
    rank: true,
    score: true,
    reps: true,
    synced: true,
    finishedAt: true,
  }).shape,
  winnerName: z.string().nullable(),
  hasSets: z.boolean().describe("Anyone has logged a set"),
  participantCount: z.number(),
  version: z.number(),
});
export type BattleSummary = z.infer<typeof battleSummarySchema>;

export const battlePageSchema = z.object({
  battles: z.array(battleSummarySchema),
  cursor: z.string().nullable(),
});
export type BattlePage = z.infer<typeof battlePageSchema>;

export const progressSchema = z.object({
  bestWeightKg: z.number().nullable(),
  bestReps: z.number().nullable().describe("The most reps at the best weight"),
  lastSet: setEntrySchema.nullable(),
  battles: z.array(
    z.object({
      battleId: z.string(),
      name: z.string(),
      state: z.enum(STATES),
      startAt: time,
      endAt: time.describe("When it ends, ended or was cancelled"),
      totalReps: z.number(),
      bestWeightKg: z.number(),
      bestReps: z.number().describe("The most reps at the best weight"),
      volumeKg: z.number(),
    }),
  ),
});
export type Progress = z.infer<typeof progressSchema>;
