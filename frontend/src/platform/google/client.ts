import { type AuthRequestConfig, ResponseType } from "expo-auth-session";
import Constants from "expo-constants";
import { Platform } from "react-native";

export type GoogleClient = Pick<
  AuthRequestConfig,
  "clientId" | "redirectUri" | "responseType" | "usePKCE"
>;

/** Phones use the code flow with PKCE and a client id of their own. Null if the build was given none. */
export function googleClient(_webClientId: string): GoogleClient | null {
  const { clientId, appId } =
    Platform.OS === "ios"
      ? {
          clientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
          appId: Constants.expoConfig?.ios?.bundleIdentifier,
        }
      : {
          clientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
          appId: Constants.expoConfig?.android?.package,
        };
  if (!clientId || !appId) return null;
  return {
    clientId,
    redirectUri: `${appId}:/oauthredirect`,
    responseType: ResponseType.Code,
    usePKCE: true,
  };
}
