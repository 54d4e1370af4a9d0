import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type BattlePlan } from "@workout-battle/core/rules";
import { type ReactElement, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { ExplainedError, hasCode } from "@/api/errors";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { AT_PREMIUM_LIMIT } from "@/format/limits";
import { useAction } from "@/hooks/useAction";
import { useGoBack } from "@/hooks/useGoBack";
import { rememberPicks, serverNow, useUser } from "@/state";
import { BasicsStep } from "./BasicsStep";
import { type Draft, isChanged } from "./draft";
import { ExercisesStep } from "./ExercisesStep";
import { readDraft } from "./readDraft";
import { ReviewStep } from "./ReviewStep";
import { type StepProps } from "./StepFrame";
import {
  type Place,
  placeAhead,
  placeBehind,
  type Purpose,
  STEPS,
} from "./steps";
import { TargetsStep } from "./TargetsStep";
import { useShowBattle } from "./useShowBattle";

type Props = {
  purpose: Purpose;
  initial: Draft;
  /** Sends the plan, and gives the battle's id. */
  submit: (plan: BattlePlan) => Promise<string>;
};

export function WizardSteps({ purpose, initial, submit }: Props): ReactElement {
  const navigation = useNavigation();
  const leave = useGoBack();
  const showBattle = useShowBattle();
  const { isPremium } = useUser();
  const [draft, setDraft] = useState(initial);
  // The start time is judged at each tap on Next, since it can pass while the host picks exercises.
  const [checkedAt, setCheckedAt] = useState(serverNow);
  const { plan, errors, firstInvalidStep } = readDraft(draft, checkedAt);
  const [place, setPlace] = useState<Place>({
    step: firstInvalidStep ?? "Review",
    isRevising: purpose !== "new",
  });
  const [showsErrors, setShowsErrors] = useState(false);
  const [askedExit, setAskedExit] = useState<NavigationAction | null>(null);
  const isSent = useRef(false);
  const { step } = place;
  const isEdit = purpose === "edit";
  const ahead = placeAhead(place, purpose, draft);
  const behind = placeBehind(place, purpose, plan !== null);

  const send = useAction(async (checked: BattlePlan) => {
    try {
      const battleId = await submit(checked);
      rememberPicks(checked.exerciseIds);
      isSent.current = true;
      showBattle(battleId);
    } catch (failure) {
      if (!hasCode(failure, "battle_limit_reached")) throw failure;
      if (isPremium) throw new ExplainedError(AT_PREMIUM_LIMIT);
      navigation.navigate("Paywall");
    }
  });

  function show(target: Place, withErrors = false): void {
    if (send.busy) return;
    if (target.step !== step) Keyboard.dismiss();
    send.clear();
    setPlace(target);
    setShowsErrors(withErrors);
  }

  function goForward(): void {
    const now = serverNow();
    const reading = readDraft(draft, now);
    const invalid = reading.firstInvalidStep;
    setCheckedAt(now);
    if (
      invalid &&
      STEPS.indexOf(invalid) < STEPS.indexOf(ahead?.step ?? "Review")
    )
      show({ ...place, step: invalid }, true);
    else if (ahead) show(ahead);
    else if (reading.plan) send.run(reading.plan);
  }

  // Android's back button, the iOS edge swipe and the browser's back all arrive here.
  usePreventRemove(
    send.busy || behind !== null || isChanged(draft, initial),
    ({ data: { action } }) => {
      if (isSent.current) navigation.dispatch(action);
      else if (behind) show(behind);
      else if (!send.busy) {
        Keyboard.dismiss();
        setAskedExit(action);
      }
    },
  );

  const submitLabel = isEdit ? "Save" : "Create";
  const aheadLabel =
    place.isRevising && ahead?.step === "Review" ? "Review" : "Next";
  const stepProps: StepProps = {
    draft,
    errors: showsErrors ? errors : {},
    failure: send.error,
    onChange: (change) => {
      send.clear();
      setDraft((current) => ({ ...current, ...change }));
    },
    onBack: () => (behind ? show(behind) : leave()),
    next: {
      label: ahead ? aheadLabel : submitLabel,
      busy: send.busy,
      onPress: goForward,
    },
  };

  return (
    <>
      {step === "Basics" && (
        <BasicsStep
          {...stepProps}
          title={isEdit ? "Edit battle" : "New battle"}
        />
      )}
      {step === "Exercises" && <ExercisesStep {...stepProps} />}
      {step === "Targets" && <TargetsStep {...stepProps} />}
      {step === "Review" && plan && (
        <ReviewStep
          {...stepProps}
          plan={plan}
          onOpen={(opened) => show({ step: opened, isRevising: true })}
        />
      )}
      <ConfirmSheet
        leavesScreen
        visible={askedExit !== null}
        title={isEdit ? "Discard your changes?" : "Discard this battle?"}
        message={
          isEdit
            ? "The battle stays as it was."
            : "What you have entered will be lost."
        }
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          if (askedExit) navigation.dispatch(askedExit);
        }}
        onClose={() => setAskedExit(null)}
      />
    </>
  );
}
