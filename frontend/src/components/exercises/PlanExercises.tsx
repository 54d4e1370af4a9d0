import { type BattlePlan, type Exercise } from "@workout-battle/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { RowCard } from "@/components/RowCard";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useUser } from "@/state";
import { SPACE } from "@/theme/metrics";
import { entryRuleOf, zeroScoreWarning } from "./counting";
import { describeExercise } from "./describeExercise";
import { ExerciseSheet } from "./ExerciseSheet";
import { showTargetOf } from "./targetWords";

type Props = {
  plan: Pick<BattlePlan, "mode" | "exerciseIds" | "targets" | "repsOnly">;
};

/** A battle's exercises, each with its target or how it scores, and a way to its sheet. */
export function PlanExercises({ plan }: Props): ReactElement {
  const { unit } = useUser();
  const [inspected, setInspected] = useState<Exercise | null>(null);
  return (
    <>
      <RowCard>
        {plan.exerciseIds.map(describeExercise).map((exercise) => {
          const target = plan.targets?.[exercise.id];
          const warning = plan.repsOnly
            ? null
            : zeroScoreWarning([exercise], plan.mode);
          return (
            <View key={exercise.id}>
              <Touchable
                aria-label={`About ${exercise.name}`}
                onPress={() => setInspected(exercise)}
                style={styles.title}
              >
                <Text variant="compact" style={styles.name}>
                  {exercise.name}
                </Text>
                <Icon name="information-circle-outline" tone="muted" />
              </Touchable>
              <Text
                variant="caption"
                tone={target || warning ? "text" : "muted"}
                style={styles.detail}
              >
                {target
                  ? showTargetOf(exercise, target, unit)
                  : (warning ?? entryRuleOf(exercise, plan.repsOnly))}
              </Text>
            </View>
          );
        })}
      </RowCard>
      <ExerciseSheet
        exercise={inspected}
        repsOnly={plan.repsOnly}
        onClose={() => setInspected(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: 10,
  },
  name: { flex: 1 },
  // Sits close under the name, in the lower part of its target, and lets taps through.
  detail: { marginTop: -10, marginBottom: 10, pointerEvents: "none" },
});
