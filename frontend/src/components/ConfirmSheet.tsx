import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/metrics";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  confirmKind?: "danger" | "primary";
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  confirmKind = "danger",
  cancelLabel = "Go back",
  onConfirm,
  busy,
  ...sheet
}: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{message}</Text>
      <View style={styles.buttons}>
        <Button
          kind={confirmKind}
          label={confirmLabel}
          busy={busy}
          onPress={onConfirm}
        />
        <Button kind="quiet" label={cancelLabel} onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.xs } });
