import { type ReactElement } from "react";
import { EmptyState } from "@/components/EmptyState";
import { describeExercise } from "@/components/exercises/describeExercise";
import { Heading } from "@/components/Heading";
import { StaleNote } from "@/components/StaleNote";
import { Waiting } from "@/components/Waiting";
import { useRemote } from "@/hooks/useRemote";
import { api } from "@/state";
import { BattleHistory } from "./BattleHistory";
import { NO_PROGRESS } from "./wording";

type Props = { exerciseId: string };

export function ExerciseProgress({ exerciseId }: Props): ReactElement {
  const { data, error, reload } = useRemote(
    () => api.progress.of(exerciseId),
    exerciseId,
  );
  return (
    <>
      <Heading label="Progress" title={describeExercise(exerciseId).name} />
      {!data && <Waiting error={error} onRetry={reload} />}
      {data && <StaleNote error={error} what="figures" />}
      {data?.battles.length === 0 && (
        <EmptyState icon="trending-up" title={NO_PROGRESS} />
      )}
      {data && data.battles.length > 0 && (
        <BattleHistory
          key={exerciseId}
          exerciseId={exerciseId}
          progress={data}
        />
      )}
    </>
  );
}
