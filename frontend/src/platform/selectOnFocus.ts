import { type TextInputProps } from "react-native";

/** The props that make a field select its text when it gains the focus. */
export function selectOnFocus(
  onFocus: TextInputProps["onFocus"],
): TextInputProps {
  return { selectTextOnFocus: true, onFocus };
}
