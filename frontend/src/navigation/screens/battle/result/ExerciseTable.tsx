import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { describeExercise } from "@/components/exercises/describeExercise";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FoldToggle } from "@/navigation/screens/battle/FoldToggle";
import { RowName } from "@/navigation/screens/battle/RowName";
import { leadersAnd } from "@/navigation/screens/battle/standings";
import { useUser } from "@/state";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTextScale } from "@/theme/useTextScale";
import { rankByExercise } from "./exerciseRanking";
import { type Outcome } from "./verdictWords";

const FOLD_TO = 4;
/** With less room beside the figure, the name takes the whole line. */
const NAME_WIDTH = 96;

function ExerciseGroup({
  exerciseId,
  ...outcome
}: Outcome & { exerciseId: string }): ReactElement {
  const user = useUser();
  const { ground } = useTheme();
  const textScale = useTextScale();
  const [isExpanded, setExpanded] = useState(false);
  const { name } = describeExercise(exerciseId);
  const ranked = rankByExercise(outcome, exerciseId, user.unit);
  const folded = leadersAnd(user.id, ranked, FOLD_TO);
  const toggleLabel = isExpanded
    ? "Show leaders only"
    : `Show all ${ranked.length}`;
  return (
    <Card style={styles.card}>
      <Text
        role="heading"
        aria-level={3}
        variant="rowTitle"
        style={styles.title}
      >
        {name}
      </Text>
      <View role="table" aria-label={name}>
        {(isExpanded ? ranked : folded).map((row) => (
          <View
            key={row.userId}
            role="row"
            accessible
            style={[styles.row, row.userId === user.id && ground.fill]}
          >
            <View
              role="rowheader"
              style={[styles.person, { flexBasis: NAME_WIDTH * textScale }]}
            >
              <RowName
                name={row.name}
                variant={row.isBest ? "compact" : "body"}
              />
              {row.isBest && (
                <View>
                  <Badge label="best" tone="gold" />
                </View>
              )}
            </View>
            <View role="cell" style={styles.figures}>
              <Text variant="compact" tone={row.isBest ? "text" : "muted"}>
                {row.figure}
              </Text>
              {row.asTyped && (
                <Text variant="labelNote" tone="muted">
                  {row.asTyped}
                </Text>
              )}
            </View>
          </View>
        ))}
      </View>
      {folded.length < ranked.length && (
        <FoldToggle
          hasMore={!isExpanded}
          label={toggleLabel}
          accessibleLabel={`${toggleLabel} for ${name}`}
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

/** One table under another, since 20 people by 8 exercises as a grid would scroll both ways on a phone. */
export function ExerciseTable(outcome: Outcome): ReactElement {
  return (
    <Section label="By exercise">
      {outcome.battle.exerciseIds.map((exerciseId) => (
        <ExerciseGroup key={exerciseId} exerciseId={exerciseId} {...outcome} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
  title: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.badge,
  },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  figures: { marginLeft: "auto", alignItems: "flex-end" },
});
