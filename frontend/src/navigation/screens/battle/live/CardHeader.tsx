import { type Exercise } from "@workout-battle/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CategoryBadge } from "@/components/exercises/CategoryBadge";
import { ExerciseSheet } from "@/components/exercises/ExerciseSheet";
import { TutorialLink } from "@/components/exercises/TutorialLink";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACE } from "@/theme/metrics";

type Props = { exercise: Exercise; repsOnly: boolean };

export function CardHeader({ exercise, repsOnly }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={[styles.row, styles.header]}>
      <Touchable
        aria-label={`About ${exercise.name}`}
        onPress={() => setOpen(true)}
        style={[styles.row, styles.about]}
      >
        <Text variant="rowTitle" style={styles.name}>
          {exercise.name}
        </Text>
        <Icon name="information-circle-outline" size={18} tone="muted" />
      </Touchable>
      <CategoryBadge category={exercise.category} />
      <TutorialLink exercise={exercise} iconOnly />
      {isOpen && (
        <ExerciseSheet
          exercise={exercise}
          repsOnly={repsOnly}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  header: { marginRight: -SPACE.md },
  about: { flex: 1, gap: SPACE.xs, paddingRight: SPACE.xs },
  name: { flexShrink: 1, fontWeight: "700" },
});
