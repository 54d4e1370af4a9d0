import { useNavigation } from "@react-navigation/native";
import { isOpen, planOf } from "@workout-battle/core/rules";
import { AT_PREMIUM_LIMIT } from "@/format/limits";
import { knownBattles, serverNow, showToast, useUser } from "@/state";

/** Opens the wizard, blank or filled with the plan of the battle `again`, if the user may host one more. */
export function useNewBattle(): (again?: string) => void {
  const navigation = useNavigation();
  const user = useUser();

  return (again) => {
    // The end time counts too, since a list loaded without signal can be out of date.
    const hosted = (knownBattles() ?? []).filter(
      ({ hostId, state, endAt }) =>
        hostId === user.id && isOpen(state) && Date.parse(endAt) > serverNow(),
    );
    if (hosted.length < planOf(user.isPremium).openBattles)
      navigation.navigate("Wizard", again ? { again } : undefined);
    else if (user.isPremium) showToast(AT_PREMIUM_LIMIT);
    else navigation.navigate("Paywall");
  };
}
