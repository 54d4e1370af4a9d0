import { z } from "zod";

export const UNDO_MS = 5000;

const setFields = {
  setId: z.string(),
  battleId: z.string(),
  exerciseId: z.string(),
  weightKg: z.number(),
  reps: z.number(),
  /** By the server's clock, as are `placedAt` and `deletedAt`. */
  loggedAt: z.number(),
  /** Both are there if the set is a correction. */
  replaces: z.string().optional(),
  placedAt: z.number().optional(),
  /** By the device's clock. Part of the stored format, which a tab with an older app reads too. */
  queuedAt: z.number(),
  /** The place in the queue, which no change of any clock disturbs. */
  order: z.number(),
};

/** Entries are written once and removed, never edited, so tabs cannot overwrite each other. */
export const queueEntrySchema = z.discriminatedUnion("kind", [
  z.object({ ...setFields, kind: z.literal("set") }),
  // A kind of its own, so that a tab with an older app leaves it alone and does not send it as a further set.
  z.object({
    ...setFields,
    kind: z.literal("correction"),
    replaces: z.string(),
  }),
  z.object({ ...setFields, kind: z.literal("delete"), deletedAt: z.number() }),
  z.object({ ...setFields, kind: z.literal("refused"), reason: z.string() }),
  z.object({
    ...setFields,
    kind: z.literal("refusedDelete"),
    reason: z.string(),
  }),
]);
export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type QueuedSet = Extract<QueueEntry, { kind: "set" | "correction" }>;
export type QueuedDelete = Extract<QueueEntry, { kind: "delete" }>;

export function keyOf({ setId, kind, order }: QueueEntry): string {
  return `${setId}.${kind}.${order}`;
}

export function isSet(entry: QueueEntry): entry is QueuedSet {
  return entry.kind === "set" || entry.kind === "correction";
}

export function isDelete(entry: QueueEntry): entry is QueuedDelete {
  return entry.kind === "delete";
}

export function isUnsent(entry: QueueEntry): entry is QueuedSet | QueuedDelete {
  return isSet(entry) || isDelete(entry);
}

/** The sets with something still to send, in one battle or in all. A set and its corrections are one. */
export function countUnsent(
  entries: readonly QueueEntry[],
  battleId?: string,
): number {
  const unsent = entries.filter(
    (entry) =>
      isUnsent(entry) &&
      (battleId === undefined || entry.battleId === battleId),
  );
  const setIds = new Set(unsent.map(({ setId }) => setId));
  for (const { replaces } of unsent) if (replaces) setIds.delete(replaces);
  return setIds.size;
}

/** 0 once the window has closed, or if an answer moved the clock back past the swipe. */
export function undoTimeLeft(entry: QueuedDelete, now: number): number {
  const elapsed = now - entry.deletedAt;
  return elapsed < 0 ? 0 : Math.max(0, UNDO_MS - elapsed);
}
