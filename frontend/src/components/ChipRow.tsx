import { type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/metrics";

type Props = {
  children: ReactNode;
  /** One line that scrolls, with the screen's side margins inside it. */
  scroll?: boolean;
};

export function ChipRow({ children, scroll = false }: Props): ReactElement {
  if (!scroll)
    return <View style={[styles.row, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.margins]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", columnGap: SPACE.sm },
  wrapped: { flexWrap: "wrap" },
  scroller: { flexGrow: 0, flexShrink: 0 },
  margins: { paddingHorizontal: SPACE.side },
});
