import { GOOGLE_RETURN_PATHS } from "@workout-battle/core/rules";
import Constants from "expo-constants";
import { serverUrl } from "@/platform/serverUrl";

export interface WayBack {
  /** Where Google sends the browser. */
  redirectUri: string;
  /** The address at which the answer reaches the app. */
  returnUrl: string;
}

/** Google won't redirect to an Android app's scheme, so our server's page passes the answer on. */
export function wayBack(): WayBack {
  return {
    redirectUri: serverUrl + GOOGLE_RETURN_PATHS.phone,
    returnUrl: `${Constants.expoConfig?.scheme}://google`,
  };
}
