import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { zeroScoreWarning } from "@/components/exercises/counting";
import { describeExercise } from "@/components/exercises/describeExercise";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { type ChangeDraft, type Draft } from "./draft";

type Props = { draft: Draft; onChange: ChangeDraft };

export function ZeroScoreNotice({
  draft,
  onChange,
}: Props): ReactElement | null {
  const { ground } = useTheme();
  const warning = zeroScoreWarning(
    draft.exerciseIds.map(describeExercise),
    draft.mode,
  );
  useAnnouncement(warning);
  if (!warning) return null;
  return (
    <View style={[styles.notice, ground.panel]}>
      <Text role="status" variant="caption" style={styles.warning}>
        {warning}
      </Text>
      <Touchable
        aria-label="Switch to First to finish"
        onPress={() => onChange({ mode: "first_to_finish" })}
        style={styles.action}
      >
        <Text variant="badge" style={styles.actionLabel}>
          {"Switch to\nFirst to finish"}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.row,
  },
  warning: { flex: 1, paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
  action: { justifyContent: "center", paddingHorizontal: SPACE.md },
  actionLabel: { textAlign: "right", textDecorationLine: "underline" },
});
