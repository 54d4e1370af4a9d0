import {
  type Participant,
  type User,
  withDistinctNames,
} from "@workout-battle/core/rules";

const NOBODY: Participant[] = [];

// Every card asks at every change, so a leaderboard is named once.
const named = new WeakMap<Participant[], { user: User; rows: Participant[] }>();

/** With names as they are shown: no two alike, and the user's own as it is now. */
export function shownLeaderboard(
  leaderboard: Participant[] | undefined,
  user: User,
): Participant[] {
  if (!leaderboard) return NOBODY;
  const known = named.get(leaderboard);
  if (known?.user === user) return known.rows;
  const { id, displayName } = user;
  const rows = withDistinctNames(
    leaderboard.map((row) =>
      row.userId === id ? { ...row, displayName } : row,
    ),
  );
  named.set(leaderboard, { user, rows });
  return rows;
}
