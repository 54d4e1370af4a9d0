import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type ColorName, useColors } from "../theme/colors";
import { RADIUS } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: ColorName;
};

export function IconButton({
  icon,
  label,
  onPress,
  tone,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.disc,
        { backgroundColor: colors.card, borderColor: colors.edge },
      ]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
