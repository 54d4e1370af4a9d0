import { type Mode } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { zeroScoreWarning } from "@/components/exercises/counting";
import { Notice } from "@/components/Notice";
import { MODE_INFO } from "@/format/modes";
import { AddedWeightSwitch } from "./AddedWeightSwitch";
import {
  canCountAddedWeight,
  type ChangeDraft,
  type Draft,
  hasNothingToLift,
  isRepsOnly,
  picksOf,
} from "./draft";

const IN_REPS = "This battle is counted in reps.";

type Props = { draft: Draft; onChange: ChangeDraft };

/** Says how picks without a weight will score, and offers the way to make them count. */
export function ScoringNotice({ draft, onChange }: Props): ReactElement | null {
  const warning = isRepsOnly(draft)
    ? IN_REPS
    : zeroScoreWarning(picksOf(draft), draft.mode);
  if (!warning) return null;

  const switchTo = (mode: Mode): { label: string; onPress: () => void } => ({
    label: `Switch to ${MODE_INFO[mode].name}`,
    onPress: () => onChange({ mode }),
  });
  if (hasNothingToLift(draft))
    return (
      <Notice
        message="Heaviest lift needs an exercise that takes a weight."
        actions={[switchTo("max_volume"), switchTo("first_to_finish")]}
      />
    );
  if (canCountAddedWeight(draft))
    return (
      <AddedWeightSwitch
        isOn={draft.countsAddedWeight}
        effect={warning}
        onChange={(countsAddedWeight) => onChange({ countsAddedWeight })}
      />
    );
  return (
    <Notice
      message={warning}
      actions={isRepsOnly(draft) ? [] : [switchTo("first_to_finish")]}
    />
  );
}
