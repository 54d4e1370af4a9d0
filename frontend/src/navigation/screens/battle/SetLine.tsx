import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { SPACE } from "@/theme/metrics";

const GAP = 6;

type Props = {
  /** A refused set has none. */
  number: number | null;
  words: string;
  time: string;
  isBest: boolean;
  /** Such as "pending" and "edited". */
  marks: readonly string[];
  note?: string;
  isEditable?: boolean;
  isStruck?: boolean;
};

/** One set in a list. Its marks and time go to a second line together when they don't fit. */
export function SetLine({
  number,
  words,
  time,
  isBest,
  marks,
  note,
  isEditable = false,
  isStruck = false,
}: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="compact" tone="muted" style={styles.number}>
        {number ?? "–"}
      </Text>
      <View style={styles.body}>
        <View style={styles.group}>
          <Text
            variant="rowTitle"
            style={[styles.words, isStruck && styles.struck]}
          >
            {words}
          </Text>
          {isEditable && <Icon name="pencil" size={12} tone="faint" />}
        </View>
        <View style={[styles.group, styles.marks]}>
          {isBest && <Badge label="best" tone="gold" />}
          {marks.map((mark) => (
            <Badge key={mark} label={mark} />
          ))}
          <Text variant="caption" tone="muted">
            {time}
          </Text>
        </View>
        {note !== undefined && (
          <Text variant="caption" tone="muted" style={styles.note}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "baseline", paddingVertical: GAP },
  number: { minWidth: SPACE.xl, paddingRight: SPACE.xs },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: GAP,
    rowGap: 2,
  },
  group: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
  },
  words: { flexShrink: 1 },
  marks: { flexWrap: "wrap" },
  note: { width: "100%" },
  struck: { textDecorationLine: "line-through" },
});
