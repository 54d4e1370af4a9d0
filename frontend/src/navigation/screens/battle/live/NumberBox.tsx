import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Input, type InputProps } from "@/components/Input";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { TYPE } from "@/theme/type";
import { useTextScale } from "@/theme/useTextScale";

type Props = InputProps & {
  suffix: ReactNode;
  isWrong: boolean;
  /** The least width at which its longest number fits. */
  width: number;
};

export function NumberBox({
  suffix,
  isWrong,
  width,
  ...input
}: Props): ReactElement {
  const { ground, border } = useTheme();
  const textScale = useTextScale();
  const [isFocused, setFocused] = useState(false);
  const restingEdge = isFocused ? border.text : border.panel;
  return (
    <View
      style={[
        styles.box,
        ground.panel,
        isWrong ? border.danger : restingEdge,
        { flexGrow: width, flexBasis: width * textScale },
      ]}
    >
      <Input
        selectTextOnFocus
        submitBehavior="submit"
        blurOnSubmit={false}
        autoComplete="off"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
        style={[TYPE.stat, styles.input]}
      />
      {suffix}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    width: 0,
    minHeight: 48,
    paddingLeft: SPACE.md,
    paddingRight: 0,
    // The box shows the focus, in place of the browser's ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
