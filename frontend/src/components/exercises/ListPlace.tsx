import { type Exercise, exercises } from "@workout-battle/core";
import { Activity, createContext, type ReactElement, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/metrics";
import { Text } from "@/components/Text";
import { ExerciseCard } from "./ExerciseCard";
import { type GroupHeading, isHeading, type PickerRow } from "./pickerRows";

export interface Listing {
  rows: readonly PickerRow[];
  selectedIds: readonly string[];
  onPick: (exercise: Exercise) => void;
  onInspect: (exercise: Exercise) => void;
}

/** Carries new results past the list to its cards, so that a key redraws only those. */
export const ListingContext = createContext<Listing | null>(null);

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

type Props = { place: number };

/** Shows whichever row has this place, reusing its card for the next result. */
export function ListPlace({ place }: Props): ReactElement | null {
  const listing = useContext(ListingContext);
  // Past the last result, a hidden card stands ready for the next key.
  const row = listing?.rows[place] ?? exercises[0];
  if (!listing || !row) return null;
  if (isHeading(row)) return <HeadingRow {...row} />;
  return (
    <Activity mode={place < listing.rows.length ? "visible" : "hidden"}>
      <ExerciseCard
        exercise={row}
        selected={listing.selectedIds.includes(row.id)}
        onPick={listing.onPick}
        onInspect={listing.onInspect}
      />
    </Activity>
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
