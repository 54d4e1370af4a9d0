import {
  type Exercise,
  LIMITS,
  realAmount,
  showWeight,
  typableAtLeast,
} from "@workout-battle/core";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { entryRuleOf } from "@/components/exercises/counting";
import { Text } from "@/components/Text";
import { SPACE } from "@/theme/metrics";
import {
  type ChangeDraft,
  type Draft,
  type TypedTarget,
  typedTargetOf,
} from "./draft";
import { readTarget, type TargetErrors } from "./readDraft";
import { Stepper, type StepperProps, WeightField } from "./TargetField";

type Part = keyof TypedTarget;

type Props = {
  draft: Draft;
  /** One exercise, or several whose targets are set at once. */
  exercises: readonly Exercise[];
  errors?: TargetErrors;
  onChange: ChangeDraft;
};

export function TargetCard({
  draft,
  exercises,
  errors,
  onChange,
}: Props): ReactElement {
  const only = exercises.length === 1 ? exercises[0] : undefined;
  const subject = only?.name ?? "all exercises";
  // The 40 kg meant for the barbell lifts is not meant for the pull-ups too.
  const weighted = exercises.filter(({ load }) =>
    only ? load !== "none" : load === "total" || load === "each",
  );
  const reps = only && readTarget(draft, only).target?.minReps;

  function textsOf(part: Part, members: readonly Exercise[]): string[] {
    return members.map((exercise) => {
      const typed = typedTargetOf(draft, exercise)[part];
      return typeof typed === "number"
        ? showWeight(typableAtLeast(typed, draft.unit), draft.unit)
        : typed;
    });
  }

  function fieldOf(
    part: Part,
    members: readonly Exercise[],
  ): Omit<StepperProps, "label" | "range"> {
    const [first = "", ...others] = textsOf(part, members);
    return {
      subject,
      value: others.every((text) => text === first) ? first : null,
      stepsFrom: first,
      error: errors?.[part],
      onChange: (text) => {
        const targets = { ...draft.targets };
        for (const exercise of members)
          targets[exercise.id] = {
            ...typedTargetOf(draft, exercise),
            [part]: text,
          };
        onChange({ targets });
      },
    };
  }

  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="heading">{only?.name ?? "All exercises"}</Text>
        <Text variant="caption" tone="muted">
          {only ? entryRuleOf(only) : "Changes every target below."}
        </Text>
      </View>
      <Stepper
        label="Sets"
        range={LIMITS.targetSets}
        {...fieldOf("sets", exercises)}
      />
      <Stepper
        label="Minimum reps"
        range={LIMITS.targetReps}
        note={only && reps ? realAmount(only, reps) : null}
        {...fieldOf("minReps", exercises)}
      />
      {weighted.length >= (only ? 1 : 2) && (
        <WeightField
          label="Minimum weight"
          unit={draft.unit}
          {...fieldOf("minWeight", weighted)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  words: { gap: SPACE.xs },
});
