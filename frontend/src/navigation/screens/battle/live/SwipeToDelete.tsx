import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/components/Icon";
import { Swipeable } from "@/platform/Swipeable";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/metrics";

const START_DISTANCE = 16;
const DELETE_DISTANCE = 72;

function Bin(): ReactElement {
  const { ground } = useTheme();
  return (
    <View style={[styles.behind, ground.dangerFill]}>
      <Icon name="trash" size={22} tone="onDanger" />
    </View>
  );
}

type Props = { enabled: boolean; onDelete: () => void; children: ReactNode };

export function SwipeToDelete({
  enabled,
  onDelete,
  children,
}: Props): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      dragOffsetFromRightEdge={START_DISTANCE}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <Bin />}
      onSwipeableWillOpen={() => {
        onDelete();
        // The row comes back, greyed, for as long as the delete can be undone.
        row.current?.close();
      }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: SPACE.side,
  },
});
