import { type Battle, type Outlook } from "@workout-battle/core/rules";
import { useLeaderboard, useOwnTally, useUser } from "@/state";

export type BattleOutlook = Outlook & { rules: Battle };

/** The one view of the race that the cards and the pinned line all word. */
export function useOutlook(battle: Battle): BattleOutlook {
  return {
    rules: battle,
    leaderboard: useLeaderboard(battle.id),
    userId: useUser().id,
    tally: useOwnTally(battle),
  };
}
