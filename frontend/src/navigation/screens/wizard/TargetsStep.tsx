import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { howToWin, MODE_INFO } from "@/format/modes";
import { SPACE } from "@/theme/metrics";
import { isRepsOnly, picksOf } from "./draft";
import { ScoringNotice } from "./ScoringNotice";
import { StepFrame, type StepProps } from "./StepFrame";
import { TargetCard } from "./TargetCard";

export function TargetsStep({
  draft,
  errors,
  onChange,
  onBack,
  next,
  failure,
}: StepProps): ReactElement {
  const picks = picksOf(draft);
  const firstInvalid = picks.find(({ id }) => errors.targets?.[id]);

  return (
    <StepFrame
      step="Targets"
      onBack={onBack}
      failure={failure}
      footer={
        <>
          <ScoringNotice draft={draft} onChange={onChange} />
          <FieldError
            message={
              firstInvalid
                ? `Check the target for ${firstInvalid.name} to go on.`
                : errors.mode
            }
          />
          <Button {...next} />
        </>
      }
    >
      {draft.mode === "first_to_finish" ? (
        <>
          <Heading
            title="Set the targets"
            hint="A set counts when it reaches the minimums. The first to finish ends the battle for everyone."
          />
          <View style={styles.cards}>
            {picks.length > 1 && (
              <TargetCard draft={draft} exercises={picks} onChange={onChange} />
            )}
            {picks.map((exercise) => (
              <TargetCard
                key={exercise.id}
                draft={draft}
                exercises={[exercise]}
                errors={errors.targets?.[exercise.id]}
                onChange={onChange}
              />
            ))}
          </View>
        </>
      ) : (
        <EmptyState
          icon={MODE_INFO[draft.mode].icon}
          title="No targets needed"
          hint={howToWin({ mode: draft.mode, repsOnly: isRepsOnly(draft) })}
        />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.md } });
