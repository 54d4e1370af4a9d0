import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ExercisePicker } from "@/components/exercises/ExercisePicker";
import { Heading } from "@/components/Heading";
import { Screen } from "@/components/Screen";
import { useCloseOnBack } from "@/hooks/useCloseOnBack";
import { usePreferences } from "@/state";
import { SPACE } from "@/theme/metrics";
import { ExerciseProgress } from "./progress/ExerciseProgress";
import { NO_PROGRESS } from "./progress/wording";

export function Progress(): ReactElement {
  const lastSets = usePreferences((preferences) => preferences.lastSets);
  const loggedIds = Object.keys(lastSets);
  const [pickedId, setPickedId] = useState<string>();
  const [isPicking, setPicking] = useState(false);
  const exerciseId = pickedId ?? loggedIds[0];
  useCloseOnBack(isPicking, () => setPicking(false));

  if (isPicking) {
    return (
      <Screen scroll={false} onBack={() => setPicking(false)}>
        <ExercisePicker
          selectedIds={exerciseId ? [exerciseId] : []}
          firstIds={loggedIds}
          firstLabel="Logged by you"
          onPick={({ id }) => {
            setPickedId(id);
            setPicking(false);
          }}
        />
      </Screen>
    );
  }

  const pickButton = (
    <View style={styles.pick}>
      <Button
        kind="secondary"
        icon="search"
        label="Pick an exercise"
        onPress={() => setPicking(true)}
      />
    </View>
  );
  return (
    <Screen footer={pickButton}>
      {exerciseId === undefined ? (
        <>
          <Heading title="Progress" />
          <EmptyState icon="trending-up" title={NO_PROGRESS} />
        </>
      ) : (
        <ExerciseProgress exerciseId={exerciseId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pick: { paddingHorizontal: SPACE.sm } });
