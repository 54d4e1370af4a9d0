import { DAY_MS, LIMITS, MINUTE_MS } from "../limits";
import { deny, type Verdict } from "../result";
import { type BattleState } from "./kinds";

/** A battle created for "now" waits this long for friends, unless its host starts it. */
export const LOBBY_MINUTES = 15;
/** How long after the end a phone may still deliver sets that were made in time. */
export const SYNC_WINDOW_MS = DAY_MS;

/** Times are milliseconds since the epoch. */
export interface Timeline {
  state: BattleState;
  startAt: number;
  endAt: number;
}

export function planTimeline(
  requestedStart: number | null,
  durationMinutes: number,
  now: number,
): Verdict<{ timeline: Timeline }> {
  const startAt = requestedStart ?? now + LOBBY_MINUTES * MINUTE_MS;
  if (startAt <= now)
    return deny("invalid_request", "Pick a start time in the future.");
  if (startAt > now + LIMITS.maxStartDelayDays * DAY_MS) {
    return deny(
      "invalid_request",
      `Pick a start time within the next ${LIMITS.maxStartDelayDays} days.`,
    );
  }
  const endAt = startAt + durationMinutes * MINUTE_MS;
  return { ok: true, timeline: { state: "lobby", startAt, endAt } };
}

/**
 * A battle's time never runs backwards. A server's clock may step back, or lag
 * behind another server's, so it is raised to what has already happened:
 * the start, the end, and the latest join or set (`lastEventAt`).
 */
export function battleTime(
  { state, startAt, endAt }: Timeline,
  lastEventAt: number,
  clock: number,
): number {
  const startedAt = state === "live" ? startAt : -Infinity;
  const afterEnd =
    state === "finished" && clock < endAt ? endAt + 1 : -Infinity;
  return Math.max(clock, lastEventAt, startedAt, afterEnd);
}

/** The battle's state at that time, if nobody starts, finishes or cancels it. */
export function stateAt(timeline: Timeline, now: number): BattleState {
  const { state, startAt, endAt } = timeline;
  if (state === "finished" || state === "cancelled") return state;
  if (now >= endAt) return "finished";
  return now >= startAt ? "live" : state;
}

/** When the clock next changes an open battle's state or makes a finished one final. */
export function nextDeadline(timeline: Timeline): number | null {
  if (timeline.state === "lobby") return timeline.startAt;
  return timeline.state === "live" ? timeline.endAt : syncUntil(timeline);
}

export function startNow(
  timeline: Timeline,
  now: number,
): Verdict<{ timeline: Timeline }> {
  const { state, startAt, endAt } = timeline;
  if (state === "finished") return deny("battle_finished");
  if (state === "cancelled") return deny("battle_cancelled");
  if (state === "live") return { ok: true, timeline };
  return {
    ok: true,
    timeline: { state: "live", startAt: now, endAt: now + (endAt - startAt) },
  };
}

export function cancel(timeline: Timeline): Verdict<{ timeline: Timeline }> {
  if (timeline.state === "finished") return deny("battle_finished");
  const { startAt, endAt } = timeline;
  return { ok: true, timeline: { state: "cancelled", startAt, endAt } };
}

/**
 * Ends a live race because someone met every target. Say that Ann's last set,
 * made at 18:18, arrives at 18:20, and Bo logged one at 18:19: the race ends at
 * 18:20, so that Bo's set does not lie after the end.
 */
export function finishEarly(timeline: Timeline, now: number): Timeline {
  if (timeline.state !== "live") return timeline;
  return { state: "finished", startAt: timeline.startAt, endAt: now };
}

/** True for a race that a finisher ended before its time was up. */
export function endedEarly(
  { state, startAt, endAt }: Timeline,
  durationMinutes: number,
): boolean {
  return state === "finished" && endAt < startAt + durationMinutes * MINUTE_MS;
}

export function syncUntil({ state, endAt }: Timeline): number | null {
  return state === "finished" ? endAt + SYNC_WINDOW_MS : null;
}

/** True once nothing can change the result. */
export function isFinal(
  timeline: Timeline,
  everyoneSynced: boolean,
  now: number,
): boolean {
  const deadline = syncUntil(timeline);
  if (deadline === null) return timeline.state === "cancelled";
  return everyoneSynced || now >= deadline;
}
