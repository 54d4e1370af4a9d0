import {
  type Exercise,
  type ExerciseFilter,
  findExercises,
} from "@workout-battle/core";
import { type ReactElement, useState } from "react";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { SPACE } from "@/theme/metrics";
import { ExerciseCard } from "./ExerciseCard";
import {
  browsingRows,
  type GroupHeading,
  isHeading,
  keyOf,
} from "./pickerRows";
import { SearchNotice } from "./SearchNotice";

const FIRST_ROWS = 7;
/** Screenfuls kept drawn: few at the top, where each key may replace them all, then room for a fling. */
const WINDOW_SIZES = { atTop: 2, scrolled: 7 };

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

type Scrolled = { key: number; query?: string; filter?: ExerciseFilter };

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
  const matches = findExercises(query, filter);
  const rows =
    query.trim() === "" ? browsingRows(matches, firstIds, firstLabel) : matches;
  // Once a list has been scrolled, the next results get a new one, which starts at the top.
  const [scrolled, setScrolled] = useState<Scrolled>({ key: 0 });
  const isScrolled = scrolled.query === query && scrolled.filter === filter;
  const key = isScrolled ? scrolled.key : scrolled.key + 1;

  return (
    <FlatList
      key={key}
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
      windowSize={isScrolled ? WINDOW_SIZES.scrolled : WINDOW_SIZES.atTop}
      onScroll={() => {
        if (!isScrolled) setScrolled({ key, query, filter });
      }}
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
