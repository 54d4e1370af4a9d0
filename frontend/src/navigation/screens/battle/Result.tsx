import { type Battle, isOpen, hasSets } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Dock } from "@/components/Dock";
import { Screen } from "@/components/Screen";
import { Stats } from "@/components/Stats";
import { Text } from "@/components/Text";
import { ShareVictoryButton } from "@/components/victory/ShareVictoryButton";
import { scoreFormatter, showRank } from "@/format/score";
import { totalAmountOf } from "@/format/sets";
import { useGoBack } from "@/hooks/useGoBack";
import { useToday } from "@/hooks/useClockValue";
import { useNewBattle } from "@/navigation/screens/wizard/useNewBattle";
import { useHasReported, useLeaderboard, useUser } from "@/state";
import { SPACE, TARGET } from "@/theme/metrics";
import { Leaderboard } from "./Leaderboard";
import { ExerciseTable } from "./result/ExerciseTable";
import { Verdict } from "./result/Verdict";
import { lateSetsLine, tieLines, waitingLine } from "./result/verdictWords";
import { UncountedSets } from "./UncountedSets";
import { UndoToasts } from "./UndoToasts";

type Props = { battle: Battle };

export function Result({ battle }: Props): ReactElement {
  const leaderboard = useLeaderboard(battle.id);
  const hasReported = useHasReported(battle.id);
  const user = useUser();
  const today = useToday();
  const goBack = useGoBack();
  const openWizard = useNewBattle();

  const outcome = { battle, leaderboard };
  const isRanked = hasSets(leaderboard);
  const own = leaderboard.find(({ userId }) => userId === user.id);
  const hasCard = isRanked && battle.state === "finished";
  const notes = [
    ...(battle.state === "finished" ? tieLines(outcome, user.id) : []),
    lateSetsLine(outcome),
    waitingLine(outcome, { userId: user.id, hasReported }, today),
  ].filter((note) => note !== null);

  return (
    <Screen
      onBack={goBack}
      headerAccessory={
        hasCard && (
          <Button
            kind="quiet"
            icon="refresh"
            label="Run it again"
            onPress={() => openWizard(battle.id)}
            style={styles.again}
          />
        )
      }
      footer={
        <>
          <UndoToasts battleId={battle.id} />
          {!isOpen(battle.state) && (
            <Dock>
              {hasCard ? (
                <ShareVictoryButton {...outcome} />
              ) : (
                <Button
                  icon="refresh"
                  label="Run it again"
                  onPress={() => openWizard(battle.id)}
                />
              )}
            </Dock>
          )}
        </>
      }
    >
      <View style={styles.verdict}>
        <Verdict {...outcome} />
        {notes.map((note) => (
          <Text key={note} variant="caption" tone="muted">
            {note}
          </Text>
        ))}
      </View>
      {own && isRanked && (
        <Stats
          items={[
            {
              label: "Your rank",
              value: `${showRank(own.rank)} of ${leaderboard.length}`,
            },
            {
              label: "Your score",
              value: [
                scoreFormatter(battle, leaderboard, user.unit)(own),
                totalAmountOf(battle, own.reps),
              ]
                .filter(Boolean)
                .join(" · "),
            },
          ]}
        />
      )}
      <UncountedSets battleId={battle.id} />
      <Leaderboard battle={battle} />
      {/* With one exercise it would repeat the standings. */}
      {isRanked && battle.exerciseIds.length > 1 && (
        <ExerciseTable {...outcome} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: SPACE.sm },
  again: { alignSelf: "flex-end", minHeight: TARGET },
});
