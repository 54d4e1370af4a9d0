import { type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { useToastAction } from "../../../hooks/useToastAction";
import { showToast } from "../../../stores/toast";
import { billing } from "../../../stores/billing";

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
