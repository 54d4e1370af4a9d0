import {
  type Battle,
  countingSets,
  meetsTarget,
  type ScoredSet,
} from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { describeExercise } from "@/components/exercises/describeExercise";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { count } from "@/format/plural";
import { showRivalSet } from "@/format/sets";
import { showMoment } from "@/format/time";
import { useToday } from "@/hooks/useClockValue";
import { useUser } from "@/state";
import { useTheme } from "@/theme/ThemeProvider";
import { FoldToggle } from "./FoldToggle";
import { SetLine } from "./SetLine";

const FIRST_PAGE = 10;
const NEXT_PAGES = 50;

export interface ListedSet extends ScoredSet {
  id: string;
  marks: readonly string[];
}

/** In the order of their places, oldest first. */
type Props = { battle: Battle; sets: readonly ListedSet[] };

/** The set that scores in Heaviest lift. Elsewhere the heaviest, and of equals the one with the most reps. */
function bestOf({ battle, sets }: Props): ListedSet | undefined {
  const [scoring] =
    battle.mode === "heaviest_lift" ? countingSets(battle, sets) : [];
  return (
    scoring ??
    [...sets].sort((a, b) => b.weightKg - a.weightKg || b.reps - a.reps)[0]
  );
}

function ExerciseSets({
  battle,
  sets,
  exerciseId,
}: Props & { exerciseId: string }): ReactElement {
  const { unit } = useUser();
  const { border } = useTheme();
  const today = useToday();
  const [shownCount, setShownCount] = useState(FIRST_PAGE);
  const { name } = describeExercise(exerciseId);
  const target = battle.targets[exerciseId];
  const best =
    sets.length > 1 && !target ? bestOf({ battle, sets }) : undefined;
  const rows = sets
    .map((set, index) => ({ set, number: index + 1 }))
    .reverse()
    .filter(({ set }, position) => position < shownCount || set === best);

  return (
    <Section
      label={name}
      note={
        <Text variant="labelNote" tone="muted">
          {count(sets.length, "set")}
        </Text>
      }
    >
      <View role="list" aria-label={name}>
        {rows.map(({ set, number }) => (
          <View
            key={set.id}
            role="listitem"
            accessible
            style={[styles.row, border.separator]}
          >
            <SetLine
              number={number}
              words={showRivalSet(set, unit)}
              time={showMoment(set.loggedAt, today)}
              isBest={set === best}
              marks={set.marks}
              note={
                target && !meetsTarget(set, target)
                  ? "Didn't count: under the target"
                  : undefined
              }
            />
          </View>
        ))}
      </View>
      {rows.length < sets.length && (
        <FoldToggle
          hasMore
          label="Show earlier sets"
          accessibleLabel={`Show earlier sets of ${name}`}
          onPress={() => setShownCount(shownCount + NEXT_PAGES)}
        />
      )}
    </Section>
  );
}

/** One person's sets, numbered and newest first. Each exercise pages by itself, and always shows its best. */
export function SetsByExercise({ battle, sets }: Props): ReactElement {
  if (sets.length === 0) return <Text tone="muted">No sets to show.</Text>;
  return (
    <>
      {battle.exerciseIds.map((exerciseId) => {
        const ofExercise = sets.filter((set) => set.exerciseId === exerciseId);
        return (
          ofExercise.length > 0 && (
            <ExerciseSets
              key={exerciseId}
              battle={battle}
              exerciseId={exerciseId}
              sets={ofExercise}
            />
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: StyleSheet.hairlineWidth },
});
