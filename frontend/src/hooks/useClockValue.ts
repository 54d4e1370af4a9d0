import { startOfDay } from "date-fns/startOfDay";
import { useSyncExternalStore } from "react";
import { serverNow } from "@/state";

const TICK_MS = 250;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(onTick: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((tick) => tick()), TICK_MS);
  listeners.add(onTick);
  return () => {
    listeners.delete(onTick);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Derives a value from the server's clock, and redraws only when that value changes. */
export function useClockValue<Value extends string | number>(
  derive: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => derive(serverNow()));
}

const dayOf = (now: number): number => startOfDay(now).getTime();

/** The start of the local day, so that a time gains its date at midnight. */
export function useToday(): number {
  return useClockValue(dayOf);
}
