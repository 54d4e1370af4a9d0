import { type Exercise, type ExerciseFilter } from "@workout-battle/core";
import { type ReactElement, type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { useVisibleHeight } from "@/hooks/useVisibleHeight";
import { SPACE } from "@/theme/metrics";
import { ExerciseList, type Listing } from "./ExerciseList";
import { ExerciseSheet } from "./ExerciseSheet";
import { FilterBar } from "./FilterBar";
import { SearchField } from "./SearchField";

const MIN_HEIGHT_FOR_HEADER = 640;
/** Below this, a small phone's keyboard leaves room for the filters or a result, not both. */
const MIN_HEIGHT_FOR_FILTERS = 360;

type Props = Listing & {
  /** Gives its room to the results on a small phone, and once the keyboard has opened. */
  header?: ReactNode;
};

export function ExercisePicker({
  selectedIds,
  firstIds,
  firstLabel,
  onPick,
  header,
}: Props): ReactElement {
  const height = useVisibleHeight();
  // A pick empties the field for the next search, but its results stay until
  // the next key, so that the tick is seen and a second one can be picked.
  const [{ typed, query }, setSearch] = useState({ typed: "", query: "" });
  const [filter, setFilter] = useState<ExerciseFilter>({});
  const [hasSearched, setHasSearched] = useState(false);
  const [inspected, setInspected] = useState<Exercise | null>(null);

  function type(text: string): void {
    setSearch({ typed: text, query: text });
  }

  function pick(exercise: Exercise): void {
    setSearch((search) => ({ ...search, typed: "" }));
    onPick(exercise);
  }

  function inspect(exercise: Exercise): void {
    Keyboard.dismiss();
    setInspected(exercise);
  }

  return (
    <View style={styles.fill}>
      {Boolean(header) && !hasSearched && height >= MIN_HEIGHT_FOR_HEADER && (
        <View style={styles.header}>{header}</View>
      )}
      <View style={styles.controls}>
        <SearchField
          typed={typed}
          query={query}
          onChange={type}
          onFocus={() => setHasSearched(true)}
        />
        {height >= MIN_HEIGHT_FOR_FILTERS && (
          <FilterBar
            filter={filter}
            onChange={(changed) => {
              setFilter(changed);
              setSearch((search) => ({ ...search, query: search.typed }));
            }}
          />
        )}
      </View>
      <ExerciseList
        query={query}
        filter={filter}
        firstIds={firstIds}
        firstLabel={firstLabel}
        selectedIds={selectedIds}
        onPick={pick}
        onInspect={inspect}
        onChangeFilter={setFilter}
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
                pick(shown);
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
