import { MINUTE_MS } from "../limits";
import { type Denial, deny, type Verdict } from "../result";
import { isFinal, type Timeline } from "./timeline";

/** Clock error that is forgiven on a set logged right at the start. */
export const EARLY_GRACE_MS = 5000;
const LATE_SYNC_MS = MINUTE_MS;

export interface Writer {
  joinedAt: number;
  /** Their device has reported, after the finish, that it has nothing left to send. */
  synced: boolean;
}

/** A battle as a write finds it, already brought up to `now`. */
export interface Occasion extends Timeline {
  final: boolean;
  /** The battle's time, from `battleTime`. */
  now: number;
  /** What the server's clock reads, which is earlier if it has stepped back. */
  clock: number;
}

function denyIfClosed(occasion: Occasion, writer: Writer): Denial | null {
  if (occasion.state === "lobby") return deny("not_started");
  if (occasion.state === "cancelled") return deny("battle_cancelled");
  if (isFinal(occasion, false, occasion.now)) return deny("sync_window_closed");
  if (writer.synced) return deny("already_reported");
  // The clock passed the 24 hours and has since been set back.
  return occasion.final ? deny("sync_window_closed") : null;
}

export function earliestStamp({ startAt }: Timeline, writer: Writer): number {
  return Math.max(startAt, writer.joinedAt);
}

/** A set is judged by when it was made, not by when it arrives. Gives the time to store. */
export function judgeSet(
  occasion: Occasion,
  writer: Writer,
  stampedAt: number,
): Verdict<{ loggedAt: number }> {
  const { endAt, now, clock } = occasion;
  if (stampedAt > endAt) return deny("logged_after_end");
  const closed = denyIfClosed(occasion, writer);
  if (closed) return closed;
  const earliest = earliestStamp(occasion, writer);
  // Phones follow the server's clock. If that steps back to before the start,
  // so do their stamps, and a set that was made just now is still a good one.
  const forgivenFrom =
    clock < earliest ? clock - LATE_SYNC_MS : earliest - EARLY_GRACE_MS;
  if (stampedAt < forgivenFrom) return deny("logged_too_early");
  return { ok: true, loggedAt: Math.max(Math.min(stampedAt, now), earliest) };
}

/** A correction counts from when it was made, and never from before the set that it replaces. */
export function judgeCorrection(
  occasion: Occasion,
  writer: Writer,
  stamps: { loggedAt: number; correctedAt: number },
): Verdict<{ loggedAt: number }> {
  const stampedAt = Math.max(stamps.loggedAt, stamps.correctedAt);
  return judgeSet(occasion, writer, stampedAt);
}

export function judgeDelete(
  occasion: Occasion,
  writer: Writer,
  stamps: { loggedAt: number; deletedAt: number },
): Verdict<{ deletedAt: number }> {
  const deletedAt = Math.max(
    stamps.loggedAt,
    Math.min(stamps.deletedAt, occasion.now),
  );
  if (deletedAt > occasion.endAt) return deny("deleted_after_end");
  return denyIfClosed(occasion, writer) ?? { ok: true, deletedAt };
}

export function isSyncedLate(loggedAt: number, receivedAt: number): boolean {
  return receivedAt - loggedAt > LATE_SYNC_MS;
}
