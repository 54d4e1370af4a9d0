import { MINUTE_MS } from "../limits";
import { REASONS } from "../reasons";
import { type Checked, type Refusal, refuse } from "../result";
import { isFinal, type Timeline } from "./timeline";

/** Clock error that is forgiven on a set logged right at the start. */
const EARLY_GRACE_MS = 5000;
const LATE_SYNC_MS = MINUTE_MS;

export interface Writer {
  joinedAt: number;
  /** Their app has reported, after the finish, that it has nothing left to send. */
  synced: boolean;
}

function refuseClosed(
  timeline: Timeline,
  writer: Writer,
  now: number,
): Refusal | null {
  if (timeline.state === "lobby") return refuse(REASONS.notStarted);
  if (timeline.state === "cancelled") return refuse(REASONS.battleCancelled);
  if (isFinal(timeline, false, now)) return refuse(REASONS.syncWindowClosed);
  return writer.synced ? refuse(REASONS.alreadyReported) : null;
}

/**
 * A write is judged by when it was made, not by when it arrives. Gives the
 * time to store. The timeline must already be brought up to `now`.
 */
export function judgeSet(
  timeline: Timeline,
  writer: Writer,
  stampedAt: number,
  now: number,
): Checked<{ loggedAt: number }> {
  if (stampedAt > timeline.endAt) return refuse(REASONS.loggedAfterEnd);
  const closed = refuseClosed(timeline, writer, now);
  if (closed) return closed;
  const earliest = Math.max(timeline.startAt, writer.joinedAt);
  const loggedAt = Math.min(stampedAt, now);
  if (loggedAt < earliest - EARLY_GRACE_MS) {
    return refuse(REASONS.loggedTooEarly);
  }
  return { ok: true, loggedAt: Math.max(loggedAt, earliest) };
}

export function judgeDelete(
  timeline: Timeline,
  writer: Writer,
  stamps: { loggedAt: number; deletedAt: number },
  now: number,
): Checked<{ deletedAt: number }> {
  const deletedAt = Math.max(stamps.loggedAt, Math.min(stamps.deletedAt, now));
  if (deletedAt > timeline.endAt) return refuse(REASONS.deletedAfterEnd);
  return refuseClosed(timeline, writer, now) ?? { ok: true, deletedAt };
}

export function isSyncedLate(loggedAt: number, receivedAt: number): boolean {
  return receivedAt - loggedAt > LATE_SYNC_MS;
}
