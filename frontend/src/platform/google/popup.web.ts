import { POPUP_RETURN_PATH } from "./returnPath";

/**
 * True if this window is the sign-in popup, back from Google. It hands the answer to the window
 * that opened it, and must not start the app, whose navigation would rewrite the address first.
 */
export function finishSignInPopup(): boolean {
  if (window.location.pathname !== POPUP_RETURN_PATH) return false;
  const goHome = (): void => window.location.replace("/");
  import("./signIn")
    .then(({ maybeCompleteAuthSession }) => {
      if (maybeCompleteAuthSession().type === "failed") goHome();
    })
    .catch(goHome);
  return true;
}
