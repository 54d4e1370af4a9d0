import { type ReactElement, useEffect } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useTestCheckout } from "@/billing/testCheckout";

export function TestCheckoutSheet(): ReactElement | null {
  const checkout = useTestCheckout((state) => state.checkout);
  // Leaving the screen, as with a browser's back button, cancels the purchase.
  useEffect(() => () => useTestCheckout.getState().checkout?.answer(false), []);

  if (!checkout) return null;
  const { product, answer } = checkout;
  return (
    <Sheet visible title="Test purchase" onClose={() => answer(false)}>
      <Text tone="muted">{`Premium, listed at ${product.price}. You won't be charged.`}</Text>
      <Button label="Confirm purchase" onPress={() => answer(true)} />
      <Button kind="quiet" label="Cancel" onPress={() => answer(false)} />
    </Sheet>
  );
}
