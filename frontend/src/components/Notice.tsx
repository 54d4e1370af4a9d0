import { type ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  message: string;
  actions?: readonly { label: string; onPress: () => void }[];
  style?: StyleProp<ViewStyle>;
};

/** Something worth knowing that is no error, with what can be done about it. */
export function Notice({ message, actions = [], style }: Props): ReactElement {
  const { ground } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, ground.panel, style]}>
      <Text role="status" variant="caption" style={styles.message}>
        {message}
      </Text>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              aria-label={label}
              onPress={() => onPress()}
              style={styles.action}
            >
              <Text variant="badge" style={styles.actionLabel}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.row },
  message: { paddingVertical: 10 },
  // A target is taller than its words, so it reaches up into the message's padding.
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.lg,
    marginTop: -SPACE.side,
  },
  action: { justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
