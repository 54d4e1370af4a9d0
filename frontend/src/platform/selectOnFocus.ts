import { Platform, type TextInput, type TextInputProps } from "react-native";

/** The props that make a field select its text when it gains the focus. */
export function selectOnFocus({
  onFocus,
  value = "",
}: TextInputProps): TextInputProps {
  return {
    // Android would select again at the field's next layout, which can come
    // after the first key: the 0 of 105 then replaces the 1.
    selectTextOnFocus: Platform.OS === "ios",
    onFocus: (event) => {
      // iOS needs this too, when a finger gives the focus. Both ignore it once a key has been typed.
      (event.target as unknown as TextInput).setSelection(0, value.length);
      onFocus?.(event);
    },
  };
}
