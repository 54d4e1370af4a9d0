import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/metrics";
import { Text } from "./Text";

type Props = {
  label: string;
  /** Shares the label's line, so that its coming and going moves nothing below. */
  note?: ReactNode;
  children: ReactNode;
};

export function Section({ label, note, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="label">
          {label}
        </Text>
        {note}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACE.xs,
  },
});
