export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LIMITS = {
  battleName: { min: 3, max: 40 },
  displayName: { min: 2, max: 24 },
  durationMinutes: { min: 30, max: 7 * 24 * 60 },
  exercises: { min: 1, max: 8 },
  targetSets: { min: 1, max: 10 },
  targetReps: { min: 1, max: 50 },
  reps: { min: 1, max: 200 },
  maxWeightKg: 500,
  maxStartDelayDays: 30,
  /** Per participant and battle, deleted sets included. */
  maxSets: 2000,
  battlesPerPage: 50,
} as const;

export interface Range {
  readonly min: number;
  readonly max: number;
}

export interface Plan {
  /** Lobby and live battles that one host may hold at a time. */
  openBattles: number;
  /** People in one battle, the host included. */
  participants: number;
}

export const FREE_PLAN: Plan = { openBattles: 1, participants: 4 };
export const PREMIUM_PLAN: Plan = { openBattles: 10, participants: 20 };

export function planOf(isPremium: boolean): Plan {
  return isPremium ? PREMIUM_PLAN : FREE_PLAN;
}
