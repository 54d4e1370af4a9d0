import { type BattleEvent } from "@workout-battle/core";
import { type Board } from "../model/views";

function differs<Value>(before: Value, after: Value): boolean {
  return before !== after && JSON.stringify(before) !== JSON.stringify(after);
}

/** What a new socket hears first. */
export function openingEvents({
  version,
  battle,
  leaderboard,
}: Board): BattleEvent[] {
  return [
    { type: "leaderboard", version, leaderboard },
    { type: "state", version, battle },
  ];
}

/**
 * Events come from comparing two versions, not from the actions between them,
 * so merged changes and another process's changes need nothing of their own.
 * The leaderboard goes before the state, so that a finish arrives with its ranks.
 */
export function eventsBetween(before: Board, after: Board): BattleEvent[] {
  const { version, battle, leaderboard } = after;
  const known = new Set(before.leaderboard.map(({ userId }) => userId));
  const events: BattleEvent[] = leaderboard
    // The stand-in for a deleted account is new too, but has already reported.
    .filter(({ userId, synced }) => !known.has(userId) && !synced)
    .map((participant) => ({
      type: "participant_joined",
      version,
      participant,
    }));
  if (
    leaderboard.length !== before.leaderboard.length ||
    leaderboard.some((entry, index) =>
      differs(before.leaderboard[index], entry),
    )
  ) {
    events.push({ type: "leaderboard", version, leaderboard });
  }
  if (differs(before.battle, battle))
    events.push({ type: "state", version, battle });
  return events;
}
