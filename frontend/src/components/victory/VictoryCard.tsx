import {
  type Battle,
  type Participant,
  type Unit,
} from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, Text, type TextStyle, View } from "react-native";
import { MODE_INFO } from "@/format/modes";
import { scoreFormatter, showRank } from "@/format/score";
import { totalAmountOf } from "@/format/sets";
import { showBattleDate } from "@/format/time";
import { DARK } from "@/theme/colors";
import { SPACE } from "@/theme/metrics";
import { TYPE } from "@/theme/type";
import { Logo } from "@/components/Logo";

/** Sizes below are for a card this wide, and scale with it as a whole. */
const DESIGN_WIDTH = 320;

type Props = {
  battle: Battle;
  leaderboard: readonly Participant[];
  participant: Participant;
  unit: Unit;
  width: number;
};

/** The shared picture. It looks the same whatever the phone's theme and text size. */
export function VictoryCard({
  battle,
  leaderboard,
  participant,
  unit,
  width,
}: Props): ReactElement {
  const scale = width / DESIGN_WIDTH;
  // Until the result is final, sets that are still on a phone can crown someone else.
  const hasWon = battle.final && battle.winnerId === participant.userId;
  const title = battle.final ? "Battle result" : "Provisional result";
  const accent = hasWon ? DARK.gold : DARK.text;
  const score = scoreFormatter(battle, leaderboard, unit)(participant);
  const ranOutOfTime =
    battle.mode === "first_to_finish" && !leaderboard[0]?.finishedAt;
  const footnote = ranOutOfTime
    ? "Nobody finished in time"
    : totalAmountOf(battle, participant.reps);

  function line(
    words: string,
    type: TextStyle,
    size: number,
    color = DARK.text,
  ): ReactElement {
    return (
      <Text
        allowFontScaling={false}
        style={[
          type,
          styles.line,
          {
            color,
            fontSize: size * scale,
            lineHeight: size * scale * 1.2,
            // The web's picture draws spaced letters one by one, which takes Arabic apart.
            letterSpacing:
              type === TYPE.label ? TYPE.label.letterSpacing * scale : 0,
          },
        ]}
      >
        {words}
      </Text>
    );
  }

  const group = [styles.group, { gap: SPACE.sm * scale }];
  return (
    <View
      style={[
        styles.card,
        {
          width,
          height: (width * 16) / 9,
          paddingHorizontal: SPACE.side * scale,
          paddingVertical: SPACE.xxl * scale,
        },
      ]}
    >
      <View style={group}>
        {line(hasWon ? "Winner" : title, TYPE.label, 13, accent)}
        {line(battle.name, TYPE.serifTitle, 24)}
        {line(
          `${MODE_INFO[battle.mode].name} · ${showBattleDate(battle)}`,
          TYPE.compact,
          14,
          DARK.muted,
        )}
      </View>
      <View style={styles.group}>
        {line(showRank(participant.rank), TYPE.title, 92, accent)}
        {line(`of ${leaderboard.length}`, TYPE.label, 13, DARK.muted)}
      </View>
      <View style={group}>
        {line(participant.displayName, TYPE.compact, 15, DARK.muted)}
        {line(score, TYPE.title, 30)}
        {footnote && line(footnote, TYPE.compact, 14, DARK.muted)}
      </View>
      <View style={[styles.brand, { gap: SPACE.sm * scale }]}>
        <Logo size={24 * scale} tone="gold" />
        {line("Workout Battle", TYPE.heading, 16)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "space-between", backgroundColor: DARK.page },
  group: { alignSelf: "stretch" },
  line: { textAlign: "center" },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
});
