import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from "react";
import { Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCloseOnBack } from "@/hooks/useCloseOnBack";
import { KeyboardAvoidingView } from "@/platform/keyboard";
import { useTheme } from "@/theme/ThemeProvider";
import { COLUMN_WIDTH, RADIUS, SPACE } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Elsewhere a sheet is gone as soon as it is not drawn. */
const LEAVES_LATE = Platform.OS === "ios";

type Props = {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Content under a new key starts from the top. */
  contentKey?: string;
  children: ReactNode;
  /** Stays under the thumb while the rest scrolls. */
  footer?: ReactNode;
  /** Given as `visible` turns false, and called once the sheet has left the screen. */
  onGone?: () => void;
};

export function Sheet({
  visible,
  onClose,
  title,
  contentKey,
  children,
  footer,
  onGone,
}: Props): ReactElement | null {
  const { ground, border } = useTheme();
  const insets = useSafeAreaInsets();
  useCloseOnBack(visible, onClose);

  const isLeaving = !visible && onGone !== undefined;
  const reportGone = useEffectEvent(() => onGone?.());
  useEffect(() => {
    if (isLeaving && !LEAVES_LATE) reportGone();
  }, [isLeaving]);

  if (!visible && !(isLeaving && LEAVES_LATE)) return null;
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          ground.backdrop,
          { paddingTop: insets.top + SPACE.xl },
        ]}
      >
        <Touchable
          role="none"
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.noFocusRing]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, ground.card, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            key={contentKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && (
            <View style={[styles.footer, border.separator]}>{footer}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  noFocusRing: { outlineStyle: "solid", outlineWidth: 0 },
  sheet: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingLeft: SPACE.side,
    paddingRight: SPACE.md,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  title: { flex: 1 },
  body: {
    gap: SPACE.lg,
    paddingHorizontal: SPACE.side,
    paddingBottom: SPACE.side,
  },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.side,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
