import { scoreOf, type ScoringRules, type Tally } from "../battle/tally";
import { type Participant } from "../contract/answers";

export type Contestant = Pick<
  Participant,
  "userId" | "displayName" | "joinedAt" | "score" | "reps" | "byExercise"
>;

/** A battle as one lifter's phone knows it. */
export interface Outlook {
  rules: ScoringRules;
  /** The server's, best first. */
  leaderboard: readonly Contestant[];
  userId: string;
  /** The lifter's own standing once everything on the phone is sent. */
  tally: Tally;
}

/** Positive if the tally is better than the contestant's, 0 if only a tie-break parts them. */
export function marginOver(
  { rules, tally }: Pick<Outlook, "rules" | "tally">,
  { score, reps }: Pick<Contestant, "score" | "reps">,
): number {
  const margin = scoreOf(rules.mode, tally.points) - score;
  return margin === 0 && score === 0 ? tally.reps - reps : margin;
}

export function isAheadOf(outlook: Outlook, rival: Contestant): boolean {
  const margin = marginOver(outlook, rival);
  if (margin !== 0) return margin > 0;
  const { rules, leaderboard, userId } = outlook;
  const own = leaderboard.find((entry) => entry.userId === userId);
  if (!own) return false;
  if (marginOver(outlook, own) === 0)
    return leaderboard.indexOf(own) < leaderboard.indexOf(rival);
  // The tie is one that the server has yet to see. Nobody reaches a score of 0,
  // so there it goes by joining; any other the rival is taken to have reached first.
  return rival.score === 0 && !rules.repsOnly && own.joinedAt < rival.joinedAt;
}

/** Everyone else, best first. */
export function rivalsOf({ leaderboard, userId }: Outlook): Contestant[] {
  return leaderboard.filter((entry) => entry.userId !== userId);
}

export interface Neighbours {
  ahead: Contestant | undefined;
  behind: Contestant | undefined;
}

export function neighboursOf(outlook: Outlook): Neighbours {
  const rivals = rivalsOf(outlook);
  const place = rivals.filter((rival) => !isAheadOf(outlook, rival)).length;
  return { ahead: rivals[place - 1], behind: rivals[place] };
}
