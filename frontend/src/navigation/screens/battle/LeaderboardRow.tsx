import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { Sliding } from "@/platform/Sliding";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { PendingScore } from "./PendingScore";
import { RowName } from "./RowName";

const GAP = 6;
const OVERTAKE_MS = 280;

type Props = {
  battle: Battle;
  userId: string;
  name: string;
  rank: number | null;
  score: string;
  scoreNote: string | null;
  isOwn: boolean;
  isWinner: boolean;
  /** The score goes under the name. */
  isStacked: boolean;
  position: number;
  pitch: number;
  onOpen: (userId: string) => void;
};

/** The winner's row is gold. The user's own is only outlined, so that it never passes for first place. */
export function LeaderboardRow({
  battle,
  userId,
  name,
  rank,
  score,
  scoreNote,
  isOwn,
  isWinner,
  isStacked,
  position,
  pitch,
  onOpen,
}: Props): ReactElement {
  const { ground, border } = useTheme();
  const ink = isWinner ? "onGold" : "text";
  const quietInk = isWinner ? "onGold" : "muted";
  const outline = isWinner ? border.gold : isOwn ? border.text : border.edge;
  const scoreText = (
    <Text variant="rowTitle" tone={ink} numberOfLines={1}>
      {score}
    </Text>
  );
  const note = scoreNote && (
    <Text variant="fieldLabel" tone={quietInk}>
      {scoreNote}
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
        accessibilityHint={isOwn ? "Shows your sets" : "Shows their sets"}
        onPress={() => onOpen(userId)}
        style={[styles.row, isWinner ? ground.gold : ground.card, outline]}
      >
        <Text
          variant="rowTitle"
          tone={isOwn ? ink : quietInk}
          style={styles.rank}
        >
          {rank ?? "–"}
        </Text>
        <View style={styles.fill}>
          <View style={styles.name}>
            <RowName name={name} variant="rowTitle" tone={ink} />
            {isWinner && <Icon name="trophy" size={16} tone={ink} />}
          </View>
          {isStacked && scoreText}
        </View>
        <View style={[styles.scores, isStacked && styles.narrow]}>
          {!isStacked && scoreText}
          {isOwn && !isWinner ? (
            <PendingScore battle={battle} otherwise={note} />
          ) : (
            note
          )}
        </View>
        <Icon
          name="chevron-forward"
          size={16}
          tone={isWinner ? ink : "faint"}
          style={styles.chevron}
        />
      </Touchable>
    </Sliding>
  );
}

const styles = StyleSheet.create({
  slot: { position: "absolute", top: 0, left: 0, right: 0 },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
  },
  rank: { minWidth: 20 },
  fill: { flex: 1 },
  name: { flexDirection: "row", alignItems: "center", gap: 6 },
  scores: { alignItems: "flex-end" },
  narrow: { maxWidth: "32%" },
  chevron: { marginLeft: -SPACE.xs },
});
