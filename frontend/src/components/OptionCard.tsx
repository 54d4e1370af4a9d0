import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  hint: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
};

export function OptionCard({
  title,
  hint,
  icon,
  selected,
  onPress,
}: Props): ReactElement {
  const { ground, border } = useTheme();
  const ink = selected ? "onSolid" : "text";
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.card,
        selected ? ground.text : ground.card,
        selected ? border.text : border.outline,
      ]}
    >
      {icon && <Icon name={icon} size={22} tone={ink} />}
      <View style={styles.words}>
        <Text variant="rowTitle" tone={ink}>
          {title}
        </Text>
        <Text variant="caption" tone={selected ? "onSolid" : "muted"}>
          {hint}
        </Text>
      </View>
      <Icon
        name={selected ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        tone={selected ? "onSolid" : "outline"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  words: { flex: 1, gap: 2 },
});
