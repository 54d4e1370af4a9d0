import { type Exercise, LIMITS } from "@workout-battle/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { describeExercise } from "../../../components/exercises/describeExercise";
import { ExercisePicker } from "../../../components/exercises/ExercisePicker";
import { FieldError } from "../../../components/FieldError";
import { Heading } from "../../../components/Heading";
import { Text } from "../../../components/Text";
import { lightHaptic } from "../../../platform/haptics";
import { useHabits } from "../../../stores/habits";
import { SPACE } from "../../../theme/metrics";
import { PickTray } from "./PickTray";
import { StepFrame, type StepProps } from "./StepFrame";
import { ZeroScoreNotice } from "./ZeroScoreNotice";

const MAX_PICKS = LIMITS.exercises.max;
const TOO_MANY = `A battle holds ${MAX_PICKS} exercises. Remove one to add another.`;

export function ExercisesStep({
  draft,
  errors,
  onChange,
  onBack,
  onNext,
}: StepProps): ReactElement {
  const recentPicks = useHabits((habits) => habits.recentPicks);
  const [isOverLimit, setOverLimit] = useState(false);
  const { exerciseIds } = draft;

  function toggle({ id }: Exercise): void {
    const toggled = exerciseIds.includes(id)
      ? exerciseIds.filter((picked) => picked !== id)
      : [...exerciseIds, id];
    setOverLimit(toggled.length > MAX_PICKS);
    if (toggled.length > MAX_PICKS) return;
    lightHaptic();
    onChange({ exerciseIds: toggled });
  }

  return (
    <StepFrame
      step="Exercises"
      scroll={false}
      onBack={onBack}
      footer={
        <>
          <ZeroScoreNotice draft={draft} onChange={onChange} />
          {exerciseIds.length > 0 && (
            <PickTray
              picks={exerciseIds.map(describeExercise)}
              onRemove={toggle}
            />
          )}
          <View style={styles.bar}>
            <View style={styles.tally}>
              <Text
                variant="stat"
                aria-live="polite"
              >{`${exerciseIds.length} of ${MAX_PICKS}`}</Text>
              <FieldError message={isOverLimit ? TOO_MANY : errors.exercises} />
            </View>
            <Button label="Next" onPress={onNext} style={styles.next} />
          </View>
        </>
      }
    >
      <ExercisePicker
        header={<Heading title="Pick exercises" />}
        selectedIds={exerciseIds}
        onPick={toggle}
        firstIds={recentPicks}
        firstLabel="Recently picked"
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingLeft: SPACE.sm,
  },
  tally: { flex: 1 },
  next: { width: "40%" },
});
