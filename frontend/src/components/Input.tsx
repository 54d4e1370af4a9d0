import { type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { selectOnFocus } from "@/platform/selectOnFocus";
import { useTheme } from "@/theme/ThemeProvider";
import { MAX_FONT_SCALE, TARGET } from "@/theme/metrics";
import { TYPE } from "@/theme/type";

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export function Input({
  style,
  selectTextOnFocus,
  ...props
}: InputProps): ReactElement {
  const { colors, ink } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.text}
      {...props}
      {...(selectTextOnFocus && selectOnFocus(props))}
      style={[TYPE.input, styles.input, ink.text, style]}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: TARGET, minWidth: 0 } });
