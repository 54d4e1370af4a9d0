import { type ReactElement } from "react";
import { ToastPill } from "../../../components/ToastPill";
import { showSet } from "../../../format/score";
import { useToastAction } from "../../../hooks/useToastAction";
import { useHabits } from "../../../stores/habits";
import { undoDelete, useUndoableDeletes } from "../../../stores/queue";
import { useUser } from "../../../stores/session";

type Props = { battleId: string };

export function UndoToasts({ battleId }: Props): ReactElement[] {
  const { unit } = useUser();
  const exerciseUnits = useHabits((habits) => habits.exerciseUnits);
  const undo = useToastAction(undoDelete);
  return useUndoableDeletes(battleId).map((deleted) => (
    <ToastPill
      key={deleted.setId}
      message={`Deleted ${showSet(deleted, exerciseUnits[deleted.exerciseId] ?? unit)}`}
      action={{
        label: "Undo",
        onPress: () => undo.run(deleted.setId),
      }}
    />
  ));
}
