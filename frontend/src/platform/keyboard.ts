export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef as Scroller,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
