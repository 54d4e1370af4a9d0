import { LIMITS } from "./limits";
import { type Checked, refuse } from "./result";
import { GROUPED_FROM, readDecimal, showNumber } from "./typedNumber";

export const UNITS = ["kg", "lb"] as const;
export type Unit = (typeof UNITS)[number];

/** A quantum is 1e-10 kg: any weight typed with two decimals, in kg or lb, is a whole number of them. */
export const QUANTA_PER_KG = 1e10;
const QUANTA_PER_HUNDREDTH: Record<Unit, number> = { kg: 1e8, lb: 45_359_237 };
const MAX_QUANTA = LIMITS.maxWeightKg * QUANTA_PER_KG;
const TYPED_DECIMALS = 2;
const EXACT_DECIMALS = 10;

export function toQuanta(weightKg: number): number {
  return Math.round(weightKg * QUANTA_PER_KG);
}

export function weightRule(unit: Unit): string {
  const max = Math.floor(MAX_QUANTA / QUANTA_PER_HUNDREDTH[unit]) / 100;
  return `Weight must be from 0 to ${showNumber(max, TYPED_DECIMALS)} ${unit}.`;
}

export function readWeight(
  text: string,
  unit: Unit,
): Checked<{ weightKg: number }> {
  if (text.trim() === "") return refuse("Enter the weight.");
  const decimal = readDecimal(text);
  if (!decimal)
    return refuse(
      `Weight must be a plain number, like ${showNumber(82.5, 1)}.`,
    );
  if (decimal.tooManyDecimals) {
    return refuse(
      `Weight takes at most 2 decimals, like ${showNumber(82.5, 1)} or ${showNumber(13.75, 2)}.`,
    );
  }
  const quanta = decimal.hundredths * QUANTA_PER_HUNDREDTH[unit];
  if (quanta > MAX_QUANTA) return refuse(weightRule(unit));
  return { ok: true, weightKg: quanta / QUANTA_PER_KG };
}

/** To `decimals` places, and below five digits to two at the least. */
function roundedWeight(weightKg: number, unit: Unit, decimals: number): number {
  const kgPerUnit = (QUANTA_PER_HUNDREDTH[unit] * 100) / QUANTA_PER_KG;
  const figure = weightKg / kgPerUnit;
  const usualDecimals = figure < GROUPED_FROM ? TYPED_DECIMALS : 0;
  return Number(figure.toFixed(Math.max(decimals, usualDecimals)));
}

/** The rounded figure alone, in the device's locale; a set's weight can be typed back. */
export function showWeight(weightKg: number, unit: Unit, decimals = 0): string {
  return showNumber(roundedWeight(weightKg, unit, decimals), EXACT_DECIMALS);
}

/** The fewest decimals for `showWeight` at which no two different weights read alike. */
export function decimalsToTellApart(
  weightsKg: readonly number[],
  unit: Unit,
): number {
  const distinct = [...new Set(weightsKg)];
  for (let decimals = 0; decimals < EXACT_DECIMALS; decimals++) {
    const shown = new Set(
      distinct.map((kg) => roundedWeight(kg, unit, decimals)),
    );
    if (shown.size === distinct.length) return decimals;
  }
  return EXACT_DECIMALS;
}

/**
 * The unit that a weight was typed in. Within the limits, only 0 is a whole
 * number of hundredths in both; a program may send a weight that is in neither.
 */
export function typedUnitOf(weightKg: number): Unit | undefined {
  const quanta = toQuanta(weightKg);
  if (quanta === 0) return undefined;
  return UNITS.find((unit) => quanta % QUANTA_PER_HUNDREDTH[unit] === 0);
}

/** The lightest weight that can be typed in `unit` and is at least `weightKg`: 88.19 lb for 40 kg. */
export function typableAtLeast(weightKg: number, unit: Unit): number {
  const step = QUANTA_PER_HUNDREDTH[unit];
  return (Math.ceil(toQuanta(weightKg) / step) * step) / QUANTA_PER_KG;
}
