import { type ExerciseFilter, findExercises } from "@workout-battle/core";
import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { labelOf } from "./labels";

/** The filters to drop, fewest first, that bring a match back. */
function waysOut(
  query: string,
  { category, equipment }: ExerciseFilter,
): { label: string; filter: ExerciseFilter }[] {
  const reveals = ({ filter }: { filter: ExerciseFilter }): boolean =>
    findExercises(query, filter).length > 0;
  const single = [
    ...(category
      ? [
          {
            label: `Drop the ${labelOf(category)} filter`,
            filter: { equipment },
          },
        ]
      : []),
    ...(equipment
      ? [
          {
            label: `Drop the ${labelOf(equipment)} filter`,
            filter: { category },
          },
        ]
      : []),
  ].filter(reveals);
  if (single.length > 0 || !category || !equipment) return single;
  return [{ label: "Drop both filters", filter: {} }].filter(reveals);
}

type Props = {
  query: string;
  filter: ExerciseFilter;
  onChangeFilter: (filter: ExerciseFilter) => void;
};

export function NoMatch({
  query,
  filter,
  onChangeFilter,
}: Props): ReactElement {
  const ways = waysOut(query, filter);
  return (
    <EmptyState
      title="No exercises match"
      hint={
        ways.length > 0
          ? "A filter is hiding what matches."
          : "Try another name, a muscle or the equipment."
      }
    >
      {ways.map((way) => (
        <Button
          key={way.label}
          kind="secondary"
          style={styles.button}
          label={way.label}
          onPress={() => onChangeFilter(way.filter)}
        />
      ))}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "stretch" } });
