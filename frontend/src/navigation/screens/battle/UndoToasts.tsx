import { type ReactElement } from "react";
import { ToastPill } from "@/components/ToastPill";
import { showSet } from "@/format/score";
import { useToastAction } from "@/hooks/useToastAction";
import {
  undoDelete,
  usePreferences,
  useUndoableDeletes,
  useUser,
} from "@/state";

type Props = { battleId: string };

export function UndoToasts({ battleId }: Props): ReactElement[] {
  const { unit } = useUser();
  const exerciseUnits = usePreferences(
    (preferences) => preferences.exerciseUnits,
  );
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
