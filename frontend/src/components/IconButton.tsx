import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TARGET } from "@/theme/metrics";
import { FloatingSurface } from "./FloatingSurface";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** For a stepper, where every tap counts. */
  repeats?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  repeats,
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} repeats={repeats} onPress={onPress}>
      <FloatingSurface style={styles.disc}>
        <Icon name={icon} />
      </FloatingSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TARGET / 2,
  },
});
