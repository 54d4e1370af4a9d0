import { type Exercise, type Progress, type Unit } from "@workout-battle/core";
import { type ReactElement } from "react";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { showSet } from "@/format/sets";
import { useRemote } from "@/hooks/useRemote";
import { api, useUser } from "@/state";

function showBest(
  exerciseId: string,
  { bestWeightKg, bestReps }: Progress,
  unit: Unit,
): string {
  return bestWeightKg === null || bestReps === null
    ? "No sets yet."
    : showSet({ exerciseId, weightKg: bestWeightKg, reps: bestReps }, unit);
}

type Props = { exercise: Exercise };

export function OwnBest({ exercise: { id } }: Props): ReactElement {
  const { unit } = useUser();
  const { data, error } = useRemote(() => api.progress.of(id), id);
  return (
    <Section label="Your best">
      <Text tone={data?.bestReps ? "text" : "muted"}>
        {data ? showBest(id, data, unit) : (error ?? "Loading…")}
      </Text>
    </Section>
  );
}
