import { DAY_MS, LIMITS, MINUTE_MS } from "../limits";
import { REASONS } from "../reasons";
import { type Checked, refuse } from "../result";
import { type BattleState } from "./kinds";

/** A battle created for "now" waits this long for friends, unless its host starts it. */
export const LOBBY_MINUTES = 15;
/** How long after the end a phone may still deliver sets that were made in time. */
const SYNC_WINDOW_MS = DAY_MS;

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
): Checked<{ timeline: Timeline }> {
  const startAt = requestedStart ?? now + LOBBY_MINUTES * MINUTE_MS;
  if (startAt <= now) return refuse("Pick a start time in the future.");
  if (startAt > now + LIMITS.maxStartDelayDays * DAY_MS) {
    return refuse(
      `Pick a start time within the next ${LIMITS.maxStartDelayDays} days.`,
    );
  }
  const endAt = startAt + durationMinutes * MINUTE_MS;
  return { ok: true, timeline: { state: "lobby", startAt, endAt } };
}

/** The state that the clock alone has brought a battle to. */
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
): Checked<{ timeline: Timeline }> {
  const { state, startAt, endAt } = timeline;
  if (state === "finished") return refuse(REASONS.battleFinished);
  if (state === "cancelled") return refuse(REASONS.battleCancelled);
  if (state === "live") return { ok: true, timeline };
  return {
    ok: true,
    timeline: { state: "live", startAt: now, endAt: now + (endAt - startAt) },
  };
}

export function cancel(timeline: Timeline): Checked<{ timeline: Timeline }> {
  if (timeline.state === "finished") return refuse(REASONS.battleFinished);
  const { startAt, endAt } = timeline;
  return { ok: true, timeline: { state: "cancelled", startAt, endAt } };
}

/**
 * Someone met every target. The end is the server's time, not the finisher's,
 * so that no set already taken lies after it. An ended battle's end never moves.
 */
export function finishEarly(timeline: Timeline, now: number): Timeline {
  if (timeline.state !== "live") return timeline;
  return { state: "finished", startAt: timeline.startAt, endAt: now };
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
