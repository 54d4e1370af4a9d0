import { type Battle, isOpen } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Dock } from "@/components/Dock";
import { Screen } from "@/components/Screen";
import { SerifTitle } from "@/components/SerifTitle";
import { Stats } from "@/components/Stats";
import { Text } from "@/components/Text";
import { ShareVictoryButton } from "@/components/victory/ShareVictoryButton";
import { MODE_INFO } from "@/format/modes";
import { scoreFormatter, showRank } from "@/format/score";
import { showDate } from "@/format/time";
import { useGoBack } from "@/hooks/useGoBack";
import { useToday } from "@/hooks/useClockValue";
import { useLeaderboard, useUser } from "@/state";
import { SPACE } from "@/theme/metrics";
import { Leaderboard } from "./Leaderboard";
import { type Race, tieLines, waitingLine } from "./raceWords";
import { UncountedSets } from "./UncountedSets";
import { UndoToasts } from "./UndoToasts";

function verdict(
  standings: Race,
  userId: string,
  today: number,
): { headline: string; notes: string[] } {
  const { battle, leaderboard } = standings;
  if (isOpen(battle.state))
    return {
      headline: "Time's up",
      notes: ["The result shows as soon as the server confirms it."],
    };
  if (battle.state === "cancelled")
    return {
      headline: "Battle cancelled",
      notes: ["Nobody wins. Logged sets are kept."],
    };
  const winner = leaderboard.find((entry) => entry.userId === battle.winnerId);
  const waiting = waitingLine(standings, userId, today);
  return {
    headline: winner ? `${winner.displayName} wins` : "No sets logged",
    notes: [...tieLines(standings, userId), ...(waiting ? [waiting] : [])],
  };
}

type Props = { battle: Battle };

export function Result({ battle }: Props): ReactElement {
  const leaderboard = useLeaderboard(battle.id);
  const standings = { battle, leaderboard };
  const user = useUser();
  const today = useToday();
  const goBack = useGoBack();
  const own = leaderboard.find(({ userId }) => userId === user.id);
  const { headline, notes } = verdict(standings, user.id, today);

  return (
    <Screen
      onBack={goBack}
      footer={
        <>
          <UndoToasts battleId={battle.id} />
          {battle.state === "finished" && (
            <Dock>
              <ShareVictoryButton {...standings} />
            </Dock>
          )}
        </>
      }
    >
      <View style={styles.verdict}>
        <Text variant="label">{`${MODE_INFO[battle.mode].name} · ${showDate(battle.state === "cancelled" ? battle.startAt : battle.endAt)}`}</Text>
        <SerifTitle title={headline} largest="headline" />
        <Text variant="rowTitle">{battle.name}</Text>
        {notes.map((note) => (
          <Text key={note} variant="caption" tone="muted">
            {note}
          </Text>
        ))}
      </View>
      {own && (
        <Stats
          items={[
            {
              label: "Your rank",
              value: `${showRank(own.rank)} of ${leaderboard.length}`,
            },
            {
              label: "Your score",
              value: scoreFormatter(battle, leaderboard, user.unit)(own),
            },
          ]}
        />
      )}
      <Leaderboard battle={battle} />
      <UncountedSets battleId={battle.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({ verdict: { gap: SPACE.sm } });
