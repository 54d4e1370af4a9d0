import { type Exercise } from "@workout-battle/core";
import {
  isSurprisingWeight,
  showWeight,
  type Unit,
} from "@workout-battle/core/rules";
import { type ReactElement, useRef, useState } from "react";
import { Keyboard, StyleSheet, type TextInput, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { messageOf } from "@/api/errors";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { entryRuleOf } from "@/components/exercises/counting";
import { FieldError } from "@/components/FieldError";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { directTap } from "@/platform/directTap";
import { lightHaptic } from "@/platform/haptics";
import { logSet, setExerciseUnit } from "@/state";
import { SPACE } from "@/theme/metrics";
import { NumberBox } from "./NumberBox";
import { type Lift, readEntry, shownEntry, type Typed } from "./readEntry";

const DOUBLE_TAP_MS = 500;

type Errors = Typed & { storage?: string };
type Props = {
  battleId: string;
  exercise: Exercise;
  unit: Unit;
  lastSet: Lift | undefined;
  onSetLogged: () => void;
};

export function SetEntryRow({
  battleId,
  exercise,
  unit,
  lastSet,
  onSetLogged,
}: Props): ReactElement {
  const repsField = useRef<TextInput>(null);
  const lastSaveAt = useRef(-Infinity);
  const [typed, setTyped] = useState<Typed>({});
  const [errors, setErrors] = useState<Errors>({});
  const [doubtful, setDoubtful] = useState<Lift | null>(null);
  const shown = shownEntry(typed, lastSet, unit);
  const otherUnit = unit === "kg" ? "lb" : "kg";

  function type(field: keyof Typed, text: string): void {
    lastSaveAt.current = -Infinity;
    setTyped((current) => ({ ...current, [field]: text }));
    setErrors((current) => ({ ...current, [field]: undefined }));
  }

  function save(lift: Lift): void {
    lastSaveAt.current = performance.now();
    setDoubtful(null);
    setTyped({});
    // Leaving the field forces a layout, which the new row should not wait for.
    setTimeout(Keyboard.dismiss);
    onSetLogged();
    logSet({ battleId, exerciseId: exercise.id, ...lift }).then(
      lightHaptic,
      (failure: unknown) => {
        lastSaveAt.current = -Infinity;
        setTyped(typed);
        setErrors({ storage: messageOf(failure) });
      },
    );
  }

  // One function for the row's life, so that a new set redraws neither the fields nor the button.
  const submit = useLatestCallback((): void => {
    if (performance.now() - lastSaveAt.current < DOUBLE_TAP_MS) return;
    const { weight, reps } = readEntry(typed, lastSet, unit, exercise.load);
    setErrors({
      weight: weight.ok ? undefined : weight.message,
      reps: reps.ok ? undefined : reps.message,
    });
    if (!weight.ok || !reps.ok) return;
    const lift = { weightKg: weight.weightKg, reps: reps.value };
    if (lastSet && isSurprisingWeight(lift.weightKg, lastSet.weightKg))
      setDoubtful(lift);
    else save(lift);
  });

  return (
    <View style={styles.block}>
      <Text variant="caption" tone="muted">
        {entryRuleOf(exercise)}
      </Text>
      <View style={styles.fields}>
        {exercise.load !== "none" && (
          <NumberBox
            aria-label={`Weight in ${unit}`}
            inputMode="decimal"
            returnKeyType="next"
            placeholder={exercise.load === "added" ? "0" : "–"}
            value={shown.weight}
            isWrong={errors.weight !== undefined}
            width={140}
            onChangeText={(text) => type("weight", text)}
            onSubmitEditing={() => repsField.current?.focus()}
            suffix={
              <Touchable
                aria-label={`${unit}, switch to ${otherUnit}`}
                onPress={() => setExerciseUnit(exercise.id, otherUnit)}
                style={styles.suffix}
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
          isWrong={errors.reps !== undefined}
          width={96}
          onChangeText={(text) => type("reps", text)}
          onSubmitEditing={submit}
          suffix={
            <Text
              aria-hidden
              variant="compact"
              tone="muted"
              style={styles.suffix}
            >
              reps
            </Text>
          }
        />
      </View>
      <FieldError message={errors.weight} />
      <FieldError message={errors.reps ?? errors.storage} />
      <View {...directTap}>
        <Button icon="add" label="Add set" onPress={submit} />
      </View>
      {doubtful && lastSet && (
        <ConfirmSheet
          visible
          title={`Really ${showWeight(doubtful.weightKg, unit)} ${unit}?`}
          message={`Your last set of this exercise was ${showWeight(lastSet.weightKg, unit)} ${unit}.`}
          confirmLabel="Yes, save it"
          confirmKind="primary"
          cancelLabel="Change the weight"
          onConfirm={() => save(doubtful)}
          onClose={() => setDoubtful(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.sm },
  fields: { flexWrap: "wrap", flexDirection: "row", gap: SPACE.sm },
  suffix: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    paddingRight: SPACE.sm,
  },
});
