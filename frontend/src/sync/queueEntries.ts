import { z } from "zod";

export const UNDO_MS = 5000;

const setFields = {
  setId: z.string(),
  battleId: z.string(),
  exerciseId: z.string(),
  weightKg: z.number(),
  reps: z.number(),
  /** By the server's clock, as is `deletedAt`. */
  loggedAt: z.number(),
  /** By the device's clock. */
  queuedAt: z.number(),
  /** The place in the queue, which no change of any clock disturbs. */
  order: z.number(),
};

/** Entries are written once and removed, never edited, so tabs cannot overwrite each other. */
export const queueEntrySchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("set"), ...setFields }),
  z.object({ kind: z.literal("delete"), ...setFields, deletedAt: z.number() }),
  z.object({ kind: z.literal("refused"), ...setFields, reason: z.string() }),
]);
export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type QueuedSet = Extract<QueueEntry, { kind: "set" }>;
export type QueuedDelete = Extract<QueueEntry, { kind: "delete" }>;

export function keyOf({ setId, kind, order }: QueueEntry): string {
  return `${setId}.${kind}.${order}`;
}

export function isUnsent(entry: QueueEntry): entry is QueuedSet | QueuedDelete {
  return entry.kind !== "refused";
}

/** The sets with something still to send, in one battle or in all. */
export function countUnsent(
  entries: readonly QueueEntry[],
  battleId?: string,
): number {
  const unsent = entries.filter(
    (entry) =>
      isUnsent(entry) &&
      (battleId === undefined || entry.battleId === battleId),
  );
  return new Set(unsent.map(({ setId }) => setId)).size;
}

/** 0 once the window has closed, or if the device's clock was set back past the swipe. */
export function undoTimeLeft(entry: QueuedDelete, deviceNow: number): number {
  const elapsed = deviceNow - entry.queuedAt;
  return elapsed < 0 ? 0 : Math.max(0, UNDO_MS - elapsed);
}
