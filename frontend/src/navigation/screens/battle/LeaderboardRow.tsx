import { type Battle } from "@workout-battle/core/rules";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { Sliding } from "@/platform/Sliding";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { PendingScore } from "./PendingScore";

const GAP = 6;
const OVERTAKE_MS = 280;

type Props = {
  battle: Battle;
  userId: string;
  name: string;
  rank: number;
  score: string;
  isOwn: boolean;
  /** The score goes under the name. */
  isStacked: boolean;
  position: number;
  pitch: number;
  onOpen: (userId: string) => void;
};

export const LeaderboardRow = memo(function LeaderboardRow({
  battle,
  userId,
  name,
  rank,
  score,
  isOwn,
  isStacked,
  position,
  pitch,
  onOpen,
}: Props): ReactElement {
  const { ground, border } = useTheme();
  const ink = isOwn ? "onSolid" : "text";
  const scoreText = (
    <Text variant="rowTitle" tone={ink} numberOfLines={1}>
      {score}
    </Text>
  );
  return (
    <Sliding
      offset={position * pitch}
      duration={OVERTAKE_MS}
      role="listitem"
      style={[styles.slot, { height: pitch - GAP }]}
    >
      <Touchable
        accessibilityHint="Shows their sets"
        onPress={() => onOpen(userId)}
        style={[styles.row, isOwn ? ground.text : ground.card, border.edge]}
      >
        <Text
          variant="rowTitle"
          tone={isOwn ? "onSolid" : "muted"}
          style={styles.rank}
        >
          {rank}
        </Text>
        <View style={styles.name}>
          <Text variant="rowTitle" tone={ink} numberOfLines={1}>
            {name}
          </Text>
          {isStacked && scoreText}
        </View>
        {battle.winnerId === userId && (
          <Icon name="trophy" size={16} tone={ink} />
        )}
        <View style={[styles.scores, isStacked && styles.narrow]}>
          {!isStacked && scoreText}
          {isOwn && <PendingScore battle={battle} />}
        </View>
      </Touchable>
    </Sliding>
  );
});

const styles = StyleSheet.create({
  slot: { position: "absolute", top: 0, left: 0, right: 0 },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  rank: { minWidth: 20 },
  name: { flex: 1 },
  scores: { alignItems: "flex-end" },
  narrow: { maxWidth: "32%" },
});
