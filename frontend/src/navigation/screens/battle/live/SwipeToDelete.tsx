import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "@/components/Icon";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/metrics";

const START_DISTANCE = 16;
/** A finger that drifts this far up or down first is scrolling. */
const SCROLL_DISTANCE = 12;
const DELETE_DISTANCE = 72;

type Props = {
  enabled: boolean;
  onDelete: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function SwipeToDelete({
  enabled,
  onDelete,
  style,
  children,
}: Props): ReactElement {
  const { ground } = useTheme();
  const [wasSwiped, setSwiped] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const swipe = Gesture.Pan()
    .withTestId("swipe-to-delete")
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX(-START_DISTANCE)
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(() => setSwiped(true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, wasCompleted) => {
      offset.set(withTiming(0));
      if (wasCompleted && translationX < -DELETE_DISTANCE) onDelete();
    });

  return (
    <>
      {wasSwiped && (
        <View style={[styles.behind, ground.dangerFill]}>
          <Icon name="trash" size={22} tone="onDanger" />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[style, slide]}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: "absolute",
    inset: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: SPACE.side,
  },
});
