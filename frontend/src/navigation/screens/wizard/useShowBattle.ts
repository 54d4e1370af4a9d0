import { StackActions, useNavigation } from "@react-navigation/native";

/** Closes the wizard on a battle, in the screen that opened it if that was a battle too. */
export function useShowBattle(): (battleId: string) => void {
  const navigation = useNavigation();
  return (battleId) =>
    navigation.dispatch(StackActions.popTo("Battle", { battleId }));
}
