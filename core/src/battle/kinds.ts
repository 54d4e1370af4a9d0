export const MODES = [
  "max_volume",
  "first_to_finish",
  "heaviest_lift",
] as const;
export type Mode = (typeof MODES)[number];

export const STATES = ["lobby", "live", "finished", "cancelled"] as const;
export type BattleState = (typeof STATES)[number];

/** An open battle can be joined and holds one of its host's slots. */
export function isOpen(state: BattleState): boolean {
  return state === "lobby" || state === "live";
}

export interface Target {
  sets: number;
  minReps: number;
  minWeightKg?: number;
}
