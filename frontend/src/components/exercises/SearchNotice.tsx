import { type ExerciseFilter, hiddenBestMatch } from "@workout-battle/core";
import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { SPACE } from "@/theme/metrics";
import { smallestDrop } from "./filterDrops";

type Props = {
  query: string;
  filter: ExerciseFilter;
  hasMatches: boolean;
  onChangeFilter: (filter: ExerciseFilter) => void;
};

/** Says when nothing fits the search, or a filter hides what fits best. */
export function SearchNotice({
  query,
  filter,
  hasMatches,
  onChangeFilter,
}: Props): ReactElement | null {
  const hidden = hiddenBestMatch(query, filter);
  if (hasMatches && !hidden) return null;

  const drop = smallestDrop(query, filter, hidden);
  const action = drop && {
    label: drop.label,
    onPress: () => onChangeFilter(drop.filter),
  };
  const cause = `A filter hides ${hidden?.name ?? "what matches"}.`;
  if (hasMatches)
    return (
      <Notice
        message={cause}
        actions={action ? [action] : []}
        style={styles.notice}
      />
    );
  return (
    <EmptyState
      title="No exercises match"
      hint={action ? cause : "Try another name, a muscle or the equipment."}
    >
      {action && <Button kind="secondary" style={styles.button} {...action} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACE.side, marginBottom: SPACE.sm },
  button: { alignSelf: "stretch" },
});
