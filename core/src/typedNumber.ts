import { type Range } from "./limits";
import { type Checked, refuse } from "./result";

const DIGIT = /\p{Nd}/u;
const DIGITS = /\p{Nd}/gu;
// Right-to-left keyboards wrap numbers in direction marks.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DECIMAL = /^(\d*)(?:[.,\u066b\u060c\u3002\uff0c\uff0e\uff61](\d*))?$/;
const MAX_LENGTH = 32;
/** Five digits. No weight or count that can be typed gets this far, so each types back. */
export const GROUPED_FROM = 10_000;

export interface Decimal {
  /** The number times 100. */
  hundredths: number;
  /** `1,000` may mean one or a thousand, so a third decimal is never guessed at. */
  tooManyDecimals: boolean;
}

/** Every script keeps its digits in runs of ten code points that start at zero. */
function digitValue(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((codePoint - runStart) % 10);
}

/** Reads what a number pad types in any locale. Signs, exponents and grouping are no number. */
export function readDecimal(text: string): Decimal | null {
  const trimmed = text.replace(DIRECTION_MARKS, "").trim();
  if (trimmed.length > MAX_LENGTH) return null;
  const plain = trimmed.replace(DIGITS, digitValue);
  const [, whole = "", fraction = ""] = DECIMAL.exec(plain) ?? [];
  if (whole === "" && fraction === "") return null;
  return {
    hundredths: Number(whole + fraction.padEnd(2, "0").slice(0, 2)),
    tooManyDecimals: fraction.length > 2,
  };
}

export function wholeNumberRule(subject: string, range: Range): string {
  return `${subject} must be a whole number from ${range.min} to ${range.max}.`;
}

export function readWholeNumber(
  text: string,
  subject: string,
  range: Range,
): Checked<{ value: number }> {
  const decimal = readDecimal(text);
  const value =
    decimal && !decimal.tooManyDecimals ? decimal.hundredths / 100 : NaN;
  return Number.isInteger(value) && value >= range.min && value <= range.max
    ? { ok: true, value }
    : refuse(wholeNumberRule(subject, range));
}

const numberFormats = new Map<boolean, Intl.NumberFormat>();

/** In the device's locale: 82.5 or 82,5; 1300; 12,000. */
export function showNumber(value: number, decimals = 0): string {
  // Rounded here, because the phones' Intl and the browsers' round halves differently.
  const rounded = Number(value.toFixed(decimals));
  const useGrouping = rounded >= GROUPED_FROM;
  const format =
    numberFormats.get(useGrouping) ??
    new Intl.NumberFormat(undefined, {
      useGrouping,
      maximumFractionDigits: 10,
      // The words around a figure are English, and so are the ranks and the clock.
      numberingSystem: "latn",
    });
  numberFormats.set(useGrouping, format);
  return format.format(rounded);
}
