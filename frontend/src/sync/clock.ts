import { z } from "zod";
import { type Device } from "./device";
import { slot } from "./stored";

const QUICK_TRIP_MS = 1000;

export interface Clock {
  /** The server's time, by the device's clock and the last measured offset. */
  now(): number;
  /** Call as a request leaves, and give the result the time in its answer. */
  measure(): (serverTime: number) => void;
  restore(): Promise<void>;
}

export function createClock(device: Pick<Device, "now" | "storage">): Clock {
  const stored = slot(device.storage, "clock", z.object({ offsetMs: z.int() }));
  let offsetMs = 0;

  return {
    now: () => device.now() + offsetMs,
    measure() {
      const sentAt = device.now();
      return (serverTime) => {
        // The server read its clock somewhere in the round trip. An offset that
        // fits stays, so a slow answer never spoils a good measurement.
        const least = serverTime - device.now();
        const most = serverTime - sentAt;
        const wasSetBack = least > most;
        if (wasSetBack || (offsetMs >= least && offsetMs <= most)) return;
        // A slow trip may be slow one way only, so it moves the offset no further than it must.
        const nearest = offsetMs < least ? least : most;
        const isQuick = most - least <= QUICK_TRIP_MS;
        offsetMs = Math.round(isQuick ? (least + most) / 2 : nearest);
        void stored.write({ offsetMs });
      };
    },
    async restore() {
      offsetMs = (await stored.read())?.offsetMs ?? 0;
    },
  };
}
