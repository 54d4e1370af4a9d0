import { useNavigation } from "@react-navigation/native";
import {
  type BattleState,
  type BattleSummary,
  type Unit,
} from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { LiveDot } from "@/components/LiveDot";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MODE_INFO } from "@/format/modes";
import { isolate } from "@/format/names";
import { count } from "@/format/plural";
import { scoreFormatter, showRank } from "@/format/score";
import { showBattleDate, showMoment } from "@/format/time";
import { useBattleState } from "@/hooks/useBattleState";
import { useToday } from "@/hooks/useClockValue";
import { type ListedBattle, useRefusedCount, useUnsentCount } from "@/state";
import { type ColorName } from "@/theme/colors";
import { SPACE } from "@/theme/metrics";

function statusOf(
  battle: BattleSummary,
  state: BattleState,
  today: number,
): string {
  if (state === "lobby") return `Starts ${showMoment(battle.startAt, today)}`;
  if (state === "live") return `Live until ${showMoment(battle.endAt, today)}`;
  return showBattleDate(battle);
}

function Place({
  battle,
  state,
}: {
  battle: BattleSummary;
  state: BattleState;
}): ReactElement | null {
  if (state === "cancelled") return <Badge label="Cancelled" />;
  if (!battle.hasSets) {
    return state === "finished" ? null : (
      <Badge label={`${battle.participantCount} joined`} />
    );
  }
  if (battle.winnerId !== null && battle.rank === 1)
    return <Badge label="Won" tone="gold" />;
  return (
    <Badge label={`${showRank(battle.rank)} of ${battle.participantCount}`} />
  );
}

function Note({
  icon,
  tone,
  words,
}: {
  icon: IconName;
  tone: ColorName;
  words: string;
}): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="fieldLabel" tone={tone} style={styles.grow}>
        {words}
      </Text>
    </View>
  );
}

type Props = { battle: ListedBattle; unit: Unit };

export function BattleRow({ battle, unit }: Props): ReactElement {
  const navigation = useNavigation();
  const state = useBattleState(battle);
  const today = useToday();
  const unsent = useUnsentCount(battle.id);
  const refused = useRefusedCount(battle.id);
  const { removal, winnerName } = battle;
  const isMember = removal === undefined;
  const details = [
    MODE_INFO[battle.mode].name,
    isMember && battle.hasSets && scoreFormatter(battle, [], unit)(battle),
    isMember &&
      !battle.hasSets &&
      battle.state === "finished" &&
      "No sets logged",
  ];
  return (
    <Touchable
      onPress={() => navigation.navigate("Battle", { battleId: battle.id })}
    >
      <Card style={styles.card}>
        {isMember && (
          <View style={styles.status}>
            {state === "live" && <LiveDot />}
            <Text variant="label" style={styles.grow}>
              {statusOf(battle, state, today)}
            </Text>
            <Place battle={battle} state={state} />
          </View>
        )}
        <Text
          variant="heading"
          tone={isMember ? "text" : "muted"}
          style={styles.name}
        >
          {battle.name}
        </Text>
        <Text variant="caption" tone="muted">
          {details.filter(Boolean).join(" · ")}
        </Text>
        {winnerName !== null && (
          <Note
            icon="trophy"
            tone="text"
            words={`${isolate(winnerName)} won${battle.final ? "" : " · provisional"}`}
          />
        )}
        {removal !== undefined && (
          <Note icon="alert-circle-outline" tone="danger" words={removal} />
        )}
        {unsent > 0 && (
          <Note
            icon="cloud-offline-outline"
            tone="text"
            words={`${count(unsent, "change")} waiting to sync`}
          />
        )}
        {refused > 0 && (
          <Note
            icon="alert-circle-outline"
            tone="danger"
            words={`${count(refused, "change")} refused`}
          />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  status: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  note: { flexDirection: "row", alignItems: "center", gap: 6 },
  // A right-to-left name would otherwise sit across the card from the lines about it.
  name: { textAlign: "left" },
  grow: { flex: 1 },
});
