import {
  battleSchema,
  type BattleSummary,
  battleSummarySchema,
  participantSchema,
  setEntrySchema,
} from "@workout-battle/core/rules";
import { z } from "zod";
import { type ListableStore } from "@/state/device";
import { type Slot, slot } from "@/state/storage";

// Release 0.1 stored none of these fields. They stand in until the server's answer comes.
const textOrNull = z.string().nullable().default(null);
const battleFields = {
  repsOnly: z.boolean().default(false),
  endedAt: textOrNull,
};
const summary = battleSummarySchema.extend({
  ...battleFields,
  winnerName: textOrNull,
  finishedAt: textOrNull,
  hasSets: z.boolean().default(false),
});
const participant = participantSchema.extend({
  byExercise: participantSchema.shape.byExercise.default({}),
  setsAfterEnd: z.number().default(0),
});
const set = setEntrySchema
  .extend({ replaces: textOrNull, placedAt: textOrNull })
  .transform((entry) => ({
    ...entry,
    placedAt: entry.placedAt ?? entry.loggedAt,
  }));

const standingsSchema = z.object({
  state: z.object({
    version: z.number(),
    battle: battleSchema.extend(battleFields),
  }),
  ranking: z.object({
    version: z.number(),
    leaderboard: z.array(participant),
  }),
  updatedAt: z.number(),
  removal: z.string().optional(),
});
const setsSchema = z.object({ version: z.number(), sets: z.array(set) });
/** One set as of a version; `set` is null once it is deleted. */
const changeSchema = z.object({
  version: z.number(),
  setId: z.string(),
  set: set.nullable(),
});
export type SetChange = z.infer<typeof changeSchema>;

type BattleSlots = {
  standings: Slot<z.infer<typeof standingsSchema>>;
  sets: Slot<z.infer<typeof setsSchema>>;
  /** The few since `sets` was written, so that a new set does not rewrite all the earlier ones. */
  changes: Slot<SetChange[]>;
};

export function battleSlots(
  storage: ListableStore,
  battleId: string,
): BattleSlots {
  return {
    standings: slot(storage, `standings/${battleId}`, standingsSchema),
    sets: slot(storage, `sets/${battleId}`, setsSchema),
    changes: slot(storage, `setChanges/${battleId}`, z.array(changeSchema)),
  };
}

export function listSlot(storage: ListableStore): Slot<BattleSummary[]> {
  return slot(storage, "list", z.array(summary));
}
