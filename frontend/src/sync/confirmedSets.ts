import { type SetEntry, setEntrySchema } from "@workout-battle/core/rules";
import { z } from "zod";
import { keepIfSameItems } from "./identity";

/** All of the user's surviving sets at one version of the battle. */
export const snapshotSchema = z.object({
  version: z.number(),
  sets: z.array(setEntrySchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** One set as of a version; `set` is null once it is deleted. */
export const changeSchema = z.object({
  version: z.number(),
  setId: z.string(),
  set: setEntrySchema.nullable(),
});
export type Change = z.infer<typeof changeSchema>;

/**
 * The newest snapshot and the changes that it does not hold yet. Answers may
 * arrive in any order: a stale one neither drops nor revives a set.
 */
export interface ConfirmedSets {
  snapshot: Snapshot;
  changes: Change[];
}

export const NO_SETS: ConfirmedSets = {
  snapshot: { version: -1, sets: [] },
  changes: [],
};

export function withSnapshot(
  known: ConfirmedSets,
  snapshot: Snapshot,
): ConfirmedSets {
  if (snapshot.version <= known.snapshot.version) return known;
  return {
    snapshot,
    changes: known.changes.filter(({ version }) => version > snapshot.version),
  };
}

export function withChange(
  known: ConfirmedSets,
  change: Change,
): ConfirmedSets {
  const earlier = known.changes.find(({ setId }) => setId === change.setId);
  if (change.version <= (earlier ?? known.snapshot).version) return known;
  return {
    ...known,
    changes: [...known.changes.filter((other) => other !== earlier), change],
  };
}

/** Oldest first, reusing the objects of `previous`: a stored set never changes. */
export function survivingSets(
  { snapshot, changes }: ConfirmedSets,
  previous: SetEntry[] = [],
): SetEntry[] {
  const sets = new Map(snapshot.sets.map((set) => [set.id, set]));
  for (const { setId, set } of changes) {
    if (set) sets.set(setId, set);
    else sets.delete(setId);
  }
  for (const set of previous) if (sets.has(set.id)) sets.set(set.id, set);
  // Times in UTC sort as text.
  const ordered = [...sets.values()].sort((a, b) =>
    a.loggedAt < b.loggedAt ? -1 : a.loggedAt > b.loggedAt ? 1 : 0,
  );
  return keepIfSameItems(previous, ordered);
}
