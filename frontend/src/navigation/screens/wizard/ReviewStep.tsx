import {
  LOBBY_MINUTES,
  type NewBattle,
  planOf,
  PREMIUM_PLAN,
} from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CategoryBadge } from "@/components/exercises/CategoryBadge";
import { entryRuleOf } from "@/components/exercises/counting";
import { describeExercise } from "@/components/exercises/describeExercise";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { Icon } from "@/components/Icon";
import { Section } from "@/components/Section";
import { Stats } from "@/components/Stats";
import { Text } from "@/components/Text";
import { MODE_INFO } from "@/format/modes";
import { count } from "@/format/plural";
import { showTarget } from "@/format/score";
import { showDuration, showMoment } from "@/format/time";
import { useToday } from "@/hooks/useClockValue";
import { useUser } from "@/state";
import { SPACE } from "@/theme/metrics";
import { StepFrame } from "./StepFrame";

type Props = {
  battle: NewBattle;
  busy: boolean;
  error: string | null;
  onBack: () => void;
  onCreate: () => void;
};

export function ReviewStep({
  battle,
  busy,
  error,
  onBack,
  onCreate,
}: Props): ReactElement {
  const { isPremium } = useUser();
  const today = useToday();
  const mode = MODE_INFO[battle.mode];
  const seats = `This battle holds you and ${planOf(isPremium).participants - 1} others.`;

  return (
    <StepFrame
      step="Review"
      onBack={onBack}
      footer={
        <>
          <FieldError message={error} />
          <Button label="Create" busy={busy} onPress={onCreate} />
        </>
      }
    >
      <Heading
        serif
        label={mode.name}
        title={battle.name}
        hint={mode.howToWin}
      />
      <Stats
        items={[
          {
            label: "Starts",
            value:
              battle.startAt === null
                ? "Now"
                : showMoment(battle.startAt, today),
          },
          { label: "Duration", value: showDuration(battle.durationMinutes) },
        ]}
      />
      <View style={styles.notes}>
        <View style={styles.row}>
          <Icon name="people-outline" tone="muted" />
          <Text tone="muted" style={styles.grow}>
            {isPremium
              ? seats
              : `${seats} Premium makes room for ${PREMIUM_PLAN.participants}.`}
          </Text>
        </View>
        {battle.startAt === null && (
          <View style={styles.row}>
            <Icon name="time-outline" tone="muted" />
            <Text tone="muted" style={styles.grow}>
              {`The lobby waits up to ${LOBBY_MINUTES} minutes for them.`}
            </Text>
          </View>
        )}
      </View>
      <Section label={count(battle.exerciseIds.length, "exercise")}>
        {battle.exerciseIds.map(describeExercise).map((exercise) => {
          const target = battle.targets?.[exercise.id];
          return (
            <Card key={exercise.id} style={styles.exercise}>
              <View style={styles.row}>
                <Text variant="rowTitle" style={styles.grow}>
                  {exercise.name}
                </Text>
                <CategoryBadge category={exercise.category} />
              </View>
              {target && <Text>{showTarget(target)}</Text>}
              <Text variant="caption" tone="muted">
                {entryRuleOf(exercise)}
              </Text>
            </Card>
          );
        })}
      </Section>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACE.sm },
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.md },
  grow: { flex: 1 },
  exercise: { gap: SPACE.xs },
});
