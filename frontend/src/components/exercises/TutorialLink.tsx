import { type Exercise, tutorialUrl } from "@workout-battle/core";
import { type ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { openLink } from "@/platform/openLink";
import { showToast } from "@/state";
import { SPACE } from "@/theme/metrics";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

type Props = {
  exercise: Exercise;
  iconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TutorialLink({
  exercise,
  iconOnly = false,
  style,
}: Props): ReactElement {
  function open(): void {
    openLink(tutorialUrl(exercise)).catch(() =>
      showToast("Can't open the tutorial on this device."),
    );
  }
  return (
    <Touchable
      role="link"
      aria-label={`Tutorial for ${exercise.name}`}
      onPress={open}
      style={[styles.link, style]}
    >
      <Icon name="logo-youtube" size={iconOnly ? 20 : 16} />
      {!iconOnly && <Text variant="fieldLabel">Tutorial</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
  },
});
