import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FloatingSurface } from "@/components/FloatingSurface";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { MODE_INFO } from "@/format/modes";
import { useLeaderboard, useUser } from "@/state";
import { RADIUS, SPACE, TARGET } from "@/theme/metrics";
import { raceLine } from "@/navigation/screens/battle/raceWords";

type Props = { battle: Battle };

export function RaceLine({ battle }: Props): ReactElement {
  const user = useUser();
  const leaderboard = useLeaderboard(battle.id);
  return (
    <FloatingSurface style={styles.pill}>
      <Icon name={MODE_INFO[battle.mode].icon} size={18} />
      <Text
        role="status"
        variant="compact"
        numberOfLines={2}
        style={styles.words}
      >
        {raceLine({ battle, leaderboard }, user.id, user.unit)}
      </Text>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.feature,
  },
  words: { flexShrink: 1 },
});
