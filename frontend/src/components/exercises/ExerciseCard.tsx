import { type Exercise } from "@workout-battle/core";
import { memo, type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/ThemeProvider";
import { RADIUS, SPACE, TARGET } from "../../theme/metrics";
import { useTextScale } from "../../theme/useTextScale";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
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
export const ExerciseCard = memo(function ExerciseCard({
  exercise,
  selected,
  onPick,
  onInspect,
}: Props): ReactElement {
  const { ground, border } = useTheme();
  // The links look alike on every card, so a reused card repaints its words first.
  const linked = useDeferredValue(exercise);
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
        <Text variant="rowTitle" style={styles.name}>
          {exercise.name}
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
      <TutorialLink exercise={linked} style={styles.tutorial} />
      <Touchable
        aria-label={`About ${linked.name}`}
        onPress={() => onInspect(linked)}
        style={styles.about}
      >
        <Icon name="information-circle-outline" size={22} tone="muted" />
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACE.side,
    marginBottom: SPACE.sm,
    gap: SPACE.sm,
    paddingLeft: 14,
    paddingTop: SPACE.sm,
    paddingBottom: 10,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
  },
  name: { paddingVertical: 6, paddingRight: TARGET },
  mark: { position: "absolute", top: 11, right: SPACE.sm },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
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
