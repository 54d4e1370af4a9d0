import { type Exercise } from "@workout-battle/core";
import {
  createContext,
  memo,
  type ReactElement,
  useContext,
  useDeferredValue,
} from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE, TARGET } from "@/theme/metrics";
import { useTextScale } from "@/theme/useTextScale";
import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { labelOf } from "./labels";
import { TutorialLink } from "./TutorialLink";

const TUTORIAL_WIDTH = 76;

const NO_WORDS = { name: "", category: "", equipment: "" };
const WordsContext = createContext(NO_WORDS);

function Words({ of }: { of: keyof typeof NO_WORDS }): string {
  return useContext(WordsContext)[of];
}

type Props = {
  exercise: Exercise;
  selected: boolean;
  onPick: (exercise: Exercise) => void;
  onInspect: (exercise: Exercise) => void;
};

/** The links lie over the card rather than in it, so that a screen reader reaches all three. */
const Controls = memo(function Controls({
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
        <Text variant="rowTitle" style={styles.name}>
          <Words of="name" />
        </Text>
        <Icon
          name={selected ? "checkmark-circle" : "add-circle-outline"}
          size={26}
          tone={selected ? "text" : "muted"}
          style={styles.mark}
        />
        <View style={[styles.facts, { paddingRight: linksWidth }]}>
          <Badge label={<Words of="category" />} />
          <Text variant="caption" tone="muted">
            <Words of="equipment" />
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
});

/** The controls look alike for every exercise, so a reused card repaints its words first. */
export const ExerciseCard = memo(function ExerciseCard({
  exercise,
  onPick,
  ...props
}: Props): ReactElement {
  const settled = useDeferredValue(exercise);
  // A tap picks what the card says, even before its controls have caught up.
  const pickShown = useLatestCallback(() => onPick(exercise));
  const words = {
    name: exercise.name,
    category: labelOf(exercise.category),
    equipment: labelOf(exercise.equipment),
  };
  return (
    <WordsContext value={words}>
      <Controls exercise={settled} onPick={pickShown} {...props} />
    </WordsContext>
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
