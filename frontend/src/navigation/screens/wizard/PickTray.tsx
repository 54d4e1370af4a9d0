import { type Exercise } from "@workout-battle/core";
import { type ReactElement, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Pill } from "@/components/Pill";
import { SPACE } from "@/theme/metrics";

type Props = {
  picks: readonly Exercise[];
  /** Shares a row, rather than having its own. */
  inline: boolean;
  onRemove: (exercise: Exercise) => void;
};

export function PickTray({ picks, onRemove, inline }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const lastWidth = useRef(0);
  const [trayWidth, setTrayWidth] = useState<number>();
  const margins = inline ? 0 : 2 * SPACE.side;

  function revealNewPick(width: number): void {
    if (width > lastWidth.current) scroller.current?.scrollToEnd();
    lastWidth.current = width;
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setTrayWidth(nativeEvent.layout.width)}
      onContentSizeChange={revealNewPick}
      style={inline ? styles.inline : styles.row}
      contentContainerStyle={[styles.picks, !inline && styles.rowMargins]}
    >
      {picks.map((pick) => (
        <Pill
          key={pick.id}
          solid
          maxWidth={trayWidth ? trayWidth - margins : undefined}
          label={pick.name}
          actionLabel={`Remove ${pick.name}`}
          icon="close"
          onPress={() => onRemove(pick)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Runs to the screen's edges, past the footer's margins.
  row: {
    flexGrow: 0,
    marginHorizontal: -SPACE.side,
    marginVertical: -SPACE.xs,
  },
  rowMargins: { paddingHorizontal: SPACE.side },
  inline: { flex: 1 },
  picks: { gap: SPACE.sm },
});
