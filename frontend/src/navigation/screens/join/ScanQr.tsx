import { type ComponentType, type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useToastAction } from "@/hooks/useToastAction";
import { successHaptic } from "@/platform/haptics";
import { showToast } from "@/state";
import { CameraDenied } from "./CameraDenied";
import type { ViewfinderProps } from "./Viewfinder";

type Scan =
  | { step: "closed" | "denied" }
  | { step: "open"; Viewfinder: ComponentType<ViewfinderProps> };

type Props = { onCode: (code: string) => void };

/** The "Scan QR" button. The camera's code is fetched at the tap. */
export function ScanQr({ onCode }: Props): ReactElement {
  const [scan, setScan] = useState<Scan>({ step: "closed" });
  const close = (): void => setScan({ step: "closed" });
  const open = useToastAction(async () => {
    Keyboard.dismiss();
    const { prepareCamera, Viewfinder } = await import("./Viewfinder");
    setScan(
      (await prepareCamera())
        ? { step: "open", Viewfinder }
        : { step: "denied" },
    );
  });

  function accept(code: string): void {
    close();
    successHaptic();
    onCode(code);
  }

  function giveUp(): void {
    close();
    showToast("The camera didn't start. Enter the code instead.");
  }

  return (
    <>
      <Button
        kind="secondary"
        icon="qr-code-outline"
        label="Scan QR"
        busy={open.busy}
        onPress={open.run}
      />
      {scan.step === "denied" && <CameraDenied />}
      {scan.step === "open" && (
        <Sheet visible title="Scan the invite" onClose={close}>
          <scan.Viewfinder onCode={accept} onFailure={giveUp} />
        </Sheet>
      )}
    </>
  );
}
