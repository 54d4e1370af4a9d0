import type { BattleSummary, Standings } from "./answers";

/** A battle's row in one user's list. Undefined if they are not in it. */
export function summaryFor(
  { battle, leaderboard, version }: Omit<Standings, "now">,
  userId: string,
): BattleSummary | undefined {
  const own = leaderboard.find((row) => row.userId === userId);
  if (!own) return undefined;
  const { rank, score, reps, synced } = own;
  const participantCount = leaderboard.length;
  return { ...battle, rank, score, reps, synced, participantCount, version };
}
