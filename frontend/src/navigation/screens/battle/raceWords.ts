import {
  decimalsToTellApart,
  type Participant,
  showWeight,
  type Standings,
  totalTargetSets,
  type Unit,
} from "@workout-battle/core/rules";
import { count } from "@/format/plural";
import { showMoment } from "@/format/time";

export type Race = Pick<Standings, "battle" | "leaderboard">;

const NAMES_LISTED = 3;

/** How far apart two neighbours are; null when only a tie-break parts them. */
function gapBetween(
  ahead: Participant,
  behind: Participant,
  unit: Unit,
): string | null {
  const gap = ahead.score - behind.score;
  if (gap > 0)
    return `${showWeight(gap, unit, decimalsToTellApart([gap, 0], unit))} ${unit}`;
  return isTie(ahead, behind) ? null : count(ahead.reps - behind.reps, "rep");
}

function isTie(ahead: Participant, behind: Participant): boolean {
  return (
    ahead.score === behind.score &&
    (ahead.score > 0 || ahead.reps === behind.reps)
  );
}

function tieBreak(ahead: Participant): string {
  return ahead.score > 0 ? "got there first" : "joined first";
}

/** The one line that says what the user needs now. */
export function raceLine(
  { battle, leaderboard }: Race,
  userId: string,
  unit: Unit,
): string {
  const position = leaderboard.findIndex((entry) => entry.userId === userId);
  const own = leaderboard[position];
  if (!own) return "";
  if (battle.mode === "first_to_finish")
    return `${count(totalTargetSets(battle) - own.score, "set")} to go`;
  if (leaderboard[0]?.reps === 0) return "The first set takes the lead";

  const ahead = leaderboard[position - 1];
  if (ahead) {
    const gap = gapBetween(ahead, own, unit);
    return gap
      ? `${gap} behind ${ahead.displayName}`
      : `Level with ${ahead.displayName}, who ${tieBreak(ahead)}`;
  }
  const [, chaser] = leaderboard;
  if (!chaser) return "No rivals yet";
  const lead = gapBetween(own, chaser, unit);
  return lead
    ? `Leading by ${lead}`
    : `Level with ${chaser.displayName}, but you ${tieBreak(own)}`;
}

/** Explains a tie for first place, and one that the user is part of. */
export function tieLines({ leaderboard }: Race, userId: string): string[] {
  return leaderboard.flatMap((ahead, position) => {
    const behind = leaderboard[position + 1];
    if (!behind || ahead.reps === 0 || !isTie(ahead, behind)) return [];
    if (position > 0 && ahead.userId !== userId && behind.userId !== userId)
      return [];
    const outcome = ahead.finishedAt === null ? "tied" : "both finished";
    return `${ahead.displayName} and ${behind.displayName} ${outcome}. ${ahead.displayName} ${tieBreak(ahead)}.`;
  });
}

/** Which rival's phone may still hold sets that were made in time. */
export function waitingLine(
  { battle, leaderboard }: Race,
  userId: string,
  today: number,
): string | null {
  const names = leaderboard
    .filter((entry) => !entry.synced && entry.userId !== userId)
    .map(({ displayName }) => displayName);
  if (battle.final || battle.syncUntil === null || names.length === 0)
    return null;
  const whose =
    names.length > NAMES_LISTED
      ? `the phones of ${names.slice(0, NAMES_LISTED).join(", ")} and ${names.length - NAMES_LISTED} more`
      : names.map((name) => `${name}'s phone`).join(" and ");
  return `Waiting for ${whose} until ${showMoment(battle.syncUntil, today)}.`;
}
