import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";

const LABEL = "Count added weight";
const THUMB = 22;

type Props = {
  isOn: boolean;
  /** What the present setting does to the score. */
  effect: string;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function AddedWeightSwitch({
  isOn,
  effect,
  onChange,
}: Props): ReactElement {
  const { ground } = useTheme();
  useAnnouncement(effect);
  return (
    <Touchable
      role="switch"
      aria-label={LABEL}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, ground.panel]}
    >
      <View style={styles.words}>
        <Text variant="compact">{LABEL}</Text>
        <Text aria-live="polite" variant="caption">
          {effect}
        </Text>
      </View>
      <View
        style={[styles.track, isOn ? [ground.text, styles.on] : ground.faint]}
      >
        <View style={[styles.thumb, ground.onSolid]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.row,
  },
  words: { flex: 1, gap: 2 },
  track: { width: 2 * THUMB + 2, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: "flex-end" },
  thumb: { width: THUMB, height: THUMB, borderRadius: RADIUS.pill },
});
