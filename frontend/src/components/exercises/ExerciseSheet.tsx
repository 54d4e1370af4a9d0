import { type Exercise, variationsOf } from "@workout-battle/core";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/metrics";
import { Icon } from "@/components/Icon";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useRemote } from "@/hooks/useRemote";
import { CategoryBadge } from "./CategoryBadge";
import { repRuleOf, weightRuleOf } from "./counting";
import type * as Guide from "./guide";
import { labelOf } from "./labels";
import { MuscleMap } from "./MuscleMap";
import { OwnBest } from "./OwnBest";
import { Steps } from "./Steps";
import { TutorialLink } from "./TutorialLink";

const loadGuide = (): Promise<typeof Guide> => import("./guide");

type Props = {
  exercise: Exercise | null;
  /** True within a battle that is counted in reps, which takes no weight. */
  repsOnly?: boolean;
  onClose: () => void;
  /** A button for the exercise on show, which may be a variation of the one opened. */
  renderAction?: (shown: Exercise) => ReactNode;
};

export function ExerciseSheet({
  exercise,
  ...props
}: Props): ReactElement | null {
  return (
    exercise && <OpenSheet key={exercise.id} exercise={exercise} {...props} />
  );
}

function OpenSheet({
  exercise,
  repsOnly,
  onClose,
  renderAction,
}: Props & { exercise: Exercise }): ReactElement {
  const { border } = useTheme();
  const [shown, setShown] = useState(exercise);
  const { data: guide, error, reload } = useRemote(loadGuide, "guide");
  const variations = variationsOf(shown);
  return (
    <Sheet
      visible
      title={shown.name}
      contentKey={shown.id}
      onClose={onClose}
      footer={renderAction?.(shown)}
    >
      <View style={styles.facts}>
        <CategoryBadge category={shown.category} />
        <Text variant="caption" tone="muted" style={styles.grow}>
          {labelOf(shown.equipment)}
        </Text>
        <TutorialLink exercise={shown} />
      </View>
      <Steps
        steps={guide?.stepsOf(shown.id)}
        hasFailed={error !== null}
        onRetry={reload}
      />
      <Section label="What makes a rep count">
        <Text>{repRuleOf(shown)}</Text>
      </Section>
      <Section label="How to enter the weight">
        <Text>{weightRuleOf(shown, repsOnly)}</Text>
      </Section>
      <OwnBest exercise={shown} />
      {shown.primaryMuscles.length > 0 && (
        <MuscleMap
          exercise={shown}
          Body={guide?.Body}
          isLoading={!guide && !error}
        />
      )}
      {variations.length > 0 && (
        <Section label="Variations">
          <View>
            {variations.map((variation) => (
              <Touchable
                key={variation.id}
                aria-label={variation.name}
                onPress={() => setShown(variation)}
                style={[styles.variation, border.separator]}
              >
                <Text variant="compact" style={styles.grow}>
                  {variation.name}
                </Text>
                <Icon name="chevron-forward" size={16} tone="faint" />
              </Touchable>
            ))}
          </View>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    marginBottom: -SPACE.sm,
  },
  grow: { flex: 1 },
  variation: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
