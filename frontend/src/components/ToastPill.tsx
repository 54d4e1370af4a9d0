import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE, TARGET } from "@/theme/metrics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  message: string;
  action?: { label: string; onPress: () => void };
};

export function ToastPill({ message, action }: Props): ReactElement {
  const { ground } = useTheme();
  useAnnouncement(
    action ? `${message}. ${action.label} is available.` : message,
  );
  return (
    <View role="alert" style={[styles.pill, ground.text]}>
      <Text variant="compact" tone="onSolid" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="rowTitle" tone="onSolid">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.side,
    paddingHorizontal: SPACE.side,
    borderRadius: RADIUS.feature,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.md },
  action: { justifyContent: "center" },
});
