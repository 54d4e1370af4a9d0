import {
  type Battle,
  type Exercise,
  type Lift,
  realAmount,
  takesWeight,
} from "@workout-battle/core";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useRef,
  useState,
} from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import { messageOf } from "@/api/errors";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { setExerciseUnit } from "@/state";
import { SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";
import { AddSetButton } from "./AddSetButton";
import { NumberBox } from "./NumberBox";
import { type Field, readEntry, type Typed } from "./readEntry";
import { useExerciseUnit } from "./useExerciseUnit";

const NONE = {};

type Props = {
  battle: Battle;
  exercise: Exercise;
  prefill: Partial<Lift>;
  /** Resolves to whether the lift was saved; until it is, the fields keep their text. */
  onLift: (lift: Lift) => Promise<boolean>;
  /** The lines above the fields, given the weight in the field. */
  renderGuide: (weightKg: number | null) => ReactNode;
  action: "add" | "change";
  addSetRef?: Ref<View>;
};

export function LiftForm({
  battle,
  exercise,
  prefill,
  onLift,
  renderGuide,
  action,
  addSetRef,
}: Props): ReactElement {
  const { ground } = useTheme();
  const unit = useExerciseUnit(exercise.id);
  const weightField = useRef<TextInput>(null);
  const repsField = useRef<TextInput>(null);
  const [typed, setTyped] = useState<Typed>(NONE);
  // Only which fields were refused is kept: 600 stops being an error once the unit is lb.
  const [refused, setRefused] = useState<Partial<Record<Field, boolean>>>(NONE);
  const [failure, setFailure] = useState<string | null>(null);

  const load = takesWeight(battle, exercise.load) ? exercise.load : "none";
  const { shown, weight, reps } = readEntry(typed, prefill, unit, load);
  const weightError = refused.weight && !weight.ok ? weight.message : null;
  const repsError = refused.reps && !reps.ok ? reps.message : null;
  const hasError = (weightError ?? repsError ?? failure) !== null;
  const amount = reps.ok ? realAmount(exercise, reps.value) : null;
  const otherUnit = unit === "kg" ? "lb" : "kg";

  function type(field: Field, text: string): void {
    setTyped((current) => ({ ...current, [field]: text }));
    setRefused((current) => ({ ...current, [field]: false }));
    setFailure(null);
  }

  function submit(): void {
    setRefused(
      weight.ok && reps.ok ? NONE : { weight: !weight.ok, reps: !reps.ok },
    );
    setFailure(null);
    if (!weight.ok) return weightField.current?.focus();
    if (!reps.ok) return repsField.current?.focus();
    onLift({ weightKg: weight.weightKg, reps: reps.value }).then(
      (isSaved) => {
        // The next set may be half typed by now.
        if (isSaved)
          setTyped((current) => (current === typed ? NONE : current));
      },
      (error: unknown) => setFailure(messageOf(error)),
    );
  }

  return (
    <View style={styles.form}>
      {/* Errors lie over the guide, since a line of their own would push the button down. */}
      <View>
        <View style={hasError && styles.hidden}>
          {renderGuide(weight.ok ? weight.weightKg : null)}
        </View>
        {hasError && (
          <View style={[styles.errors, ground.card]}>
            <FieldError message={weightError} />
            <FieldError message={repsError ?? failure} />
          </View>
        )}
      </View>
      <View style={styles.fields}>
        {load !== "none" && (
          <NumberBox
            ref={weightField}
            aria-label={`Weight in ${unit}`}
            inputMode="decimal"
            returnKeyType="next"
            placeholder={load === "added" ? "0" : "–"}
            value={shown.weight}
            isWrong={weightError !== null}
            width={140}
            onChangeText={(text) => type("weight", text)}
            onSubmitEditing={() => repsField.current?.focus()}
            suffix={
              <Touchable
                aria-label={`${unit}, switch to ${otherUnit}`}
                onPress={() => setExerciseUnit(exercise.id, otherUnit)}
                style={styles.unit}
              >
                <Text variant="compact">{unit}</Text>
                <Icon name="chevron-expand" size={12} tone="muted" />
              </Touchable>
            }
          />
        )}
        <NumberBox
          ref={repsField}
          aria-label="Reps"
          inputMode="numeric"
          returnKeyType="done"
          placeholder="–"
          value={shown.reps}
          isWrong={repsError !== null}
          width={exercise.unit ? 140 : 96}
          onChangeText={(text) => type("reps", text)}
          onSubmitEditing={submit}
          suffix={
            <View style={styles.reps}>
              <Text
                aria-hidden
                variant={amount ? "labelNote" : "compact"}
                tone="muted"
              >
                reps
              </Text>
              {amount && <Text variant="compact">{amount}</Text>}
            </View>
          }
        />
      </View>
      {action === "add" ? (
        <AddSetButton
          ref={addSetRef}
          exerciseName={exercise.name}
          onPress={submit}
        />
      ) : (
        <Button label="Save change" onPress={submit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm },
  hidden: { opacity: 0 },
  errors: { position: "absolute", left: 0, right: 0, bottom: 0, gap: 2 },
  fields: { flexWrap: "wrap", flexDirection: "row", gap: SPACE.sm },
  unit: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    paddingRight: SPACE.sm,
  },
  reps: { alignItems: "flex-end", paddingRight: SPACE.md },
});
