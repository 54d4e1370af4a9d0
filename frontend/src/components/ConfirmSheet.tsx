import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { showToast } from "@/state";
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
  /**
   * For an answer that leads off the screen. The sheet leaves first, then `onClose` and
   * `onConfirm` are called: iOS can freeze if a screen goes while its sheet is still leaving.
   */
  leavesScreen?: boolean;
  /** A toast for when the question is taken away unanswered, as when the battle ends. */
  whenInterrupted?: string;
};

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  confirmKind = "danger",
  cancelLabel = "Go back",
  onConfirm,
  onClose,
  busy,
  leavesScreen = false,
  whenInterrupted,
}: Props): ReactElement {
  const [isLeaving, setLeaving] = useState(false);
  const awaitsAnswer = useRef(false);

  useEffect(() => {
    awaitsAnswer.current = visible;
  }, [visible]);

  const reportInterruption = useEffectEvent(() => {
    if (awaitsAnswer.current && whenInterrupted) showToast(whenInterrupted);
  });
  useEffect(() => () => reportInterruption(), []);

  function confirm(): void {
    awaitsAnswer.current = false;
    if (leavesScreen) setLeaving(true);
    else onConfirm();
  }

  function decline(): void {
    awaitsAnswer.current = false;
    onClose();
  }

  function confirmNowThatItIsGone(): void {
    setLeaving(false);
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      visible={visible && !isLeaving}
      title={title}
      onClose={decline}
      onGone={isLeaving ? confirmNowThatItIsGone : undefined}
    >
      <Text tone="muted">{message}</Text>
      <View style={styles.buttons}>
        <Button
          kind={confirmKind}
          label={confirmLabel}
          busy={busy}
          onPress={confirm}
        />
        <Button kind="quiet" label={cancelLabel} onPress={decline} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.xs } });
