import {
  type Exercise,
  type ExerciseFilter,
  findExercises,
} from "@workout-battle/core";
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useVisibleHeight } from "@/hooks/useVisibleHeight";
import { SPACE } from "@/theme/metrics";
import { Button } from "@/components/Button";
import { ExerciseList } from "./ExerciseList";
import { ExerciseSheet } from "./ExerciseSheet";
import { FilterBar } from "./FilterBar";
import { NoMatch } from "./NoMatch";
import { browsingRows } from "./pickerRows";
import { SearchField } from "./SearchField";

const MIN_HEIGHT_FOR_HEADER = 640;
/** Below this, a small phone's keyboard leaves room for the filters or a result, not both. */
const MIN_HEIGHT_FOR_FILTERS = 360;

type Props = {
  selectedIds: readonly string[];
  /** Called for a selected exercise too. */
  onPick: (exercise: Exercise) => void;
  /** Listed ahead of the categories, under `firstLabel`. */
  firstIds: readonly string[];
  firstLabel: string;
  /** Gives its room to the results on a small phone, and once the keyboard has opened. */
  header?: ReactNode;
};

export function ExercisePicker({
  selectedIds,
  onPick,
  firstIds,
  firstLabel,
  header,
}: Props): ReactElement {
  const height = useVisibleHeight();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<ExerciseFilter>({});
  const [hasSearched, setHasSearched] = useState(false);
  const [inspected, setInspected] = useState<Exercise | null>(null);

  const rows = useMemo(() => {
    const matches = findExercises(query, filter);
    return query.trim() === ""
      ? browsingRows(matches, firstIds, firstLabel)
      : matches;
  }, [query, filter, firstIds, firstLabel]);

  const inspect = useCallback((exercise: Exercise) => {
    Keyboard.dismiss();
    setInspected(exercise);
  }, []);

  return (
    <View style={styles.fill}>
      {Boolean(header) && !hasSearched && height >= MIN_HEIGHT_FOR_HEADER && (
        <View style={styles.header}>{header}</View>
      )}
      <View style={styles.controls}>
        <SearchField
          query={query}
          onChange={setQuery}
          onFocus={() => setHasSearched(true)}
        />
        {height >= MIN_HEIGHT_FOR_FILTERS && (
          <FilterBar filter={filter} onChange={setFilter} />
        )}
      </View>
      <ExerciseList
        rows={rows}
        selectedIds={selectedIds}
        onPick={onPick}
        onInspect={inspect}
        whenEmpty={
          rows.length === 0 ? (
            <NoMatch query={query} filter={filter} onChangeFilter={setFilter} />
          ) : null
        }
      />
      <ExerciseSheet
        exercise={inspected}
        onClose={() => setInspected(null)}
        renderAction={(shown) =>
          !selectedIds.includes(shown.id) && (
            <Button
              label="Pick this exercise"
              onPress={() => {
                setInspected(null);
                onPick(shown);
              }}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: SPACE.side,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
  controls: { gap: SPACE.xs, paddingBottom: SPACE.xs },
});
