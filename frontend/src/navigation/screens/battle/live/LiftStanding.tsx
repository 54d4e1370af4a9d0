import { type Battle, type Unit } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { describeExercise } from "@/components/exercises/describeExercise";
import { Text } from "@/components/Text";
import { RowName } from "@/navigation/screens/battle/RowName";
import { SPACE } from "@/theme/metrics";
import { TYPE } from "@/theme/type";
import { useTextScale } from "@/theme/useTextScale";
import { howItScores, liftAdvice, liftScores } from "./liftWords";
import { useOutlook } from "./useOutlook";

type Props = {
  battle: Battle;
  exerciseId: string;
  unit: Unit;
  /** The weight in the field; null while it holds none. */
  weightKg: number | null;
};

/** Its height never changes with the race, so that Add set below it stays still. */
export function LiftStanding({
  battle,
  exerciseId,
  unit,
  weightKg,
}: Props): ReactElement {
  const outlook = useOutlook(battle);
  const textScale = useTextScale();
  const { own, rival } = liftScores(outlook, exerciseId, unit);
  const scoresNothing =
    !battle.repsOnly && describeExercise(exerciseId).load === "none";
  const advice = scoresNothing
    ? null
    : liftAdvice(outlook, exerciseId, unit, weightKg);
  const isLargeText = textScale > 1.15;
  const lines = isLargeText ? 2 : 1;
  const lineHeight = TYPE.body.lineHeight * textScale;
  return (
    <View>
      <View
        style={[
          isLargeText ? styles.stacked : styles.sides,
          { height: lines * lineHeight },
        ]}
      >
        <Figure name="You" score={own} />
        {rival && <Figure {...rival} isRival />}
      </View>
      <Text
        variant={advice ? "compact" : "body"}
        tone={advice ? "text" : "muted"}
        numberOfLines={lines}
        style={[styles.advice, { height: lines * lineHeight }]}
      >
        {advice ??
          (scoresNothing ? "Reps only rank people on 0" : howItScores(battle))}
      </Text>
    </View>
  );
}

type FigureProps = { name: string; score: string; isRival?: boolean };

function Figure({ name, score, isRival = false }: FigureProps): ReactElement {
  return (
    <View accessible style={[styles.figure, isRival && styles.shrinks]}>
      <RowName name={name} variant="body" tone="muted" />
      <Text numberOfLines={1} style={styles.score}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: "row", gap: SPACE.lg },
  stacked: { alignItems: "stretch" },
  figure: { flexDirection: "row", gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
  score: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  advice: { lineHeight: TYPE.body.lineHeight },
});
