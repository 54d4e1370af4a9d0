import { type Exercise } from "@workout-battle/core";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";
import { useVisibleHeight } from "../../hooks/useVisibleHeight";
import { useTheme } from "../../theme/ThemeProvider";
import { SPACE } from "../../theme/metrics";
import { Text } from "../Text";
import { ExerciseCard } from "./ExerciseCard";
import { type GroupHeading, isHeading, type PickerRow } from "./pickerRows";

/** The least that the header, the search field and the filters take from the window. */
const LEAST_CHROME = 200;
const SHORTEST_CARD = 88;
const FEWEST_ROWS = 3;
/** Screenfuls kept drawn around the one in view. */
const WINDOW = 11;

// Keyed by place, a card is reused for the next result rather than made anew.
const placeOf = (_row: PickerRow, index: number): string => String(index);

function HeadingRow({ title, size }: GroupHeading): ReactElement {
  const { ground } = useTheme();
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      style={[styles.heading, ground.page]}
    >
      <Text variant="label" tone="text">
        {title}
      </Text>
      <Text variant="label">{size}</Text>
    </View>
  );
}

type Props = {
  rows: readonly PickerRow[];
  selectedIds: readonly string[];
  onPick: (exercise: Exercise) => void;
  onInspect: (exercise: Exercise) => void;
  whenEmpty: ReactElement | null;
};

export function ExerciseList({
  rows,
  selectedIds,
  onPick,
  onInspect,
  whenEmpty,
}: Props): ReactElement {
  const list = useRef<FlatList<PickerRow>>(null);
  const offset = useRef(0);
  const [scrolledRows, setScrolledRows] = useState<Props["rows"]>();
  const room = useVisibleHeight() - LEAST_CHROME;
  const screenful = Math.max(FEWEST_ROWS, Math.ceil(room / SHORTEST_CARD));
  // Each key redraws every row, so the list holds one screenful until it is scrolled.
  const drawn = rows === scrolledRows ? rows : rows.slice(0, screenful);
  const headingIndices = drawn.flatMap((row, index) =>
    isHeading(row) ? index : [],
  );

  const cardCount = rows.filter((row) => !isHeading(row)).length;

  useEffect(() => {
    if (offset.current > 0)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  const renderRow = ({ item }: { item: PickerRow }): ReactElement =>
    isHeading(item) ? (
      <HeadingRow {...item} />
    ) : (
      <ExerciseCard
        exercise={item}
        selected={selectedIds.includes(item.id)}
        onPick={onPick}
        onInspect={onInspect}
      />
    );

  return (
    <FlatList
      ref={list}
      data={drawn}
      renderItem={renderRow}
      keyExtractor={placeOf}
      stickyHeaderIndices={headingIndices}
      initialNumToRender={screenful}
      windowSize={WINDOW}
      // Room for the rows not yet drawn, or a fling would stop at the last one that is.
      contentContainerStyle={{ minHeight: cardCount * SHORTEST_CARD }}
      // Android's clipping of rows does not mix with sticky headings.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
        if (offset.current > 0) setScrolledRows(rows);
      }}
      ListEmptyComponent={whenEmpty}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: SPACE.side,
    paddingVertical: SPACE.sm,
  },
});
