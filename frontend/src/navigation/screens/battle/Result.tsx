import { isOpen } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Dock } from "../../../components/Dock";
import { Screen } from "../../../components/Screen";
import { Stats } from "../../../components/Stats";
import { Text } from "../../../components/Text";
import { ShareVictoryButton } from "../../../components/victory/ShareVictoryButton";
import { MODE_INFO } from "../../../format/modes";
import { scoreFormatter, showRank } from "../../../format/score";
import { showDate } from "../../../format/time";
import { useGoBack } from "../../../hooks/useGoBack";
import { serverNow } from "../../../stores/clock";
import { useUser } from "../../../stores/session";
import { SPACE } from "../../../theme/metrics";
import { serifFor } from "../../../theme/type";
import { Leaderboard } from "./Leaderboard";
import { tieLines, waitingLine } from "./raceWords";
import { type StandingsProps } from "./standingsProps";
import { UncountedSets } from "./UncountedSets";
import { UndoToasts } from "./UndoToasts";

function verdict(
  standings: StandingsProps,
  userId: string,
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
  const waiting = waitingLine(standings, userId, serverNow());
  return {
    headline: winner ? `${winner.displayName} wins` : "No sets logged",
    notes: [...tieLines(standings, userId), ...(waiting ? [waiting] : [])],
  };
}

export function Result(standings: StandingsProps): ReactElement {
  const { battle, leaderboard } = standings;
  const user = useUser();
  const goBack = useGoBack();
  const own = leaderboard.find(({ userId }) => userId === user.id);
  const { headline, notes } = verdict(standings, user.id);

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
        <Text role="heading" variant={serifFor(headline, "headline")}>
          {headline}
        </Text>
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
      <Leaderboard {...standings} />
      <UncountedSets battleId={battle.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({ verdict: { gap: SPACE.sm } });
