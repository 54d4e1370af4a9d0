import { type Unit } from "@workout-battle/core/rules";
import { memo, type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { showSet } from "@/format/score";
import { useToastAction } from "@/hooks/useToastAction";
import { deleteSet, type OwnSet } from "@/state";
import { TARGET } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";
import { SET_BADGES, SetLine } from "@/navigation/screens/battle/SetLine";
import { SwipeToDelete } from "./SwipeToDelete";

type Props = {
  battleId: string;
  set: OwnSet;
  unit: Unit;
  miss: string | undefined;
  folded: boolean;
};

export const SetRow = memo(function SetRow({
  battleId,
  set,
  unit,
  miss,
  folded,
}: Props): ReactElement {
  const { ground, border } = useTheme();
  const isDeleting = set.status === "deleting";

  const remove = useToastAction(() => deleteSet(battleId, set.id)).run;

  // The controls are the costly part of a row, so they follow its first paint.
  const hasControls = useDeferredValue(true, false);
  const rowStyle = [styles.row, ground.card, border.separator];
  const line = (
    <SetLine
      set={set}
      unit={unit}
      badge={SET_BADGES[set.status]}
      note={set.reason ?? miss}
      struck={isDeleting}
    />
  );

  const fold = folded && styles.folded;
  if (!hasControls)
    return (
      <View role="listitem" style={[rowStyle, styles.roomForBin, fold]}>
        {line}
      </View>
    );
  return (
    <View role="listitem" style={[styles.clip, fold]}>
      <SwipeToDelete enabled={!isDeleting} onDelete={remove} style={rowStyle}>
        {line}
        <Touchable
          aria-label={`Delete ${showSet(set, unit)}`}
          disabled={isDeleting}
          onPress={() => remove()}
          style={styles.bin}
        >
          <Icon name="trash-outline" size={18} tone="muted" />
        </Touchable>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  folded: { display: "none" },
  clip: { overflow: "hidden" },
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  roomForBin: { paddingRight: TARGET },
  bin: { alignItems: "flex-end", justifyContent: "center" },
});
