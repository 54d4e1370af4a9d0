import {
  AFTER_FIRST_UNLOCK,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import { AppState } from "react-native";

function whenInFront(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === "active") return resolve();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

export const secureStorage = {
  // iOS may start the app while the phone is locked, when the keychain refuses to be read.
  getItem: (key: string): Promise<string | null> =>
    getItemAsync(key).catch(() => whenInFront().then(() => getItemAsync(key))),
  setItem: (key: string, value: string): Promise<void> =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK }),
  removeItem: (key: string): Promise<void> => deleteItemAsync(key),
};
