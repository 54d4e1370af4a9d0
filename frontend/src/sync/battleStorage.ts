import { battleSchema, participantSchema } from "@workout-battle/core/rules";
import { z } from "zod";
import { changeSchema, snapshotSchema } from "./confirmedSets";
import { type ListableStore } from "./device";
import { folder, type Slot, slot } from "./stored";

// The socket sends the battle and its leaderboard apart, so each has a version.
const partsSchema = z.object({
  state: z.object({ version: z.number(), battle: battleSchema }),
  ranking: z.object({
    version: z.number(),
    leaderboard: z.array(participantSchema),
  }),
  updatedAt: z.number(),
});
export type StandingsParts = z.infer<typeof partsSchema>;

/** Separate values, so that confirming a set does not rewrite all the earlier ones. */
export type BattleSlots = {
  standings: Slot<StandingsParts>;
  snapshot: Slot<z.infer<typeof snapshotSchema>>;
  changes: Slot<z.infer<typeof changeSchema>[]>;
  /** The user logged or deleted one of its sets on this device. */
  usedHere: Slot<true>;
};

export function battleSlots(
  storage: ListableStore,
  battleId: string,
): BattleSlots {
  return {
    standings: slot(storage, `standings/${battleId}`, partsSchema),
    snapshot: slot(storage, `sets/${battleId}`, snapshotSchema),
    changes: slot(storage, `setChanges/${battleId}`, z.array(changeSchema)),
    usedHere: slot(storage, `usedHere/${battleId}`, z.literal(true)),
  };
}

export function storedBattleIds(
  storage: ListableStore,
): Promise<readonly string[]> {
  return folder(storage, "standings/")
    .getAllKeys()
    .catch(() => []);
}
