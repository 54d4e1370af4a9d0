import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToast } from "@/state";
import { SPACE, TARGET } from "@/theme/metrics";
import { ToastPill } from "./ToastPill";

/** Sits at the top, where neither the keyboard nor the dock can be. */
export function ToastHost(): ReactElement | null {
  const message = useToast((state) => state.message);
  const insets = useSafeAreaInsets();
  if (!message) return null;
  return (
    <View style={[styles.host, { top: insets.top + TARGET + SPACE.lg }]}>
      <ToastPill message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
});
