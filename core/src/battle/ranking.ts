import { type BattleState } from "./kinds";
import { type Tally } from "./tally";

export interface Contender {
  userId: string;
  joinedAt: number;
  tally: Tally;
}

function ascending<Value>(a: Value, b: Value): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

function earlierFirst(a: number | null, b: number | null): number {
  return ascending(a ?? Infinity, b ?? Infinity);
}

function betterFirst(a: Contender, b: Contender): number {
  return (
    earlierFirst(a.tally.finishedAt, b.tally.finishedAt) ||
    ascending(b.tally.points, a.tally.points) ||
    // Bodyweight work scores 0, so people on 0 are ranked by their reps.
    (a.tally.points === 0n ? b.tally.reps - a.tally.reps : 0) ||
    earlierFirst(a.tally.reachedAt, b.tally.reachedAt) ||
    a.joinedAt - b.joinedAt ||
    ascending(a.userId, b.userId)
  );
}

/** Best first. Ranks are the positions from 1, and are never shared. */
export function rank<Entry extends Contender>(
  contenders: readonly Entry[],
): Entry[] {
  return [...contenders].sort(betterFirst);
}

export function winnerOf(
  state: BattleState,
  ranked: readonly Contender[],
): string | null {
  const [leader] = ranked;
  return state === "finished" && leader && leader.tally.reps > 0
    ? leader.userId
    : null;
}
