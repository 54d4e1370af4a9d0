import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { SerifTitle } from "@/components/SerifTitle";
import { Text } from "@/components/Text";
import { MODE_INFO } from "@/format/modes";
import { showBattleDate } from "@/format/time";
import { useUser } from "@/state";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { type Outcome, verdictOf } from "./verdictWords";

/** The battle, its winner and the margin. The winner gets it on gold. */
export function Verdict({ battle, leaderboard }: Outcome): ReactElement {
  const user = useUser();
  const { ground } = useTheme();
  const { headline, detail } = verdictOf({ battle, leaderboard }, user.unit);
  const hasWon = battle.winnerId === user.id;
  const ink = hasWon ? "onGold" : "text";
  return (
    <View style={styles.block}>
      <View style={styles.battle}>
        <Text variant="label">
          {`${MODE_INFO[battle.mode].name} · ${showBattleDate(battle)}`}
        </Text>
        <Text variant="rowTitle" style={styles.name}>
          {battle.name}
        </Text>
      </View>
      <View style={[styles.words, hasWon && [styles.panel, ground.gold]]}>
        {hasWon && (
          <View style={styles.crown}>
            <Icon name="trophy" size={32} tone={ink} />
            <Text variant="label" tone={ink}>
              You won
            </Text>
          </View>
        )}
        <SerifTitle
          title={headline}
          largest="headline"
          tone={ink}
          inset={hasWon ? SPACE.side : 0}
        />
        {detail && <Text tone={ink}>{detail}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.md },
  battle: { gap: SPACE.xs },
  name: { textAlign: "left" },
  words: { gap: SPACE.xs },
  panel: { padding: SPACE.side, borderRadius: RADIUS.feature },
  crown: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    marginBottom: SPACE.sm,
  },
});
