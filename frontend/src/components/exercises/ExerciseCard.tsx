import { type Exercise } from "@workout-battle/core";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SPACE, TARGET } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";
import { useTextScale } from "@/theme/useTextScale";
import { CategoryBadge } from "./CategoryBadge";
import { labelOf } from "./labels";
import { TutorialLink } from "./TutorialLink";

const TUTORIAL_WIDTH = 76;

type Props = {
  exercise: Exercise;
  selected: boolean;
  onPick: (exercise: Exercise) => void;
  onInspect: (exercise: Exercise) => void;
};

/** The links lie over the card rather than in it, so that a screen reader reaches all three. */
export function ExerciseCard({
  exercise,
  selected,
  onPick,
  onInspect,
}: Props): ReactElement {
  const { ground, border } = useTheme();
  const linksWidth = TARGET + TUTORIAL_WIDTH * useTextScale();
  return (
    <>
      <Touchable
        role="checkbox"
        aria-label={exercise.name}
        aria-checked={selected}
        onPress={() => onPick(exercise)}
        style={[styles.card, ground.card, selected ? border.text : border.edge]}
      >
        <Text variant="rowTitle" style={styles.besideMark}>
          {exercise.name}
        </Text>
        <Text variant="caption" tone="muted" style={styles.besideMark}>
          {labelOf(exercise.primaryMuscles.join(", "))}
        </Text>
        <Icon
          name={selected ? "checkmark-circle" : "add-circle-outline"}
          size={26}
          tone={selected ? "text" : "muted"}
          style={styles.mark}
        />
        <View style={[styles.facts, { paddingRight: linksWidth }]}>
          <CategoryBadge category={exercise.category} />
          <Text variant="caption" tone="muted">
            {labelOf(exercise.equipment)}
          </Text>
        </View>
      </Touchable>
      <TutorialLink exercise={exercise} style={styles.tutorial} />
      <Touchable
        aria-label={`About ${exercise.name}`}
        onPress={() => onInspect(exercise)}
        style={styles.about}
      >
        <Icon name="information-circle-outline" size={22} tone="muted" />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACE.side,
    marginBottom: SPACE.sm,
    gap: 2,
    paddingLeft: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
  },
  besideMark: { paddingRight: TARGET },
  mark: { position: "absolute", top: SPACE.sm, right: SPACE.sm },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    marginTop: 6,
  },
  tutorial: {
    position: "absolute",
    right: SPACE.side + TARGET,
    bottom: SPACE.sm,
  },
  about: {
    position: "absolute",
    right: SPACE.side,
    bottom: SPACE.sm,
    alignItems: "center",
    justifyContent: "center",
  },
});
