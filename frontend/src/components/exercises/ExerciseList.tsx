import { type Exercise } from "@workout-battle/core";
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";
import { useColors } from "../../theme/colors";
import { SPACE } from "../../theme/metrics";
import { Text } from "../Text";
import { ExerciseCard } from "./ExerciseCard";
import { type GroupHeading, isHeading, type PickerRow } from "./pickerRows";

const FIRST_ROWS = 7;
/** Screenfuls kept drawn. Each key redraws them all, so there is a reserve only once the list is scrolled. */
const WINDOW = { atRest: 1.2, scrolled: 11 };

// Keyed by place, a card is reused for the next result rather than made anew.
const placeOf = (_row: PickerRow, index: number): string => String(index);

function HeadingRow({ title, size }: GroupHeading): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      style={[styles.heading, { backgroundColor: colors.page }]}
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
  const headingIndices = useMemo(
    () => rows.flatMap((row, index) => (isHeading(row) ? index : [])),
    [rows],
  );

  useEffect(() => {
    if (offset.current > 0)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  const renderRow = useCallback(
    ({ item }: { item: PickerRow }) =>
      isHeading(item) ? (
        <HeadingRow {...item} />
      ) : (
        <ExerciseCard
          exercise={item}
          selected={selectedIds.includes(item.id)}
          onPick={onPick}
          onInspect={onInspect}
        />
      ),
    [selectedIds, onPick, onInspect],
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={placeOf}
      stickyHeaderIndices={headingIndices}
      initialNumToRender={FIRST_ROWS}
      windowSize={rows === scrolledRows ? WINDOW.scrolled : WINDOW.atRest}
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
