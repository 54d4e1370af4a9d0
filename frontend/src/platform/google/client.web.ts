import { ResponseType } from "expo-auth-session";
import { type GoogleClient } from "./client";
import { POPUP_RETURN_PATH } from "./returnPath";

/** A page can keep no secret to exchange a code with, so it asks for the ID token itself. */
export function googleClient(webClientId: string): GoogleClient | null {
  return {
    clientId: webClientId,
    redirectUri: window.location.origin + POPUP_RETURN_PATH,
    responseType: ResponseType.IdToken,
    usePKCE: false,
  };
}
