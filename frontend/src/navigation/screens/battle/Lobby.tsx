import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Dock } from "@/components/Dock";
import { describeExercise } from "@/components/exercises/describeExercise";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Stats } from "@/components/Stats";
import { Text } from "@/components/Text";
import { MODE_INFO } from "@/format/modes";
import { showTarget } from "@/format/score";
import { showDuration, showMoment } from "@/format/time";
import { useAction } from "@/hooks/useAction";
import { useGoBack } from "@/hooks/useGoBack";
import { startBattle, useLeaderboard, useUser } from "@/state";
import { useToday } from "@/hooks/useClockValue";
import { SPACE, TARGET } from "@/theme/metrics";
import { CancelBattle } from "./CancelBattle";
import { Countdown } from "./Countdown";
import { Invite } from "./Invite";
import { OfflineNote } from "./OfflineNote";

type Props = { battle: Battle };

export function Lobby({ battle }: Props): ReactElement {
  const leaderboard = useLeaderboard(battle.id);
  const user = useUser();
  const today = useToday();
  const goBack = useGoBack();
  const start = useAction(() => startBattle(battle.id));
  const mode = MODE_INFO[battle.mode];
  const hostActions = (
    <>
      <FieldError message={start.error} />
      <Dock>
        <CancelBattle battleId={battle.id} />
        <Button label="Start now" busy={start.busy} onPress={start.run} />
      </Dock>
    </>
  );

  return (
    <Screen
      onBack={goBack}
      headerAccessory={
        <View style={styles.header}>
          <Countdown label="Starts in" until={battle.startAt} />
        </View>
      }
      footer={battle.hostId === user.id && hostActions}
    >
      <Heading
        serif
        label={`Lobby · ${mode.name}`}
        title={battle.name}
        hint={mode.howToWin}
      />
      <Stats
        items={[
          { label: "Starts", value: showMoment(battle.startAt, today) },
          { label: "Lasts", value: showDuration(battle.durationMinutes) },
          {
            label: "People",
            value: `${leaderboard.length} of ${battle.maxParticipants}`,
          },
        ]}
      />
      <Card>
        <Invite battle={battle} />
      </Card>
      <Section label="Participants">
        <OfflineNote battleId={battle.id} />
        <Card>
          {leaderboard.map(({ userId, displayName }) => (
            <View key={userId} style={styles.row}>
              <Avatar name={displayName} size={36} />
              <View style={styles.person}>
                <Text variant="compact" style={styles.name}>
                  {displayName}
                </Text>
                {userId === battle.hostId && <Badge label="Host" />}
              </View>
            </View>
          ))}
        </Card>
      </Section>
      <Section label="Exercises">
        <Card>
          {battle.exerciseIds.map((id) => (
            <View key={id}>
              <Text variant="compact">{describeExercise(id).name}</Text>
              {battle.targets[id] && (
                <Text variant="caption" tone="muted">
                  {showTarget(battle.targets[id])}
                </Text>
              )}
            </View>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Balances the back button, so that the clock is centred.
  header: { flexDirection: "row", paddingRight: TARGET + SPACE.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  person: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
