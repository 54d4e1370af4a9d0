import {
  type SetEntry,
  type Unit,
  unitSchema,
} from "@workout-battle/core/rules";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type ProgressApi } from "@/api/progress";
import { coalesce } from "./coalesce";
import { type KeyValueStore } from "./device";
import { keepIfEqual } from "./identity";
import { type Slot, slot } from "./stored";

const PICKS_KEPT = 24;

const lastSetSchema = z.object({
  weightKg: z.number(),
  reps: z.number(),
  loggedAt: z.number(),
});
export type LastSet = z.infer<typeof lastSetSchema>;

const habitsSchema = z.object({
  /** The newest confirmed set of each exercise, newest first. */
  lastSets: z.record(z.string(), lastSetSchema),
  unitAsked: z.boolean(),
  /** A choice of unit that the server has yet to hear of. */
  unsentUnit: unitSchema.nullable(),
  exerciseUnits: z.record(z.string(), unitSchema),
  recentPicks: z.array(z.string()),
});
export type HabitsState = z.infer<typeof habitsSchema>;

export const NO_HABITS: HabitsState = {
  lastSets: {},
  unitAsked: false,
  unsentUnit: null,
  exerciseUnits: {},
  recentPicks: [],
};

interface Options {
  api: ProgressApi;
  storage: KeyValueStore;
  signal: AbortSignal;
}

function toLastSet({
  exerciseId,
  weightKg,
  reps,
  loggedAt,
}: SetEntry): [string, LastSet] {
  return [exerciseId, { weightKg, reps, loggedAt: Date.parse(loggedAt) }];
}

/** What makes the next set quick to log: the last ones, and the user's units and picks. */
export class Habits {
  readonly store: StoreApi<HabitsState> = createStore(() => NO_HABITS);
  /** Never throws: without signal the stored last sets serve. */
  readonly refresh = coalesce(() =>
    this.fetchLastSets().catch(() => undefined),
  );
  private readonly stored: Slot<HabitsState>;
  private setChanges = 0;

  constructor(private readonly options: Options) {
    this.stored = slot(options.storage, "habits", habitsSchema);
  }

  async restore(): Promise<void> {
    this.store.setState((await this.stored.read()) ?? NO_HABITS);
  }

  update(change: Partial<HabitsState>): void {
    const state = this.store.getState();
    const next = keepIfEqual(state, { ...state, ...change });
    if (next === state || this.options.signal.aborted) return;
    this.store.setState(next);
    void this.stored.write(next);
  }

  /** Null lets the exercise follow the user's unit again. */
  setExerciseUnit(exerciseId: string, unit: Unit | null): void {
    const exerciseUnits = { ...this.store.getState().exerciseUnits };
    if (unit) exerciseUnits[exerciseId] = unit;
    else delete exerciseUnits[exerciseId];
    this.update({ exerciseUnits });
  }

  rememberPicks(exerciseIds: readonly string[]): void {
    const picks = new Set([
      ...exerciseIds,
      ...this.store.getState().recentPicks,
    ]);
    this.update({ recentPicks: [...picks].slice(0, PICKS_KEPT) });
  }

  noteSaved(set: SetEntry): void {
    this.setChanges++;
    this.setLastSets([
      toLastSet(set),
      ...Object.entries(this.store.getState().lastSets),
    ]);
  }

  /** Only the server knows which set came before the deleted one. */
  noteDeleted({
    exerciseId,
    weightKg,
    reps,
  }: Pick<SetEntry, "exerciseId" | "weightKg" | "reps">): void {
    this.setChanges++;
    this.setLastSets(
      Object.entries(this.store.getState().lastSets).filter(
        ([id, last]) =>
          id !== exerciseId || last.weightKg !== weightKg || last.reps !== reps,
      ),
    );
    void this.refresh();
  }

  private async fetchLastSets(): Promise<void> {
    const changesBefore = this.setChanges;
    const sets = await this.options.api.lastSets();
    // An answer that crossed a save or a delete is already out of date.
    if (this.setChanges !== changesBefore) return this.fetchLastSets();
    this.setLastSets(sets.map(toLastSet));
  }

  private setLastSets(candidates: [string, LastSet][]): void {
    const known = this.store.getState();
    const newest = new Map<string, LastSet>();
    for (const [id, set] of candidates.sort(
      ([, a], [, b]) => b.loggedAt - a.loggedAt,
    )) {
      if (!newest.has(id)) newest.set(id, keepIfEqual(known.lastSets[id], set));
    }
    this.update({
      lastSets: Object.fromEntries(newest),
      unitAsked: known.unitAsked || newest.size > 0,
    });
  }
}
