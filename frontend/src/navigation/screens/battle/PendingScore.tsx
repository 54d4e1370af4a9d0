import {
  type Battle,
  scoreOf,
  showWeight,
  tallySets,
} from "@workout-battle/core/rules";
import { type ReactElement, useDeferredValue } from "react";
import { Text } from "@/components/Text";
import { count } from "@/format/plural";
import { useOwnSets, useUser } from "@/state";

type Props = { battle: Battle };

/** What the unsent sets will add. It stands beside the server's score, never inside it. */
export function PendingScore({ battle }: Props): ReactElement | null {
  const { unit } = useUser();
  // The new row comes first; this follows a frame later.
  const sets = useDeferredValue(useOwnSets(battle.id));
  const pending = sets.filter(({ status }) => status === "pending");
  if (pending.length === 0) return null;

  const saved = tallySets(
    battle,
    sets.filter(({ status }) => status === "saved"),
  );
  const gain = scoreOf(
    battle.mode,
    tallySets(battle, pending, saved).points - saved.points,
  );
  const amount =
    battle.mode === "first_to_finish" || gain === 0
      ? count(pending.length, "set")
      : `+${showWeight(gain, unit)} ${unit}`;
  return <Text variant="fieldLabel" tone="onSolid">{`${amount} pending`}</Text>;
}
