import { GOOGLE_RETURN_PATHS } from "@workout-battle/core/rules";

/**
 * True if this window is the sign-in popup, back from Google. It hands the answer to the window
 * that opened it, and must not start the app, whose navigation would rewrite the address first.
 */
export function finishSignInPopup(): boolean {
  if (window.location.pathname !== GOOGLE_RETURN_PATHS.web) return false;
  const goHome = (): void => window.location.replace("/");
  import("./signIn")
    .then(({ maybeCompleteAuthSession }) => {
      if (maybeCompleteAuthSession().type === "failed") goHome();
    })
    .catch(goHome);
  return true;
}
