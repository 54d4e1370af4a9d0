import { type Exercise } from "@workout-battle/core";
import { type Battle } from "@workout-battle/core/rules";
import { memo, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { CategoryBadge } from "@/components/exercises/CategoryBadge";
import { describeExercise } from "@/components/exercises/describeExercise";
import { ExerciseSheet } from "@/components/exercises/ExerciseSheet";
import { TutorialLink } from "@/components/exercises/TutorialLink";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useOwnSets, usePreferences, useUser } from "@/state";
import { RADIUS, SPACE } from "@/theme/metrics";
import { SetEntryRow } from "./SetEntryRow";
import { SetList } from "./SetList";
import { TargetProgress } from "./TargetProgress";

type HeaderProps = { exercise: Exercise };

const CardHeader = memo(function CardHeader({
  exercise,
}: HeaderProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={`About ${exercise.name}`}
        onPress={() => setOpen(true)}
        style={styles.row}
      >
        <Text variant="heading" style={styles.name}>
          {exercise.name}
        </Text>
        <Icon name="information-circle-outline" size={22} tone="muted" />
      </Touchable>
      <View style={[styles.row, styles.tags]}>
        <CategoryBadge category={exercise.category} />
        <TutorialLink exercise={exercise} />
      </View>
      {isOpen && (
        <ExerciseSheet exercise={exercise} onClose={() => setOpen(false)} />
      )}
    </View>
  );
});

type Props = { battle: Battle; exerciseId: string; onSetLogged: () => void };

/** Memoised, so that a rival's set never redraws a row that is being typed in. */
export const LoggingCard = memo(function LoggingCard({
  battle,
  exerciseId,
  onSetLogged,
}: Props): ReactElement {
  const user = useUser();
  const exercise = describeExercise(exerciseId);
  const unit =
    usePreferences(({ exerciseUnits }) => exerciseUnits[exerciseId]) ??
    user.unit;
  const lastEverSet = usePreferences(({ lastSets }) => lastSets[exerciseId]);
  const sets = useOwnSets(battle.id, exerciseId);
  const surviving = sets.filter(
    ({ status }) => status === "saved" || status === "pending",
  );
  // The server's last set may be one that was just swiped away.
  const isLastEverSwiped = sets.some(
    ({ status, loggedAt }) =>
      status === "deleting" && loggedAt === lastEverSet?.loggedAt,
  );
  const lastSet =
    surviving.at(-1) ?? (isLastEverSwiped ? undefined : lastEverSet);
  const target = battle.targets[exerciseId];

  return (
    <Card role="group" aria-label={exercise.name} style={styles.card}>
      <CardHeader exercise={exercise} />
      {target && (
        <TargetProgress battle={battle} target={target} sets={surviving} />
      )}
      {/* Above the sets, so that the button stays under the thumb as they pile up. */}
      <SetEntryRow
        battleId={battle.id}
        exercise={exercise}
        unit={unit}
        lastSet={lastSet}
        onSetLogged={onSetLogged}
      />
      {sets.length > 0 && (
        <SetList
          battle={battle}
          sets={sets}
          surviving={surviving}
          unit={unit}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingTop: SPACE.sm, borderRadius: RADIUS.card },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
  },
  name: { flex: 1 },
  tags: { marginVertical: -SPACE.xs },
});
