import {
  type BattlePlan,
  LOBBY_MINUTES,
  planOf,
  PREMIUM_PLAN,
  totalTargetSets,
} from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { PlanExercises } from "@/components/exercises/PlanExercises";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { RowCard } from "@/components/RowCard";
import { Section } from "@/components/Section";
import { SerifTitle } from "@/components/SerifTitle";
import { Text } from "@/components/Text";
import { howToWin, MODE_INFO } from "@/format/modes";
import { count } from "@/format/plural";
import { showDuration, showMoment } from "@/format/time";
import { useToday } from "@/hooks/useClockValue";
import { useUser } from "@/state";
import { SPACE } from "@/theme/metrics";
import { PlanRow } from "./PlanRow";
import { ScoringNotice } from "./ScoringNotice";
import { StepFrame, type StepProps } from "./StepFrame";
import { type Step } from "./steps";

type Props = StepProps & { plan: BattlePlan; onOpen: (step: Step) => void };

export function ReviewStep({
  plan,
  draft,
  onChange,
  onOpen,
  onBack,
  next,
  failure,
}: Props): ReactElement {
  const { isPremium } = useUser();
  const today = useToday();
  const { mode, targets, repsOnly = false } = plan;
  const seats = `This battle holds you and ${planOf(isPremium).participants - 1} others.`;
  const start =
    plan.startAt === null
      ? {
          value: `In ${LOBBY_MINUTES} min`,
          hint: "The lobby opens now, and you can start sooner.",
        }
      : { value: showMoment(plan.startAt, today) };
  const openBasics = (): void => onOpen("Basics");

  return (
    <StepFrame
      step="Review"
      onBack={onBack}
      failure={failure}
      footer={<Button {...next} />}
    >
      <View style={styles.row}>
        <View style={styles.grow}>
          <SerifTitle title={plan.name} />
        </View>
        <IconButton icon="pencil" label="Change name" onPress={openBasics} />
      </View>
      <RowCard>
        <PlanRow
          label="Mode"
          value={MODE_INFO[mode].name}
          hint={
            targets
              ? "The first to finish ends the battle for everyone."
              : howToWin({ mode, repsOnly })
          }
          onPress={openBasics}
        />
        <PlanRow label="Start" {...start} onPress={openBasics} />
        <PlanRow
          label="Duration"
          value={showDuration(plan.durationMinutes)}
          onPress={openBasics}
        />
        <PlanRow
          label="Exercises"
          value={`${plan.exerciseIds.length} picked`}
          onPress={() => onOpen("Exercises")}
        />
        {targets && (
          <PlanRow
            label="Targets"
            value={count(totalTargetSets({ mode, targets }), "set")}
            onPress={() => onOpen("Targets")}
          />
        )}
      </RowCard>
      <Section label={count(plan.exerciseIds.length, "exercise")}>
        <PlanExercises plan={plan} />
        <ScoringNotice
          draft={draft}
          onChange={(change) => {
            onChange(change);
            // A race has targets, which the host has yet to see.
            if (change.mode === "first_to_finish") onOpen("Targets");
          }}
        />
      </Section>
      <View style={styles.row}>
        <Icon name="people-outline" tone="muted" />
        <Text tone="muted" style={styles.grow}>
          {isPremium
            ? seats
            : `${seats} Premium makes room for ${PREMIUM_PLAN.participants}.`}
        </Text>
      </View>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.md },
  grow: { flex: 1 },
});
