import {
  type Contestant,
  hasSets,
  marginOver,
  neighboursOf,
  totalTargetSets,
  type Unit,
} from "@workout-battle/core/rules";
import { isolate } from "@/format/names";
import { count } from "@/format/plural";
import { showLoadGap } from "@/format/score";
import { showTotalReps } from "@/format/sets";
import { type BattleOutlook } from "./useOutlook";

export interface RaceWords {
  own: string;
  rival?: string;
}

/** How far apart the user and a neighbour are; null when only a tie-break parts them. */
function gapTo(
  outlook: BattleOutlook,
  rival: Contestant,
  unit: Unit,
): string | null {
  const gap = Math.abs(marginOver(outlook, rival));
  if (gap === 0) return null;
  const isInReps = rival.score === 0 && outlook.tally.points === 0n;
  return isInReps ? showTotalReps(outlook.rules, gap) : showLoadGap(gap, unit);
}

function levelWith(
  outlook: BattleOutlook,
  rival: Contestant,
  whoWins: string,
): string {
  const level = `Level with ${isolate(rival.displayName)}`;
  const saved = outlook.leaderboard.find(
    ({ userId }) => userId === outlook.userId,
  );
  // Only the server can say who was first, and it has yet to see this tie.
  if (!saved || marginOver(outlook, saved) !== 0) return level;
  const wasReached =
    rival.score > 0 || (outlook.rules.repsOnly && rival.reps > 0);
  return `${level}, ${whoWins} ${wasReached ? "got there first" : "joined first"}`;
}

function gapLine(outlook: BattleOutlook, unit: Unit): string {
  const { ahead, behind } = neighboursOf(outlook);
  const isUntouched = outlook.tally.reps === 0 && !hasSets(outlook.leaderboard);
  if (isUntouched) return "The first set takes the lead";
  if (ahead) {
    const gap = gapTo(outlook, ahead, unit);
    return gap
      ? `${gap} behind ${isolate(ahead.displayName)}`
      : levelWith(outlook, ahead, "who");
  }
  if (!behind) return "No rivals yet";
  const lead = gapTo(outlook, behind, unit);
  return lead ? `Leading by ${lead}` : levelWith(outlook, behind, "but you");
}

/** The one line that says what the user needs now. */
export function raceWords(outlook: BattleOutlook, unit: Unit): RaceWords {
  if (outlook.rules.mode !== "first_to_finish")
    return { own: gapLine(outlook, unit) };
  const total = totalTargetSets(outlook.rules);
  const left = total - Number(outlook.tally.points);
  if (left === 0) return { own: "All sets done, waiting to send" };
  const { ahead, behind } = neighboursOf(outlook);
  const nearest = ahead ?? behind;
  return {
    own: `${count(left, "set")} to go`,
    rival:
      nearest &&
      `${total - nearest.score} to go for ${isolate(nearest.displayName)}`,
  };
}
