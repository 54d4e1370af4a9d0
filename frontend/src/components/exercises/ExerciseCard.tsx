import { type Exercise } from "@workout-battle/core";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../theme/colors";
import { RADIUS, SPACE, TARGET } from "../../theme/metrics";
import { useTextScale } from "../../theme/useTextScale";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { CategoryBadge } from "./CategoryBadge";
import { labelOf } from "./labels";
import { TutorialLink } from "./TutorialLink";

const TUTORIAL_WIDTH = 76;

// Made once, so that React skips them when a card is reused for another result.
const PICK_ICON = <Icon name="add-circle-outline" size={26} tone="muted" />;
const PICKED_ICON = <Icon name="checkmark-circle" size={26} />;
const ABOUT_ICON = (
  <Icon name="information-circle-outline" size={22} tone="muted" />
);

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
  const colors = useColors();

  const linksWidth = TARGET + TUTORIAL_WIDTH * useTextScale();
  return (
    <View style={styles.slot}>
      <Touchable
        role="checkbox"
        aria-label={exercise.name}
        aria-checked={selected}
        onPress={() => onPick(exercise)}
        style={[
          styles.card,
          {
            backgroundColor: colors.card,
            borderColor: selected ? colors.text : colors.edge,
          },
        ]}
      >
        <View style={styles.title}>
          <Text variant="rowTitle" style={styles.name}>
            {exercise.name}
          </Text>
          {selected ? PICKED_ICON : PICK_ICON}
        </View>
        <View style={[styles.facts, { paddingRight: linksWidth }]}>
          <CategoryBadge category={exercise.category} />
          <Text variant="caption" tone="muted">
            {labelOf(exercise.equipment)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.links}>
        <TutorialLink exercise={exercise} />
        <Touchable
          aria-label={`About ${exercise.name}`}
          onPress={() => onInspect(exercise)}
          style={styles.about}
        >
          {ABOUT_ICON}
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { paddingHorizontal: SPACE.side, paddingBottom: SPACE.sm },
  card: {
    gap: SPACE.sm,
    paddingLeft: 14,
    paddingTop: SPACE.sm,
    paddingBottom: 10,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
  },
  title: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: 32,
    paddingRight: SPACE.sm,
  },
  name: { flex: 1 },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  links: {
    position: "absolute",
    right: SPACE.side,
    bottom: SPACE.sm,
    flexDirection: "row",
  },
  about: { alignItems: "center", justifyContent: "center" },
});
