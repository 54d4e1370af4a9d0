import { type Mode } from "@workout-battle/core/rules";

export const MODE_INFO = {
  max_volume: {
    name: "Max volume",
    howToWin: "Most weight × reps, added up, wins.",
    icon: "layers-outline",
  },
  first_to_finish: {
    name: "First to finish",
    howToWin: "First to complete every target set wins.",
    icon: "flag-outline",
  },
  heaviest_lift: {
    name: "Heaviest lift",
    howToWin: "Best lift of each exercise, added up, wins.",
    icon: "barbell-outline",
  },
} as const satisfies Record<
  Mode,
  { name: string; howToWin: string; icon: string }
>;

export function howToWin({
  mode,
  repsOnly,
}: {
  mode: Mode;
  repsOnly?: boolean;
}): string {
  return repsOnly ? "Most reps, added up, wins." : MODE_INFO[mode].howToWin;
}
