import { withDistinctNames } from "../battle/names";
import type { BattleSummary, Standings } from "./answers";

/** Until somebody has logged a set, the order is only that of joining, and is no rank. */
export function hasSets(leaderboard: readonly { reps: number }[]): boolean {
  return leaderboard.some(({ reps }) => reps > 0);
}

/** A battle's row in one user's list. Undefined if they are not in it. */
export function summaryFor(
  { battle, leaderboard, version }: Omit<Standings, "now">,
  userId: string,
): BattleSummary | undefined {
  const own = leaderboard.find((row) => row.userId === userId);
  if (!own) return undefined;
  const { rank, score, reps, synced, finishedAt } = own;
  const winner = withDistinctNames(leaderboard).find(
    (row) => row.userId === battle.winnerId,
  );
  return {
    ...battle,
    rank,
    score,
    reps,
    synced,
    finishedAt,
    winnerName: winner?.displayName ?? null,
    hasSets: hasSets(leaderboard),
    participantCount: leaderboard.length,
    version,
  };
}
