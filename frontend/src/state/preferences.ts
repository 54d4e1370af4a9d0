import {
  type SetEntry,
  type Unit,
  unitSchema,
} from "@workout-battle/core/rules";
import { z } from "zod";
import { type Account } from "./account";
import { keepIfEqual, type Slot, slot } from "./storage";

const PICKS_KEPT = 24;

const lastSetSchema = z.object({
  weightKg: z.number(),
  reps: z.number(),
  loggedAt: z.number(),
});
type LastSet = z.infer<typeof lastSetSchema>;

const preferencesSchema = z.object({
  /** The newest confirmed set of each exercise, newest first. */
  lastSets: z.record(z.string(), lastSetSchema),
  unitAsked: z.boolean(),
  /** A choice of unit that the server has yet to hear of. */
  unsentUnit: unitSchema.nullable(),
  exerciseUnits: z.record(z.string(), unitSchema),
  recentPicks: z.array(z.string()),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const NO_PREFERENCES: Preferences = {
  lastSets: {},
  unitAsked: false,
  unsentUnit: null,
  exerciseUnits: {},
  recentPicks: [],
};

function stored({ storage }: Account): Slot<Preferences> {
  return slot(storage, "habits", preferencesSchema);
}

export async function restorePreferences(account: Account): Promise<void> {
  account.store.setState({
    preferences: (await stored(account).read()) ?? NO_PREFERENCES,
  });
}

export function changePreferences(
  account: Account,
  change: Partial<Preferences>,
): void {
  const held = account.state.preferences;
  const preferences = keepIfEqual(held, { ...held, ...change });
  if (preferences === held || account.signal.aborted) return;
  account.store.setState({ preferences });
  void stored(account).write(preferences);
}

export function rememberPicks(
  account: Account,
  exerciseIds: readonly string[],
): void {
  const picks = new Set([
    ...exerciseIds,
    ...account.state.preferences.recentPicks,
  ]);
  changePreferences(account, { recentPicks: [...picks].slice(0, PICKS_KEPT) });
}

/** Takes effect at once and in every field, since the first set may be logged without signal. */
export function chooseUnit(account: Account, unit: Unit): void {
  const { user } = account.session.state;
  changePreferences(account, {
    unitAsked: true,
    unsentUnit: unit,
    exerciseUnits: {},
  });
  if (user) account.session.setUser(user);
  void refreshUser(account);
}

/** While "kg or lb?" is open this answers it, or the next exercise's pounds would score as kilos. */
export function setExerciseUnit(
  account: Account,
  exerciseId: string,
  unit: Unit,
): void {
  if (!account.state.preferences.unitAsked) return chooseUnit(account, unit);
  const exerciseUnits = {
    ...account.state.preferences.exerciseUnits,
    [exerciseId]: unit,
  };
  if (unit === account.session.state.user?.unit)
    delete exerciseUnits[exerciseId];
  changePreferences(account, { exerciseUnits });
}

/** Sends a waiting choice of unit, and takes the server's user. Never throws. */
export function refreshUser(account: Account): Promise<void> {
  const { api, session, tasks } = account;
  return tasks
    .run("user", async () => {
      const before = session.state.user;
      const unit = account.state.preferences.unsentUnit;
      const answer = await (unit ? api.me.update({ unit }) : api.me.get());
      // A change made meanwhile is newer than this answer.
      if (session.state.user !== before) return;
      changePreferences(account, { unsentUnit: null });
      session.setUser(answer);
    })
    .catch(() => undefined);
}

function setLastSets(
  account: Account,
  sets: readonly SetEntry[],
  kept: Preferences["lastSets"] = {},
): void {
  const held = account.state.preferences;
  const candidates = sets.map(
    ({ exerciseId, weightKg, reps, placedAt }): [string, LastSet] => [
      exerciseId,
      { weightKg, reps, loggedAt: Date.parse(placedAt) },
    ],
  );
  const lastSets: Preferences["lastSets"] = {};
  for (const [id, set] of [...candidates, ...Object.entries(kept)].sort(
    ([, a], [, b]) => b.loggedAt - a.loggedAt,
  ))
    lastSets[id] ??= keepIfEqual(held.lastSets[id], set);
  changePreferences(account, {
    lastSets,
    unitAsked: held.unitAsked || sets.some(({ weightKg }) => weightKg > 0),
  });
}

export function noteLastSet(account: Account, set: SetEntry): void {
  setLastSets(account, [set], account.state.preferences.lastSets);
}

/** Never throws: without signal the stored last sets serve. */
export function refreshLastSets(account: Account): Promise<void> {
  return account.tasks
    .run("lastSets", async () => {
      const before = account.state.preferences.lastSets;
      const sets = await account.api.progress.lastSets();
      // An answer that crossed a save is already out of date.
      if (account.state.preferences.lastSets === before)
        setLastSets(account, sets);
      else void refreshLastSets(account);
    })
    .catch(() => undefined);
}
