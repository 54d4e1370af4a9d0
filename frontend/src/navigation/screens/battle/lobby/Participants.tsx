import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { RowCard } from "@/components/RowCard";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useLeaderboard } from "@/state";
import { SPACE, TARGET } from "@/theme/metrics";
import { RemoveParticipant } from "@/navigation/screens/battle/RemoveParticipant";

type Props = { battle: Battle };

export function Participants({ battle }: Props): ReactElement {
  const leaderboard = useLeaderboard(battle.id);
  return (
    <Section label="Participants">
      <RowCard>
        {leaderboard.map((participant) => (
          <View key={participant.userId} style={styles.row}>
            <Avatar name={participant.displayName} size={36} />
            <Text variant="compact" style={styles.name}>
              {participant.displayName}
            </Text>
            {participant.userId === battle.hostId && <Badge label="Host" />}
            <RemoveParticipant
              inRow
              battle={battle}
              participant={participant}
            />
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET + SPACE.md,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  name: { flex: 1 },
});
