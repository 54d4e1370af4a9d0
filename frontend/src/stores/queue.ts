import { useShallow } from "zustand/react/shallow";
import { countUnsent, type QueuedDelete } from "@/sync/queueEntries";
import { EMPTY_QUEUE } from "@/sync/queueStorage";
import { type SetToLog } from "@/sync/setLog";
import { client, followAccount } from "./client";

export type UndoableDelete = Pick<
  QueuedDelete,
  "setId" | "exerciseId" | "weightKg" | "reps"
>;

export const useQueue = followAccount(({ queue }) => queue.store, EMPTY_QUEUE);

/** The row shows at once. If the device refuses the write, it goes and this rejects. */
export async function logSet(set: SetToLog): Promise<void> {
  const { sets, habits } = client.account;
  await sets.log(set);
  habits.update({ unitAsked: true });
}

export async function deleteSet(
  battleId: string,
  setId: string,
): Promise<void> {
  await client.account.sets.delete(battleId, setId);
}

export async function undoDelete(setId: string): Promise<void> {
  await client.account.sets.undoDelete(setId);
}

export function useUnsentCount(battleId?: string): number {
  return useQueue(({ entries }) => countUnsent(entries, battleId));
}

export function useUndoableDeletes(battleId: string): UndoableDelete[] {
  return useQueue(
    useShallow(({ undoable }) =>
      undoable.filter((entry) => entry.battleId === battleId),
    ),
  );
}
