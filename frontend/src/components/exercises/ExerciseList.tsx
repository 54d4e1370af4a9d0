import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type Exercise } from "@workout-battle/core";
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useColors } from "../../theme/colors";
import { SPACE } from "../../theme/metrics";
import { Text } from "../Text";
import { ExerciseCard } from "./ExerciseCard";
import { type GroupHeading, isHeading, type PickerRow } from "./pickerRows";

/** Every card drawn beyond the screen is redrawn on each key, so few are. */
const DRAW_DISTANCE = 60;
/** The list lays out every row it is given, so it gets the rest only once it is scrolled. */
const FIRST_ROWS = 24;
/** Draws the first screenful in one pass, rather than a row or two at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };
// New results start at the top; they must not follow a row that was in view.
const FREE_POSITION = { disabled: true };

const kindOf = (row: PickerRow): string =>
  isHeading(row) ? "heading" : "card";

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
  const list = useRef<FlashListRef<PickerRow>>(null);

  const [scrolledRows, setScrolledRows] = useState<Props["rows"]>();
  const reachedRows = useMemo(
    () => (rows === scrolledRows ? rows : rows.slice(0, FIRST_ROWS)),
    [rows, scrolledRows],
  );
  const headingIndices = useMemo(
    () => reachedRows.flatMap((row, index) => (isHeading(row) ? index : [])),
    [reachedRows],
  );

  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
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
    <FlashList
      ref={list}
      data={reachedRows}
      overrideProps={FIRST_DRAW}
      renderItem={renderRow}
      getItemType={kindOf}
      stickyHeaderIndices={headingIndices}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.contentOffset.y > 0) setScrolledRows(rows);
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
