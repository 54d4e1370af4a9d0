import type { Target } from "../battle/kinds";
import type { Exercise } from "./schema";
import type { Measure } from "./vocabulary";

const USUAL_TARGET: Target = { sets: 3, minReps: 5 };

const SYMBOLS: Partial<Record<Measure, string>> = {
  seconds: "s",
  metres: "m",
  feet: "ft",
  calories: "cal",
};

/** Below this, people time a hold in seconds. */
const MINUTES_FROM_SECONDS = 120;

/** Grouped as distances are written, and in the digits of every other figure in the app. */
const figures = new Intl.NumberFormat(undefined, { numberingSystem: "latn" });

function inWords(amount: number, measure: Measure): string {
  const word = amount === 1 ? measure.replace(/s$/, "") : measure;
  return `${figures.format(amount)} ${word}`;
}

function inMinutes(seconds: number): string {
  const minutes = `${figures.format(Math.floor(seconds / 60))} min`;
  return seconds % 60 === 0 ? minutes : `${minutes} ${seconds % 60} s`;
}

/** What these reps come to, such as "60 s" or "2,000 m". Null where a rep is a plain rep. */
export function realAmount({ unit }: Exercise, reps: number): string | null {
  if (!unit) return null;
  const amount = unit.amount * reps;
  if (unit.measure === "seconds" && amount >= MINUTES_FROM_SECONDS) {
    return inMinutes(amount);
  }
  const symbol = SYMBOLS[unit.measure];
  return symbol
    ? `${figures.format(amount)} ${symbol}`
    : inWords(amount, unit.measure);
}

/** One rep spelled out, such as "10 seconds". Null where it is a plain rep. */
export function unitInWords({ unit }: Exercise): string | null {
  return unit ? inWords(unit.amount, unit.measure) : null;
}

/** The target that a race starts with, for its host to change. */
export function defaultTargetOf(exercise: Exercise): Target {
  return exercise.target ?? USUAL_TARGET;
}
