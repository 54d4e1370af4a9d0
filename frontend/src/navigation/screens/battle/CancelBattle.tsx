import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useToastAction } from "@/hooks/useToastAction";
import { cancelBattle } from "@/state";

type Props = { battleId: string };

export function CancelBattle({ battleId }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const cancel = useToastAction(() =>
    cancelBattle(battleId).finally(() => setAsking(false)),
  );

  return (
    <>
      <Button
        kind="quiet"
        label="Cancel battle"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        busy={cancel.busy}
        title="Cancel this battle?"
        message="It ends for everyone, with no winner. Logged sets are kept."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep the battle"
        onConfirm={cancel.run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
