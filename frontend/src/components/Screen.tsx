import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type Scroller,
} from "@/platform/keyboard";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE, TARGET } from "@/theme/metrics";
import { IconButton } from "./IconButton";

/** Room kept under a focused field for its error line and its button, from the caret down. */
const FIELD_CLEARANCE = 104;

type Props = {
  children: ReactNode;
  onBack?: () => void;
  headerAccessory?: ReactNode;
  footer?: ReactNode;
  /** False for a body that scrolls by itself; it then fills the screen, without margins. */
  scroll?: boolean;
  scrollProps?: ScrollViewProps & { ref?: Ref<Scroller> };
};

export function Screen({
  children,
  onBack,
  headerAccessory,
  footer,
  scroll = true,
  scrollProps,
}: Props): ReactElement {
  const { ground, border } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setScrolled] = useState(false);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const hasHeader = Boolean(onBack ?? headerAccessory);
  const footerBox = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, ground.page]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View
      style={[
        styles.fill,
        ground.page,
        { paddingTop: insets.top, paddingBottom: bottomInset },
      ]}
    >
      {hasHeader && (
        <View
          style={[styles.header, isScrolled ? border.separator : border.page]}
        >
          {onBack && (
            <IconButton icon="chevron-back" label="Back" onPress={onBack} />
          )}
          <View style={styles.fill}>{headerAccessory}</View>
        </View>
      )}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={FIELD_CLEARANCE + (footer ? footerHeight : 0)}
            scrollEventThrottle={16}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            {...scrollProps}
            onScroll={(event) => {
              setScrolled(event.nativeEvent.contentOffset.y > 0);
              scrollProps?.onScroll?.(event);
            }}
            contentContainerStyle={[
              styles.body,
              !hasHeader && styles.bodyWithoutHeader,
              scrollProps?.contentContainerStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView
            offset={{ opened: tabBarHeight ?? insets.bottom }}
          >
            {footerBox}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {footerBox}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: TARGET + 2 * SPACE.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  body: {
    flexGrow: 1,
    gap: SPACE.xl,
    paddingHorizontal: SPACE.side,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl,
  },
  bodyWithoutHeader: { paddingTop: SPACE.xl },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
});
