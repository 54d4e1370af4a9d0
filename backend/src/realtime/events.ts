import { type BattleEvent } from "@workout-battle/core";
import { jsonOf } from "../model/json";
import { type Board } from "../model/views";

function differs<Value>(before: Value, after: Value): boolean {
  return before !== after && jsonOf(before) !== jsonOf(after);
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
 * The events that take a socket from one version to a later one. Comparing the two
 * works however many changes lie between, and whichever process made them.
 * The leaderboard goes before the state, so that a finish arrives with its ranks.
 */
export function eventsBetween(before: Board, after: Board): BattleEvent[] {
  const { version, battle, leaderboard } = after;
  const known = new Set(before.leaderboard.map(({ userId }) => userId));
  const events: BattleEvent[] = leaderboard
    // A deleted account's row has a new id but is no newcomer. Unlike one, it is already synced.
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
