import { useNavigation, useRoutePath } from "@react-navigation/native";
import { useEffect, useEffectEvent, useId } from "react";
import { asOwnStep, onceAddressIs } from "@/platform/addressBar";
import { closeOverlay, openOverlay, overlaysOf } from "./overlayHistory";

/** Has the browser's and Android's Back close a sheet or picker before they leave its screen. */
export function useCloseOnBack(isOpen: boolean, onClose: () => void): void {
  const navigation = useNavigation();
  const path = useRoutePath();
  const id = useId();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    const isInHistory = (): boolean =>
      overlaysOf(navigation.getState()).includes(id);
    const subscriptions = [navigation.addListener("blur", () => close())];

    // When Back brings up "Discard this battle?", the browser has already left the wizard's
    // address and is on its way back to it. An entry added before then would take its place.
    const stopWaiting = onceAddressIs(path, () => {
      navigation.dispatch(openOverlay(id));
      subscriptions.push(
        navigation.addListener("state", () => {
          if (!isInHistory()) close();
        }),
      );
    });

    return () => {
      stopWaiting();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      asOwnStep(() => {
        if (isInHistory()) navigation.dispatch(closeOverlay(id));
      });
    };
  }, [isOpen, navigation, path, id]);
}
