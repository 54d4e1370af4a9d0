import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Input, type InputProps } from "../../../../components/Input";
import { useColors } from "../../../../theme/colors";
import { RADIUS, SPACE } from "../../../../theme/metrics";
import { TYPE } from "../../../../theme/type";

type Props = InputProps & {
  suffix: ReactNode;
  isWrong: boolean;
  share: number;
};

export function NumberBox({
  suffix,
  isWrong,
  share,
  ...input
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.box,
        {
          flex: share,
          backgroundColor: colors.panel,
          borderColor: isWrong ? colors.danger : colors.panel,
        },
      ]}
    >
      <Input
        selectTextOnFocus
        submitBehavior="submit"
        blurOnSubmit={false}
        autoComplete="off"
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
    minHeight: 52,
    paddingLeft: SPACE.md,
    paddingRight: 0,
    borderRadius: RADIUS.row,
  },
});
