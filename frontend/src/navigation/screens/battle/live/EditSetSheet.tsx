import {
  type Battle,
  type Exercise,
  type Lift,
  likelySlip,
} from "@workout-battle/core";
import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { entryRuleOf } from "@/components/exercises/counting";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { showSet } from "@/format/sets";
import { useBattleNow } from "@/navigation/screens/battle/LastingSheet";
import { TooLate } from "@/navigation/screens/battle/TooLate";
import { lightHaptic } from "@/platform/haptics";
import { correctSet, earlierLifts, type OwnSet, serverNow } from "@/state";
import { LiftForm } from "./LiftForm";
import { type DoubtfulSet, SlipQuestion, slipTitle } from "./SlipQuestion";
import { useExerciseUnit } from "./useExerciseUnit";

type Props = {
  battle: Battle;
  exercise: Exercise;
  set: OwnSet;
  number: number;
  onClose: () => void;
};

export function EditSetSheet({
  battle,
  exercise,
  set,
  number,
  onClose,
}: Props): ReactElement {
  const isLive = useBattleNow(battle).state === "live";
  const unit = useExerciseUnit(exercise.id);
  const [doubtful, setDoubtful] = useState<DoubtfulSet | null>(null);

  async function correct(
    { weightKg, reps }: Lift,
    loggedAt: number,
  ): Promise<void> {
    await correctSet(battle.id, set.id, { weightKg, reps, loggedAt });
    lightHaptic();
    onClose();
  }

  async function submit(lift: Lift): Promise<boolean> {
    Keyboard.dismiss();
    const loggedAt = serverNow();
    const others = earlierLifts(battle.id, exercise.id, set.id);
    const slip = likelySlip(exercise, lift, others);
    if (slip) setDoubtful({ ...lift, exerciseId: exercise.id, loggedAt, slip });
    else await correct(lift, loggedAt);
    return slip === null;
  }

  // One sheet throughout, since iOS can't close one and open another in the same tick.
  return (
    <Sheet
      visible
      title={
        doubtful
          ? slipTitle(doubtful, unit)
          : `Edit set ${number} · ${exercise.name}`
      }
      onClose={onClose}
    >
      {doubtful && (
        <SlipQuestion
          battle={battle}
          set={doubtful}
          unit={unit}
          onSave={() => correct(doubtful, doubtful.loggedAt)}
          onDecline={() => setDoubtful(null)}
        />
      )}
      {!doubtful && !isLive && (
        <TooLate
          message={`The battle is no longer live, so this set can't be changed. It stays ${showSet(set, unit)}.`}
          onClose={onClose}
        />
      )}
      <View style={(doubtful !== null || !isLive) && styles.away}>
        <LiftForm
          battle={battle}
          exercise={exercise}
          prefill={set}
          onLift={submit}
          renderGuide={() => (
            <>
              <Text>{`Logged as ${showSet(set, unit)}`}</Text>
              <Text variant="caption" tone="muted">
                {`${entryRuleOf(exercise, battle.repsOnly)} Rivals see that it was edited.`}
              </Text>
            </>
          )}
          action="change"
        />
      </View>
    </Sheet>
  );
}

// Hidden but mounted, so that it still holds what was typed after a question.
const styles = StyleSheet.create({ away: { display: "none" } });
