import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { UnitChips } from "@/components/UnitChips";
import { useUser } from "@/state";
import { SPACE } from "@/theme/metrics";
import { useTextScale } from "@/theme/useTextScale";
import { AccountActions } from "./profile/AccountActions";
import { NameForm } from "./profile/NameForm";
import { PlanStatus } from "./profile/PlanStatus";

/** The most characters that fit one line of large type on a small phone. */
const SHORT_NAME = 10;
/** With less room beside the avatar, the name goes under it. */
const NAME_WIDTH = 150;

export function Profile(): ReactElement {
  const { displayName } = useUser();
  const textScale = useTextScale();
  return (
    <Screen>
      <View style={styles.identity}>
        <Avatar name={displayName} size={64} />
        <View style={[styles.words, { flexBasis: NAME_WIDTH * textScale }]}>
          <Text variant="label">Profile</Text>
          <Text
            role="heading"
            variant={displayName.length > SHORT_NAME ? "heading" : "figure"}
          >
            {displayName}
          </Text>
        </View>
      </View>
      <NameForm key={displayName} savedName={displayName} />
      <Section label="Unit">
        <UnitChips />
      </Section>
      <PlanStatus />
      <AccountActions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.lg,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
});
