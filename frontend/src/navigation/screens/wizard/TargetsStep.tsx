import { LIMITS } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { describeExercise } from "@/components/exercises/describeExercise";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { Text } from "@/components/Text";
import { MODE_INFO } from "@/format/modes";
import { SPACE } from "@/theme/metrics";
import { type TypedTarget, typedTargetOf } from "./draft";
import { StepFrame, type StepProps } from "./StepFrame";
import { Stepper } from "./Stepper";
import { ZeroScoreNotice } from "./ZeroScoreNotice";

export function TargetsStep({
  draft,
  errors,
  onChange,
  onBack,
  onNext,
}: StepProps): ReactElement {
  const { icon, howToWin } = MODE_INFO[draft.mode];
  const [firstInvalidId] = Object.keys(errors.targets ?? {});

  function changeTarget(id: string, change: Partial<TypedTarget>): void {
    onChange({
      targets: {
        ...draft.targets,
        [id]: { ...typedTargetOf(draft, id), ...change },
      },
    });
  }

  return (
    <StepFrame
      step="Targets"
      onBack={onBack}
      footer={
        <>
          <ZeroScoreNotice draft={draft} onChange={onChange} />
          <FieldError
            message={
              firstInvalidId &&
              `Check the target for ${describeExercise(firstInvalidId).name} to go on.`
            }
          />
          <Button label="Next" onPress={onNext} />
        </>
      }
    >
      {draft.mode === "first_to_finish" ? (
        <>
          <Heading
            title="Set the targets"
            hint="A set counts when it reaches the minimum reps."
          />
          <View style={styles.cards}>
            {draft.exerciseIds
              .map(describeExercise)
              .map(({ id, name, repRule }) => (
                <Card key={id}>
                  <View style={styles.words}>
                    <Text variant="heading">{name}</Text>
                    <Text variant="caption" tone="muted">
                      {repRule}
                    </Text>
                  </View>
                  <Stepper
                    label="Sets"
                    subject={name}
                    range={LIMITS.targetSets}
                    value={typedTargetOf(draft, id).sets}
                    error={errors.targets?.[id]?.sets}
                    onChange={(sets) => changeTarget(id, { sets })}
                  />
                  <Stepper
                    label="Minimum reps"
                    subject={name}
                    range={LIMITS.targetReps}
                    value={typedTargetOf(draft, id).minReps}
                    error={errors.targets?.[id]?.minReps}
                    onChange={(minReps) => changeTarget(id, { minReps })}
                  />
                </Card>
              ))}
          </View>
        </>
      ) : (
        <EmptyState icon={icon} title="No targets needed" hint={howToWin} />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  words: { gap: SPACE.xs },
});
