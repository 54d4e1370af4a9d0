import { StackActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Goes back, or home from a screen that a link opened. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace("Home"));
  }, [navigation]);
}
