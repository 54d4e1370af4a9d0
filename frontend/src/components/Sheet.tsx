import { type ReactElement, type ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAvoidingView } from "@/platform/keyboard";
import { useTheme } from "@/theme/ThemeProvider";
import { COLUMN_WIDTH, RADIUS, SPACE } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Content under a new key starts from the top. */
  contentKey?: string;
  children: ReactNode;
};

export function Sheet({
  visible,
  onClose,
  title,
  contentKey,
  children,
}: Props): ReactElement | null {
  const { ground } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          ground.backdrop,
          { paddingTop: insets.top + SPACE.xl },
        ]}
      >
        <Pressable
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
});
