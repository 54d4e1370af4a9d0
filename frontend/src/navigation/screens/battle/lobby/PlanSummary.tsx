import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PlanExercises } from "@/components/exercises/PlanExercises";
import { Section } from "@/components/Section";
import { Stats } from "@/components/Stats";
import { Text } from "@/components/Text";
import { howToWin } from "@/format/modes";
import { showDuration, showMoment } from "@/format/time";
import { useToday } from "@/hooks/useClockValue";
import { useLeaderboard } from "@/state";
import { SPACE } from "@/theme/metrics";

type Props = { battle: Battle };

export function PlanSummary({ battle }: Props): ReactElement {
  const people = useLeaderboard(battle.id).length;
  const today = useToday();
  return (
    <>
      <View style={styles.rules}>
        <Stats
          items={[
            { label: "Starts", value: showMoment(battle.startAt, today) },
            { label: "Lasts", value: showDuration(battle.durationMinutes) },
            {
              label: "People",
              value: `${people} of ${battle.maxParticipants}`,
            },
          ]}
        />
        <Text tone="muted">{`${howToWin(battle)} The host can start sooner.`}</Text>
      </View>
      <Section label="Exercises">
        <PlanExercises plan={battle} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ rules: { gap: SPACE.sm } });
