import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { MODE_INFO } from "@/format/modes";
import { useUser } from "@/state";
import { SPACE, TARGET } from "@/theme/metrics";
import { useTextScale } from "@/theme/useTextScale";
import { raceWords } from "./raceWords";
import { useOutlook } from "./useOutlook";

type Props = { battle: Battle };

export function RaceLine({ battle }: Props): ReactElement {
  const { unit } = useUser();
  const { own, rival } = raceWords(useOutlook(battle), unit);
  const height = TARGET * useTextScale();
  return (
    <View style={[styles.line, { height }]}>
      <Icon name={MODE_INFO[battle.mode].icon} size={18} />
      <Text
        role="status"
        variant="compact"
        numberOfLines={2}
        style={styles.words}
      >
        <Text variant="compact">{own}</Text>
        {rival !== undefined && (
          <Text variant="compact" tone="muted">{` · ${rival}`}</Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  words: { flexShrink: 1 },
});
