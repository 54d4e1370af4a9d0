import {
  type Battle,
  type Exercise,
  type Lift,
  likelySlip,
} from "@workout-battle/core";
import { Keyboard } from "react-native";
import { Sheet } from "@/components/Sheet";
import { useLastingSheet } from "@/navigation/screens/battle/LastingSheet";
import { lightHaptic } from "@/platform/haptics";
import { earlierLifts, logSet, serverNow } from "@/state";
import { SlipQuestion, slipTitle } from "./SlipQuestion";
import { useExerciseUnit } from "./useExerciseUnit";

/** Gives the function that logs a set, asking first about a likely slip. It resolves to whether the set was saved. */
export function useLogLift(
  battle: Battle,
  exercise: Exercise,
): (lift: Lift) => Promise<boolean> {
  const show = useLastingSheet();
  const unit = useExerciseUnit(exercise.id);

  return async (lift) => {
    Keyboard.dismiss();
    const set = { ...lift, exerciseId: exercise.id, loggedAt: serverNow() };
    const save = (): Promise<void> =>
      logSet({ ...set, battleId: battle.id }).then(lightHaptic);
    const slip = likelySlip(
      exercise,
      lift,
      earlierLifts(battle.id, exercise.id),
    );
    if (!slip) return save().then(() => true);

    const doubtful = { ...set, slip };
    const isSaved = await new Promise<boolean>((answer) =>
      show(
        <Sheet
          visible
          title={slipTitle(doubtful, unit)}
          onClose={() => answer(false)}
        >
          <SlipQuestion
            battle={battle}
            set={doubtful}
            unit={unit}
            onSave={() => save().then(() => answer(true))}
            onDecline={() => answer(false)}
          />
        </Sheet>,
      ),
    );
    show(null);
    return isSaved;
  };
}
