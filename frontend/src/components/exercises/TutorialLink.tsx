import { type Exercise, tutorialUrl } from "@workout-battle/core";
import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { openLink } from "../../platform/openLink";
import { showToast } from "../../stores/toast";
import { SPACE } from "../../theme/metrics";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

// One element for every card, which React then skips when the results change.
const FACE = (
  <>
    <Icon name="logo-youtube" size={16} />
    <Text variant="fieldLabel">Tutorial</Text>
  </>
);

type Props = { exercise: Exercise };

export function TutorialLink({ exercise }: Props): ReactElement {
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
      style={styles.link}
    >
      {FACE}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
