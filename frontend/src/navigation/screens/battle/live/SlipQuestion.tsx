import {
  type Battle,
  type Lift,
  type Slip,
  type Unit,
} from "@workout-battle/core/rules";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Text } from "@/components/Text";
import { showLoad } from "@/format/score";
import { showReps } from "@/format/sets";
import { useAction } from "@/hooks/useAction";
import { useBattleNow } from "@/navigation/screens/battle/LastingSheet";
import { holdFinishReport } from "@/state";
import { SPACE } from "@/theme/metrics";

/** A set that waits for the user's word. It keeps the time of its tap. */
export interface DoubtfulSet extends Lift {
  exerciseId: string;
  loggedAt: number;
  slip: Slip;
}

function showFigure(
  { slip, exerciseId }: DoubtfulSet,
  figure: number,
  unit: Unit,
): string {
  return slip.field === "weight"
    ? showLoad(figure, unit)
    : showReps(exerciseId, figure);
}

export function slipTitle(set: DoubtfulSet, unit: Unit): string {
  const figure = set.slip.field === "weight" ? set.weightKg : set.reps;
  return `Really ${showFigure(set, figure, unit)}?`;
}

type Props = {
  battle: Battle;
  set: DoubtfulSet;
  unit: Unit;
  onSave: () => Promise<void>;
  onDecline: () => void;
};

/** The body of a sheet titled by `slipTitle`. */
export function SlipQuestion({
  battle,
  set,
  unit,
  onSave,
  onDecline,
}: Props): ReactElement {
  const { state, endAt } = useBattleNow(battle);
  const save = useAction(onSave);
  // If time runs out now, the server must not be told that nothing more is coming.
  useEffect(() => holdFinishReport(battle.id), [battle.id]);

  const { bestBefore, field } = set.slip;
  const wasInTime = state === "finished" && set.loggedAt <= Date.parse(endAt);
  return (
    <>
      <Text tone="muted">
        {bestBefore === null
          ? "That is far more than most people do."
          : `That is far above your earlier ${showFigure(set, bestBefore, unit)}.`}
      </Text>
      {state !== "live" && (
        <Text role="status">
          {wasInTime
            ? "The battle has ended, but you logged this in time: it counts if you save it."
            : "The battle is no longer live, so this can't count."}
        </Text>
      )}
      <FieldError message={save.error} />
      <View style={styles.buttons}>
        {(state === "live" || wasInTime) && (
          <Button label="Yes, save it" onPress={save.run} />
        )}
        <Button
          kind="quiet"
          label={state === "live" ? `Change the ${field}` : "Discard it"}
          onPress={onDecline}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.xs } });
