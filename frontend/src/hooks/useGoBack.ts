import { StackActions, useNavigation } from "@react-navigation/native";

/** Leaves the screen, whatever is open on it. Home is always underneath. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.pop());
}
