import { StackActions, useNavigation } from "@react-navigation/native";

/** Leaves the screen, whatever is open on it. Home is always underneath. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    // A slow request may ask for this after the user has moved on to another screen.
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop());
  };
}
