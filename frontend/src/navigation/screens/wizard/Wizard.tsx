import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type NewBattle, REASONS } from "@workout-battle/core/rules";
import { Activity, type ReactElement, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { ApiError } from "@/api/errors";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { AT_PREMIUM_LIMIT } from "@/format/limits";
import { useAction } from "@/hooks/useAction";
import { useGoBack } from "@/hooks/useGoBack";
import { newId } from "@/platform/ids";
import { createBattle, rememberPicks, serverNow, useUser } from "@/state";
import { BasicsStep } from "./BasicsStep";
import { type Draft, hasInput, newDraft } from "./draft";
import { ExercisesStep } from "./ExercisesStep";
import { readDraft, type Step, STEPS } from "./readDraft";
import { ReviewStep } from "./ReviewStep";
import { type StepProps } from "./StepFrame";
import { TargetsStep } from "./TargetsStep";

export function Wizard(): ReactElement {
  const navigation = useNavigation();
  const leave = useGoBack();
  const { isPremium } = useUser();
  const [draft, setDraft] = useState(() => newDraft(newId()));
  const [step, setStep] = useState<Step>("Basics");
  const [showsErrors, setShowsErrors] = useState(false);
  // The start time is judged at each tap on Next, since it can pass while the host picks exercises.
  const [checkedAt, setCheckedAt] = useState(serverNow);
  const [askedExit, setAskedExit] = useState<NavigationAction | null>(null);
  const isCreated = useRef(false);

  const create = useAction(async (battle: NewBattle) => {
    try {
      const battleId = await createBattle(battle);
      rememberPicks(battle.exerciseIds);
      isCreated.current = true;
      navigation.dispatch(StackActions.replace("Battle", { battleId }));
    } catch (failure) {
      const isAtLimit =
        failure instanceof ApiError &&
        failure.reason === REASONS.battleLimitReached;
      if (!isAtLimit || isPremium) throw failure;
      navigation.navigate("Paywall");
    }
  });

  function show(target: Step, withErrors = false): void {
    if (target !== step) Keyboard.dismiss();
    setStep(target);
    setShowsErrors(withErrors);
  }

  function goForward(): void {
    const now = serverNow();
    const { battle, firstInvalidStep } = readDraft(draft, now);
    const position = STEPS.indexOf(step);
    const next = STEPS[position + 1];
    setCheckedAt(now);
    if (firstInvalidStep && STEPS.indexOf(firstInvalidStep) <= position)
      show(firstInvalidStep, true);
    else if (next) show(next);
    else if (battle) create.run(battle);
  }

  function goBack(exit: () => void): void {
    if (create.busy) return;
    const previous = STEPS[STEPS.indexOf(step) - 1];
    if (previous) show(previous);
    else exit();
  }

  // Android's back button, the iOS edge swipe and the browser's back all arrive here.
  usePreventRemove(
    step !== "Basics" || hasInput(draft),
    ({ data: { action } }) => {
      if (isCreated.current) navigation.dispatch(action);
      else
        goBack(() => {
          Keyboard.dismiss();
          setAskedExit(action);
        });
    },
  );

  const { battle, errors } = readDraft(draft, checkedAt);
  const stepProps: StepProps = {
    draft,
    errors: showsErrors ? errors : {},
    onChange: (change: Partial<Draft>) =>
      setDraft((current) => ({ ...current, ...change })),
    onBack: () => goBack(leave),
    onNext: goForward,
  };

  return (
    <>
      {step === "Basics" && <BasicsStep {...stepProps} />}
      {/* Drawn in idle time while the host is on the first step, so that it opens at once. */}
      <Activity mode={step === "Exercises" ? "visible" : "hidden"}>
        <ExercisesStep {...stepProps} />
      </Activity>
      {step === "Targets" && <TargetsStep {...stepProps} />}
      {step === "Review" && battle && (
        <ReviewStep
          battle={battle}
          busy={create.busy}
          error={
            create.error === REASONS.battleLimitReached
              ? AT_PREMIUM_LIMIT
              : create.error
          }
          onBack={stepProps.onBack}
          onCreate={goForward}
        />
      )}
      <ConfirmSheet
        visible={askedExit !== null}
        title="Discard this battle?"
        message="What you have entered will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setAskedExit(null);
          if (askedExit) navigation.dispatch(askedExit);
        }}
        onClose={() => setAskedExit(null)}
      />
    </>
  );
}
