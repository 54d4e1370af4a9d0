import { type ProductId } from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { OptionCard } from "@/components/OptionCard";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { Waiting } from "@/components/Waiting";
import { useAction } from "@/hooks/useAction";
import { useGoBack } from "@/hooks/useGoBack";
import { useRemote } from "@/hooks/useRemote";
import { billing, useUser } from "@/state";
import { SPACE } from "@/theme/metrics";
import { PlanComparison } from "./paywall/PlanComparison";
import { RestoreButton } from "./paywall/RestoreButton";
import { TestCheckoutSheet } from "./paywall/TestCheckoutSheet";

export function Paywall(): ReactElement {
  const goBack = useGoBack();
  const { isPremium } = useUser();
  const products = useRemote(() => billing.getProducts(), "products");
  const [pickedId, setPickedId] = useState<ProductId>();
  const [wasCancelled, setCancelled] = useState(false);
  const buy = useAction(async (id: ProductId) => {
    setCancelled(false);
    setCancelled((await billing.purchase(id)) === "cancelled");
  });
  const productId = pickedId ?? products.data?.[0]?.id;

  const footer = isPremium ? (
    <Button label="Done" onPress={goBack} />
  ) : (
    <>
      <FieldError
        message={
          wasCancelled ? "Purchase cancelled. Nothing has changed." : buy.error
        }
      />
      <Button
        label="Buy premium"
        busy={buy.busy}
        disabled={!productId}
        onPress={() => productId && buy.run(productId)}
      />
      <Text variant="caption" tone="muted" style={styles.note}>
        This is a test purchase with no charge.
      </Text>
    </>
  );

  return (
    <Screen
      onBack={goBack}
      headerAccessory={
        <View style={styles.badgeRow}>
          <Badge label="Premium" tone="premium" />
        </View>
      }
      footer={footer}
    >
      <Heading
        title={isPremium ? "You have premium" : "More battles, more rivals"}
      />
      <PlanComparison />
      {!isPremium && (
        <View style={styles.offers}>
          {!products.data && (
            <Waiting error={products.error} onRetry={products.reload} />
          )}
          <View role="radiogroup" aria-label="Price" style={styles.offers}>
            {products.data?.map(({ id, name, price }) => (
              <OptionCard
                key={id}
                title={name}
                hint={price}
                selected={id === productId}
                onPress={() => setPickedId(id)}
              />
            ))}
          </View>
          <RestoreButton />
        </View>
      )}
      <TestCheckoutSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badgeRow: { flexDirection: "row" },
  offers: { gap: SPACE.sm },
  note: { textAlign: "center" },
});
