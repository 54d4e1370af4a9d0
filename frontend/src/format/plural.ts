import { showNumber } from "@workout-battle/core/rules";

export function count(amount: number, noun: string): string {
  return `${showNumber(amount)} ${noun}${amount === 1 ? "" : "s"}`;
}
