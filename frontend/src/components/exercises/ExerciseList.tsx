import {
  type Exercise,
  type ExerciseFilter,
  findExercises,
} from "@workout-battle/core";
import { type ReactElement, useEffect, useRef } from "react";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { SPACE } from "@/theme/metrics";
import { ExerciseCard } from "./ExerciseCard";
import {
  browsingRows,
  type GroupHeading,
  isHeading,
  keyOf,
  type PickerRow,
} from "./pickerRows";
import { SearchNotice } from "./SearchNotice";

const FIRST_ROWS = 7;
/** Screenfuls kept drawn: room for a fling while browsing, and few while each key may replace them all. */
const WINDOW_SIZES = { browsing: 7, searching: 3 };

export type Listing = {
  selectedIds: readonly string[];
  /** Called for a selected exercise too. */
  onPick: (exercise: Exercise) => void;
  /** Listed ahead of the rest, under `firstLabel`, while nothing is typed. */
  firstIds: readonly string[];
  firstLabel: string;
};

type Props = Listing & {
  query: string;
  filter: ExerciseFilter;
  onChangeFilter: (filter: ExerciseFilter) => void;
  onInspect: (exercise: Exercise) => void;
};

function HeadingRow({ title, size }: GroupHeading): ReactElement {
  return (
    <View accessible role="heading" aria-level={2} style={styles.heading}>
      <Text variant="label" tone="text">
        {title}
      </Text>
      <Text variant="label">{size}</Text>
    </View>
  );
}

export function ExerciseList({
  query,
  filter,
  firstIds,
  firstLabel,
  selectedIds,
  onPick,
  onInspect,
  onChangeFilter,
}: Props): ReactElement {
  const list = useRef<FlatList<PickerRow>>(null);
  const matches = findExercises(query, filter);
  const activity = query.trim() === "" ? "browsing" : "searching";
  const rows =
    activity === "browsing"
      ? browsingRows(matches, firstIds, firstLabel)
      : matches;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  return (
    <FlatList
      key={activity}
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) =>
        isHeading(item) ? (
          <HeadingRow {...item} />
        ) : (
          <ExerciseCard
            exercise={item}
            selected={selectedIds.includes(item.id)}
            onPick={onPick}
            onInspect={onInspect}
          />
        )
      }
      ListHeaderComponent={
        <SearchNotice
          query={query}
          filter={filter}
          hasMatches={matches.length > 0}
          onChangeFilter={onChangeFilter}
        />
      }
      initialNumToRender={FIRST_ROWS}
      windowSize={WINDOW_SIZES[activity]}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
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
