import { type Battle, scoreOf, type Unit } from "@workout-battle/core/rules";
import { type ReactNode } from "react";
import { Text } from "@/components/Text";
import { count } from "@/format/plural";
import { type Scored, scoreFormatter, showLoadGap } from "@/format/score";
import { showTotalReps } from "@/format/sets";
import {
  type OwnSet,
  useLeaderboard,
  useOwnSets,
  useOwnTally,
  useUndoableDeletes,
  useUser,
} from "@/state";

function pendingWords(
  battle: Battle,
  saved: Scored,
  coming: Scored,
  waiting: readonly OwnSet[],
  unit: Unit,
): string | null {
  const gain = coming.score - saved.score;
  const moreReps = coming.reps - saved.reps;
  // A set whose answer was lost is still waiting here, though the board already counts it.
  if (gain === 0 && moreReps === 0) return null;
  if (waiting.some(({ status, isEdited }) => status === "deleting" || isEdited))
    return `will be ${scoreFormatter(battle, [saved, coming], unit)(coming)}`;
  // The board is ahead by a set from another device, which the phone is about to fetch.
  if (gain < 0 || moreReps < 0) return null;
  if (battle.repsOnly) return `+${showTotalReps(battle, moreReps)} pending`;
  return battle.mode === "first_to_finish" || gain === 0
    ? `${count(waiting.length, "set")} pending`
    : `+${showLoadGap(gain, unit)} pending`;
}

type Props = {
  battle: Battle;
  /** Shown while nothing waits. */
  otherwise: ReactNode;
};

/** What the score becomes once everything waiting is sent. It stands beside the server's score, never inside it. */
export function PendingScore({ battle, otherwise }: Props): ReactNode {
  const user = useUser();
  const saved = useLeaderboard(battle.id).find(
    ({ userId }) => userId === user.id,
  );
  const { points, reps } = useOwnTally(battle);
  const undoable = useUndoableDeletes(battle.id);
  const waiting = useOwnSets(battle.id).filter(
    ({ status }) => status === "pending" || status === "deleting",
  );
  // A delete changes no score while it can still be undone.
  if (!saved || waiting.length <= undoable.length) return otherwise;

  const coming = {
    score: scoreOf(battle.mode, points),
    reps,
    finishedAt: null,
  };
  const words = pendingWords(battle, saved, coming, waiting, user.unit);
  if (words === null) return otherwise;
  return (
    <Text variant="fieldLabel" tone="muted">
      {words}
    </Text>
  );
}
