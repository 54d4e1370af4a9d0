import { DAY_MS } from "@workout-battle/core/rules";
import { z } from "zod";
import { type Device } from "./device";
import { slot } from "./storage";

const QUICK_TRIP_MS = 1000;
/** The device's two clocks may disagree by this much without anyone having set the time. */
const JITTER_MS = 1000;
const SAVE_EVERY_MS = 5000;

const storedSchema = z.object({
  offsetMs: z.int(),
  seenAt: z.number().default(0),
});

export interface Clock {
  /** The server's time, by the device's clock and the last measured offset. Only an answer can move it back. */
  now(): number;
  /** Call as a request leaves, and give the result the time in its answer. */
  measure(): (serverTime: number) => void;
  restore(): Promise<void>;
}

export function createClock(
  device: Pick<Device, "now" | "uptime" | "storage">,
): Clock {
  const stored = slot(device.storage, "clock", storedSchema);
  let offsetMs = 0;
  let last = { time: device.now(), uptime: device.uptime() };
  /** The latest time given out, and the latest that a restart will remember. */
  let latest = 0;
  let savedAt = Infinity;

  function setOffset(ms: number): void {
    offsetMs = Math.round(ms);
    latest = savedAt = device.now() + offsetMs;
    void stored.write({ offsetMs, seenAt: savedAt });
  }

  function now(): number {
    const reading = { time: device.now(), uptime: device.uptime() };
    const jumpMs = reading.time - last.time - (reading.uptime - last.uptime);
    last = reading;
    // A jump ahead is usually sleep, unless it is just what a slow phone needed to be right.
    const slackMs = Math.max(JITTER_MS, offsetMs / 1000);
    const wasPutRight =
      offsetMs > 2 * JITTER_MS && Math.abs(jumpMs - offsetMs) < slackMs;
    if (jumpMs < -JITTER_MS || wasPutRight)
      setOffset(
        wasPutRight ? Math.max(0, offsetMs - jumpMs) : offsetMs - jumpMs,
      );
    latest = Math.max(latest, reading.time + offsetMs);
    if (latest - savedAt >= SAVE_EVERY_MS) setOffset(offsetMs);
    return latest;
  }

  return {
    now,
    measure() {
      const sent = { time: device.now(), uptime: device.uptime() };
      return (serverTime) => {
        now();
        // The server read its clock at some moment of the round trip, so the
        // true offset lies between these two.
        const least = serverTime - device.now();
        const most =
          least + Math.max(last.time - sent.time, last.uptime - sent.uptime);
        if (offsetMs >= least && offsetMs <= most) return;
        // A slow trip may be slow one way only, so it moves the offset no further than it must.
        const nearest = offsetMs < least ? least : most;
        setOffset(most - least <= QUICK_TRIP_MS ? (least + most) / 2 : nearest);
      };
    },
    async restore() {
      const saved = await stored.read();
      offsetMs = saved?.offsetMs ?? 0;
      last = { time: device.now(), uptime: device.uptime() };
      const seenAt = saved?.seenAt ? saved.seenAt - offsetMs : last.time;
      // Set back while the app was closed: carry on from the latest time that it can have shown.
      // A clock that was years behind, as after a flat battery, may have been put right meanwhile.
      if (last.time < seenAt - JITTER_MS) last.time = seenAt + SAVE_EVERY_MS;
      else if (offsetMs > DAY_MS) last.time = seenAt;
      now();
      setOffset(offsetMs);
    },
  };
}
