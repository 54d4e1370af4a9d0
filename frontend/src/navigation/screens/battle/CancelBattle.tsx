import { type Battle, isOpen } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Sheet } from "@/components/Sheet";
import { useToastAction } from "@/hooks/useToastAction";
import { cancelBattle, useBattle } from "@/state";
import { useBattleNow, useLastingSheet } from "./LastingSheet";
import { TooLate } from "./TooLate";

const TITLE = "Cancel this battle?";

type QuestionProps = { opened: Battle; onClose: () => void };

function CancelQuestion({ opened, onClose }: QuestionProps): ReactElement {
  const { id, state } = useBattleNow(opened);
  const cancel = useToastAction(() => cancelBattle(id).finally(onClose));
  if (!isOpen(state) && !cancel.busy)
    return (
      <Sheet visible title={TITLE} onClose={onClose}>
        <TooLate
          message="The battle has just ended, so there is nothing to cancel."
          onClose={onClose}
        />
      </Sheet>
    );
  const news =
    opened.state === "lobby" && state === "live"
      ? "The battle has started. "
      : "";
  return (
    <ConfirmSheet
      visible
      busy={cancel.busy}
      title={TITLE}
      message={`${news}It ends for everyone, with no winner. Logged sets are kept.`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep the battle"
      onConfirm={cancel.run}
      onClose={onClose}
    />
  );
}

type Props = { battleId: string };

export function CancelBattle({ battleId }: Props): ReactElement | undefined {
  const battle = useBattle(battleId);
  const show = useLastingSheet();
  return (
    battle && (
      <Button
        kind="quiet"
        label="Cancel battle"
        onPress={() =>
          show(<CancelQuestion opened={battle} onClose={() => show(null)} />)
        }
      />
    )
  );
}
