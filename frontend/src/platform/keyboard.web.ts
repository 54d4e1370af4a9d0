// Browsers move the focused field above the keyboard by themselves.
export { Fragment as KeyboardProvider } from "react";
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";
