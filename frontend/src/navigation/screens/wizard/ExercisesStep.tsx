import { type Exercise, LIMITS } from "@workout-battle/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { ExercisePicker } from "@/components/exercises/ExercisePicker";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { Text } from "@/components/Text";
import { useVisibleHeight } from "@/hooks/useVisibleHeight";
import { lightHaptic } from "@/platform/haptics";
import { usePreferences } from "@/state";
import { SPACE, TARGET } from "@/theme/metrics";
import { useTextScale } from "@/theme/useTextScale";
import { picksOf } from "./draft";
import { PickTray } from "./PickTray";
import { ScoringNotice } from "./ScoringNotice";
import { StepFrame, type StepProps } from "./StepFrame";

/** With less height, as above a keyboard, the footer is one row so that results stay in view. */
const ROOMY_HEIGHT = 540;
/** With less, the notice on scoring waits for the next step. */
const NOTICE_HEIGHT = 640;
const MAX_PICKS = LIMITS.exercises.max;
const TOO_MANY = `A battle holds ${MAX_PICKS} exercises. Remove one to add another.`;

export function ExercisesStep({
  draft,
  errors,
  onChange,
  onBack,
  next,
  failure,
}: StepProps): ReactElement {
  const recentPicks = usePreferences((preferences) => preferences.recentPicks);
  const [isOverLimit, setOverLimit] = useState(false);
  const height = useVisibleHeight() / useTextScale();
  const isCramped = height < ROOMY_HEIGHT;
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

  const tray = exerciseIds.length > 0 && (
    <PickTray inline={isCramped} picks={picksOf(draft)} onRemove={toggle} />
  );

  return (
    <StepFrame
      step="Exercises"
      scroll={false}
      onBack={onBack}
      failure={failure}
      footer={
        <>
          {height >= NOTICE_HEIGHT && exerciseIds.length > 0 && (
            <ScoringNotice draft={draft} onChange={onChange} />
          )}
          <FieldError message={isOverLimit ? TOO_MANY : errors.exercises} />
          {!isCramped && tray}
          <View style={styles.bar}>
            <Text
              variant={isCramped ? "compact" : "stat"}
              aria-live="polite"
            >{`${exerciseIds.length} of ${MAX_PICKS}`}</Text>
            {isCramped && tray}
            <Button
              {...next}
              style={isCramped ? styles.narrowNext : styles.next}
            />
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
    justifyContent: "space-between",
    gap: SPACE.sm,
  },
  next: { width: "50%" },
  narrowNext: { minHeight: TARGET, paddingHorizontal: SPACE.lg },
});
