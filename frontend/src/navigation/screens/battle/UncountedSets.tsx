import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { describeExercise } from "@/components/exercises/describeExercise";
import { Icon } from "@/components/Icon";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { showSet } from "@/format/sets";
import { showMoment } from "@/format/time";
import { useToday } from "@/hooks/useClockValue";
import { useToastAction } from "@/hooks/useToastAction";
import { dismissRefusal, type OwnSet, useOwnSets, useUser } from "@/state";
import { SPACE } from "@/theme/metrics";

const BADGES: Record<OwnSet["status"], string> = {
  pending: "pending",
  deleting: "delete pending",
  refused: "not counted",
  saved: "not deleted",
};

function UncountedSet({ set }: { set: OwnSet }): ReactElement {
  const { unit } = useUser();
  const today = useToday();
  const dismiss = useToastAction(() => dismissRefusal(set.id));
  const words = showSet(set, unit);
  return (
    <View role="listitem" style={styles.row}>
      <View accessible style={styles.words}>
        <View style={styles.figures}>
          <Text variant="rowTitle">{words}</Text>
          <Badge label={BADGES[set.status]} />
        </View>
        <Text variant="caption" tone="muted">
          {`${describeExercise(set.exerciseId).name} · ${showMoment(set.loggedAt, today)}`}
        </Text>
        <Text variant="caption" tone={set.reason ? "danger" : "muted"}>
          {set.reason ?? "It is sent when the signal returns."}
        </Text>
      </View>
      {set.reason !== undefined && (
        <Touchable
          aria-label={`Dismiss ${words}`}
          onPress={dismiss.run}
          style={styles.dismiss}
        >
          <Icon name="close" tone="muted" />
        </Touchable>
      )}
    </View>
  );
}

type Props = {
  battleId: string;
  /** Exercises whose sets the screen lists elsewhere. */
  except?: readonly string[];
};

/** The user's sets and deletes that the standings do not hold: still on their way, or refused and not yet dismissed. */
export function UncountedSets({
  battleId,
  except = [],
}: Props): ReactElement | null {
  const sets = useOwnSets(battleId).filter(
    ({ exerciseId, status, reason }) =>
      !except.includes(exerciseId) &&
      (status !== "saved" || reason !== undefined),
  );
  if (sets.length === 0) return null;
  return (
    <Section label="Waiting or refused">
      <Card role="list" aria-label="Waiting or refused">
        {sets.map((set) => (
          <UncountedSet key={set.id} set={set} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  words: { flex: 1, gap: 2 },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
  },
  dismiss: {
    alignItems: "center",
    justifyContent: "center",
    marginTop: -SPACE.md,
    marginRight: -SPACE.md,
  },
});
