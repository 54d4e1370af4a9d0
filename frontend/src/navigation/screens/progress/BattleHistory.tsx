import { isOpen, type Progress } from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { describeExercise } from "@/components/exercises/describeExercise";
import { Section } from "@/components/Section";
import { Stats } from "@/components/Stats";
import { Text } from "@/components/Text";
import { showLoad } from "@/format/score";
import { showReps, showSet } from "@/format/sets";
import { showDate } from "@/format/time";
import { useUser } from "@/state";
import { SPACE } from "@/theme/metrics";
import { useTextScale } from "@/theme/useTextScale";

const PAGE_SIZE = 20;
/** With less room beside the volume, the name takes the whole line. */
const NAME_WIDTH = 130;

type Props = { exerciseId: string; progress: Progress };

export function BattleHistory({ exerciseId, progress }: Props): ReactElement {
  const { unit } = useUser();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const textScale = useTextScale();
  const { battles } = progress;
  const showBest = ({
    bestWeightKg,
    bestReps,
  }: Pick<Progress, "bestWeightKg" | "bestReps">): string =>
    showSet(
      { exerciseId, weightKg: bestWeightKg ?? 0, reps: bestReps ?? 0 },
      unit,
    );
  // Where the body is the load, one weighted rep must not hide hundreds without weight.
  const isBodyweight = describeExercise(exerciseId).load === "added";
  const showWork = ({
    volumeKg,
    totalReps,
  }: Progress["battles"][number]): string => {
    const reps = showReps(exerciseId, totalReps);
    if (volumeKg === 0) return reps;
    return isBodyweight
      ? `${showLoad(volumeKg, unit)} · ${reps}`
      : showLoad(volumeKg, unit);
  };

  return (
    <>
      <Stats
        items={[
          { label: "Best set", value: showBest(progress) },
          { label: "Battles", value: String(battles.length) },
        ]}
      />
      <Section label="Volume per battle">
        <View role="list" style={styles.list}>
          {battles.slice(0, shownCount).map((battle) => (
            <Card
              key={battle.battleId}
              role="listitem"
              accessible
              style={styles.card}
            >
              <View style={styles.line}>
                <Text
                  variant="rowTitle"
                  style={[styles.lead, { flexBasis: NAME_WIDTH * textScale }]}
                >
                  {battle.name}
                </Text>
                <Text variant="rowTitle">{showWork(battle)}</Text>
              </View>
              <View style={styles.line}>
                <Text variant="caption" tone="muted" style={styles.lead}>
                  {isOpen(battle.state)
                    ? "Still running"
                    : showDate(battle.endAt)}
                </Text>
                <Text
                  variant="caption"
                  tone="muted"
                >{`Best ${showBest(battle)}`}</Text>
              </View>
            </Card>
          ))}
        </View>
        {battles.length > shownCount && (
          <Button
            kind="quiet"
            label="Show older battles"
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  card: { gap: SPACE.xs },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md },
  lead: { flexGrow: 1, flexShrink: 1, textAlign: "left" },
});
