import { useNavigation } from "@react-navigation/native";
import {
  type BattleState,
  type BattleSummary,
  type Unit,
} from "@workout-battle/core/rules";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { LiveDot } from "@/components/LiveDot";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MODE_INFO } from "@/format/modes";
import { scoreFormatter, showRank } from "@/format/score";
import { showDate, showMoment } from "@/format/time";
import { useBattleState } from "@/hooks/useBattleState";
import { useToday } from "@/hooks/useClockValue";
import { SPACE } from "@/theme/metrics";

const STATUS: Record<
  BattleState,
  (battle: BattleSummary, today: number) => string
> = {
  lobby: ({ startAt }, today) => `Starts ${showMoment(startAt, today)}`,
  live: ({ endAt }, today) => `Live until ${showMoment(endAt, today)}`,
  finished: ({ endAt }) => showDate(endAt),
  cancelled: () => "Cancelled",
};

type Props = { battle: BattleSummary; unit: Unit };

export const BattleRow = memo(function BattleRow({
  battle,
  unit,
}: Props): ReactElement {
  const navigation = useNavigation();
  const state = useBattleState(battle);
  const today = useToday();
  const hasWon = battle.winnerId !== null && battle.rank === 1;
  const place = `${showRank(battle.rank)} of ${battle.participantCount}`;
  const details = [
    MODE_INFO[battle.mode].name,
    state !== "lobby" && scoreFormatter(battle, [], unit)(battle),
  ];
  return (
    <Touchable
      onPress={() => navigation.navigate("Battle", { battleId: battle.id })}
    >
      <Card style={styles.card}>
        <View style={styles.status}>
          {state === "live" && <LiveDot />}
          <Text variant="label" style={styles.grow}>
            {STATUS[state](battle, today)}
          </Text>
          {state === "lobby" && (
            <Badge label={`${battle.participantCount} joined`} />
          )}
          {(state === "live" || state === "finished") && (
            <Badge
              label={hasWon ? "Won" : place}
              tone={hasWon ? "gold" : "plain"}
            />
          )}
        </View>
        <Text variant="heading">{battle.name}</Text>
        <Text variant="caption" tone="muted">
          {details.filter(Boolean).join(" · ")}
        </Text>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  status: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  grow: { flex: 1 },
});
