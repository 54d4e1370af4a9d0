import { type ReactElement } from "react";
import { ToastPill } from "../../../components/ToastPill";
import { showSet } from "../../../format/score";
import { useHabits } from "../../../stores/habits";
import { undoDelete, useUndoableDeletes } from "../../../stores/queue";
import { useUser } from "../../../stores/session";
import { showToast } from "../../../stores/toast";

type Props = { battleId: string };

export function UndoToasts({ battleId }: Props): ReactElement[] {
  const { unit } = useUser();
  const exerciseUnits = useHabits((habits) => habits.exerciseUnits);
  return useUndoableDeletes(battleId).map((deleted) => (
    <ToastPill
      key={deleted.setId}
      message={`Deleted ${showSet(deleted, exerciseUnits[deleted.exerciseId] ?? unit)}`}
      action={{
        label: "Undo",
        onPress: () =>
          void undoDelete(deleted.setId).catch(() =>
            showToast("Couldn't undo: this device's storage failed."),
          ),
      }}
    />
  ));
}
