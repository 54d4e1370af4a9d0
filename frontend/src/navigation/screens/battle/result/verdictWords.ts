import {
  type Battle,
  isOpen,
  type Participant,
  type Unit,
} from "@workout-battle/core/rules";
import { isolate } from "@/format/names";
import { count } from "@/format/plural";
import { showLoadGap } from "@/format/score";
import { showTotalReps } from "@/format/sets";
import { showElapsed, showMoment } from "@/format/time";

export interface Outcome {
  battle: Battle;
  leaderboard: readonly Participant[];
}

const NAMES_LISTED = 3;
const SECOND_MS = 1000;

const nameOf = ({ displayName }: Participant): string => isolate(displayName);

/** "Ann", "Ann and Bo", "Ann, Bo and Cy". */
function listed(items: readonly string[]): string {
  return [items.slice(0, -1).join(", "), ...items.slice(-1)]
    .filter(Boolean)
    .join(" and ");
}

function isTie(ahead: Participant, behind: Participant): boolean {
  return (
    ahead.score === behind.score &&
    (ahead.score > 0 || ahead.reps === behind.reps)
  );
}

/** Null when only a tie-break parts them. */
function gapBetween(
  battle: Battle,
  ahead: Participant,
  behind: Participant,
  unit: Unit,
): string | null {
  if (ahead.finishedAt && behind.finishedAt) {
    const ms = Date.parse(behind.finishedAt) - Date.parse(ahead.finishedAt);
    if (ms === 0) return null;
    return ms < SECOND_MS ? "under a second" : showElapsed(ms);
  }
  if (isTie(ahead, behind)) return null;
  const gap = ahead.score - behind.score;
  if (gap === 0) return showTotalReps(battle, ahead.reps - behind.reps);
  return battle.mode === "first_to_finish"
    ? count(gap, "set")
    : showLoadGap(gap, unit);
}

/** Who won and by how much, or why nobody did. */
export function verdictOf(
  { battle, leaderboard }: Outcome,
  unit: Unit,
): { headline: string; detail: string | null } {
  if (isOpen(battle.state)) {
    return {
      headline: "Time's up",
      detail: "The result shows as soon as the server confirms it.",
    };
  }
  const [winner, runnerUp] = leaderboard;
  if (battle.state === "cancelled") {
    return {
      headline: "Battle cancelled",
      detail: winner?.reps
        ? "Nobody wins. Logged sets are kept."
        : "Nobody wins.",
    };
  }
  if (!winner || battle.winnerId === null)
    return { headline: "No sets logged", detail: null };

  const gap = runnerUp && gapBetween(battle, winner, runnerUp, unit);
  const margin = runnerUp && gap ? `By ${gap} over ${nameOf(runnerUp)}.` : null;
  const ranOutOfTime = battle.mode === "first_to_finish" && !winner.finishedAt;
  const detail = [margin, ranOutOfTime && "Nobody finished in time."]
    .filter(Boolean)
    .join(" ");
  return { headline: `${nameOf(winner)} wins`, detail: detail || null };
}

/** Explains a tie for first place, and one that the user is part of. */
export function tieLines(
  { battle, leaderboard }: Outcome,
  userId: string,
): string[] {
  return leaderboard.flatMap((ahead, position) => {
    const behind = leaderboard[position + 1];
    if (!behind || ahead.reps === 0 || !isTie(ahead, behind)) return [];
    if (position > 0 && ahead.userId !== userId && behind.userId !== userId)
      return [];
    const outcome = ahead.finishedAt === null ? "tied" : "both finished";
    const wasEarlier = ahead.finishedAt
      ? ahead.finishedAt !== behind.finishedAt
      : ahead.score > 0 || battle.repsOnly;
    return `${nameOf(ahead)} and ${nameOf(behind)} ${outcome}. ${nameOf(ahead)} ${wasEarlier ? "got there first" : "joined first"}.`;
  });
}

/** Names everyone whose sets changed the standings after the end. */
export function lateSetsLine({ leaderboard }: Outcome): string | null {
  const arrivals = leaderboard
    .filter(({ setsAfterEnd }) => setsAfterEnd > 0)
    .map(
      (entry) => `${count(entry.setsAfterEnd, "set")} from ${nameOf(entry)}`,
    );
  return arrivals.length > 0
    ? `${listed(arrivals)} arrived after the end, logged in time.`
    : null;
}

/**
 * Whose device may still hold sets that were made in time. The user's own is
 * named only once this one has reported, since until then it is the one awaited.
 */
export function waitingLine(
  { battle, leaderboard }: Outcome,
  viewer: { userId: string; hasReported: boolean },
  today: number,
): string | null {
  if (battle.final || battle.syncUntil === null) return null;
  const awaited = leaderboard.filter(({ synced }) => !synced);
  const names = awaited
    .filter(({ userId }) => userId !== viewer.userId)
    .map(nameOf);
  const others = names.length - NAMES_LISTED;
  const devices =
    others > 0
      ? [
          `the phones of ${listed([...names.slice(0, NAMES_LISTED), `${others} more`])}`,
        ]
      : names.map((name) => `${name}'s phone`);
  if (viewer.hasReported && awaited.length > names.length)
    devices.unshift("your other device");
  if (devices.length === 0) return null;
  return `Waiting for ${listed(devices)} until ${showMoment(battle.syncUntil, today)}, in case of sets logged without signal.`;
}
