import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { describeExercise } from "@/components/exercises/describeExercise";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { count } from "@/format/plural";
import { useOwnSets, useOwnTally, willCount } from "@/state";
import { COLUMN_WIDTH, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";
import { useTextScale } from "@/theme/useTextScale";
import { shortNames } from "./shortNames";

/** Room for a word such as "Overhead", with its share of the screen's margins. */
const LEAST_TAB_WIDTH = 64;
const MOST_ROWS = 2;

type TabProps = {
  index: number;
  name: string;
  shortName: string | undefined;
  done: number;
  needed: number | undefined;
  isCurrent: boolean;
  columns: number;
  nameLines: number;
  onPick: (index: number) => void;
};

function Tab({
  index,
  name,
  shortName,
  done,
  needed,
  isCurrent,
  columns,
  nameLines,
  onPick,
}: TabProps): ReactElement {
  const { ground } = useTheme();
  const inWords = needed
    ? `${done} of ${count(needed, "set")}`
    : count(done, "set");
  return (
    <Touchable
      aria-label={`Go to ${name}, ${inWords}`}
      onPress={() => onPick(index)}
      style={[
        styles.tab,
        isCurrent && ground.panel,
        { width: `${Math.floor(1000 / columns) / 10}%` },
      ]}
    >
      <Text variant="compact" tone={done === needed ? "muted" : "text"}>
        {needed ? `${done}/${needed}` : done}
      </Text>
      <Text
        variant="labelNote"
        tone={isCurrent ? "text" : "muted"}
        numberOfLines={nameLines}
        style={styles.name}
      >
        {shortName}
      </Text>
    </Touchable>
  );
}

type Props = {
  battle: Battle;
  current: number;
  onPick: (index: number) => void;
};

/** Every exercise with its count. It wraps rather than scrolls, so that each is one tap away. */
export function ExerciseStrip({
  battle,
  current,
  onPick,
}: Props): ReactElement {
  const sets = useOwnSets(battle.id).filter(willCount);
  const { byExercise } = useOwnTally(battle);
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const tabWidth = LEAST_TAB_WIDTH * useTextScale();
  const exercises = battle.exerciseIds.map(describeExercise);
  const names = shortNames(exercises);
  const rows = Math.min(
    Math.ceil((exercises.length * tabWidth) / room),
    MOST_ROWS,
  );
  const columns = Math.ceil(exercises.length / rows);

  return (
    <View role="navigation" aria-label="Exercises" style={styles.strip}>
      {exercises.map(({ id, name }, index) => {
        const target = battle.targets[id];
        return (
          <Tab
            key={id}
            index={index}
            name={name}
            shortName={names[index]}
            done={
              target
                ? Number(byExercise[id]?.points ?? 0)
                : sets.filter(({ exerciseId }) => exerciseId === id).length
            }
            needed={target?.sets}
            isCurrent={index === current}
            columns={columns}
            nameLines={rows === 1 ? 2 : 1}
            onPick={onPick}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: SPACE.xs,
    paddingTop: 0,
  },
  tab: {
    alignItems: "center",
    paddingVertical: 5,
    paddingHorizontal: 3,
    borderRadius: RADIUS.field,
  },
  name: { maxWidth: "100%", textAlign: "center", letterSpacing: -0.2 },
});
