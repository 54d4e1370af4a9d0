import { type Unit } from "@workout-battle/core/rules";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../../components/Icon";
import { Touchable } from "../../../../components/Touchable";
import { showSet } from "../../../../format/score";
import { useToastAction } from "../../../../hooks/useToastAction";
import { type OwnSet } from "../../../../stores/ownSets";
import { deleteSet } from "../../../../stores/queue";
import { useColors } from "../../../../theme/colors";
import { SetLine } from "../SetLine";
import { SwipeToDelete } from "./SwipeToDelete";

const BADGES: Partial<Record<OwnSet["status"], string>> = {
  pending: "pending",
  refused: "not counted",
};

type Props = {
  battleId: string;
  set: OwnSet;
  unit: Unit;
  miss: string | undefined;
};

export const SetRow = memo(function SetRow({
  battleId,
  set,
  unit,
  miss,
}: Props): ReactElement {
  const colors = useColors();
  const isDeleting = set.status === "deleting";

  const remove = useToastAction(() => deleteSet(battleId, set.id)).run;

  return (
    <View role="listitem">
      <SwipeToDelete enabled={!isDeleting} onDelete={remove}>
        <View
          style={[
            styles.row,
            { backgroundColor: colors.card, borderColor: colors.separator },
          ]}
        >
          <SetLine
            set={set}
            unit={unit}
            badge={BADGES[set.status]}
            note={set.reason ?? miss}
            struck={isDeleting}
          />
          <Touchable
            aria-label={`Delete ${showSet(set, unit)}`}
            disabled={isDeleting}
            onPress={() => remove()}
            style={styles.bin}
          >
            <Icon name="trash-outline" size={18} tone="muted" />
          </Touchable>
        </View>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  bin: { alignItems: "flex-end", justifyContent: "center" },
});
