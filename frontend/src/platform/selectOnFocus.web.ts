import { type TextInputProps } from "react-native";

/** React Native Web selects from a timer, which on a busy page lands between two keys and eats the first. */
export function selectOnFocus({ onFocus }: TextInputProps): TextInputProps {
  return {
    onFocus: (event) => {
      const field = event.target as unknown as HTMLInputElement;
      const { value } = field;
      field.select();
      // Safari drops a selection made during the tap.
      setTimeout(() => {
        if (document.activeElement === field && field.value === value)
          field.select();
      });
      onFocus?.(event);
    },
  };
}
