import { Platform, type TextInput, type TextInputProps } from "react-native";

/** The props that make a field select its text when it gains the focus. */
export function selectOnFocus({
  onFocus,
  value = "",
}: TextInputProps): TextInputProps {
  return {
    selectTextOnFocus: true,
    onFocus: (event) => {
      // iOS honours the prop when code gives the focus, but not always when a finger does.
      if (Platform.OS === "ios")
        (event.target as unknown as TextInput).setSelection(0, value.length);
      onFocus?.(event);
    },
  };
}
