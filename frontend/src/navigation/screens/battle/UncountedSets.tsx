import { type ReactElement } from "react";
import { Card } from "@/components/Card";
import { describeExercise } from "@/components/exercises/describeExercise";
import { Section } from "@/components/Section";
import { useOwnSets, useUser } from "@/state";
import { SET_BADGES, SetLine } from "./SetLine";

type Props = { battleId: string };

/** The user's sets that the result does not hold: still on their way, or refused. */
export function UncountedSets({ battleId }: Props): ReactElement | null {
  const { unit } = useUser();
  const sets = useOwnSets(battleId).filter(
    ({ status }) => status === "pending" || status === "refused",
  );
  if (sets.length === 0) return null;
  return (
    <Section label="Not in the result">
      <Card>
        {sets.map((set) => (
          <SetLine
            key={set.id}
            set={set}
            unit={unit}
            badge={SET_BADGES[set.status]}
            note={`${describeExercise(set.exerciseId).name}. ${set.reason ?? "It is sent when the signal returns."}`}
          />
        ))}
      </Card>
    </Section>
  );
}
