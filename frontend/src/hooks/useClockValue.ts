import { useSyncExternalStore } from "react";
import { serverNow } from "../stores/clock";

const TICK_MS = 250;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** Derives a string from the server's clock, and redraws only when that string changes. */
export function useClockValue<Value extends string>(
  derive: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => derive(serverNow()));
}
