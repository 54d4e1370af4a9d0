import { type ReactElement } from "react";
import { Button } from "@/components/Button";
import { useToastAction } from "@/hooks/useToastAction";
import { billing, showToast } from "@/state";

export function RestoreButton(): ReactElement {
  const restore = useToastAction(async () => {
    await billing.restore();
    const { isPremium } = await billing.getEntitlement();
    showToast(isPremium ? "Premium restored" : "No purchases to restore");
  });
  return (
    <Button
      kind="quiet"
      label="Restore purchases"
      busy={restore.busy}
      onPress={restore.run}
    />
  );
}
