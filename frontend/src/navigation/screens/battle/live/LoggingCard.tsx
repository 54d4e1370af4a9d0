import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { entryRuleOf, zeroScoreWarning } from "@/components/exercises/counting";
import { describeExercise } from "@/components/exercises/describeExercise";
import { Text } from "@/components/Text";
import { useLastingSheet } from "@/navigation/screens/battle/LastingSheet";
import { type OwnSet, useLastLift } from "@/state";
import { RADIUS, SPACE } from "@/theme/metrics";
import { CardHeader } from "./CardHeader";
import { EditSetSheet } from "./EditSetSheet";
import { LiftForm } from "./LiftForm";
import { LiftStanding } from "./LiftStanding";
import { prefillOf } from "./prefill";
import { SetList } from "./SetList";
import { TargetProgress } from "./TargetProgress";
import { useExerciseUnit } from "./useExerciseUnit";
import { useLogLift } from "./useLogLift";

type Props = { battle: Battle; exerciseId: string; addSetRef?: Ref<View> };

/** Nothing above Add set comes or goes, so that the button stays under the thumb. */
export function LoggingCard({
  battle,
  exerciseId,
  addSetRef,
}: Props): ReactElement {
  const show = useLastingSheet();
  const exercise = describeExercise(exerciseId);
  const unit = useExerciseUnit(exerciseId);
  const lastLift = useLastLift(battle.id, exerciseId);
  const logLift = useLogLift(battle, exercise);
  const target = battle.targets[exerciseId];
  const rule = [
    entryRuleOf(exercise, battle.repsOnly),
    battle.repsOnly ? null : zeroScoreWarning([exercise], battle.mode),
  ]
    .filter(Boolean)
    .join(" ");

  function edit(set: OwnSet, number: number): void {
    show(
      <EditSetSheet
        battle={battle}
        exercise={exercise}
        set={set}
        number={number}
        onClose={() => show(null)}
      />,
    );
  }

  return (
    <Card role="group" aria-label={exercise.name} style={styles.card}>
      <CardHeader exercise={exercise} repsOnly={battle.repsOnly} />
      <LiftForm
        battle={battle}
        exercise={exercise}
        prefill={prefillOf(lastLift, target, unit)}
        onLift={logLift}
        renderGuide={(weightKg) => (
          <View style={styles.guide}>
            {target ? (
              <TargetProgress
                battle={battle}
                exercise={exercise}
                target={target}
                unit={unit}
              />
            ) : (
              <LiftStanding
                battle={battle}
                exerciseId={exerciseId}
                unit={unit}
                weightKg={weightKg}
              />
            )}
            <Text variant="caption" tone="muted">
              {rule}
            </Text>
          </View>
        )}
        action="add"
        addSetRef={addSetRef}
      />
      <SetList battle={battle} exercise={exercise} unit={unit} onEdit={edit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs, borderRadius: RADIUS.card },
  guide: { gap: SPACE.xs },
});
