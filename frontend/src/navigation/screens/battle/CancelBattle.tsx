import { type ReactElement, useState } from "react";
import { messageOf } from "../../../api/errors";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { cancelBattle } from "../../../stores/battles";
import { showToast } from "../../../stores/toast";

type Props = { battleId: string };

export function CancelBattle({ battleId }: Props): ReactElement {
  const [step, setStep] = useState<"idle" | "asking" | "sending">("idle");

  function confirm(): void {
    setStep("sending");
    cancelBattle(battleId)
      .catch((failure: unknown) => showToast(messageOf(failure)))
      .finally(() => setStep("idle"));
  }

  return (
    <>
      <Button
        kind="quiet"
        label="Cancel battle"
        onPress={() => setStep("asking")}
      />
      <ConfirmSheet
        visible={step !== "idle"}
        busy={step === "sending"}
        title="Cancel this battle?"
        message="It ends for everyone, with no winner. Logged sets are kept."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep the battle"
        onConfirm={confirm}
        onClose={() => setStep("idle")}
      />
    </>
  );
}
